import { inspect } from "node:util";
import { ACCEPTED_KEY } from "../../../../../dev/test-keys";
import { createVendorHarness } from "../../../../../test/support/vendors/vendor-harness";
import { CLOUD_VENDORS } from "../provider-ids";

async function readErrorCode(vendor, status, body) {
	const { readReply } = createVendorHarness(vendor, () => Response.json(body, { status }));
	return (await readReply()).error.code;
}

afterEach(() => jest.restoreAllMocks());

it.each([
	[401, "invalid_api_key", "key_refused"],
	[429, "insufficient_quota", "no_credit"],
	[429, "credit_balance_exhausted", "no_credit"],
	[429, "project_spend_limit_exceeded", "no_credit"],
	[429, "rate_limit_exceeded", "rate_limited"],
	[404, "model_not_found", "model_not_found"],
	[403, "model_not_found", "model_not_found"],
	[400, "context_length_exceeded", "context_too_long"],
	[400, "invalid_prompt", "content_refused"],
	[400, "unsupported_parameter", "request_rejected"],
	[503, null, "vendor_unavailable"],
])("maps OpenAI's %d %s to %s", async (status, code, expectedCode) => {
	const body = { error: { message: "Request failed.", type: "invalid_request_error", param: null, code } };

	expect(await readErrorCode("openai", status, body)).toBe(expectedCode);
});

it.each([
	[401, "authentication_error", "invalid x-api-key", "key_refused"],
	[400, "invalid_request_error", "Your credit balance is too low to access the API.", "no_credit"],
	[400, "invalid_request_error", "You have reached your specified API usage limits.", "no_credit"],
	[402, "billing_error", "Check your payment details.", "no_credit"],
	[429, "rate_limit_error", "This request would exceed the rate limit.", "rate_limited"],
	[404, "not_found_error", "model: claude-0", "model_not_found"],
	[400, "invalid_request_error", "prompt is too long: 9 tokens > 8 maximum", "context_too_long"],
	[529, "overloaded_error", "Overloaded", "vendor_unavailable"],
])("maps Anthropic's %d %s %j to %s", async (status, type, message, expectedCode) => {
	expect(await readErrorCode("anthropic", status, { type: "error", error: { type, message } })).toBe(
		expectedCode,
	);
});

it("maps Gemini's 400 with the reason API_KEY_INVALID to key_refused", async () => {
	const details = [{ "@type": "type.googleapis.com/google.rpc.ErrorInfo", reason: "API_KEY_INVALID" }];
	const error = { code: 400, status: "INVALID_ARGUMENT", message: "API key not valid.", details };

	expect(await readErrorCode("gemini", 400, { error })).toBe("key_refused");
});

it.each([
	[403, "PERMISSION_DENIED", "Your API key was reported as leaked.", "key_refused"],
	[429, "RESOURCE_EXHAUSTED", "Your prepayment credits are depleted.", "no_credit"],
	[429, "RESOURCE_EXHAUSTED", "You exceeded your quota, check your billing details.", "rate_limited"],
	[404, "NOT_FOUND", "models/gemini-0 is not found for API version v1beta", "model_not_found"],
	[400, "INVALID_ARGUMENT", "model: unexpected model name format", "model_not_found"],
	[400, "INVALID_ARGUMENT", "The input token count (9) exceeds the maximum (8).", "context_too_long"],
	[503, "UNAVAILABLE", "The model is overloaded.", "vendor_unavailable"],
])("maps Gemini's %d %s %j to %s", async (code, status, message, expectedCode) => {
	expect(await readErrorCode("gemini", code, { error: { code, status, message } })).toBe(expectedCode);
});

it("maps Mistral's 401 to key_refused", async () => {
	expect(await readErrorCode("mistral", 401, { detail: "Unauthorized" })).toBe("key_refused");
});

it.each([
	[402, "payment_required", "Check your subscription.", "no_credit"],
	[429, "rate_limited", "Rate limit exceeded", "rate_limited"],
	[429, "service_tier_capacity_exceeded", "Service tier capacity exceeded.", "vendor_unavailable"],
	[400, "invalid_model", "Invalid model: mistral-0", "model_not_found"],
	[400, "invalid_request_error", "Prompt contains 9 tokens, too large for model", "context_too_long"],
	[500, "internal_server_error", "Service unavailable.", "vendor_unavailable"],
])("maps Mistral's %d %s %j to %s", async (status, type, message, expectedCode) => {
	const body = { object: "error", type, message, param: null, code: null };

	expect(await readErrorCode("mistral", status, body)).toBe(expectedCode);
});

it.each([
	[400, "invalid-argument", "Incorrect API key provided: te***x2.", "key_refused"],
	[403, "permission-denied", "Your team has used all available credits.", "no_credit"],
	[429, "resource-exhausted", "Your team has used all available credits.", "no_credit"],
	[429, "resource-exhausted", "Too many requests.", "rate_limited"],
	[400, "invalid-argument", "Model not found: grok-0", "model_not_found"],
	[400, "invalid-argument", "This model's maximum prompt length is 8.", "context_too_long"],
	[403, "permission-denied", "Content violates usage guidelines.", "content_refused"],
	[503, "unavailable", "The service is unavailable.", "vendor_unavailable"],
])("maps xAI's %d %s %j to %s", async (status, code, error, expectedCode) => {
	expect(await readErrorCode("xai", status, { code, error })).toBe(expectedCode);
});

describe.each(CLOUD_VENDORS)("the %s adapter", (vendor) => {
	const createKeyQuotingResponse = () =>
		Response.json({ error: { message: `Bad key ${ACCEPTED_KEY}` } }, { status: 401 });

	it("reports a proxy's HTML error page as an outage", async () => {
		const { readReply } = createVendorHarness(
			vendor,
			() => new Response("<h1>Bad Gateway</h1>", { status: 502 }),
		);

		expect((await readReply()).error.code).toBe("vendor_unavailable");
	});

	it("reports a request without a response as a network failure", async () => {
		const { readReply } = createVendorHarness(vendor, () =>
			Promise.reject(new Error("fetch failed: No route")),
		);

		expect((await readReply()).error.code).toBe("network_failed");
	});

	it("does not repeat a failed request", async () => {
		const { readReply, requests } = createVendorHarness(vendor, () => new Response("", { status: 429 }));

		await readReply();

		expect(requests).toHaveLength(1);
	});

	it("fails a key test with the vendor's error", async () => {
		const { provider } = createVendorHarness(vendor, createKeyQuotingResponse);

		await expect(provider.testKey(ACCEPTED_KEY, provider.defaultModel)).rejects.toMatchObject({
			code: "key_refused",
		});
	});

	it("keeps the key out of the error, although the vendor quotes it", async () => {
		const { error } = await createVendorHarness(vendor, createKeyQuotingResponse).readReply();

		expect(inspect(error, { depth: null, showHidden: true })).not.toContain(ACCEPTED_KEY);
	});

	it("logs nothing about a failed request", async () => {
		const consoleSpies = ["error", "warn", "info", "log", "debug"].map((method) =>
			jest.spyOn(console, method),
		);

		await createVendorHarness(vendor, createKeyQuotingResponse).readReply();

		expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
	});
});
