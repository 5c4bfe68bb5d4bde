import { createTestConversation, createTestMessages } from "../../../../test/support/test-rows";
import { summarizeConversation } from "./conversation-summary";

function summarizeTexts(texts: string[], conversationFields = {}) {
	const conversation = createTestConversation(conversationFields);
	return summarizeConversation(conversation, createTestMessages(conversation.id, texts));
}

it.each([
	["one line", "  Two days\n\nin Lisbon ", "Two days in Lisbon"],
	["60 characters", "a".repeat(61), `${"a".repeat(59)}…`],
	["whole emoji", "🥾".repeat(61), `${"🥾".repeat(59)}…`],
	["text that TinyBase can hold", "\uFFFDHello", "Hello"],
])("reduces the first message to %s for the automatic title", (_, text, expectedTitle) => {
	expect(summarizeTexts([text]).title).toBe(expectedTitle);
});

it("prefers the user's title", () => {
	expect(summarizeTexts(["Hello"], { title: "Trip" }).title).toBe("Trip");
});

it("removes Markdown marks from the snippet of a reply", () => {
	const reply = "## Plan\n\n- Start in **Alfama**, see [the map](https://example.com) and `walk`";

	expect(summarizeTexts(["Hello", reply]).snippet).toBe("Plan Start in Alfama, see the map and walk");
});

it("uses the question as the snippet while the reply is empty", () => {
	expect(summarizeTexts(["Hello", ""]).snippet).toBe("Hello");
});

it("has no summary for a deleted conversation with no messages", () => {
	expect(summarizeTexts([], { deleted: true })).toBeUndefined();
});

it("lists a deleted conversation that another device added a message to", () => {
	expect(summarizeTexts(["Added elsewhere"], { deleted: true }).title).toBe("Added elsewhere");
});
