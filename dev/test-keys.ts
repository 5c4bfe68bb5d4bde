import type { ChatErrorCode } from "@amble/core/chat/chat-error";

/** The fake vendors accept these keys and any other that is not in `REFUSAL_KEYS`. */
export const ACCEPTED_KEY = "test-key-7Qx2";
export const OTHER_ACCEPTED_KEY = "test-key-Lm94";

/** The error that each key causes at every fake vendor. */
export const REFUSAL_KEYS = new Map<string, ChatErrorCode>([
	["test-refused", "key_refused"],
	["test-no-credit", "no_credit"],
	["test-rate-limit", "rate_limited"],
	["test-outage", "vendor_unavailable"],
	["test-cut-stream", "stream_interrupted"],
]);

export function getRefusalKey(errorCode: ChatErrorCode): string {
	const apiKey = [...REFUSAL_KEYS.keys()].find((key) => REFUSAL_KEYS.get(key) === errorCode);
	if (!apiKey) throw new RangeError(`errorCode must be a value of REFUSAL_KEYS, received ${errorCode}`);
	return apiKey;
}
