import { ACCEPTED_KEY, getRefusalKey, OTHER_ACCEPTED_KEY } from "../../../../../dev/test-keys";
import { createFakeCloudVendors } from "../../../../../test/fakes/cloud-vendors";
import { createTestStorageServices, openTestDatabase } from "../../../../../test/support/test-database";
import { getCurrentProviderId, getDefaultProviderId, setProviderModel } from "../provider-settings";
import { readApiKey, removeApiKey, saveApiKey, testAndSaveApiKey, testStoredApiKey } from "./api-keys";

const NOW = "2026-03-01T09:00:00.000Z";

async function createPhoneWithKey() {
	const services = { ...createTestStorageServices(), getNowMs: () => Date.parse(NOW) };
	const database = await openTestDatabase(services);
	const vendors = createFakeCloudVendors();
	await saveApiKey(database, "openai", ACCEPTED_KEY);
	return { ...services, database, vendors, openai: vendors.cloudProviders.openai };
}

describe("saveApiKey", () => {
	it("puts the key into secure storage", async () => {
		const { secretStorage } = await createPhoneWithKey();

		expect(secretStorage.secrets.get("api-key.openai")).toBe(ACCEPTED_KEY);
	});

	it("keeps the key out of the store", async () => {
		const { database } = await createPhoneWithKey();

		expect(database.store.getJson()).not.toContain(ACCEPTED_KEY);
	});

	it("makes only the first vendor the default provider", async () => {
		const { database } = await createPhoneWithKey();

		await saveApiKey(database, "mistral", OTHER_ACCEPTED_KEY);

		expect(getDefaultProviderId(database.store)).toBe("openai");
	});

	it("marks a replacement key as untested", async () => {
		const { database, openai } = await createPhoneWithKey();
		await testStoredApiKey(database, "openai", openai);

		await saveApiKey(database, "openai", OTHER_ACCEPTED_KEY);

		expect(database.store.getRow("apiKeyRefs", "openai")).toEqual({ last4: "Lm94" });
	});

	it("restores the previous key if the storage is full", async () => {
		const { database, keyValueStorage } = await createPhoneWithKey();
		keyValueStorage.failWritesAfter(0);

		await expect(saveApiKey(database, "openai", OTHER_ACCEPTED_KEY)).rejects.toThrow("disk is full");

		expect(await readApiKey(database, "openai")).toBe(ACCEPTED_KEY);
	});

	it("leaves no unlisted key behind if the storage is full", async () => {
		const { database, keyValueStorage, secretStorage } = await createPhoneWithKey();
		keyValueStorage.failWritesAfter(0);

		await expect(saveApiKey(database, "xai", OTHER_ACCEPTED_KEY)).rejects.toThrow("disk is full");

		expect(secretStorage.secrets.has("api-key.xai")).toBe(false);
	});
});

describe("removeApiKey", () => {
	it("deletes the key from secure storage", async () => {
		const { database } = await createPhoneWithKey();

		await removeApiKey(database, "openai");

		await expect(readApiKey(database, "openai")).rejects.toMatchObject({ code: "key_missing" });
	});

	it("selects no other vendor", async () => {
		const { database } = await createPhoneWithKey();
		await saveApiKey(database, "mistral", OTHER_ACCEPTED_KEY);

		await removeApiKey(database, "openai");

		expect(getCurrentProviderId(database.store)).toBeUndefined();
	});
});

describe("testStoredApiKey", () => {
	it("records the time of a passed test", async () => {
		const { database, openai } = await createPhoneWithKey();

		await testStoredApiKey(database, "openai", openai);

		expect(database.store.getRow("apiKeyRefs", "openai")).toEqual({ last4: "7Qx2", testedAt: NOW });
	});

	it("uses the selected model", async () => {
		const { database, openai, vendors } = await createPhoneWithKey();
		await setProviderModel(database, "openai", "o3");

		await testStoredApiKey(database, "openai", openai);

		expect(vendors.requests).toEqual([
			{ type: "keyTest", vendor: "openai", apiKey: ACCEPTED_KEY, model: "o3" },
		]);
	});

	it("clears the test time once the vendor refuses the key", async () => {
		const { database, openai } = await createPhoneWithKey();
		await testStoredApiKey(database, "openai", openai);
		const testKey = (_apiKey, model) => openai.testKey(getRefusalKey("key_refused"), model);

		await testStoredApiKey(database, "openai", { ...openai, testKey });

		expect(database.store.getRow("apiKeyRefs", "openai")).toEqual({ last4: "7Qx2" });
	});

	it("does not mark a key that replaced the tested one", async () => {
		const { database, openai } = await createPhoneWithKey();
		const testKey = () => saveApiKey(database, "openai", OTHER_ACCEPTED_KEY);

		await testStoredApiKey(database, "openai", { ...openai, testKey });

		expect(database.store.getRow("apiKeyRefs", "openai")).toEqual({ last4: "Lm94" });
	});
});

describe("testAndSaveApiKey", () => {
	it("keeps the previous key if the vendor refuses the new one", async () => {
		const { database, openai } = await createPhoneWithKey();

		await testAndSaveApiKey(database, "openai", openai, getRefusalKey("key_refused"));

		expect(await readApiKey(database, "openai")).toBe(ACCEPTED_KEY);
	});

	it("saves a key while the vendor is unreachable", async () => {
		const { database, openai, vendors } = await createPhoneWithKey();
		vendors.setIsReachable(false);

		const outcome = await testAndSaveApiKey(database, "openai", openai, OTHER_ACCEPTED_KEY);

		expect(outcome).toEqual({ isSaved: true, result: "network_failed" });
	});
});
