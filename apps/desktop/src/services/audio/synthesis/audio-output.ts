import { convertDecibelsToLevel, type DecibelRange, measureDecibels } from "../audio-level";

interface PlaybackProgress {
	/** The measured level of the output, from 0 to 1. */
	amplitude: number;
	playedRatio: number;
}

/** Each function resolves when the sound has ended, and rejects if there is no working output device. */
export interface AudioOutput {
	/** An abort of `signal` ends the sound at once. */
	playWav(
		wav: Uint8Array,
		signal: AbortSignal,
		onProgress: (progress: PlaybackProgress) => void,
	): Promise<void>;
	playTones(frequenciesHz: number[]): Promise<void>;
}

/** An open audio context renders silence continuously, so it is closed after this time without a sound. */
const IDLE_TIMEOUT_MS = 10_000;
/** The time past its expected end after which a sound counts as stalled, as on a disconnected device. */
const STALL_TIMEOUT_MS = 5_000;
const PROGRESS_INTERVAL_MS = 25;
const SPEECH_DECIBEL_RANGE: DecibelRange = { minimum: -36, maximum: -14 };
const TONE_DURATION_SECONDS = 0.11;
const TONE_GAIN_CURVE = [0, 0.18, 0.16, 0.13, 0.1, 0.05, 0];

function waitUntilEnded(source: AudioScheduledSourceNode, durationSeconds: number): Promise<void> {
	const timeoutMs = durationSeconds * 1_000 + STALL_TIMEOUT_MS;
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => {
			source.stop();
			reject(new Error(`Playback did not end within ${timeoutMs} ms`));
		}, timeoutMs);
		source.addEventListener("ended", () => {
			clearTimeout(timer);
			resolve();
		});
	});
}

async function playBuffer(
	context: AudioContext,
	buffer: AudioBuffer,
	signal: AbortSignal,
	onProgress: (progress: PlaybackProgress) => void,
): Promise<void> {
	const source = context.createBufferSource();
	const analyser = context.createAnalyser();
	source.buffer = buffer;
	source.connect(analyser).connect(context.destination);
	source.start();

	const startSeconds = context.currentTime;
	const samples = new Float32Array(analyser.fftSize);
	const progressTimer = setInterval(() => {
		analyser.getFloatTimeDomainData(samples);
		onProgress({
			amplitude: convertDecibelsToLevel(measureDecibels(samples), SPEECH_DECIBEL_RANGE),
			playedRatio: (context.currentTime - startSeconds) / buffer.duration,
		});
	}, PROGRESS_INTERVAL_MS);
	const stopSource = (): void => source.stop();
	signal.addEventListener("abort", stopSource);
	try {
		await waitUntilEnded(source, buffer.duration);
	} finally {
		clearInterval(progressTimer);
		signal.removeEventListener("abort", stopSource);
		analyser.disconnect();
	}
}

function playTone(context: AudioContext, frequencyHz: number, delaySeconds: number): Promise<void> {
	const startSeconds = context.currentTime + delaySeconds;
	const oscillator = context.createOscillator();
	const envelope = context.createGain();
	oscillator.frequency.value = frequencyHz;
	envelope.gain.setValueCurveAtTime(new Float32Array(TONE_GAIN_CURVE), startSeconds, TONE_DURATION_SECONDS);
	oscillator.connect(envelope).connect(context.destination);
	oscillator.start(startSeconds);
	oscillator.stop(startSeconds + TONE_DURATION_SECONDS);
	return waitUntilEnded(oscillator, delaySeconds + TONE_DURATION_SECONDS);
}

export function createAudioOutput(): AudioOutput {
	let openContext: AudioContext | undefined;
	let activeSoundCount = 0;
	let idleTimer: ReturnType<typeof setTimeout> | undefined;

	function closeContext(): void {
		// Closing fails on a disconnected device, which has nothing left to release.
		openContext?.close().catch(() => undefined);
		openContext = undefined;
	}

	async function runWithContext(playSound: (context: AudioContext) => Promise<unknown>): Promise<void> {
		const { AudioContext } = await import("node-web-audio-api");
		clearTimeout(idleTimer);
		activeSoundCount += 1;
		try {
			openContext ??= new AudioContext({ latencyHint: "playback" });
			await playSound(openContext);
		} catch (error) {
			// The next sound opens the device that is the default by then.
			closeContext();
			throw error;
		} finally {
			activeSoundCount -= 1;
			if (activeSoundCount === 0) idleTimer = setTimeout(closeContext, IDLE_TIMEOUT_MS);
		}
	}

	return {
		playWav: (wav, signal, onProgress) =>
			runWithContext(async (context) => {
				const buffer = await context.decodeAudioData(new Uint8Array(wav).buffer);
				if (!signal.aborted) await playBuffer(context, buffer, signal, onProgress);
			}),
		playTones: (frequenciesHz) =>
			runWithContext((context) =>
				Promise.all(
					frequenciesHz.map((frequencyHz, index) =>
						playTone(context, frequencyHz, index * TONE_DURATION_SECONDS),
					),
				),
			),
	};
}
