import type { RecognitionEvent } from "@amble/core/voice/speech-recognizer";
import { createFrameAnalyzer } from "./frame-analyzer";
import { openMicrophone } from "./microphone";
import { findModelFiles, type ModelFiles } from "./model-files";
import type { RecognitionMessage, RecognitionRequest } from "./recognition-protocol";
import type { SpeechModel } from "./speech-model";

const MICROPHONE_FAILURE: RecognitionEvent = { type: "failed", reason: "microphone_unavailable" };

function sendMessage(message: RecognitionMessage): void {
	process.send?.(message);
}

/** Runs the recognition process. Any failure other than the microphone's ends the process. */
export function serveRecognition(loadModel: (files: ModelFiles) => SpeechModel): void {
	const modelDirectory = process.argv[2] ?? "";
	const activeCaptureIds = new Set<number>();
	let model: SpeechModel | undefined;

	async function getModel(): Promise<SpeechModel> {
		if (!model) {
			const lookup = await findModelFiles(modelDirectory);
			if (lookup.status !== "found")
				throw new Error(`modelDirectory ${modelDirectory} has no model: ${lookup.status}`);
			model ??= loadModel(lookup.files);
		}
		sendMessage({ type: "modelLoaded" });
		return model;
	}

	async function runCapture(captureId: number): Promise<void> {
		const emitEvent = (event: RecognitionEvent): void =>
			sendMessage({ type: "captureEvent", captureId, event });
		const microphone = openMicrophone();
		if (!microphone) return emitEvent(MICROPHONE_FAILURE);
		activeCaptureIds.add(captureId);
		emitEvent({ type: "started" });

		const analyzeFrame = createFrameAnalyzer((await getModel()).createDecoder());
		while (activeCaptureIds.has(captureId)) {
			const samples = await microphone.readSamples();
			if (!samples) {
				emitEvent(MICROPHONE_FAILURE);
				break;
			}
			for (const event of analyzeFrame(samples)) emitEvent(event);
		}
		microphone.close();
	}

	process.on("message", (request: RecognitionRequest) => {
		if (request.type === "loadModel") void getModel();
		else if (request.type === "startCapture") void runCapture(request.captureId);
		else activeCaptureIds.delete(request.captureId);
	});
	process.on("disconnect", () => process.exit());
	sendMessage({ type: "librariesLoaded" });
}
