import { MAX_MESSAGE_LENGTH } from "../limits";
import type { AppStore } from "../store/schema";
import type { EchoFilter } from "./echo-filter";
import type { RecognitionResult } from "./speech-recognizer";
import { createTranscriptBuffer } from "./transcript-buffer";
import { getSilenceTimeoutMs } from "./voice-settings";
import type { WalkStatus } from "./walk-state";
import { isFillerWord, isOnlyStopCommand, joinTexts, splitWords } from "./words";

/** Longer than the gap between the words of running speech, and early in the silence window. */
const STABLE_TRANSCRIPT_DELAY_MS = 300;
const SILENT_TURN_DURATION_MS = 20_000;
const MAX_SILENT_TURN_COUNT = 3;
/** Speech with no pause is sent before it exceeds MAX_MESSAGE_LENGTH. */
const MAX_UTTERANCE_LENGTH = MAX_MESSAGE_LENGTH - 500;

interface UtteranceDetectorOptions {
	store: AppStore;
	echoFilter: EchoFilter;
	getStatus(): WalkStatus;
	/** The user spoke during Thinking or Speaking. The handler calls `beginUtterance`. */
	onInterruption(): void;
	onTranscriptChange(text: string): void;
	/** `text` is what `onUtteranceEnd` will receive, unless more words follow. */
	onTranscriptStable(text: string): void;
	/** With `isExtension`, `text` starts with the `earlierText` of `beginUtterance`. */
	onUtteranceEnd(text: string, isExtension: boolean): void;
	onInactivity(): void;
}

/** Turns recognition results into the user's turns. */
export interface UtteranceDetector {
	/** Starts a listening period. `earlierText` is the first part of a turn that the user is extending. */
	beginUtterance(earlierText: string): void;
	handleResult(result: RecognitionResult): void;
	handleVoiceActivity(): void;
	/** Returns the words that the end of the silence window would send, without `earlierText`. */
	getPendingText(): string;
	/** Cancels the timers and discards the transcript of the recognition session. */
	resetDetector(): void;
}

interface Utterance {
	earlierText: string;
	text: string;
	isInterruption: boolean;
}

function createUtterance(earlierText: string): Utterance {
	return { earlierText, text: "", isInterruption: false };
}

function hasContentWords(text: string): boolean {
	return !splitWords(text).every(isFillerWord);
}

export function createUtteranceDetector(options: UtteranceDetectorOptions): UtteranceDetector {
	const { store, echoFilter, getStatus } = options;
	let transcript = createTranscriptBuffer();
	let utterance = createUtterance("");
	let stabilityTimer: ReturnType<typeof setTimeout> | undefined;
	let silenceTimer: ReturnType<typeof setTimeout> | undefined;
	let inactivityTimer: ReturnType<typeof setTimeout> | undefined;

	function clearTimers(): void {
		for (const timer of [stabilityTimer, silenceTimer, inactivityTimer]) clearTimeout(timer);
	}

	function isSendable(): boolean {
		if (getStatus() !== "listening" || !hasContentWords(utterance.text)) return false;
		return !(utterance.isInterruption && isOnlyStopCommand(splitWords(transcript.getText())));
	}

	function endUtterance(): void {
		const { text, earlierText } = utterance;
		const shouldSend = isSendable();
		clearTimers();
		transcript.consumeAllWords();
		utterance = createUtterance("");
		if (shouldSend) options.onUtteranceEnd(text, earlierText !== "");
		else if (getStatus() === "listening") beginUtterance("");
	}

	function restartSilenceTimer(): void {
		clearTimeout(silenceTimer);
		silenceTimer = setTimeout(endUtterance, getSilenceTimeoutMs(store));
	}

	function reportStableTranscript(): void {
		// An extended turn replaces its question, so a context that is prepared now could not match.
		if (isSendable() && utterance.earlierText === "") options.onTranscriptStable(utterance.text);
	}

	function updateUtterance(): void {
		const text = joinTexts(utterance.earlierText, transcript.getText());
		if (text === utterance.text) return;
		// A revision of case or punctuation is not speech, so it does not restart the silence window.
		const hasNewWords = splitWords(text).join() !== splitWords(utterance.text).join();
		utterance.text = text;
		if (hasNewWords) restartSilenceTimer();
		clearTimeout(stabilityTimer);
		stabilityTimer = setTimeout(reportStableTranscript, hasNewWords ? STABLE_TRANSCRIPT_DELAY_MS : 0);
		if (getStatus() !== "listening") return;
		if (hasNewWords) clearTimeout(inactivityTimer);
		options.onTranscriptChange(text);
		if (text.length >= MAX_UTTERANCE_LENGTH) endUtterance();
	}

	function beginUtterance(earlierText: string): void {
		clearTimers();
		inactivityTimer = setTimeout(options.onInactivity, MAX_SILENT_TURN_COUNT * SILENT_TURN_DURATION_MS);
		utterance = createUtterance(earlierText.length < MAX_UTTERANCE_LENGTH ? earlierText : "");
		options.onTranscriptChange("");
		updateUtterance();
	}

	function handleResult(result: RecognitionResult): void {
		transcript.applyResult(result);
		const { echoWordCount, isUserSpeech } = echoFilter.classifyWords(splitWords(transcript.getText()));
		transcript.consumeWords(echoWordCount);
		const isContinuation = getStatus() === "thinking" && hasContentWords(transcript.getText());
		const isBargeIn = getStatus() === "speaking" && isUserSpeech;
		if (isBargeIn && !store.getValue("isVoiceInterruptEnabled")) {
			transcript.consumeAllWords();
		} else if (isBargeIn || isContinuation) {
			options.onInterruption();
			utterance.isInterruption = true;
		}
		updateUtterance();
	}

	return {
		beginUtterance,
		handleResult,
		handleVoiceActivity() {
			if (utterance.text !== "") restartSilenceTimer();
		},
		getPendingText: () => (isSendable() ? transcript.getText() : ""),
		resetDetector() {
			clearTimers();
			transcript = createTranscriptBuffer();
			utterance = createUtterance("");
		},
	};
}
