import type { RecognitionEvent } from "@amble/core/voice/speech-recognizer";

/** From the app to the recognition process. */
export type RecognitionRequest =
	| { type: "loadModel" }
	| { type: "startCapture"; captureId: number }
	| { type: "stopCapture"; captureId: number };

/** From the recognition process to the app. */
export type RecognitionMessage =
	| { type: "librariesLoaded" }
	| { type: "modelLoaded" }
	| { type: "captureEvent"; captureId: number; event: RecognitionEvent };
