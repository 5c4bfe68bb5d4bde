import type { ChatRequest, ReplyChunk } from "@amble/core/providers/chat-provider";

/** Holds 12,000 tokens and a reply. Requests share it, because a runner reloads the model when it changes. */
export const CONTEXT_WINDOW_TOKEN_COUNT = 16_384;

export interface RunnerEndpoint {
	baseUrl: string;
	token: string | undefined;
	fetch: typeof fetch;
}

export interface RunnerRequest extends ChatRequest {
	maxTokenCount?: number;
}

/** One runner's API. */
export interface RunnerClient {
	/** Lists the chat models that run on the runner's own computer. */
	listModels(signal: AbortSignal): Promise<string[]>;
	loadModel(model: string, signal: AbortSignal): Promise<void>;
	/** For a runner that never evicts the model that `loadModel` loaded. It ignores failures. */
	unloadModel?(signal: AbortSignal): Promise<void>;
	/** Every failure is a ChatError. */
	streamReply(request: RunnerRequest): AsyncGenerator<ReplyChunk>;
}
