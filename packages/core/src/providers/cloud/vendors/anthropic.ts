import { createAnthropic } from "@ai-sdk/anthropic";
import { z } from "zod";
import { DEFAULT_MODELS } from "../cloud-provider";
import type { VendorAdapter } from "../vendor-adapter";

const BASE_URL = "https://api.anthropic.com/v1";
/** The API requires a limit. Without one, the SDK sends the model's maximum of up to 128,000. */
const MAX_OUTPUT_TOKEN_COUNT = 16_000;

const modelListSchema = z.object({
	data: z.array(z.object({ id: z.string(), lifecycle: z.string().default("active") })),
});

export const anthropicAdapter: VendorAdapter = {
	createModelSettings: (modelId, apiKey, fetch) => ({
		model: createAnthropic({ baseURL: BASE_URL, apiKey, fetch }).messages(modelId),
		maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
		providerOptions: {
			anthropic: { thinking: modelId === DEFAULT_MODELS.anthropic ? { type: "disabled" } : undefined },
		},
	}),
	async listModels(apiKey, fetchJson) {
		const headers = { "x-api-key": apiKey, "anthropic-version": "2023-06-01" };
		const { data } = await fetchJson(`${BASE_URL}/models?limit=1000`, headers, modelListSchema);
		return data.filter(({ lifecycle }) => lifecycle === "active").map(({ id }) => id);
	},
	errorPatterns: [
		[/credit balance is too low|billing_error|(usage|spend) limit/, "no_credit"],
		[/rate_limit_error/, "rate_limited"],
		[/prompt is too long/, "context_too_long"],
	],
};
