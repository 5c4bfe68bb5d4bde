import { ChatError } from "@amble/core/chat/chat-error";
import type { ChatContext } from "@amble/core/chat/context";
import {
	type CloudProvider,
	type CloudProviders,
	DEFAULT_MODELS,
	mapCloudVendors,
} from "@amble/core/providers/cloud/cloud-provider";
import type { CloudVendor } from "@amble/core/providers/provider-ids";
import { REFUSAL_KEYS } from "../../dev/test-keys";
import { createReplySource, type ReplyControls } from "./reply-source";

const OTHER_MODELS: Record<CloudVendor, string[]> = {
	openai: ["gpt-5.4", "gpt-5.4-mini", "gpt-5.4-nano", "gpt-5.5", "gpt-6-astra", "gpt-6-sol", "o3", "o4-mini"],
	anthropic: ["claude-haiku-4-5", "claude-opus-4-5", "claude-sonnet-4-5"],
	gemini: ["gemini-flash-lite-latest", "gemini-pro-latest"],
	mistral: ["ministral-8b-latest", "mistral-large-latest", "mistral-medium-latest"],
	xai: ["grok-3-mini", "grok-4"],
};
const CUT_STREAM_TEXT = "This reply stops in the";

type VendorRequest = { vendor: CloudVendor; apiKey: string } & (
	| { type: "reply"; model: string; context: ChatContext }
	| { type: "keyTest"; model: string }
	| { type: "modelList" }
);

export interface FakeCloudVendors extends ReplyControls {
	cloudProviders: CloudProviders;
	requests: VendorRequest[];
	/** While false, every request fails with `network_failed`. */
	setIsReachable(isReachable: boolean): void;
}

/** A model that a vendor does not list fails with `model_not_found`. */
export function createFakeCloudVendors({ tokenIntervalMs = 0 } = {}): FakeCloudVendors {
	const { streamTokens, ...replyControls } = createReplySource(tokenIntervalMs);
	const requests: VendorRequest[] = [];
	let isReachable = true;

	function createFakeVendor(vendor: CloudVendor): CloudProvider {
		const models = [DEFAULT_MODELS[vendor], ...OTHER_MODELS[vendor]].sort();

		function acceptRequest(request: VendorRequest): void {
			if (!isReachable) throw new ChatError("network_failed");
			requests.push(request);
			const errorCode = REFUSAL_KEYS.get(request.apiKey);
			if (errorCode && errorCode !== "stream_interrupted") throw new ChatError(errorCode);
			if ("model" in request && !models.includes(request.model)) throw new ChatError("model_not_found");
		}

		return {
			defaultModel: DEFAULT_MODELS[vendor],
			async *streamReply(apiKey, { model, context, signal }) {
				acceptRequest({ type: "reply", vendor, apiKey, model, context });
				if (REFUSAL_KEYS.get(apiKey) === "stream_interrupted") {
					yield { type: "text", text: CUT_STREAM_TEXT };
					throw new ChatError("stream_interrupted");
				}
				for await (const text of streamTokens(context, signal)) yield { type: "text", text };
			},
			testKey: async (apiKey, model) => acceptRequest({ type: "keyTest", vendor, apiKey, model }),
			async listModels(apiKey) {
				acceptRequest({ type: "modelList", vendor, apiKey });
				return models;
			},
		};
	}

	return {
		...replyControls,
		cloudProviders: mapCloudVendors(createFakeVendor),
		requests,
		setIsReachable(value) {
			isReachable = value;
		},
	};
}
