import { setDraft } from "@amble/core/chat/drafts";
import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { enterText, sendMessage } from "../../../../test/phone/user-steps";
import { CHAT_ID, createNumberedTexts } from "../../../../test/support/test-chat";
import { createTestMessage } from "../../../../test/support/test-rows";

afterEach(() => jest.restoreAllMocks());

/** Streams `text`, which ends in "The end". `renderSpy` counts the native text elements that render afterwards. */
async function startStreaming(text: string) {
	const { client, device } = await renderChat(createNumberedTexts(6));
	const { store } = client.database;
	device.onDeviceModel.queueReply({ text: "Start", outcome: "stall" });
	await sendMessage("Go on");
	await screen.findByText("Start");
	const [id] = store.getRowIds("drafts");
	const setReplyText = (replyText) =>
		act(async () => setDraft(store, { id, conversationId: CHAT_ID, text: replyText }, "streaming"));
	await setReplyText(text);
	await screen.findByText("The end");
	return {
		database: client.database,
		appendToken: (token) => setReplyText(text + token),
		renderSpy: jest.spyOn(Text.prototype, "render"),
	};
}

it.each([
	["one paragraph", "The end", 1],
	["200 paragraphs", `${"A paragraph.\n\n".repeat(200)}The end`, 1],
	["a list of 200 items", `${"- An item\n".repeat(200)}- The end`, 2],
	["a table of 200 rows", `| A | B |\n| - | - |\n${"| 1 | 2 |\n".repeat(200)}| 3 | The end`, 2],
	["a code block of 200 lines", `\`\`\`\n${"line\n".repeat(200)}The end`, 2],
])("renders only the end of %s for a token", async (_, text, expectedRenderCount) => {
	const { appendToken, renderSpy } = await startStreaming(text);

	await appendToken(" grows");

	expect(await screen.findByText("The end grows")).toBeOnTheScreen();
	expect(renderSpy).toHaveBeenCalledTimes(expectedRenderCount);
});

it("renders no message for a keystroke during a stream", async () => {
	const { renderSpy } = await startStreaming("The end");

	await enterText("Message", "a");

	expect(renderSpy).toHaveBeenCalledTimes(0);
});

it("renders no other row for a message that sync delivers during a stream", async () => {
	const { database, renderSpy } = await startStreaming("The end");
	const createdAt = "2099-01-01T00:00:00.000Z";
	const message = createTestMessage({
		conversationId: CHAT_ID,
		role: "assistant",
		providerId: "onDevice",
		text: "Synced",
		createdAt,
	});

	await database.history.mergeRows([message], "peer");
	await screen.findByText("Synced");

	// The header's title and provider chip, and the new row's text and model name.
	expect(renderSpy).toHaveBeenCalledTimes(4);
});

it("loads only the latest 60 of 5,000 messages", async () => {
	const { client } = await renderChat(createNumberedTexts(5_000));

	await screen.findByText("Message 5000");

	expect(client.database.store.getRowCount("messages")).toBe(60);
});
