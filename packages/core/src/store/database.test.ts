import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { readMessageTexts, storeTestConversation } from "../../../../test/support/test-rows";
import { eraseDatabase, openDatabase } from "./database";

async function createStoredData() {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	const conversationId = await storeTestConversation(database, ["My locker is 4471", "Noted."]);
	return { services, items: services.keyValueStorage.items, database, conversationId };
}

describe("after a restart", () => {
	it("has the stored messages", async () => {
		const { services, conversationId } = await createStoredData();

		const database = await openTestDatabase(services);

		expect(await readMessageTexts(database, conversationId)).toEqual(["My locker is 4471", "Noted."]);
	});

	it("has the stored settings", async () => {
		const { services, database } = await createStoredData();
		await database.saveSettings({ appearance: "dark" });

		const { store } = await openTestDatabase(services);

		expect(store.getValue("appearance")).toBe("dark");
	});

	it("has the stored table rows", async () => {
		const { services, database } = await createStoredData();
		await database.saveRow("apiKeyRefs", "openai", { last4: "7Qx2" });

		const { store } = await openTestDatabase(services);

		expect(store.getRow("apiKeyRefs", "openai")).toEqual({ last4: "7Qx2" });
	});

	it("has the same device id", async () => {
		const { services, database } = await createStoredData();

		expect((await openTestDatabase(services)).deviceId).toBe(database.deviceId);
	});

	it("opens on a full disk", async () => {
		const { services } = await createStoredData();
		services.keyValueStorage.failWritesAfter(0);

		expect((await openDatabase(services)).status).toBe("opened");
	});
});

describe.each([
	[
		"a damaged index",
		"unreadable",
		({ items, conversationId }) => items.set(`index/${conversationId[0]}`, "AAAA"),
	],
	[
		"a missing index",
		"unreadable",
		({ items, conversationId }) => items.delete(`index/${conversationId[0]}`),
	],
	["damaged settings", "unreadable", ({ items }) => items.set("settings", items.get("epochs"))],
	["a missing format version", "unreadable", ({ items }) => items.delete("format-version")],
	["a newer format", "newerFormat", ({ items }) => items.set("format-version", "2")],
	["a missing key", "missingKey", ({ services }) => services.secretStorage.secrets.clear()],
	[
		"a wrong key",
		"unreadable",
		({ services }) => services.secretStorage.secrets.set("storage-key", "00".repeat(32)),
	],
])("with %s", (_, reason, applyFault) => {
	it(`requires recovery with the reason ${reason}`, async () => {
		const storedData = await createStoredData();
		applyFault(storedData);

		expect(await openDatabase(storedData.services)).toEqual({ status: "needsRecovery", reason });
	});

	it("overwrites nothing", async () => {
		const storedData = await createStoredData();
		applyFault(storedData);
		const { items, services } = storedData;
		const expectedContent = [new Map(items), new Map(services.secretStorage.secrets)];

		await openDatabase(services);

		expect([items, services.secretStorage.secrets]).toEqual(expectedContent);
	});
});

it("keeps the previous setting if its write fails", async () => {
	const { services, database } = await createStoredData();
	services.keyValueStorage.failWritesAfter(0);

	await expect(database.saveSettings({ appearance: "dark" })).rejects.toThrow("disk is full");

	expect(database.store.getValue("appearance")).toBe("system");
});

it("deletes the secrets that an earlier installation left in the keychain", async () => {
	const services = createTestStorageServices();
	services.secretStorage.secrets.set("api-key.openai", "stale");

	await openTestDatabase(services);

	expect([...services.secretStorage.secrets.keys()]).toEqual(["storage-key"]);
});

it("erases every value and secret", async () => {
	const { services, items, database } = await createStoredData();
	await database.close();

	await eraseDatabase(services);

	expect([items.size, services.secretStorage.secrets.size]).toEqual([0, 0]);
});

it("rejects a write after it is closed", async () => {
	const { database } = await createStoredData();
	await database.close();

	await expect(database.saveSettings({ appearance: "dark" })).rejects.toThrow("The database is closed");
});
