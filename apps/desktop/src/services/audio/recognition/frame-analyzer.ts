import type { RecognitionEvent } from "@amble/core/voice/speech-recognizer";
import { convertDecibelsToLevel, type DecibelRange, measureDecibels } from "../audio-level";
import type { DecodeSamples } from "./speech-model";
import { createVoiceActivityDetector } from "./voice-activity";

const MICROPHONE_DECIBEL_RANGE: DecibelRange = { minimum: -55, maximum: -15 };

/** Returns a function that converts each consecutive frame of one capture to its events. */
export function createFrameAnalyzer(
	decodeSamples: DecodeSamples,
): (samples: Float32Array) => RecognitionEvent[] {
	const detectVoice = createVoiceActivityDetector();
	let segmentText = "";

	return (samples) => {
		const decibels = measureDecibels(samples);
		const events: RecognitionEvent[] = [
			{ type: "level", level: convertDecibelsToLevel(decibels, MICROPHONE_DECIBEL_RANGE) },
		];
		if (detectVoice(decibels)) events.push({ type: "voiceActivity" });

		const { text, isFinal } = decodeSamples(samples);
		if (text !== "" && (isFinal || text !== segmentText)) events.push({ type: "result", text, isFinal });
		segmentText = isFinal ? "" : text;
		return events;
	};
}
