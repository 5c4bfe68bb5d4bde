import { PvRecorder } from "@picovoice/pvrecorder-node";

export interface Microphone {
	/** Resolves with the next 32 ms at `SAMPLE_RATE_HZ`, or with undefined once the device has failed. */
	readSamples(): Promise<Float32Array | undefined>;
	close(): void;
}

const FRAME_SAMPLE_COUNT = 512;
const DEFAULT_DEVICE_INDEX = -1;
/** 32 s, which keeps the words that are spoken while the model loads. */
const BUFFERED_FRAME_COUNT = 1_000;
/** PvRecorder selects this source of silence on a system with no audio backend. */
const NULL_DEVICE_NAME = "NULL Capture Device";
const INT16_FULL_SCALE = 32_768;

/** Starts the default input device, or returns undefined if there is none. */
export function openMicrophone(): Microphone | undefined {
	let recorder: PvRecorder;
	try {
		recorder = new PvRecorder(FRAME_SAMPLE_COUNT, DEFAULT_DEVICE_INDEX, BUFFERED_FRAME_COUNT);
		recorder.start();
	} catch {
		return undefined;
	}
	if (recorder.getSelectedDevice() === NULL_DEVICE_NAME) {
		recorder.release();
		return undefined;
	}
	return {
		async readSamples() {
			const frame = await recorder.read().catch(() => undefined);
			return frame && Float32Array.from(frame, (sample) => sample / INT16_FULL_SCALE);
		},
		close: () => recorder.release(),
	};
}
