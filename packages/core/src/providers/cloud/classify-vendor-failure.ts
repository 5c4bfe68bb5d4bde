import type { ChatErrorCode } from "../../chat/chat-error";
import type { RequestFailure } from "../stream-language-model";
import type { ErrorPatterns } from "./vendor-adapter";

const ERROR_CODES_BY_STATUS: Record<number, ChatErrorCode> = {
	401: "key_refused",
	402: "no_credit",
	403: "key_refused",
	404: "model_not_found",
	408: "vendor_unavailable",
	413: "context_too_long",
	429: "rate_limited",
};

/** The body takes precedence: vendors answer a wrong key with status 400, and missing credit with 429. */
export function classifyVendorFailure(
	{ statusCode, body }: RequestFailure,
	errorPatterns: ErrorPatterns,
): ChatErrorCode {
	if (statusCode === undefined) return "network_failed";
	const isClientError = statusCode >= 400 && statusCode < 500;
	return (
		errorPatterns.find(([pattern]) => pattern.test(body))?.[1] ??
		ERROR_CODES_BY_STATUS[statusCode] ??
		(isClientError ? "request_rejected" : "vendor_unavailable")
	);
}
