import type { AppStore } from "../store/schema";
import { createEmitter, type Unsubscribe } from "../utilities/emitter";
import type { SpeechSynthesizer, StopSpeech, SynthesisEvent } from "./speech-synthesizer";
import { getSpeechOptions } from "./voice-settings";

/** A system synthesizer can drop an utterance without any event. These are far above any real duration. */
const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_PER_CHARACTER_MS = 400;

export type SpeechQueueEvent =
	| (SynthesisEvent & { text: string })
	/** The last queued text has ended. */
	| { type: "drained" }
	/** The queue was cleared by `stopSpeech` or by a failure. */
	| { type: "stopped" };

/** Speaks texts one after another with the current voice settings. */
export interface SpeechQueue {
	enqueueTexts(texts: readonly string[]): void;
	stopSpeech(): void;
	isIdle(): boolean;
	subscribe(listener: (event: SpeechQueueEvent) => void): Unsubscribe;
}

export function createSpeechQueue(store: AppStore, synthesizer: SpeechSynthesizer): SpeechQueue {
	const events = createEmitter<SpeechQueueEvent>();
	let queuedTexts: string[] = [];
	let preparedText: string | undefined;
	let stopUtterance: StopSpeech | undefined;
	let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

	function stopSpeech(): void {
		clearTimeout(timeoutTimer);
		queuedTexts = [];
		preparedText = undefined;
		stopUtterance?.();
		stopUtterance = undefined;
		events.emit({ type: "stopped" });
	}

	function handleEvent(text: string, event: SynthesisEvent): void {
		if (event.type === "failed") stopSpeech();
		events.emit({ ...event, text });
		if (event.type !== "ended") return;
		clearTimeout(timeoutTimer);
		stopUtterance = undefined;
		if (queuedTexts.length > 0) advanceQueue();
		else events.emit({ type: "drained" });
	}

	function startUtterance(text: string): void {
		const options = getSpeechOptions(store);
		timeoutTimer = setTimeout(
			() => handleEvent(text, { type: "failed", reason: "synthesis_failed" }),
			BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / options.rate,
		);
		stopUtterance = synthesizer.speakText(text, options, (event) => handleEvent(text, event));
	}

	function prepareNextText(): void {
		const [nextText] = queuedTexts;
		if (nextText !== undefined && nextText !== preparedText) {
			synthesizer.prepareText?.(nextText, getSpeechOptions(store));
		}
		preparedText = nextText;
	}

	function isIdle(): boolean {
		return stopUtterance === undefined;
	}

	function advanceQueue(): void {
		const text = isIdle() ? queuedTexts.shift() : undefined;
		if (text !== undefined) startUtterance(text);
		prepareNextText();
	}

	return {
		enqueueTexts(texts) {
			queuedTexts = queuedTexts.concat(texts);
			advanceQueue();
		},
		stopSpeech,
		isIdle,
		subscribe: events.subscribe,
	};
}
