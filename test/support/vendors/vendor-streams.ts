import type { CloudVendor } from "@amble/core/providers/provider-ids";

/** The server-sent events of one reply, in a vendor's wire format. */
interface VendorStream {
	startEvents: object[];
	createTextEvent(text: string): object;
	createEndEvents(isTokenLimitReached: boolean): object[];
	/** An outage that begins after the response headers. */
	errorEvent: object;
}

const RESPONSE = { id: "resp_1", object: "response", created_at: 1_767_225_600, model: "model", output: [] };
const OUTPUT_ITEM = { id: "msg_1", type: "message", role: "assistant", status: "in_progress", content: [] };
const USAGE = { input_tokens: 9, output_tokens: 3 };

const responsesApiStream: VendorStream = {
	startEvents: [
		{ type: "response.created", response: { ...RESPONSE, status: "in_progress" } },
		{ type: "response.output_item.added", output_index: 0, item: OUTPUT_ITEM },
	],
	createTextEvent: (delta) => ({
		type: "response.output_text.delta",
		item_id: "msg_1",
		output_index: 0,
		content_index: 0,
		delta,
	}),
	createEndEvents: (isTokenLimitReached) => [
		isTokenLimitReached
			? {
					type: "response.incomplete",
					response: {
						...RESPONSE,
						status: "incomplete",
						incomplete_details: { reason: "max_output_tokens" },
						usage: USAGE,
					},
				}
			: { type: "response.completed", response: { ...RESPONSE, status: "completed", usage: USAGE } },
	],
	errorEvent: {
		type: "error",
		sequence_number: 3,
		code: "server_error",
		message: "The server had an error.",
		param: null,
	},
};

function createGeminiEvent(text: string, finishReason?: string): object {
	return { candidates: [{ index: 0, content: { role: "model", parts: [{ text }] }, finishReason }] };
}

function createMistralEvent(content: string, finishReason: string | null = null): object {
	return {
		id: "1",
		object: "chat.completion.chunk",
		choices: [{ index: 0, delta: { content }, finish_reason: finishReason }],
	};
}

export const VENDOR_STREAMS: Record<CloudVendor, VendorStream> = {
	openai: responsesApiStream,
	xai: responsesApiStream,
	anthropic: {
		startEvents: [
			{
				type: "message_start",
				message: { id: "msg_1", type: "message", role: "assistant", content: [], usage: USAGE },
			},
			{ type: "content_block_start", index: 0, content_block: { type: "text", text: "" } },
			{ type: "ping" },
		],
		createTextEvent: (text) => ({
			type: "content_block_delta",
			index: 0,
			delta: { type: "text_delta", text },
		}),
		createEndEvents: (isTokenLimitReached) => [
			{ type: "content_block_stop", index: 0 },
			{
				type: "message_delta",
				delta: { stop_reason: isTokenLimitReached ? "max_tokens" : "end_turn" },
				usage: USAGE,
			},
			{ type: "message_stop" },
		],
		errorEvent: { type: "error", error: { type: "overloaded_error", message: "Overloaded" } },
	},
	gemini: {
		startEvents: [],
		createTextEvent: (text) => createGeminiEvent(text),
		createEndEvents: (isTokenLimitReached) => [
			createGeminiEvent("", isTokenLimitReached ? "MAX_TOKENS" : "STOP"),
		],
		errorEvent: { error: { code: 503, status: "UNAVAILABLE", message: "The model is overloaded." } },
	},
	mistral: {
		startEvents: [],
		createTextEvent: (text) => createMistralEvent(text),
		createEndEvents: (isTokenLimitReached) => [
			createMistralEvent("", isTokenLimitReached ? "length" : "stop"),
		],
		errorEvent: {
			object: "error",
			type: "internal_server_error",
			message: "Service unavailable.",
			code: "3800",
		},
	},
};

/** Returns the events of a reply up to its last text, without the terminal events. */
export function createPartialReplyEvents(vendor: CloudVendor, texts: string[]): object[] {
	const { startEvents, createTextEvent } = VENDOR_STREAMS[vendor];
	return [...startEvents, ...texts.map(createTextEvent)];
}

export function createReplyEvents(
	vendor: CloudVendor,
	texts: string[],
	{ isTokenLimitReached = false } = {},
): object[] {
	return [
		...createPartialReplyEvents(vendor, texts),
		...VENDOR_STREAMS[vendor].createEndEvents(isTokenLimitReached),
	];
}
