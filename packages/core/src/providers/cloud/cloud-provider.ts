import type { ChatRequest, ReplyChunk } from "../chat-provider";
import type { CloudVendor } from "../provider-ids";

/** Chosen for low latency, which a spoken conversation needs. */
export const DEFAULT_MODELS: Record<CloudVendor, string> = {
	openai: "gpt-6-luna",
	anthropic: "claude-haiku-5-5",
	gemini: "gemini-flash-latest",
	mistral: "mistral-small-latest",
	xai: "grok-4.3",
};

/** One vendor's API. Every failure is a ChatError. */
export interface CloudProvider {
	defaultModel: string;
	streamReply(apiKey: string, request: ChatRequest): AsyncIterable<ReplyChunk>;
	/** Sends a minimal request. */
	testKey(apiKey: string, model: string): Promise<void>;
	listModels(apiKey: string): Promise<string[]>;
}

export type CloudProviders = Record<CloudVendor, CloudProvider>;

export function mapCloudVendors(createProvider: (vendor: CloudVendor) => CloudProvider): CloudProviders {
	return {
		openai: createProvider("openai"),
		anthropic: createProvider("anthropic"),
		gemini: createProvider("gemini"),
		mistral: createProvider("mistral"),
		xai: createProvider("xai"),
	};
}
