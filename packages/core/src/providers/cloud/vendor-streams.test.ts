import { ACCEPTED_KEY } from "../../../../../dev/test-keys";
import { createEventResponse, createVendorHarness } from "../../../../../test/support/vendors/vendor-harness";
import {
	createPartialReplyEvents,
	createReplyEvents,
	VENDOR_STREAMS,
} from "../../../../../test/support/vendors/vendor-streams";
import { waitUntil } from "../../../../../test/support/wait-until";
import { CLOUD_VENDORS } from "../provider-ids";

/** Sends no response, and rejects on abort as the `fetch` of Expo does. */
function rejectOnAbort({ signal }) {
	return new Promise((_resolve, reject) => {
		signal.addEventListener("abort", () =>
			reject(new Error("fetch failed: Fetch request has been canceled")),
		);
	});
}

afterEach(() => jest.useRealTimers());

describe.each(CLOUD_VENDORS)("the %s adapter", (vendor) => {
	function createHarness(events, connectionError = undefined) {
		return createVendorHarness(vendor, () => createEventResponse(events, connectionError));
	}

	it("yields each text delta, with multi-byte characters that reads split", async () => {
		const { readReply } = createHarness(createReplyEvents(vendor, ["Grüße", " 散步 🚶"]));

		expect(await readReply()).toEqual({ texts: ["Grüße", " 散步 🚶"] });
	});

	it("reports a stream that ends before its terminal event", async () => {
		const { readReply } = createHarness(createPartialReplyEvents(vendor, ["Half"]));

		expect(await readReply()).toMatchObject({ texts: ["Half"], error: { code: "stream_interrupted" } });
	});

	it("reports a connection reset during the stream", async () => {
		const { readReply } = createHarness(
			createPartialReplyEvents(vendor, ["Half"]),
			new TypeError("terminated"),
		);

		expect(await readReply()).toMatchObject({ texts: ["Half"], error: { code: "stream_interrupted" } });
	});

	it("reports an error event during the stream as an outage", async () => {
		const { readReply } = createHarness([
			...createPartialReplyEvents(vendor, ["Half"]),
			VENDOR_STREAMS[vendor].errorEvent,
		]);

		expect(await readReply()).toMatchObject({ texts: ["Half"], error: { code: "vendor_unavailable" } });
	});

	it("aborts the HTTP request when the reply is stopped", async () => {
		const abortController = new AbortController();
		const { readReply, requests } = createVendorHarness(vendor, rejectOnAbort);
		const reply = readReply({ signal: abortController.signal });
		await waitUntil(() => requests.length === 1);

		abortController.abort();
		await reply;

		expect(requests[0].signal.aborted).toBe(true);
	});

	it("passes a key test that reaches the token limit before any text", async () => {
		const { provider } = createHarness(createReplyEvents(vendor, [], { isTokenLimitReached: true }));

		await expect(provider.testKey(ACCEPTED_KEY, provider.defaultModel)).resolves.toBeUndefined();
	});

	it("fails a key test after 30 seconds without a response", async () => {
		jest.useFakeTimers();
		const { provider } = createVendorHarness(vendor, rejectOnAbort);
		const failure = provider.testKey(ACCEPTED_KEY, provider.defaultModel).catch((error) => error);

		await jest.advanceTimersByTimeAsync(30_000);

		expect(await failure).toMatchObject({ code: "network_failed" });
	});
});

it("keeps reasoning out of the text", async () => {
	const reasoningEvent = {
		candidates: [{ content: { role: "model", parts: [{ text: "Hmm.", thought: true }] } }],
	};
	const { readReply } = createVendorHarness("gemini", () =>
		createEventResponse([reasoningEvent, ...createReplyEvents("gemini", ["Four."])]),
	);

	expect(await readReply()).toEqual({ texts: ["Four."] });
});

it.each([
	[
		"anthropic",
		"refusal",
		[
			{ type: "message_delta", delta: { stop_reason: "refusal" }, usage: { output_tokens: 0 } },
			{ type: "message_stop" },
		],
	],
	["gemini", "blocked reply", [{ candidates: [{ finishReason: "SAFETY" }] }]],
	["gemini", "blocked prompt", [{ promptFeedback: { blockReason: "PROHIBITED_CONTENT" } }]],
])("reports the %s %s as refused content", async (vendor, _description, events) => {
	const { readReply } = createVendorHarness(vendor, () =>
		createEventResponse([...createPartialReplyEvents(vendor, []), ...events]),
	);

	expect((await readReply()).error.code).toBe("content_refused");
});
