import { createGoogleGenerativeAI } from "@ai-sdk/google";
import { z } from "zod";
import type { VendorAdapter } from "../vendor-adapter";

const BASE_URL = "https://generativelanguage.googleapis.com/v1beta";
const SPECIALIZED_MODEL_PATTERN = /tts|image|audio|banana|robotics|computer-use|deep-research/;

const modelListSchema = z.object({
	models: z.array(
		z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) }),
	),
});

function removeResourcePrefix(modelName: string): string {
	return modelName.replace(/^models\//, "");
}

/** The SDK drops a `store` provider option, so the field is added to the serialized body. */
function disableStorage(fetch: typeof globalThis.fetch): typeof globalThis.fetch {
	return (url, init) =>
		fetch(url, { ...init, body: JSON.stringify({ ...JSON.parse(String(init?.body)), store: false }) });
}

export const geminiAdapter: VendorAdapter = {
	createModelSettings(modelId, apiKey, fetch) {
		const provider = createGoogleGenerativeAI({ baseURL: BASE_URL, apiKey, fetch: disableStorage(fetch) });
		// The SDK puts the id into the URL path without encoding it.
		return { model: provider.chat(encodeURIComponent(removeResourcePrefix(modelId))) };
	},
	async listModels(apiKey, fetchJson) {
		const headers = { "x-goog-api-key": apiKey };
		const { models } = await fetchJson(`${BASE_URL}/models?pageSize=1000`, headers, modelListSchema);
		return models
			.filter((model) => model.supportedGenerationMethods.includes("generateContent"))
			.map(({ name }) => removeResourcePrefix(name))
			.filter((id) => !SPECIALIZED_MODEL_PATTERN.test(id));
	},
	errorPatterns: [
		[/API_KEY_INVALID/, "key_refused"],
		[/prepayment credits are depleted/, "no_credit"],
		[/unexpected model name format/, "model_not_found"],
		[/input token count.*exceeds/, "context_too_long"],
	],
};
