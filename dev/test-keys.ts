import type { ChatErrorCode } from "@amble/core/chat/chat-error";

/** The fake vendors accept this key and any other that is not in `REFUSAL_KEYS`. */
export const ACCEPTED_KEY = "test-key-7Qx2";

/** The error that each key causes at every fake vendor. */
export const REFUSAL_KEYS = new Map<string, ChatErrorCode>([
	["test-refused", "key_refused"],
	["test-no-credit", "no_credit"],
	["test-rate-limit", "rate_limited"],
	["test-outage", "vendor_unavailable"],
	["test-cut-stream", "stream_interrupted"],
]);
