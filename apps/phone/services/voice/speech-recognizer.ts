import { waitForTimeout } from "@amble/core/utilities/promises";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import type { RecognitionEvent, RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { AudioSession } from "./audio-session";
import { runNativeRecognition } from "./native-recognition";
import {
	hasMicrophonePermission,
	listLanguages,
	requestMicrophonePermission,
	resolveLocale,
} from "./recognition-availability";
import type { PhoneSpeechRecognizer } from "./voice-services";

/** A session that ends sooner than this has failed, and is restarted with backoff. */
const MIN_SESSION_DURATION_MS = 2_000;
const MAX_FAILED_SESSION_COUNT = 4;
const BACKOFF_STEP_MS = 300;

type RecognitionListener = (event: RecognitionEvent) => void;

export function createSpeechRecognizer(
	audioSession: AudioSession,
	deviceLanguage: string,
): PhoneSpeechRecognizer {
	// The library has one global session, whose events carry no session id.
	const enqueueSession = createTaskQueue();

	async function runSessions(
		locale: string,
		signal: AbortSignal,
		listener: RecognitionListener,
	): Promise<RecognitionFailure> {
		let failedSessionCount = 0;
		while (!signal.aborted && failedSessionCount < MAX_FAILED_SESSION_COUNT) {
			if (failedSessionCount > 0) await waitForTimeout(failedSessionCount * BACKOFF_STEP_MS);
			const startMs = Date.now();
			const failure = await enqueueSession(() => runNativeRecognition(locale, signal, listener));
			if (failure) return failure;
			// The next session starts a new segment.
			listener({ type: "result", text: "", isFinal: true });
			failedSessionCount = Date.now() - startMs < MIN_SESSION_DURATION_MS ? failedSessionCount + 1 : 0;
		}
		return "recognition_failed";
	}

	async function recognizeUntilFailure(
		language: string,
		signal: AbortSignal,
		listener: RecognitionListener,
	): Promise<RecognitionFailure> {
		const { locale, blocker } = await resolveLocale(language || deviceLanguage);
		if (blocker) return blocker;
		if (!(await requestMicrophonePermission())) return "permission_denied";
		const releaseSession = audioSession.retainSession();
		try {
			await audioSession.selectHeadset();
			return await runSessions(locale, signal, listener);
		} finally {
			releaseSession();
		}
	}

	async function downloadLanguage(language: string): Promise<"installed" | "scheduled"> {
		const { locale } = await resolveLocale(language || deviceLanguage);
		const { status } = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
		return status === "download_success" ? "installed" : "scheduled";
	}

	return {
		startRecognition(language, listener) {
			const abortController = new AbortController();
			let hasStarted = false;

			function emitEvent(event: RecognitionEvent): void {
				if (abortController.signal.aborted || (event.type === "started" && hasStarted)) return;
				hasStarted ||= event.type === "started";
				listener(event);
			}

			recognizeUntilFailure(language, abortController.signal, emitEvent).then(
				(reason) => emitEvent({ type: "failed", reason }),
				() => emitEvent({ type: "failed", reason: "recognition_failed" }),
			);
			return () => abortController.abort();
		},
		async findBlocker(language) {
			try {
				const { blocker } = await resolveLocale(language || deviceLanguage);
				return blocker ?? ((await hasMicrophonePermission()) ? undefined : "permission_denied");
			} catch {
				return "recognition_failed";
			}
		},
		listLanguages,
		downloadLanguage: Platform.OS === "android" ? downloadLanguage : undefined,
	};
}
