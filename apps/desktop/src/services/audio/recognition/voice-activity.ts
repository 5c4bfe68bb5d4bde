/** About 2 s of frames. Speech has a pause within that time, and steady noise has none. */
const NOISE_WINDOW_FRAME_COUNT = 64;
const MIN_DECIBELS_ABOVE_NOISE = 12;
const MIN_VOICE_DECIBELS = -45;
/** About 100 ms, which a key press or a click does not fill. */
const MIN_VOICE_FRAME_COUNT = 3;

/** Returns a function that takes the level of each consecutive frame, and tells whether a voice is audible. */
export function createVoiceActivityDetector(): (decibels: number) => boolean {
	let recentDecibels: number[] = [];
	let loudFrameCount = 0;
	return (decibels) => {
		recentDecibels = [...recentDecibels, decibels].slice(-NOISE_WINDOW_FRAME_COUNT);
		const threshold = Math.max(MIN_VOICE_DECIBELS, Math.min(...recentDecibels) + MIN_DECIBELS_ABOVE_NOISE);
		loudFrameCount = decibels > threshold ? loudFrameCount + 1 : 0;
		return loudFrameCount >= MIN_VOICE_FRAME_COUNT;
	};
}
