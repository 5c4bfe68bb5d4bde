import type { SpeechOptions, SpeechSynthesizer, SynthesisEvent } from "@amble/core/voice/speech-synthesizer";
import type { AudioOutput } from "./audio-output";
import type { SystemVoice } from "./system-voice";

interface Rendering {
	key: string;
	wav: ReturnType<SystemVoice["renderSpeech"]>;
}

/** Renders each text with the system voice and plays the audio itself, so that its amplitude is measured. */
export function createSpeechSynthesizer(
	systemVoice: SystemVoice,
	output: Pick<AudioOutput, "playWav">,
): SpeechSynthesizer {
	let preparedRendering: Rendering | undefined;

	function getRendering(text: string, options: SpeechOptions): Rendering {
		const key = JSON.stringify([text, options]);
		return preparedRendering?.key === key
			? preparedRendering
			: { key, wav: systemVoice.renderSpeech(text, options) };
	}

	async function playText(
		text: string,
		options: SpeechOptions,
		signal: AbortSignal,
		emitEvent: (event: SynthesisEvent) => void,
	): Promise<SynthesisEvent> {
		const rendering = getRendering(text, options);
		if (rendering === preparedRendering) preparedRendering = undefined;
		const wav = await rendering.wav;
		if (!wav) return { type: "failed", reason: "voice_missing" };

		const words = new Intl.Segmenter(undefined, { granularity: "word" }).segment(text);
		let hasStarted = false;
		let characterIndex = -1;
		await output.playWav(wav, signal, ({ amplitude, playedRatio }) => {
			if (!hasStarted) emitEvent({ type: "started" });
			hasStarted = true;
			emitEvent({ type: "amplitude", amplitude });
			// A WAV file has no word times, so the position in the text is estimated from the played time.
			const word = words.containing(Math.floor(playedRatio * text.length));
			if (word?.isWordLike && word.index > characterIndex) {
				characterIndex = word.index;
				emitEvent({ type: "boundary", characterIndex });
			}
		});
		return { type: "ended" };
	}

	return {
		listVoices: systemVoice.listVoices,
		prepareText(text, options) {
			preparedRendering = getRendering(text, options);
			// `speakText` reports the failure, if this text is ever spoken.
			preparedRendering.wav.catch(() => undefined);
		},
		speakText(text, options, listener) {
			const controller = new AbortController();
			function emitEvent(event: SynthesisEvent): void {
				if (!controller.signal.aborted) listener(event);
			}
			playText(text, options, controller.signal, emitEvent).then(emitEvent, () =>
				emitEvent({ type: "failed", reason: "synthesis_failed" }),
			);
			return () => controller.abort();
		},
	};
}
