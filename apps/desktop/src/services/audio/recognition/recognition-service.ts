import type {
	RecognitionEvent,
	RecognitionFailure,
	StopRecognition,
} from "@amble/core/voice/speech-recognizer";
import { type RecognitionProcess, startRecognitionProcess } from "./recognition-process";

export interface RecognitionService {
	/** Loads the model, and resolves with the reason if that fails. */
	checkModel(modelDirectory: string): Promise<RecognitionFailure | undefined>;
	/** Follows the contract of `SpeechRecognizer.startRecognition`. The model determines the language. */
	startRecognition(modelDirectory: string, listener: (event: RecognitionEvent) => void): StopRecognition;
	unloadModel(): void;
}

/** `entryPath` is a module that calls `serveRecognition`. */
export function createRecognitionService(entryPath: string): RecognitionService {
	let currentProcess: RecognitionProcess | undefined;
	let lastCaptureId = 0;

	function getProcess(modelDirectory: string): RecognitionProcess {
		if (currentProcess?.isRunning() && currentProcess.modelDirectory === modelDirectory)
			return currentProcess;
		currentProcess?.terminate();
		currentProcess = startRecognitionProcess(entryPath, modelDirectory);
		return currentProcess;
	}

	return {
		checkModel(modelDirectory) {
			const recognitionProcess = getProcess(modelDirectory);
			recognitionProcess.sendRequest({ type: "loadModel" });
			return new Promise((resolve) => {
				const unsubscribe = recognitionProcess.subscribe((message) => {
					if (message.type !== "modelLoaded" && message.type !== "exited") return;
					unsubscribe();
					resolve(message.type === "exited" ? message.reason : undefined);
				});
			});
		},

		startRecognition(modelDirectory, listener) {
			const recognitionProcess = getProcess(modelDirectory);
			const captureId = ++lastCaptureId;
			const unsubscribe = recognitionProcess.subscribe((message) => {
				if (message.type === "exited") emitEvent({ type: "failed", reason: message.reason });
				if (message.type === "captureEvent" && message.captureId === captureId) emitEvent(message.event);
			});

			function stopRecognition(): void {
				unsubscribe();
				recognitionProcess.sendRequest({ type: "stopCapture", captureId });
			}

			function emitEvent(event: RecognitionEvent): void {
				if (event.type === "failed") stopRecognition();
				listener(event);
			}

			recognitionProcess.sendRequest({ type: "startCapture", captureId });
			return stopRecognition;
		},

		unloadModel: () => currentProcess?.terminate(),
	};
}
