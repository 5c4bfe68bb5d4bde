export const SAMPLE_RATE_HZ = 16_000;

/** Consumes the next mono `samples`, and returns the text of the open segment. `isFinal` closes the segment. */
export type DecodeSamples = (samples: Float32Array) => { text: string; isFinal: boolean };

export interface SpeechModel {
	createDecoder(): DecodeSamples;
}
