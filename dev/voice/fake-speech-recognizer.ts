import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { RecognitionEvent, RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import type { PhoneSpeechRecognizer } from "../../apps/phone/services/voice/voice-services";

const WORD_INTERVAL_MS = 260;

export type FakeRecognitionAvailability = "available" | RecognitionFailure;

export interface FakeSpeechRecognizer extends PhoneSpeechRecognizer {
	/** True while the microphone is held. */
	isListening: Observable<boolean>;
	setAvailability(availability: FakeRecognitionAvailability): void;
	/** Delivers `event` at once. Does nothing while the microphone is released. */
	emitEvent(event: RecognitionEvent): void;
	/** Delivers one interim result for each word, 260 ms apart, and the last one as a final result. */
	streamPhrase(phrase: string): void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
	const isListening = createObservable(false);
	let blocker: RecognitionFailure | undefined;
	let activeListener: ((event: RecognitionEvent) => void) | undefined;
	let wordTimer: ReturnType<typeof setTimeout> | undefined;

	function releaseMicrophone(): void {
		clearTimeout(wordTimer);
		activeListener = undefined;
		isListening.setValue(false);
	}

	function emitEvent(event: RecognitionEvent): void {
		const listener = activeListener;
		if (event.type === "failed") releaseMicrophone();
		listener?.(event);
	}

	function streamWords(words: string[], wordCount: number): void {
		const isFinal = wordCount === words.length;
		clearTimeout(wordTimer);
		if (!isFinal) wordTimer = setTimeout(() => streamWords(words, wordCount + 1), WORD_INTERVAL_MS);
		emitEvent({ type: "level", level: isFinal ? 0 : 0.45 + 0.2 * (wordCount % 3) });
		emitEvent({ type: "result", text: words.slice(0, wordCount).join(" "), isFinal });
	}

	return {
		isListening,
		emitEvent,
		streamPhrase: (phrase) => streamWords(phrase.split(" "), 1),
		setAvailability(availability) {
			blocker = availability === "available" ? undefined : availability;
			if (blocker) emitEvent({ type: "failed", reason: blocker });
		},
		startRecognition(_language, listener) {
			// A distinct function identifies this session, also if the caller reuses `listener`.
			const sessionListener = (event: RecognitionEvent): void => listener(event);
			activeListener = sessionListener;
			void Promise.resolve().then(() => {
				if (activeListener !== sessionListener) return;
				isListening.setValue(!blocker);
				emitEvent(blocker ? { type: "failed", reason: blocker } : { type: "started" });
			});
			return () => {
				if (activeListener === sessionListener) releaseMicrophone();
			};
		},
		findBlocker: async () => blocker,
		listLanguages: async () => [
			{ tag: "en-US", isInstalled: blocker !== "language_missing" },
			{ tag: "en-GB", isInstalled: true },
			{ tag: "de-DE", isInstalled: true },
			{ tag: "es-ES", isInstalled: false },
			{ tag: "ja-JP", isInstalled: false },
		],
		async downloadLanguage() {
			if (blocker === "language_missing") blocker = undefined;
			return "installed";
		},
	};
}
