import { randomUUID } from "node:crypto";
import type { Database } from "@amble/core/store/database";
import type { Conversation, Message } from "@amble/core/store/entities";

const START_MS = Date.parse("2026-01-01T00:00:00.000Z");
const ORIGIN_DEVICE_ID = "00000000-0000-4000-8000-000000000001";

export function createTestConversation(overrides: Partial<Conversation> = {}): Conversation {
	const createdAt = new Date(START_MS).toISOString();
	return {
		id: randomUUID(),
		title: "",
		createdAt,
		updatedAt: createdAt,
		lastProviderId: "",
		deleted: false,
		version: 1,
		...overrides,
	};
}

export function createTestMessage(overrides: Partial<Message> = {}): Message {
	return {
		id: randomUUID(),
		conversationId: randomUUID(),
		role: "user",
		text: "Hello",
		providerId: "desktopHost",
		model: "demo",
		status: "done",
		createdAt: new Date(START_MS).toISOString(),
		originDeviceId: ORIGIN_DEVICE_ID,
		deleted: false,
		...overrides,
	};
}

/** Returns alternating questions and replies, one for each of `texts`. */
export function createTestMessages(
	conversationId: string,
	texts: string[],
	overrides: Partial<Message> = {},
): Message[] {
	const messages: Message[] = [];
	for (const [index, text] of texts.entries()) {
		const createdAt = new Date(START_MS + 1_000 * Math.floor(index / 2)).toISOString();
		const replyFields = index % 2 === 1 ? { role: "assistant" as const, replyToId: messages.at(-1)?.id } : {};
		messages.push(createTestMessage({ conversationId, text, createdAt, ...replyFields, ...overrides }));
	}
	return messages;
}

/** Stores a conversation of alternating questions and replies, and returns its id. */
export async function storeTestConversation(
	database: Database,
	texts: string[],
	overrides: Partial<Message> = {},
): Promise<string> {
	const conversation = createTestConversation();
	await database.history.mergeRows(
		[conversation, ...createTestMessages(conversation.id, texts, overrides)],
		"local",
	);
	return conversation.id;
}

export async function readMessages(database: Database, conversationId: string): Promise<readonly Message[]> {
	return (await database.history.loadConversation(conversationId)).messages;
}

export async function readMessageTexts(database: Database, conversationId: string): Promise<string[]> {
	return (await readMessages(database, conversationId)).map((message) => message.text);
}
