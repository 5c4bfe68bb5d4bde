import { z } from "zod";
import { MAX_MODEL_NAME_LENGTH, MAX_REPLY_LENGTH, MAX_TITLE_LENGTH } from "../limits";
import { countCharacters } from "../utilities/text";

/** The fixed precision makes string order equal to time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
const identifierSchema = z.string().regex(/^[\w.-]{0,64}$/);

export const conversationSchema = z.object({
	id: z.uuid(),
	/** Empty until the user renames the conversation; the list then shows an automatic title. */
	title: z.string().refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
	lastProviderId: identifierSchema,
	deleted: z.boolean(),
	version: z.int().positive(),
});

export const messageSchema = z
	.object({
		id: z.uuid(),
		conversationId: z.uuid(),
		role: z.enum(["user", "assistant", "system"]),
		text: z.string().max(MAX_REPLY_LENGTH),
		providerId: identifierSchema,
		model: z.string().max(MAX_MODEL_NAME_LENGTH),
		/** `streaming` exists in memory only, as a draft. */
		status: z.enum(["pending", "done", "error", "stopped"]),
		errorCode: identifierSchema.optional(),
		createdAt: timestampSchema,
		originDeviceId: z.uuid(),
		deleted: z.boolean(),
		replyToId: z.uuid().optional(),
	})
	.refine((message) => message.id !== message.conversationId);

export const rowSchema = z.union([messageSchema, conversationSchema]);

export type Conversation = z.infer<typeof conversationSchema>;
export type Message = z.infer<typeof messageSchema>;
/** The unit of storage, merging and sync. */
export type Row = Conversation | Message;

export function isMessage(row: Row): row is Message {
	return "conversationId" in row;
}

export function getConversationId(row: Row): string {
	return isMessage(row) ? row.conversationId : row.id;
}

export function createMessageTombstone(message: Message): Message {
	return { ...message, text: "", deleted: true };
}
