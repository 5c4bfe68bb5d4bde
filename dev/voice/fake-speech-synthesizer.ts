import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { SpeechOptions, SpeechSynthesizer, Voice } from "@amble/core/voice/speech-synthesizer";

const CHARACTER_DURATION_MS = 60;
const SAMPLE_VOICES: Voice[] = [
	{ id: "en-US-1", name: "Voice 1", language: "en-US" },
	{ id: "en-US-2", name: "Voice 2", language: "en-US" },
	{ id: "en-GB-1", name: "Voice 3", language: "en-GB" },
	{ id: "de-DE-1", name: "Voice 1", language: "de-DE" },
];

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
	/** Every text that was handed to `speakText`, in order. */
	spokenTexts: string[];
	isSpeaking: Observable<boolean>;
	getLastOptions(): SpeechOptions | undefined;
	setHasVoices(hasVoices: boolean): void;
}

/** Makes no sound. An utterance lasts 60 ms for each character, with a boundary event for each word. */
export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
	const spokenTexts: string[] = [];
	const isSpeaking = createObservable(false);
	let voices = SAMPLE_VOICES;
	let lastOptions: SpeechOptions | undefined;

	return {
		spokenTexts,
		isSpeaking,
		getLastOptions: () => lastOptions,
		setHasVoices(hasVoices) {
			voices = hasVoices ? SAMPLE_VOICES : [];
		},
		listVoices: async () => voices,
		speakText(text, options, listener) {
			if (voices.length === 0) {
				const failureTimer = setTimeout(() => listener({ type: "failed", reason: "voice_missing" }));
				return () => clearTimeout(failureTimer);
			}
			const timers: ReturnType<typeof setTimeout>[] = [];

			function scheduleAtCharacter(characterIndex: number, callback: () => void): void {
				timers.push(setTimeout(callback, (characterIndex * CHARACTER_DURATION_MS) / options.rate));
			}

			function stopSpeech(): void {
				if (timers.length > 0) isSpeaking.setValue(false);
				for (const timer of timers.splice(0)) clearTimeout(timer);
			}

			spokenTexts.push(text);
			lastOptions = options;
			isSpeaking.setValue(true);
			scheduleAtCharacter(0, () => listener({ type: "started" }));
			for (const { index } of text.matchAll(/\S+/g)) {
				scheduleAtCharacter(index, () => listener({ type: "boundary", characterIndex: index }));
			}
			scheduleAtCharacter(text.length, () => {
				stopSpeech();
				listener({ type: "ended" });
			});
			return stopSpeech;
		},
	};
}
