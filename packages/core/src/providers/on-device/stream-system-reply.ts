import { ChatError, type ChatErrorCode } from "../../chat/chat-error";
import type { ChatContext } from "../../chat/context";
import type { SystemModel } from "./system-model";

const ERROR_CODES_BY_NATIVE_CODE: Record<string, ChatErrorCode> = {
	ERR_CONTEXT_OVERFLOW: "context_too_long",
	ERR_MODEL_NOT_READY: "on_device_not_ready",
	ERR_UNSUPPORTED_DEVICE: "on_device_unsupported",
	ERR_UNSUPPORTED_LANGUAGE: "on_device_language",
	ERR_BACKGROUND_USE: "on_device_background",
	ERR_MODEL_BUSY: "on_device_busy",
	ERR_CONTENT_REFUSED: "content_refused",
	ERR_CANCELLED: "stream_interrupted",
};

/** A snapshot that ends inside a multi-byte character has U+FFFD there, which a later snapshot replaces. */
const INCOMPLETE_CHARACTER_PATTERN = /\uFFFD+$/;

let nextRequestId = 1;

/** Runs one native request and converts its cumulative snapshots to deltas. Every failure is a ChatError. */
export async function* streamSystemReply(
	systemModel: SystemModel,
	{ system, messages }: ChatContext,
	signal: AbortSignal,
): AsyncGenerator<string> {
	if (signal.aborted) return;
	const requestId = nextRequestId++;
	let text = "";
	let yieldedLength = 0;
	let outcome: "done" | ChatErrorCode | undefined;
	let resumeLoop: (() => void) | undefined;

	function setOutcome(newOutcome: "done" | ChatErrorCode): void {
		outcome ??= newOutcome;
		resumeLoop?.();
	}

	const handleAbort = (): void => setOutcome("stream_interrupted");
	signal.addEventListener("abort", handleAbort);
	const subscription = systemModel.addListener("onReplySnapshot", (snapshot) => {
		// Events and the result cross the bridge separately, so a snapshot can arrive after the result.
		if (snapshot.requestId !== requestId || outcome) return;
		text = snapshot.text.replace(INCOMPLETE_CHARACTER_PATTERN, "");
		resumeLoop?.();
	});
	systemModel.generateReply(requestId, system, messages).then(
		(finalText) => {
			text = finalText;
			setOutcome("done");
		},
		(error) => setOutcome(ERROR_CODES_BY_NATIVE_CODE[error.code] ?? "unknown_error"),
	);

	try {
		while (!outcome || text.length > yieldedLength) {
			const delta = text.slice(yieldedLength);
			yieldedLength += delta.length;
			if (delta) yield delta;
			else
				await new Promise<void>((resolve) => {
					resumeLoop = resolve;
				});
		}
		if (outcome !== "done") throw new ChatError(outcome);
	} finally {
		subscription.remove();
		signal.removeEventListener("abort", handleAbort);
		await systemModel.cancelReply(requestId);
	}
}
