export type ChatErrorCode =
	// The local runner
	| "runner_unavailable"
	| "runner_auth"
	| "runner_no_model"
	| "runner_failed"
	// The desktop host
	| "host_unreachable"
	| "host_not_paired"
	| "host_busy"
	| "host_storage_failed"
	// A cloud vendor
	| "key_missing"
	| "key_refused"
	| "no_credit"
	| "rate_limited"
	| "vendor_unavailable"
	| "request_rejected"
	| "network_failed"
	// The on-device model
	| "on_device_disabled"
	| "on_device_unsupported"
	| "on_device_not_ready"
	| "on_device_background"
	| "on_device_language"
	| "on_device_busy"
	// Any provider
	| "model_not_found"
	| "context_too_long"
	| "content_refused"
	| "empty_reply"
	| "reply_too_long"
	| "stream_timeout"
	| "stream_interrupted"
	// A request that is refused before anything is stored
	| "no_provider"
	| "offline_no_provider"
	| "offline_switch_required"
	| "consent_required"
	| "message_empty"
	| "message_too_long"
	| "question_deleted"
	| "storage_failed"
	| "unknown_error";

/** The message holds only the code, because an upstream error can quote a prompt or a key. */
export class ChatError extends Error {
	readonly code: ChatErrorCode;

	constructor(code: ChatErrorCode) {
		super(`Chat request failed with code ${code}`);
		this.name = "ChatError";
		this.code = code;
	}
}

export function getChatErrorCode(error: unknown): ChatErrorCode {
	return error instanceof ChatError ? error.code : "unknown_error";
}

/** Replaces a rejection of `storageOperation` with the code `storage_failed`. */
export function mapStorageError<Result>(storageOperation: Promise<Result>): Promise<Result> {
	return storageOperation.catch(() => {
		throw new ChatError("storage_failed");
	});
}
