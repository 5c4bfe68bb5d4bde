import { listVoicesForLanguage } from "@amble/core/voice/languages";
import type {
	SpeechOptions,
	SpeechSynthesizer,
	SynthesisEvent,
	Voice,
} from "@amble/core/voice/speech-synthesizer";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { AudioSession } from "./audio-session";
import { listLocalVoices } from "./local-voices";

/** iOS is not linear: its rate 1.25 is about double speed, and 0.75 about half. */
function getSystemRate(rate: number): number {
	return Platform.OS === "ios" ? 1 + Math.log2(rate) / 4 : rate;
}

export function createSpeechSynthesizer(
	audioSession: AudioSession,
	deviceLanguage: string,
): SpeechSynthesizer {
	let knownVoices: Voice[] = [];

	async function listVoices(): Promise<Voice[]> {
		knownVoices = await listLocalVoices().catch(() => []);
		return knownVoices;
	}

	/** Returns undefined if no local voice speaks the language. */
	async function selectVoice({
		voiceId,
		language,
	}: SpeechOptions): Promise<Speech.SpeechOptions | undefined> {
		const tag = language || deviceLanguage;
		// This also waits for Android's engine. An utterance that is queued before it is ready survives `stop`.
		if (listVoicesForLanguage(knownVoices, tag).length === 0) await listVoices();
		const voices = listVoicesForLanguage(knownVoices, tag);
		const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
		if (!voice) return undefined;
		// Given only a language, iOS uses the voice from the system settings, and Android can use a network voice.
		return Platform.OS === "ios" && voice.id !== voiceId ? { language: voice.language } : { voice: voice.id };
	}

	return {
		listVoices,
		speakText(text, options, listener) {
			const releaseSession = audioSession.retainSession();
			let isActive = true;

			function emitEvent(event: SynthesisEvent): void {
				if (isActive) listener(event);
			}

			function emitLastEvent(event: SynthesisEvent): void {
				if (!isActive) return;
				isActive = false;
				// The listener starts the next utterance first, so that the session stays active between the two.
				listener(event);
				releaseSession();
			}

			void selectVoice(options).then((voiceOptions) => {
				if (!isActive) return;
				if (!voiceOptions) return emitLastEvent({ type: "failed", reason: "voice_missing" });
				Speech.speak(text, {
					...voiceOptions,
					rate: getSystemRate(options.rate),
					useApplicationAudioSession: true,
					onStart: () => emitEvent({ type: "started" }),
					onBoundary: ({ charIndex }: { charIndex: number }) =>
						emitEvent({ type: "boundary", characterIndex: charIndex }),
					onDone: () => emitLastEvent({ type: "ended" }),
					onStopped: () => emitLastEvent({ type: "ended" }),
					onError: () => emitLastEvent({ type: "failed", reason: "synthesis_failed" }),
				});
			});

			return () => {
				if (!isActive) return;
				isActive = false;
				Speech.stop().then(releaseSession, releaseSession);
			};
		},
	};
}
