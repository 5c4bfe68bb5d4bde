import { flushPromises } from "../../../../test/support/flush-promises";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { readMessages, storeTestConversation } from "../../../../test/support/test-rows";
import { deleteConversation, getNewConversationId, listConversationIds, renameConversation } from "./actions";
import { readUnsentText, saveUnsentText } from "./unsent-text";

async function createConversation() {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	return { services, database, conversationId: await storeTestConversation(database, ["Hello", "Hi"]) };
}

it("lists the conversation with the latest message first", async () => {
	const { database, conversationId } = await createConversation();
	const newestId = await storeTestConversation(database, ["New"], { createdAt: "2026-06-01T00:00:00.000Z" });
	const oldestId = await storeTestConversation(database, ["Old"], { createdAt: "2025-06-01T00:00:00.000Z" });

	expect(listConversationIds(database.store)).toEqual([newestId, conversationId, oldestId]);
});

describe("getNewConversationId", () => {
	it("returns the same unused id after a restart", async () => {
		const { services, database } = await createConversation();
		const conversationId = getNewConversationId(database);
		await flushPromises();

		expect(getNewConversationId(await openTestDatabase(services))).toBe(conversationId);
	});

	it("returns another id once the conversation is stored", async () => {
		const { database } = await createConversation();
		const conversationId = getNewConversationId(database);
		await renameConversation(database, conversationId, "Trip");

		expect(getNewConversationId(database)).not.toBe(conversationId);
	});
});

describe("renameConversation", () => {
	it.each([
		["collapses whitespace", "  Weekend\n in Lisbon ", "Weekend in Lisbon"],
		["accepts 60 characters", "a".repeat(60), "a".repeat(60)],
		["restores the automatic title for a blank input", " ", "Hello"],
	])("%s", async (_, input, expectedTitle) => {
		const { database, conversationId } = await createConversation();

		await renameConversation(database, conversationId, input);

		expect(database.store.getCell("conversations", conversationId, "title")).toBe(expectedTitle);
	});

	it("rejects 61 characters", async () => {
		const { database, conversationId } = await createConversation();

		await expect(renameConversation(database, conversationId, "a".repeat(61))).rejects.toThrow(
			"at most 60 characters",
		);
	});
});

describe("deleteConversation", () => {
	it("removes it from the list", async () => {
		const { database, conversationId } = await createConversation();

		await deleteConversation(database, conversationId);

		expect(listConversationIds(database.store)).toEqual([]);
	});

	it("removes its messages", async () => {
		const { database, conversationId } = await createConversation();

		await deleteConversation(database, conversationId);

		expect(await readMessages(database, conversationId)).toEqual([]);
	});

	it("removes its unsent text", async () => {
		const { database, conversationId } = await createConversation();
		await saveUnsentText(database, conversationId, "Unsent");

		await deleteConversation(database, conversationId);

		expect(await readUnsentText(database, conversationId)).toBe("");
	});
});
