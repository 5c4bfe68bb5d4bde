export interface DecibelRange {
	minimum: number;
	maximum: number;
}

const SILENCE_DECIBELS = -100;

/** Returns the root mean square of `samples` in decibels relative to full scale. */
export function measureDecibels(samples: Float32Array): number {
	const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
	return Math.max(SILENCE_DECIBELS, 10 * Math.log10(meanSquare));
}

/** Maps `decibels` linearly from `range` to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number, range: DecibelRange): number {
	return Math.min(1, Math.max(0, (decibels - range.minimum) / (range.maximum - range.minimum)));
}
