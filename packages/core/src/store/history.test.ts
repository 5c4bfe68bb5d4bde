import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import {
	createTestMessage,
	createTestMessages,
	readMessages,
	readMessageTexts,
	storeTestConversation,
} from "../../../../test/support/test-rows";

const LATER_TIMESTAMP = "2026-06-01T00:00:00.000Z";

async function createHistory(messageCount: number) {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	const texts = Array.from({ length: messageCount }, (_, index) => `Message ${index}`.padEnd(400));
	const conversationId = await storeTestConversation(database, texts);
	const newMessage = createTestMessage({ conversationId, text: "Newest", createdAt: LATER_TIMESTAMP });
	return { services, storage: services.keyValueStorage, database, conversationId, newMessage };
}

it("reads no page at start-up, except those of the conversation that was written last", async () => {
	const { services, storage, database } = await createHistory(200);
	const lastConversationId = await storeTestConversation(database, ["Hello"]);
	const getItems = jest.spyOn(storage, "getItems");

	await openTestDatabase(services);

	const pageKeys = getItems.mock.calls.flatMap(([keys]) => keys).filter((key) => key.startsWith("page/"));
	expect(pageKeys).toEqual([`page/${lastConversationId}/0`]);
});

it("writes under 60 KB to add a message to a conversation of 5,000", async () => {
	const { storage, database, newMessage } = await createHistory(5_000);
	const setItem = jest.spyOn(storage, "setItem");

	await database.history.mergeRows([newMessage], "local");

	expect(setItem.mock.calls.map(([, value]) => value).join("").length).toBeLessThan(60_000);
});

it("loads 50,000 messages from a storage that cannot read a value over 2 MB", async () => {
	const { services, conversationId } = await createHistory(50_000);

	expect(await readMessages(await openTestDatabase(services), conversationId)).toHaveLength(50_000);
});

it("stays readable when many pending replies grow to the maximum length", async () => {
	const { services, database, conversationId } = await createHistory(0);
	const replies = createTestMessages(conversationId, Array(20).fill(""), { status: "pending" });
	await database.history.mergeRows(replies, "local");

	await database.history.mergeRows(
		replies.map((reply) => ({ ...reply, status: "done", text: "語".repeat(100_000) })),
		"local",
	);

	expect(await readMessages(await openTestDatabase(services), conversationId)).toHaveLength(20);
});

it("writes nothing for a row that it already has", async () => {
	const { storage, database, newMessage } = await createHistory(2);
	await database.history.mergeRows([newMessage], "local");
	const setItem = jest.spyOn(storage, "setItem");

	await database.history.mergeRows([{ ...newMessage }], "peer");

	expect(setItem).not.toHaveBeenCalled();
});

describe.each([
	["before the index", 0],
	["between the index and the page", 1],
])("after a write that fails %s", (_, writeCount) => {
	async function createFailedWrite() {
		const history = await createHistory(2);
		history.storage.failWritesAfter(writeCount);
		await expect(history.database.history.mergeRows([history.newMessage], "local")).rejects.toThrow(
			"disk is full",
		);
		history.storage.failWritesAfter(Number.POSITIVE_INFINITY);
		return history;
	}

	it("has only the committed messages", async () => {
		const { database, conversationId } = await createFailedWrite();

		expect(await readMessages(database, conversationId)).toHaveLength(2);
	});

	it("lists the committed snippet after a restart", async () => {
		const { services, conversationId } = await createFailedWrite();

		const { store } = await openTestDatabase(services);

		expect(store.getCell("conversations", conversationId, "snippet")).toBe("Message 1");
	});

	it("stores the message when the write is repeated", async () => {
		const { services, database, conversationId, newMessage } = await createFailedWrite();

		await database.history.mergeRows([newMessage], "local");

		expect((await readMessageTexts(await openTestDatabase(services), conversationId)).at(-1)).toBe("Newest");
	});
});

it("does not count a conversation as stored if its first write fails", async () => {
	const { storage, database } = await createHistory(2);
	const message = createTestMessage();
	storage.failWritesAfter(1);

	await expect(database.history.mergeRows([message], "local")).rejects.toThrow("disk is full");

	expect(database.history.hasConversation(message.conversationId)).toBe(false);
});

describe("with a damaged page", () => {
	async function createDamagedPage() {
		const history = await createHistory(60);
		const pageKey = `page/${history.conversationId}/1`;
		history.storage.items.set(pageKey, "damaged");
		return { ...history, pageKey, database: await openTestDatabase(history.services) };
	}

	it("reports the damage in that conversation", async () => {
		const { database, conversationId } = await createDamagedPage();

		expect((await database.history.loadConversation(conversationId)).hasDamagedPage).toBe(true);
	});

	it("loads the other pages", async () => {
		const { database, conversationId } = await createDamagedPage();

		expect(await readMessages(database, conversationId)).toHaveLength(40);
	});

	it("does not overwrite it with a new message", async () => {
		const { storage, database, pageKey, newMessage } = await createDamagedPage();

		await database.history.mergeRows([newMessage], "local");

		expect(storage.items.get(pageKey)).toBe("damaged");
	});
});
