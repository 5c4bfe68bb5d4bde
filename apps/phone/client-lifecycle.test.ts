import { setImmediate } from "node:timers/promises";
import { createTestPhone } from "../../test/phone/test-phone";
import { storeTestConversation } from "../../test/support/test-rows";
import { type ClientLifecycle, createClientLifecycle } from "./client-lifecycle";

let services: ReturnType<typeof createTestPhone>["services"];
let lifecycle: ClientLifecycle;

function getDatabase() {
	return lifecycle.state.getValue().client.database;
}

function countConversations() {
	return getDatabase().store.getRowCount("conversations");
}

beforeEach(async () => {
	services = createTestPhone().services;
	lifecycle = createClientLifecycle(services);
	await lifecycle.openClient();
	await storeTestConversation(getDatabase(), ["Hello"]);
});

afterEach(() => lifecycle.closeClient());

it("keeps the client when it is opened twice", async () => {
	const database = getDatabase();

	await lifecycle.openClient();

	expect(getDatabase()).toBe(database);
});

it("ends closed when it is closed while it opens", async () => {
	await lifecycle.closeClient();

	await Promise.all([lifecycle.openClient(), lifecycle.closeClient()]);

	expect(lifecycle.state.getValue()).toEqual({ status: "closed" });
});

it("reads the last write of a previous lifecycle that is still closing", async () => {
	const { setItem } = services.keyValueStorage;
	services.keyValueStorage.setItem = (key, value) => setImmediate().then(() => setItem(key, value));
	void storeTestConversation(getDatabase(), ["Written while closing"]);
	void lifecycle.closeClient();

	lifecycle = createClientLifecycle(services);
	await lifecycle.openClient();

	expect(countConversations()).toBe(2);
});

it("opens an empty database after erasing", async () => {
	await lifecycle.eraseAllData();

	expect(countConversations()).toBe(0);
});

it("deletes cached exports when erasing", async () => {
	const deleteCachedFiles = jest.spyOn(services.privacy, "deleteCachedFiles");

	await lifecycle.eraseAllData();

	expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it("keeps what is written after erasing across a restart", async () => {
	await lifecycle.eraseAllData();
	await storeTestConversation(getDatabase(), ["Hello again"]);

	await lifecycle.closeClient();
	await lifecycle.openClient();

	expect(countConversations()).toBe(1);
});

it("opens the existing data again when erasing fails", async () => {
	jest.spyOn(services.keyValueStorage, "clear").mockRejectedValue(new Error("Database Error"));

	await expect(lifecycle.eraseAllData()).rejects.toThrow("Database Error");

	expect(countConversations()).toBe(1);
});
