import { createOpenAI } from "@ai-sdk/openai";
import { z } from "zod";
import { DEFAULT_MODELS } from "../cloud-provider";
import type { VendorAdapter } from "../vendor-adapter";

const BASE_URL = "https://api.openai.com/v1";
/** The list has no capability field, so the id is the only indication. */
const LANGUAGE_MODEL_PATTERN = /^(gpt-|o\d)/;
const SPECIALIZED_MODEL_PATTERN = /audio|realtime|tts|transcribe|image|search|instruct|codex/;

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

export const openaiAdapter: VendorAdapter = {
	createModelSettings: (modelId, apiKey, fetch) => ({
		model: createOpenAI({ baseURL: BASE_URL, apiKey, fetch }).responses(modelId),
		providerOptions: {
			openai: { store: false, reasoningEffort: modelId === DEFAULT_MODELS.openai ? "none" : undefined },
		},
	}),
	async listModels(apiKey, fetchJson) {
		const headers = { authorization: `Bearer ${apiKey}` };
		const { data } = await fetchJson(`${BASE_URL}/models`, headers, modelListSchema);
		return data
			.map(({ id }) => id)
			.filter((id) => LANGUAGE_MODEL_PATTERN.test(id) && !SPECIALIZED_MODEL_PATTERN.test(id));
	},
	errorPatterns: [
		[/insufficient_quota|credit_balance_exhausted|spend_limit_exceeded/, "no_credit"],
		[/model_not_found/, "model_not_found"],
		[/context_length_exceeded/, "context_too_long"],
		[/invalid_prompt/, "content_refused"],
	],
};
