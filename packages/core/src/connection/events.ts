import { z } from "zod";
import { chatContextSchema } from "../chat/context";
import { MAX_MODEL_NAME_LENGTH, MAX_REPLY_LENGTH } from "../limits";
import { RUNNER_KINDS } from "../providers/provider-ids";
import { messageSchema, rowSchema } from "../store/entities";
import { syncBatchSchema, syncPositionSchema } from "../sync/sync-events";
import { hostAddressListSchema } from "./host-address";

const modelNameSchema = z.string().max(MAX_MODEL_NAME_LENGTH);

const hostStatusSchema = z.object({
	hostName: z.string().max(255),
	addresses: hostAddressListSchema,
	runner: z.enum(RUNNER_KINDS),
	runnerStatus: z.enum(["checking", "ready", "unavailable", "unauthorized", "noModel"]),
	models: z.array(modelNameSchema),
	defaultModel: modelNameSchema,
});

const preparationSchema = z.discriminatedUnion("type", [
	/** Load the model and evaluate `context`, whose last message is a placeholder. */
	z.object({ type: z.literal("prefill"), model: modelNameSchema, context: chatContextSchema }),
	/** Generate a reply to `context` into a buffer, for a later request with an identical context. */
	z.object({ type: z.literal("generate"), model: modelNameSchema, context: chatContextSchema }),
	/** The user has sent `context`, and the request follows once its rows are stored: generate at once. */
	z.object({ type: z.literal("start"), model: modelNameSchema, context: chatContextSchema }),
	z.object({ type: z.literal("cancel") }),
]);

/** The draft becomes its first `offset` characters followed by `text`. An empty `text` signals activity. */
const replyTokenSchema = z.object({
	messageId: z.uuid(),
	conversationId: z.uuid(),
	offset: z.int().nonnegative().max(MAX_REPLY_LENGTH),
	text: z.string().max(MAX_REPLY_LENGTH),
});

const eventSchemas = {
	"connection:ping": z.null(),
	"connection:pong": hostStatusSchema,
	"host:status": hostStatusSchema,
	/** `rows` holds the conversation and the question, so that the request does not wait for a sync backlog. */
	"chat:send": z.object({
		rows: z.array(rowSchema).max(2),
		reply: messageSchema,
		context: chatContextSchema,
	}),
	"chat:stop": z.object({ messageId: z.uuid() }),
	"chat:prepare": preparationSchema,
	"chat:token": replyTokenSchema,
	"chat:done": z.object({ message: messageSchema }),
	"chat:error": z.object({ code: z.string().max(64), message: messageSchema }),
	"sync:pull": syncPositionSchema.nullable(),
	"sync:push": syncBatchSchema,
	"sync:event": syncBatchSchema,
	"sync:ack": z.null(),
};

export type EventName = keyof typeof eventSchemas;
export type EventPayloads = { [Name in EventName]: z.infer<(typeof eventSchemas)[Name]> };
export type HostStatus = z.infer<typeof hostStatusSchema>;
export type Preparation = z.infer<typeof preparationSchema>;
export type ReplyToken = z.infer<typeof replyTokenSchema>;
export type ReplyRequest = EventPayloads["chat:send"];

const ACCEPTED_EVENT_NAMES: Record<"phone" | "host", EventName[]> = {
	host: ["connection:ping", "chat:send", "chat:stop", "chat:prepare", "sync:pull", "sync:push", "sync:ack"],
	phone: [
		"connection:pong",
		"host:status",
		"chat:token",
		"chat:done",
		"chat:error",
		"sync:pull",
		"sync:event",
		"sync:ack",
	],
};

/** Throws if `receiver` does not accept `eventName`, or if `payload` does not match the event's schema. */
export function parseEventPayload(receiver: "phone" | "host", eventName: string, payload: unknown): unknown {
	const acceptedName = ACCEPTED_EVENT_NAMES[receiver].find((name) => name === eventName);
	if (!acceptedName) throw new RangeError(`The ${receiver} does not accept eventName "${eventName}"`);
	return eventSchemas[acceptedName].parse(payload);
}
