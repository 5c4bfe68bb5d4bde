import type { AppStore } from "../store/schema";
import { createObservable, type Observable } from "../utilities/observable";
import type { RecognitionFailure, SpeechRecognizer, StopRecognition } from "./speech-recognizer";
import { createTranscriptBuffer } from "./transcript-buffer";
import { joinTexts } from "./words";

const INACTIVITY_TIMEOUT_MS = 20_000;

interface DictationRequest {
	/** The composer's text, which the dictated words follow. */
	initialText: string;
	/** Receives the whole text after each change. */
	onText(text: string): void;
	onFailure(reason: RecognitionFailure): void;
}

export interface Dictation {
	isActive: Observable<boolean>;
	microphoneLevel: Observable<number>;
	/** False while an active dictation still waits for the microphone. */
	isListening(): boolean;
	/** Listens until `stopDictation`, a failure or 20 s without words. */
	startDictation(request: DictationRequest): void;
	/** The last interim result stays as the text. */
	stopDictation(): void;
}

export function createDictation(store: AppStore, recognizer: SpeechRecognizer): Dictation {
	const isActive = createObservable(false);
	const microphoneLevel = createObservable(0);
	let isListening = false;
	let stopRecognition: StopRecognition | undefined;
	let inactivityTimer: ReturnType<typeof setTimeout> | undefined;

	function stopDictation(): void {
		clearTimeout(inactivityTimer);
		isListening = false;
		stopRecognition?.();
		microphoneLevel.setValue(0);
		isActive.setValue(false);
	}

	function restartInactivityTimer(): void {
		clearTimeout(inactivityTimer);
		inactivityTimer = setTimeout(stopDictation, INACTIVITY_TIMEOUT_MS);
	}

	function startDictation({ initialText, onText, onFailure }: DictationRequest): void {
		stopDictation();
		const transcript = createTranscriptBuffer();
		stopRecognition = recognizer.startRecognition(store.getValue("voiceLanguage"), (event) => {
			if (event.type === "started") {
				isListening = true;
				restartInactivityTimer();
			}
			if (event.type === "level") microphoneLevel.setValue(event.level);
			if (event.type === "result") {
				// A recognizer that restarts after silence closes each segment with an empty result.
				if (event.text !== "") restartInactivityTimer();
				transcript.applyResult(event);
				onText(joinTexts(initialText, transcript.getText()));
			}
			if (event.type === "failed") {
				stopDictation();
				onFailure(event.reason);
			}
		});
		isActive.setValue(true);
	}

	return { isActive, microphoneLevel, isListening: () => isListening, startDictation, stopDictation };
}
