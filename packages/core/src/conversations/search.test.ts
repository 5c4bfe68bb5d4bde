import { openTestDatabase } from "../../../../test/support/test-database";
import { readMessages, storeTestConversation } from "../../../../test/support/test-rows";
import type { Database } from "../store/database";
import { deleteConversation, renameConversation } from "./actions";
import { searchConversations } from "./search";

let database: Database;

beforeEach(async () => {
	database = await openTestDatabase();
});

function collectUpdates(query) {
	const updates = [];
	return new Promise((resolve) => {
		searchConversations(database, query, (update) => {
			updates.push(update);
			if (update.status !== "searching") resolve(updates);
		});
	});
}

async function getFinalUpdate(query) {
	return (await collectUpdates(query)).at(-1);
}

function listSnippets({ results }) {
	return results.map(({ snippet }) => snippet.map((segment) => segment.text).join(""));
}

it("identifies the matching message and its conversation", async () => {
	const conversationId = await storeTestConversation(database, [
		"Where?",
		"The castle",
		"And then?",
		"Lunch",
	]);
	const messages = await readMessages(database, conversationId);

	expect((await getFinalUpdate("castle")).results).toMatchObject([
		{ conversationId, messageId: messages[1].id, title: [{ text: "Where?", isMatch: false }] },
	]);
});

it("lists the newest match first", async () => {
	await storeTestConversation(database, ["Hi", "tea 3"], { createdAt: "2026-02-01T00:00:00.000Z" });
	await storeTestConversation(database, ["Hi", "tea 1", "tea 2"]);

	expect(listSnippets(await getFinalUpdate("tea"))).toEqual(["tea 3", "tea 2", "tea 1"]);
});

it("lists a matching title before any message", async () => {
	await storeTestConversation(database, ["Hi", "Green tea"]);
	await renameConversation(database, await storeTestConversation(database, ["Hi"]), "Tea");

	expect((await getFinalUpdate("tea")).results[0]).toMatchObject({
		messageId: undefined,
		title: [{ text: "Tea", isMatch: true }],
	});
});

it("reports results before it has read every conversation", async () => {
	await storeTestConversation(database, ["Hi", "tea"]);
	await storeTestConversation(database, ["Hi", "tea"]);

	const updates = await collectUpdates("tea");

	expect(updates.map(({ status, results }) => `${status} ${results.length}`)).toEqual([
		"searching 1",
		"searching 2",
		"complete 2",
	]);
});

it("finds nothing in a deleted conversation", async () => {
	await deleteConversation(database, await storeTestConversation(database, ["tea"]));

	expect(await getFinalUpdate("tea")).toEqual({ status: "complete", results: [] });
});

it("stops at 500 results and reports the limit", async () => {
	await storeTestConversation(database, ["Hi", ...Array(501).fill("tea")]);

	const { status, results } = await getFinalUpdate("tea");

	expect([status, results.length]).toEqual(["limitReached", 500]);
});

it("reports nothing after it is cancelled", async () => {
	await storeTestConversation(database, ["Hi", "tea"]);
	const onUpdate = jest.fn();

	const cancelSearch = searchConversations(database, "tea", onUpdate);
	cancelSearch();
	await getFinalUpdate("tea");

	expect(onUpdate).not.toHaveBeenCalled();
});

it("reports a failure if the storage cannot be read", async () => {
	await storeTestConversation(database, ["Hi", "tea"]);
	await database.close();

	expect((await getFinalUpdate("tea")).status).toBe("failed");
});
