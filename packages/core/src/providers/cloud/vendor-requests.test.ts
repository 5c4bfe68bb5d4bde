import { ACCEPTED_KEY } from "../../../../../dev/test-keys";
import { createVendorHarness } from "../../../../../test/support/vendors/vendor-harness";
import { CLOUD_VENDORS } from "../provider-ids";

async function captureRequest(vendor, options = {}) {
	const { requests, readReply } = createVendorHarness(vendor);
	await readReply(options);
	return requests[0];
}

const COMMON_HEADERS = {
	"cache-control": "no-store",
	"content-type": "application/json",
	"user-agent": expect.stringMatching(/^ai/),
};
const BEARER_HEADER = { authorization: `Bearer ${ACCEPTED_KEY}` };

describe("a reply request", () => {
	it.each([
		["openai", "https://api.openai.com/v1/responses"],
		["anthropic", "https://api.anthropic.com/v1/messages"],
		[
			"gemini",
			"https://generativelanguage.googleapis.com/v1beta/models/gemini-flash-latest:streamGenerateContent?alt=sse",
		],
		["mistral", "https://api.mistral.ai/v1/chat/completions"],
		["xai", "https://api.x.ai/v1/responses"],
	])("to %s is a POST to %s", async (vendor, url) => {
		expect(await captureRequest(vendor)).toMatchObject({ method: "POST", url });
	});

	it.each([
		["openai", BEARER_HEADER],
		["anthropic", { "x-api-key": ACCEPTED_KEY, "anthropic-version": "2023-06-01" }],
		["gemini", { "x-goog-api-key": ACCEPTED_KEY }],
		["mistral", BEARER_HEADER],
		["xai", BEARER_HEADER],
	])("to %s identifies the user only by the key", async (vendor, keyHeaders) => {
		expect((await captureRequest(vendor)).headers).toEqual({ ...COMMON_HEADERS, ...keyHeaders });
	});

	it.each(CLOUD_VENDORS)("to %s omits cookies", async (vendor) => {
		expect((await captureRequest(vendor)).credentials).toBe("omit");
	});

	it("to OpenAI holds only the context and the model settings", async () => {
		expect((await captureRequest("openai")).body).toEqual({
			model: "gpt-6-luna",
			input: [
				{ role: "developer", content: "Be brief." },
				{ role: "user", content: [{ type: "input_text", text: "My locker is 4471" }] },
				{ role: "assistant", content: [{ type: "output_text", text: "Noted." }] },
				{ role: "user", content: [{ type: "input_text", text: "Which locker?" }] },
			],
			include: ["reasoning.encrypted_content"],
			reasoning: { effort: "none" },
			store: false,
			stream: true,
		});
	});

	it("to Anthropic holds only the context and the model settings", async () => {
		expect((await captureRequest("anthropic")).body).toEqual({
			model: "claude-haiku-5-5",
			system: [{ type: "text", text: "Be brief." }],
			messages: [
				{ role: "user", content: [{ type: "text", text: "My locker is 4471" }] },
				{ role: "assistant", content: [{ type: "text", text: "Noted." }] },
				{ role: "user", content: [{ type: "text", text: "Which locker?" }] },
			],
			max_tokens: 16_000,
			thinking: { type: "disabled" },
			stream: true,
		});
	});

	it("to Gemini holds only the context and the model settings", async () => {
		expect((await captureRequest("gemini")).body).toEqual({
			systemInstruction: { parts: [{ text: "Be brief." }] },
			contents: [
				{ role: "user", parts: [{ text: "My locker is 4471" }] },
				{ role: "model", parts: [{ text: "Noted." }] },
				{ role: "user", parts: [{ text: "Which locker?" }] },
			],
			generationConfig: {},
			store: false,
		});
	});

	it("to Mistral holds only the context and the model settings", async () => {
		expect((await captureRequest("mistral")).body).toEqual({
			model: "mistral-small-latest",
			messages: [
				{ role: "system", content: "Be brief." },
				{ role: "user", content: [{ type: "text", text: "My locker is 4471" }] },
				{ role: "assistant", content: "Noted." },
				{ role: "user", content: [{ type: "text", text: "Which locker?" }] },
			],
			stream: true,
		});
	});

	it("to xAI holds only the context and the model settings", async () => {
		expect((await captureRequest("xai")).body).toEqual({
			model: "grok-4.3",
			input: [
				{ role: "system", content: "Be brief." },
				{ role: "user", content: [{ type: "input_text", text: "My locker is 4471" }] },
				{ role: "assistant", content: "Noted." },
				{ role: "user", content: [{ type: "input_text", text: "Which locker?" }] },
			],
			include: ["reasoning.encrypted_content"],
			reasoning: { effort: "none" },
			store: false,
			stream: true,
		});
	});

	it.each([
		["openai", "o3"],
		["gemini", "gemini-pro-latest"],
		["xai", "grok-4"],
	])("to %s turns storage off for the model %s too", async (vendor, model) => {
		expect((await captureRequest(vendor, { model })).body.store).toBe(false);
	});

	it.each([
		["openai", "o3", "reasoning"],
		["anthropic", "claude-opus-4-5", "thinking"],
		["xai", "grok-4", "reasoning"],
	])("to %s with the model %s has no %s option", async (vendor, model, optionName) => {
		expect((await captureRequest(vendor, { model })).body).not.toHaveProperty(optionName);
	});

	it.each([
		["models/gemini-pro-latest", "/v1beta/models/gemini-pro-latest:streamGenerateContent"],
		["flash/lite?#", "/v1beta/models/flash%2Flite%3F%23:streamGenerateContent"],
	])("to Gemini keeps the typed model %s within one path segment", async (model, expectedPath) => {
		expect(new URL((await captureRequest("gemini", { model })).url).pathname).toBe(expectedPath);
	});

	it("starts with a user message and joins repeated roles", async () => {
		const messages = [
			{ role: "assistant", text: "An answer to a trimmed question" },
			{ role: "user", text: "First" },
			{ role: "user", text: "Second" },
		];

		const request = await captureRequest("anthropic", { context: { system: "", messages } });

		expect(request.body.messages).toEqual([
			{ role: "user", content: [{ type: "text", text: "First\n\nSecond" }] },
		]);
	});
});

describe("a key test", () => {
	it.each([
		["openai", { max_output_tokens: 16, input: [{ content: [{ text: "Hi" }] }] }],
		["anthropic", { max_tokens: 16, messages: [{ content: [{ text: "Hi" }] }] }],
		["gemini", { generationConfig: { maxOutputTokens: 16 }, contents: [{ parts: [{ text: "Hi" }] }] }],
		["mistral", { max_tokens: 16, messages: [{ content: [{ text: "Hi" }] }] }],
		["xai", { max_output_tokens: 16, input: [{ content: [{ text: "Hi" }] }] }],
	])("sends %s one word and allows 16 output tokens", async (vendor, expectedBody) => {
		const { provider, requests } = createVendorHarness(vendor);

		await provider.testKey(ACCEPTED_KEY, provider.defaultModel);

		expect(requests).toMatchObject([{ body: expectedBody }]);
	});
});
