import type { ChatRequest, ReplyChunk } from "../chat-provider";
import type { CloudVendor } from "../provider-ids";

/** One vendor's API. Every failure is a ChatError. */
export interface CloudProvider {
	defaultModel: string;
	streamReply(apiKey: string, request: ChatRequest): AsyncIterable<ReplyChunk>;
	/** Sends a minimal request. */
	testKey(apiKey: string, model: string): Promise<void>;
	listModels(apiKey: string): Promise<string[]>;
}

export type CloudProviders = Record<CloudVendor, CloudProvider>;
