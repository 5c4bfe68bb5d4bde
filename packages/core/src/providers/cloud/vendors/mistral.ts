import { createMistral } from "@ai-sdk/mistral";
import { z } from "zod";
import type { VendorAdapter } from "../vendor-adapter";

const BASE_URL = "https://api.mistral.ai/v1";

const modelSchema = z.object({
	id: z.string(),
	aliases: z.array(z.string()).default([]),
	capabilities: z.object({ completion_chat: z.boolean().default(false) }),
});
const modelListSchema = z.object({ data: z.array(modelSchema) });

/** The list has one entry for each name of a model. A `-latest` name replaces its aliases. */
function isPreferredName({ id, aliases }: z.infer<typeof modelSchema>): boolean {
	return id.endsWith("-latest") || !aliases.some((alias) => alias.endsWith("-latest"));
}

export const mistralAdapter: VendorAdapter = {
	createModelSettings: (modelId, apiKey, fetch) => ({
		model: createMistral({ baseURL: BASE_URL, apiKey, fetch }).chat(modelId),
	}),
	async listModels(apiKey, fetchJson) {
		const headers = { authorization: `Bearer ${apiKey}` };
		const { data } = await fetchJson(`${BASE_URL}/models`, headers, modelListSchema);
		return data
			.filter((model) => model.capabilities.completion_chat && isPreferredName(model))
			.map(({ id }) => id);
	},
	errorPatterns: [
		[/invalid_model/, "model_not_found"],
		[/service_tier_capacity_exceeded/, "vendor_unavailable"],
		[/too large for model/, "context_too_long"],
	],
};
