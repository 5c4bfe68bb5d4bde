import { createXai } from "@ai-sdk/xai";
import { z } from "zod";
import { DEFAULT_MODELS } from "../cloud-provider";
import type { VendorAdapter } from "../vendor-adapter";

const BASE_URL = "https://api.x.ai/v1";

const modelListSchema = z.object({ models: z.array(z.object({ id: z.string() })) });

export const xaiAdapter: VendorAdapter = {
	createModelSettings: (modelId, apiKey, fetch) => ({
		model: createXai({ baseURL: BASE_URL, apiKey, fetch }).responses(modelId),
		providerOptions: {
			xai: { store: false, reasoningEffort: modelId === DEFAULT_MODELS.xai ? "none" : undefined },
		},
	}),
	async listModels(apiKey, fetchJson) {
		const headers = { authorization: `Bearer ${apiKey}` };
		const { models } = await fetchJson(`${BASE_URL}/language-models`, headers, modelListSchema);
		return models.map(({ id }) => id);
	},
	errorPatterns: [
		[/Incorrect API key/, "key_refused"],
		[/used all available credits|have any credits|spending limit/, "no_credit"],
		[/Model not found/, "model_not_found"],
		[/maximum prompt length/, "context_too_long"],
		[/Content violates usage guidelines/, "content_refused"],
	],
};
