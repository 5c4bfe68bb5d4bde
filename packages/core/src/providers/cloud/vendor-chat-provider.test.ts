import { createFakeCloudVendors } from "../../../../../test/fakes/cloud-vendors";
import { createTestStorageServices, openTestDatabase } from "../../../../../test/support/test-database";
import { saveApiKey } from "./api-keys";
import { createVendorChatProvider } from "./vendor-chat-provider";

const context = { system: "", messages: [{ role: "user", text: "Hello" }] };

async function createVendor() {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	const { cloudProviders, requests } = createFakeCloudVendors();
	await saveApiKey(database, "openai", "sk-proj-valid");
	const provider = createVendorChatProvider(database, "openai", cloudProviders.openai);
	const readFirstChunk = (signal = new AbortController().signal) =>
		provider.streamReply({ model: "o3", context, signal }).next();
	return { services, store: database.store, requests, readFirstChunk };
}

it("counts each prompt", async () => {
	const { store, readFirstChunk } = await createVendor();

	await readFirstChunk();
	await readFirstChunk();

	expect(store.getCell("vendorUsages", "openai", "promptCount")).toBe(2);
});

it("sends no prompt that it cannot count", async () => {
	const { services, requests, readFirstChunk } = await createVendor();
	services.keyValueStorage.failWritesAfter(0);

	await readFirstChunk().catch(() => undefined);

	expect(requests).toEqual([]);
});

it("does not count a prompt that was stopped before the key was read", async () => {
	const { store, readFirstChunk } = await createVendor();

	await readFirstChunk(AbortSignal.abort());

	expect(store.getRowIds("vendorUsages")).toEqual([]);
});
