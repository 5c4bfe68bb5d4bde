import {
	APICallError,
	type FinishReason,
	InvalidResponseDataError,
	JSONParseError,
	type LanguageModel,
	streamText,
	TypeValidationError,
} from "ai";
import { ChatError, type ChatErrorCode } from "../chat/chat-error";
import { alternateRoles } from "../chat/context";
import type { ChatRequest, ReplyChunk } from "./chat-provider";

globalThis.AI_SDK_LOG_WARNINGS = false;

export interface ModelSettings
	extends Pick<Parameters<typeof streamText>[0], "providerOptions" | "maxOutputTokens"> {
	/** Never a string, which the AI SDK would send to Vercel's gateway. */
	model: Exclude<LanguageModel, string>;
}

export interface RequestFailure {
	/** Undefined if no response arrived. An error event inside a stream can have status 200. */
	statusCode: number | undefined;
	/** The response body or the error event. It can quote a key or a prompt, so it is never shown or logged. */
	body: string;
}

export type ClassifyFailure = (failure: RequestFailure) => ChatErrorCode;

function toRequestFailure(error: unknown): RequestFailure {
	if (APICallError.isInstance(error)) return { statusCode: error.statusCode, body: error.responseBody ?? "" };
	if (TypeValidationError.isInstance(error)) return { statusCode: 200, body: JSON.stringify(error.value) };
	if (JSONParseError.isInstance(error)) return { statusCode: 200, body: error.text };
	// An error event is parsed JSON. A rejection of `fetch` is an Error, possibly of another realm.
	const isException = typeof error === "object" && error !== null && "stack" in error;
	return isException ? { statusCode: undefined, body: "" } : { statusCode: 200, body: JSON.stringify(error) };
}

function toChatError(error: unknown, classifyFailure: ClassifyFailure): ChatError {
	// The OpenAI-compatible provider reports a missing terminal event with this error.
	if (InvalidResponseDataError.isInstance(error)) return new ChatError("stream_interrupted");
	return new ChatError(classifyFailure(toRequestFailure(error)));
}

function assertReplyIsComplete(finishReason: FinishReason | undefined): void {
	if (finishReason === "content-filter") throw new ChatError("content_refused");
	// A stream that ends before its terminal event has the reason "other".
	if (finishReason !== "stop" && finishReason !== "length") throw new ChatError("stream_interrupted");
}

/** Streams one reply through the AI SDK, without retries or logging. Every failure is a ChatError. */
export async function* streamLanguageModel(
	settings: ModelSettings,
	{ context, signal }: Pick<ChatRequest, "context" | "signal">,
	classifyFailure: ClassifyFailure,
): AsyncGenerator<ReplyChunk> {
	let finishReason: FinishReason | undefined;
	try {
		const { fullStream } = streamText({
			...settings,
			system: context.system || undefined,
			messages: alternateRoles(context.messages).map(({ role, text }) => ({ role, content: text })),
			abortSignal: signal,
			maxRetries: 0,
			// The default handler logs the error, which holds the prompt.
			onError: () => undefined,
		});
		for await (const part of fullStream) {
			if (part.type === "text-delta") yield { type: "text", text: part.text };
			if (part.type === "reasoning-delta") yield { type: "reasoning", text: part.text };
			if (part.type === "error") throw toChatError(part.error, classifyFailure);
			if (part.type === "finish") finishReason = part.finishReason;
		}
	} catch (error) {
		throw error instanceof ChatError ? error : new ChatError("stream_interrupted");
	}
	assertReplyIsComplete(finishReason);
}
