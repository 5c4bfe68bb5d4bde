import { MAX_TITLE_LENGTH } from "../limits";
import { collapseWhitespace, truncateText } from "../utilities/text";
import type { Conversation, Message } from "./entities";
import { type TableRow, toCellText } from "./schema";

export const UNTITLED_CONVERSATION_TITLE = "New conversation";
const MAX_SNIPPET_LENGTH = 100;
const SCANNED_TEXT_LENGTH = 400;

export type ConversationSummary = TableRow<"conversations">;

/** Removes the common Markdown marks without a parser, because this runs on every write. */
export function removeMarkdownMarks(text: string): string {
	return text
		.replace(/^\s*(```.*|[-|: ]{3,})$/gm, "")
		.replace(/^\s*(#{1,6}|>|[-*+])\s+/gm, "")
		.replace(/!?\[([^\]]*)\]\([^)]*\)/g, "$1")
		.replace(/(\*{1,3}|~~|`)(\S(?:.*?\S)?)\1/g, "$2")
		.replace(/\|/g, " ");
}

function createPreview(message: Message | undefined, maxLength: number): string {
	const text = message?.text.slice(0, SCANNED_TEXT_LENGTH) ?? "";
	const plainText = message?.role === "assistant" ? removeMarkdownMarks(text) : text;
	return truncateText(collapseWhitespace(plainText), maxLength);
}

/**
 * Derives the list row from the messages, so that sending never writes the conversation row and cannot undo a
 * rename from another device. Returns undefined if every row of the conversation is deleted.
 */
export function summarizeConversation(
	conversation: Conversation | undefined,
	messages: readonly Message[],
): ConversationSummary | undefined {
	const liveConversation = conversation?.deleted ? undefined : conversation;
	const lastMessage = messages.at(-1);
	const lastMessageAt = lastMessage?.createdAt ?? liveConversation?.createdAt;
	if (lastMessageAt === undefined) return undefined;

	const firstQuestion = messages.find((message) => message.role === "user");
	const lastMessageWithText = messages.findLast((message) => message.text !== "");
	const title = liveConversation?.title || createPreview(firstQuestion, MAX_TITLE_LENGTH);
	return {
		title: toCellText(title) || UNTITLED_CONVERSATION_TITLE,
		snippet: toCellText(createPreview(lastMessageWithText, MAX_SNIPPET_LENGTH)),
		lastMessageAt,
		lastProviderId: lastMessage?.providerId ?? "",
	};
}
