import { ChatError, type ChatErrorCode } from "@amble/core/chat/chat-error";
import type { RequestFailure } from "@amble/core/providers/stream-language-model";
import type { RunnerEndpoint } from "./runner-client";

const CONTEXT_OVERFLOW_PATTERN = /context[ _](length|size|window)|trying to keep the first/i;
const UNKNOWN_MODEL_PATTERN = /model.{0,300}not[ _]found|does not support chat|invalid model/i;
const NO_MODEL_PATTERN = /no models loaded|model is required/i;

export function classifyRunnerFailure({ statusCode, body }: RequestFailure): ChatErrorCode {
	if (statusCode === 401 || statusCode === 403) return "runner_auth";
	if (CONTEXT_OVERFLOW_PATTERN.test(body)) return "context_too_long";
	if (NO_MODEL_PATTERN.test(body)) return "runner_no_model";
	if (UNKNOWN_MODEL_PATTERN.test(body)) return "model_not_found";
	// Another kind of server answers 404, and a proxy whose runner has stopped answers 502 or 504.
	if (statusCode === undefined || [404, 502, 504].includes(statusCode)) return "runner_unavailable";
	return statusCode === 503 ? "host_busy" : "runner_failed";
}

/** Returns a `fetch` that sends the token, obeys `signal`, and rejects with a ChatError unless the status is 2xx. */
export function createRunnerFetch(endpoint: RunnerEndpoint, signal: AbortSignal): typeof fetch {
	const headers = {
		"Content-Type": "application/json",
		...(endpoint.token && { Authorization: `Bearer ${endpoint.token}` }),
	};
	return async (url, init) => {
		const response = await endpoint.fetch(url, { ...init, headers, signal }).catch(() => undefined);
		if (response?.ok) return response;
		const body = (await response?.text().catch(() => undefined)) ?? "";
		throw new ChatError(classifyRunnerFailure({ statusCode: response?.status, body }));
	};
}
