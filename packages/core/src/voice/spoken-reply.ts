import { getChatErrorCode } from "../chat/chat-error";
import type { Turn, TurnOptions } from "../chat/chat-service";
import type { ReplyProgress } from "../chat/reply-progress";
import type { SpeechQueue } from "./speech-queue";
import { createSpeechSegmenter } from "./speech-segmenter";

export type RequestTurn = (options: TurnOptions) => Promise<Turn>;

export interface SpokenReply {
	/** Resolves with undefined if the request was refused before the question was stored. */
	storedTurn: Promise<Turn | undefined>;
	/** Stops the speech and suppresses `onEnd`. The reply itself goes on streaming into the conversation. */
	muteReply(): void;
	/** True if the reply began with reasoning that only a closing tag revealed. */
	hadUntaggedReasoning(): boolean;
}

/**
 * Speaks a reply while it streams. With `expectsUntaggedReasoning`, speech waits for the closing tag or the end
 * of the stream. `onEnd` is called once both the stream and the speech have ended.
 */
export function startSpokenReply(
	requestTurn: RequestTurn,
	speechQueue: SpeechQueue,
	expectsUntaggedReasoning: boolean,
	onEnd: (errorCode: string | undefined) => void,
): SpokenReply {
	let segmenter = createSpeechSegmenter();
	let lastProgress: ReplyProgress = { status: "streaming", text: "" };
	let heldSegments: string[] = [];
	let hadUntaggedReasoning = false;
	let isActive = true;

	const unsubscribeFromQueue = speechQueue.subscribe((event) => {
		if (event.type === "drained") endIfComplete();
	});

	function muteReply(): void {
		if (!isActive) return;
		isActive = false;
		unsubscribeFromQueue();
		speechQueue.stopSpeech();
	}

	function endIfComplete(): void {
		if (lastProgress.status === "streaming" || !speechQueue.isIdle()) return;
		muteReply();
		onEnd(lastProgress.status === "error" ? lastProgress.errorCode : undefined);
	}

	function speakNewText({ status, text }: ReplyProgress): void {
		// The stored reply has no trailing whitespace. Any other difference means that the start was reasoning.
		const isContinuation = text.startsWith(lastProgress.text.trimEnd());
		if (!isContinuation) {
			hadUntaggedReasoning = true;
			speechQueue.stopSpeech();
			segmenter = createSpeechSegmenter();
			heldSegments = [];
		}
		heldSegments.push(...segmenter.pushText(isContinuation ? text.slice(lastProgress.text.length) : text));
		if (status === "done") heldSegments.push(...segmenter.flushText());
		const isAnswer = !expectsUntaggedReasoning || hadUntaggedReasoning || status === "done";
		if (isAnswer) speechQueue.enqueueTexts(heldSegments.splice(0));
	}

	function handleProgress(progress: ReplyProgress): void {
		if (!isActive) return;
		if (progress.status === "stopped") speechQueue.stopSpeech();
		else speakNewText(progress);
		lastProgress = progress;
		endIfComplete();
	}

	const storedTurn = requestTurn({ isSpoken: true, onProgress: handleProgress }).catch((error) => {
		handleProgress({ status: "error", text: "", errorCode: getChatErrorCode(error) });
		return undefined;
	});

	return { storedTurn, muteReply, hadUntaggedReasoning: () => hadUntaggedReasoning };
}
