import { enableProvider } from "@amble/core/providers/provider-settings";
import type { Database } from "@amble/core/store/database";
import type { Message } from "@amble/core/store/entities";
import { createTestConversation, createTestMessages } from "./test-rows";

export const CHAT_ID = "c4a70000-0000-4000-8000-000000000001";
export const CHAT_URL = `/chat/${CHAT_ID}`;

/** The long messages fill the first storage page, whose key is `FIRST_PAGE_KEY`. */
export const TWO_PAGE_MESSAGES = [
	...Array(4).fill("a".repeat(8_000)),
	"Where were we?",
	"On the coast path.",
];
export const FIRST_PAGE_KEY = `page/${CHAT_ID}/0`;

/** A text, or the fields that differ from a finished on-device message. Questions and replies alternate. */
export type TestChatMessage = string | Partial<Message>;

/** Selects the on-device model, and stores `messages` as the conversation `CHAT_ID`. */
export async function storeTestChat(database: Database, messages: TestChatMessage[], title = "") {
	await enableProvider(database, "onDevice");
	if (messages.length === 0) return;
	const overrides = messages.map((message) => (typeof message === "string" ? { text: message } : message));
	const rows = createTestMessages(CHAT_ID, Array(messages.length).fill(""), {
		providerId: "onDevice",
		model: "",
	});
	await database.history.mergeRows(
		[
			createTestConversation({ id: CHAT_ID, title }),
			...rows.map((row, index) => ({ ...row, ...overrides[index] })),
		],
		"local",
	);
}

export function createNumberedTexts(messageCount: number) {
	return Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
}
