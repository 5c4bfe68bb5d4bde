import { flushPromises } from "../../../../test/support/flush-promises";
import { openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, readMessages, storeTestConversation } from "../../../../test/support/test-rows";
import { deleteMessage } from "./actions";
import { openConversationView } from "./conversation-view";

async function openView(messageCount: number, anchorIndex?: number) {
	const database = await openTestDatabase();
	const conversationId = await storeTestConversation(
		database,
		Array.from({ length: messageCount }, (_, index) => `${index}`),
	);
	const messages = await readMessages(database, conversationId);
	const view = openConversationView(database, conversationId, messages[anchorIndex]?.id);
	await flushPromises();
	const getTexts = () =>
		view.state.getValue().items.map(({ messageId }) => database.store.getCell("messages", messageId, "text"));
	const getTextRange = () => [getTexts()[0], getTexts().at(-1)];
	const addMessage = (fields) =>
		database.history.mergeRows(
			[createTestMessage({ conversationId, createdAt: "2026-06-01T00:00:00.000Z", ...fields })],
			"peer",
		);
	return { database, conversationId, messages, view, getTexts, getTextRange, addMessage };
}

it("opens at the latest 60 messages", async () => {
	const { getTextRange } = await openView(500);

	expect(getTextRange()).toEqual(["440", "499"]);
});

it("extends to earlier messages", async () => {
	const { view, getTextRange } = await openView(500);

	view.showEarlierMessages();

	expect(getTextRange()).toEqual(["380", "499"]);
});

it("opens around an anchor message", async () => {
	const { getTextRange } = await openView(500, 100);

	expect(getTextRange()).toEqual(["70", "159"]);
});

it("shows a message that arrives at the end", async () => {
	const { addMessage, getTextRange } = await openView(500);

	await addMessage({ text: "New" });

	expect(getTextRange()).toEqual(["440", "New"]);
});

it("stays around the anchor when a message arrives", async () => {
	const { addMessage, getTextRange } = await openView(500, 100);

	await addMessage({ text: "Old", createdAt: "2025-01-01T00:00:00.000Z" });

	expect(getTextRange()).toEqual(["70", "159"]);
});

it("removes a deleted message", async () => {
	const { database, conversationId, messages, getTexts } = await openView(3);

	await deleteMessage(database, conversationId, messages[1].id);

	expect(getTexts()).toEqual(["0", "2"]);
});

it("marks the first message after a change of provider", async () => {
	const { view, addMessage } = await openView(2);

	await addMessage({ providerId: "onDevice" });

	expect(view.state.getValue().items.map((item) => item.switchedToProviderId)).toEqual([
		undefined,
		undefined,
		"onDevice",
	]);
});

it("empties the messages table when it closes", async () => {
	const { database, view } = await openView(3);

	view.close();

	expect(database.store.getRowCount("messages")).toBe(0);
});

it("keeps its messages when a second view of the conversation closes", async () => {
	const { database, conversationId, getTexts } = await openView(2);
	const secondView = openConversationView(database, conversationId);
	await flushPromises();

	secondView.close();

	expect(getTexts()).toEqual(["0", "1"]);
});
