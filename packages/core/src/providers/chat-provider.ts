import type { ChatContext } from "../chat/context";

export interface ChatRequest {
	model: string;
	context: ChatContext;
	/** Aborted when the reply ends for any reason. */
	signal: AbortSignal;
}

/** Reasoning is never shown, stored or spoken. It only resets the stream timeout. */
export interface ReplyChunk {
	type: "text" | "reasoning";
	text: string;
}

/** A language model. The stream ends normally only for a complete reply, and throws a ChatError otherwise. */
export interface ChatProvider {
	streamReply(request: ChatRequest): AsyncIterable<ReplyChunk>;
}
