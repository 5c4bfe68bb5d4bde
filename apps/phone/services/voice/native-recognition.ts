import type { RecognitionEvent, RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import {
	type ExpoSpeechRecognitionErrorEvent,
	ExpoSpeechRecognitionModule,
	type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";
import { Platform } from "react-native";

const START_TIMEOUT_MS = 8_000;
/** iOS can emit `error` without the `end` that normally follows. */
const END_TIMEOUT_MS = 1_000;
const ANDROID_ERROR_LANGUAGE_UNAVAILABLE = 13;
const MAX_VOLUME = 10;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
	requiresOnDeviceRecognition: true,
	continuous: true,
	interimResults: true,
	addsPunctuation: true,
	maxAlternatives: 1,
	volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
	iosVoiceProcessingEnabled: true,
	iosCategory: {
		category: "playAndRecord",
		mode: "voiceChat",
		categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
	},
};

/** Returns undefined for an error after which a new session can succeed. */
function getFailure({ error, code }: ExpoSpeechRecognitionErrorEvent): RecognitionFailure | undefined {
	switch (error) {
		case "not-allowed":
			return "permission_denied";
		case "service-not-allowed":
			// On iOS, Dictation is off or has no on-device model. On Android, this is ERROR_INSUFFICIENT_PERMISSIONS.
			return Platform.OS === "ios" ? "language_missing" : "permission_denied";
		case "language-not-supported":
			return code === ANDROID_ERROR_LANGUAGE_UNAVAILABLE ? "language_missing" : "language_unsupported";
		case "interrupted":
			// iOS also emits this for any route change while the screen is locked. WalkAudio reports a real interruption.
			return undefined;
		case "audio-capture":
			return "microphone_unavailable";
		default:
			return undefined;
	}
}

/** Runs one session of the library, and resolves when it has ended and another one may start. */
export function runNativeRecognition(
	locale: string,
	signal: AbortSignal,
	listener: (event: RecognitionEvent) => void,
): Promise<RecognitionFailure | undefined> {
	if (signal.aborted) return Promise.resolve(undefined);
	return new Promise((resolve) => {
		let failure: RecognitionFailure | undefined;
		let endTimer: ReturnType<typeof setTimeout> | undefined;

		function finishSession(): void {
			clearTimeout(endTimer);
			clearTimeout(startTimer);
			signal.removeEventListener("abort", abortSession);
			for (const subscription of subscriptions) subscription.remove();
			resolve(failure);
		}

		function abortSession(): void {
			endTimer ??= setTimeout(finishSession, END_TIMEOUT_MS);
			// `stop` would lose the final result of a continuous session on Android, and emit an error.
			ExpoSpeechRecognitionModule.abort();
		}

		// On iOS, an `abort` before the `start` event can overtake the start and leave the microphone on.
		function handleStart(): void {
			clearTimeout(startTimer);
			if (signal.aborted) abortSession();
			else signal.addEventListener("abort", abortSession);
			listener({ type: "started" });
		}

		const startTimer = setTimeout(() => {
			failure ??= "recognition_failed";
			abortSession();
		}, START_TIMEOUT_MS);
		const subscriptions = [
			ExpoSpeechRecognitionModule.addListener("start", handleStart),
			ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) =>
				listener({ type: "result", text: results[0]?.transcript ?? "", isFinal }),
			),
			ExpoSpeechRecognitionModule.addListener("volumechange", ({ value }) =>
				listener({ type: "level", level: Math.min(1, Math.max(0, value / MAX_VOLUME)) }),
			),
			ExpoSpeechRecognitionModule.addListener("error", (event) => {
				failure ??= getFailure(event);
				endTimer ??= setTimeout(finishSession, END_TIMEOUT_MS);
			}),
			ExpoSpeechRecognitionModule.addListener("end", finishSession),
		];
		ExpoSpeechRecognitionModule.start({ ...RECOGNITION_OPTIONS, lang: locale });
	});
}
