import type { AppStore } from "../store/schema";
import type { SpeechOptions } from "./speech-synthesizer";

export interface SettingRange {
	minimum: number;
	maximum: number;
	step: number;
}

export const SPEECH_RATE_RANGE: SettingRange = { minimum: 0.5, maximum: 2, step: 0.1 };
export const SILENCE_TIMEOUT_RANGE_MS: SettingRange = { minimum: 600, maximum: 3_000, step: 100 };

/** Returns the step of `range` that is nearest to `value`. */
export function snapToRange(value: number, { minimum, maximum, step }: SettingRange): number {
	const steppedValue = Number((Math.round(value / step) * step).toFixed(3));
	return Math.min(maximum, Math.max(minimum, steppedValue));
}

export function formatSpeechRate(speechRate: number): string {
	return `${speechRate.toFixed(1)}×`;
}

export function formatSilenceTimeout(silenceTimeoutMs: number): string {
	return `${(silenceTimeoutMs / 1_000).toFixed(1)} s`;
}

export function getSpeechOptions(store: AppStore): SpeechOptions {
	return {
		voiceId: store.getValue("voiceId"),
		language: store.getValue("voiceLanguage"),
		rate: snapToRange(store.getValue("speechRate"), SPEECH_RATE_RANGE),
	};
}

export function getSilenceTimeoutMs(store: AppStore): number {
	return snapToRange(store.getValue("silenceTimeoutMs"), SILENCE_TIMEOUT_RANGE_MS);
}
