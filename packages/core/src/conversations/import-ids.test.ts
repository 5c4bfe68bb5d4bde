import { openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, readMessages, storeTestConversation } from "../../../../test/support/test-rows";
import { exportToText, importContent, readAllMessageTexts } from "../../../../test/support/test-transfer";
import type { Database } from "../store/database";
import { deleteConversation, deleteMessage, listConversationIds, renameConversation } from "./actions";

const TEXTS = ["Where to?", "Alfama", "And then?", "Lunch"];

let database: Database;
let conversationId: string;
let exportText: string;

beforeEach(async () => {
	database = await openTestDatabase();
	conversationId = await storeTestConversation(database, TEXTS);
	exportText = await exportToText(database);
});

async function deleteAndImport(target = database) {
	await deleteConversation(target, listConversationIds(target.store)[0]);
	await importContent(target, exportText);
}

async function deleteAndReceiveMessage() {
	await deleteConversation(database, conversationId);
	const message = createTestMessage({
		conversationId,
		text: "Unseen",
		createdAt: "2026-02-01T00:00:00.000Z",
	});
	await database.history.mergeRows([message], "peer");
}

it("restores a conversation that was deleted since the export", async () => {
	await deleteAndImport();

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it("keeps a restored reply attached to its question", async () => {
	await deleteAndImport();

	const [question, reply] = await readMessages(database, listConversationIds(database.store)[0]);

	expect(reply.replyToId).toBe(question.id);
});

it("does not duplicate a restored conversation", async () => {
	await deleteAndImport();

	await importContent(database, exportText);

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it("restores a conversation after a second delete", async () => {
	await deleteAndImport();

	await deleteAndImport();

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it("does not duplicate a restored conversation after its tombstones are purged", async () => {
	await deleteAndImport();
	await database.history.purgeTombstones({ storedBeforeMs: Number.MAX_VALUE, maxSeq: Number.MAX_VALUE });

	await importContent(database, exportText);

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it("restores one copy from the exports before and after a restore", async () => {
	await deleteAndImport();
	const laterExportText = await exportToText(database);
	await deleteAndImport();

	await importContent(database, laterExportText);

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it("derives the same id on another device", async () => {
	const otherDatabase = await openTestDatabase();
	await importContent(otherDatabase, exportText);

	await deleteAndImport(otherDatabase);
	await deleteAndImport();

	expect(listConversationIds(otherDatabase.store)).toEqual(listConversationIds(database.store));
});

it("restores a deleted conversation that another device has added a message to", async () => {
	await deleteAndReceiveMessage();

	await importContent(database, exportText);

	expect(await readAllMessageTexts(database)).toEqual([["Unseen"], TEXTS]);
});

it("does not duplicate the messages that outlived a delete", async () => {
	await deleteAndReceiveMessage();

	await importContent(database, await exportToText(database));

	expect(await readAllMessageTexts(database)).toEqual([["Unseen"]]);
});

it("keeps a single message deleted, because an edit or a retry also deletes one", async () => {
	await deleteMessage(database, conversationId, (await readMessages(database, conversationId))[3].id);

	await importContent(database, exportText);

	expect(await readAllMessageTexts(database)).toEqual([["Where to?", "Alfama", "And then?"]]);
});

it("keeps a title that was set since the export", async () => {
	await renameConversation(database, conversationId, "Lisbon");

	await importContent(database, exportText);

	expect(database.store.getCell("conversations", conversationId, "title")).toBe("Lisbon");
});
