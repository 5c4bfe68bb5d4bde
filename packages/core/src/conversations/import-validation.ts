import { z } from "zod";
import {
	type Conversation,
	conversationSchema,
	type Message,
	messageSchema,
	timestampSchema,
} from "../store/entities";
import type { Settings } from "../store/schema";
import { createEventLoopYielder } from "../utilities/time-slicing";
import { EXPORT_FORMAT, EXPORT_VERSION, portableSettingsSchema } from "./export-format";
import type { ProgressListener } from "./files";
import { ImportError } from "./import-error";

const PROGRESS_INTERVAL_ROW_COUNT = 100;
/** Each rename increments the version, and a peer refuses one above the safe integer range. */
const MAX_IMPORTED_VERSION = 2 ** 32;

/** Accepts any RFC 3339 time, because some JSON tools rewrite the offset or the precision. */
const importedTimestampSchema = z
	.string()
	.transform((text) => text.replace(" ", "T"))
	.pipe(z.iso.datetime({ offset: true }))
	.transform((text) => new Date(text).toISOString())
	.pipe(timestampSchema);
/** Excludes the nil and max UUIDs, from which `assignImportIds` would derive invalid ids. */
const importedIdSchema = z.uuidv4();
const importedMessageSchema = messageSchema.safeExtend({
	id: importedIdSchema,
	replyToId: importedIdSchema.optional(),
	createdAt: importedTimestampSchema,
});
const importedConversationSchema = conversationSchema.safeExtend({
	id: importedIdSchema,
	version: z.int().positive().max(MAX_IMPORTED_VERSION),
	createdAt: importedTimestampSchema,
	updatedAt: importedTimestampSchema,
});
const markerSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const documentSchema = portableSettingsSchema.extend({
	conversations: z.array(z.unknown()),
	messages: z.array(z.unknown()),
});

export interface ExportedConversation {
	conversation: Conversation;
	messages: Message[];
}

export interface ExportContent {
	settings: Partial<Settings>;
	conversations: ExportedConversation[];
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[] = []): Value {
	const result = schema.safeParse(value);
	if (result.success) return result.data;
	throw new ImportError(
		"invalid_value",
		z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]),
	);
}

/** Rejects with an ImportError. Tombstones are dropped, so that no file can delete stored data. */
export async function validateImportDocument(
	document: unknown,
	onProgress: ProgressListener,
): Promise<ExportContent> {
	if (!markerSchema.safeParse(document).success) throw new ImportError("not_an_export");
	if (parseValue(versionSchema, document).version > EXPORT_VERSION) throw new ImportError("newer_version");
	const { settings, voiceSettings, conversations, messages } = parseValue(documentSchema, document);
	const yieldToEventLoop = createEventLoopYielder();

	const conversationsById = new Map<string, ExportedConversation>();
	for (const [index, value] of conversations.entries()) {
		// `lastProviderId` derives from the messages, and is empty in the stored row.
		const conversation = {
			...parseValue(importedConversationSchema, value, ["conversations", index]),
			lastProviderId: "",
		};
		conversationsById.set(conversation.id, { conversation, messages: [] });
		await yieldToEventLoop();
	}

	const messageIds = new Set<string>();
	for (const [index, value] of messages.entries()) {
		const message = parseValue(importedMessageSchema, value, ["messages", index]);
		const parent = conversationsById.get(message.conversationId);
		if (!parent) throw new ImportError("invalid_value", `messages[${index}].conversationId`);
		if (messageIds.has(message.id)) throw new ImportError("invalid_value", `messages[${index}].id`);
		messageIds.add(message.id);
		if (!message.deleted) parent.messages.push(message);
		if (index % PROGRESS_INTERVAL_ROW_COUNT !== 0) continue;
		onProgress(index / messages.length);
		await yieldToEventLoop();
	}

	return {
		settings: { ...settings, ...voiceSettings },
		conversations: [...conversationsById.values()].filter(({ conversation }) => !conversation.deleted),
	};
}
