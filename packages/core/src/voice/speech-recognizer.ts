export type RecognitionFailure =
	| "permission_denied"
	| "recognition_unsupported"
	/** The language pack or the speech model is not installed. */
	| "language_missing"
	| "language_unsupported"
	| "microphone_unavailable"
	| "recognition_failed";

/** `text` replaces the open segment. A final result closes it, and the next segment starts empty. */
export interface RecognitionResult {
	text: string;
	isFinal: boolean;
}

export type RecognitionEvent =
	/** The microphone delivers audio. Emitted once. */
	| { type: "started" }
	| ({ type: "result" } & RecognitionResult)
	/** Optional. Repeated while a voice is audible, so that the silence window starts when the voice ends. */
	| { type: "voiceActivity" }
	/** The microphone level, from 0 to 1. */
	| { type: "level"; level: number }
	/** The last event. The microphone is already released. */
	| { type: "failed"; reason: RecognitionFailure };

/** Releases the microphone. No event follows, and a repeated call does nothing. */
export type StopRecognition = () => void;

/** Turns speech into text on this device. */
export interface SpeechRecognizer {
	/**
	 * Listens until it is stopped or fails. `language` is a BCP 47 tag, or empty for the device's language.
	 * `listener` is never called synchronously.
	 */
	startRecognition(language: string, listener: (event: RecognitionEvent) => void): StopRecognition;
}
