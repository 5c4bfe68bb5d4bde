import { ACCEPTED_KEY } from "../../../../../dev/test-keys";
import { createVendorHarness } from "../../../../../test/support/vendors/vendor-harness";
import { CLOUD_VENDORS } from "../provider-ids";

const BEARER_HEADER = { authorization: `Bearer ${ACCEPTED_KEY}` };

function listModels(vendor, body, status = 200) {
	return createVendorHarness(vendor, () => Response.json(body, { status })).provider.listModels(ACCEPTED_KEY);
}

it.each([
	["openai", "https://api.openai.com/v1/models", BEARER_HEADER],
	[
		"anthropic",
		"https://api.anthropic.com/v1/models?limit=1000",
		{ "x-api-key": ACCEPTED_KEY, "anthropic-version": "2023-06-01" },
	],
	[
		"gemini",
		"https://generativelanguage.googleapis.com/v1beta/models?pageSize=1000",
		{ "x-goog-api-key": ACCEPTED_KEY },
	],
	["mistral", "https://api.mistral.ai/v1/models", BEARER_HEADER],
	["xai", "https://api.x.ai/v1/language-models", BEARER_HEADER],
])("requests the models of %s from %s", async (vendor, url, headers) => {
	const { provider, requests } = createVendorHarness(vendor, () => Response.json({ data: [], models: [] }));

	await provider.listModels(ACCEPTED_KEY);

	expect(requests).toMatchObject([{ url, headers, credentials: "omit" }]);
});

it("lists only OpenAI's chat models, in alphabetical order", async () => {
	const ids = [
		"o3",
		"gpt-6-luna",
		"text-embedding-3-small",
		"gpt-4o-mini-tts",
		"gpt-image-1",
		"omni-moderation-latest",
	];

	expect(await listModels("openai", { data: ids.map((id) => ({ id })) })).toEqual(["gpt-6-luna", "o3"]);
});

it("lists only Anthropic's active models", async () => {
	const data = [
		{ id: "claude-haiku-5-5", lifecycle: "active" },
		{ id: "claude-3-haiku", lifecycle: "deprecated" },
	];

	expect(await listModels("anthropic", { data, has_more: false })).toEqual(["claude-haiku-5-5"]);
});

it("lists only Gemini's text models, without the resource prefix", async () => {
	const models = [
		{ name: "models/gemini-flash-latest", supportedGenerationMethods: ["generateContent", "countTokens"] },
		{ name: "models/gemini-embedding-001", supportedGenerationMethods: ["embedContent"] },
		{ name: "models/gemini-2.5-flash-image", supportedGenerationMethods: ["generateContent"] },
	];

	expect(await listModels("gemini", { models })).toEqual(["gemini-flash-latest"]);
});

it("lists each of Mistral's chat models under one name", async () => {
	const capabilities = { completion_chat: true };
	const data = [
		{ id: "mistral-small-2506", aliases: ["mistral-small-latest"], capabilities },
		{ id: "mistral-small-latest", aliases: ["mistral-small-2506"], capabilities },
		{ id: "mistral-large-2411", aliases: [], capabilities },
		{ id: "mistral-embed", aliases: [], capabilities: { completion_chat: false } },
	];

	expect(await listModels("mistral", { data })).toEqual(["mistral-large-2411", "mistral-small-latest"]);
});

it("lists xAI's language models", async () => {
	expect(await listModels("xai", { models: [{ id: "grok-4.3" }] })).toEqual(["grok-4.3"]);
});

it.each(CLOUD_VENDORS)("reports that %s refused the key", async (vendor) => {
	await expect(listModels(vendor, {}, 401)).rejects.toMatchObject({ code: "key_refused" });
});

it("reports a body of another shape as an outage", async () => {
	await expect(listModels("openai", { data: null })).rejects.toMatchObject({ code: "vendor_unavailable" });
});

it("reports a request without a response as a network failure", async () => {
	const { provider } = createVendorHarness("openai", () => Promise.reject(new Error("fetch failed")));

	await expect(provider.listModels(ACCEPTED_KEY)).rejects.toMatchObject({ code: "network_failed" });
});
