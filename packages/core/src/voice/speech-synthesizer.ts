export interface Voice {
	id: string;
	name: string;
	/** A BCP 47 tag. */
	language: string;
}

export interface SpeechOptions {
	/** An empty or unknown id selects the default voice of `language`. */
	voiceId: string;
	/** A BCP 47 tag, or empty for the device's language. */
	language: string;
	/** From 0.5 to 2, where 1 is normal speed. */
	rate: number;
}

export type SynthesisFailure = "voice_missing" | "synthesis_failed";

export type SynthesisEvent =
	/** The first sound is audible. */
	| { type: "started" }
	/** Optional. The word that starts at `characterIndex` of the text is being spoken. */
	| { type: "boundary"; characterIndex: number }
	/** Optional. The measured level of the output, from 0 to 1. */
	| { type: "amplitude"; amplitude: number }
	| { type: "ended" }
	| { type: "failed"; reason: SynthesisFailure };

/** Stops playback at once. No event follows, and a call after the end does nothing. */
export type StopSpeech = () => void;

/** Speaks text with a voice that runs on this device. */
export interface SpeechSynthesizer {
	listVoices(): Promise<Voice[]>;
	/**
	 * Speaks one text of at most a few hundred characters. The last event is `ended` or `failed`, and callers
	 * wait for it before the next text. `listener` is never called synchronously.
	 */
	speakText(text: string, options: SpeechOptions, listener: (event: SynthesisEvent) => void): StopSpeech;
	/** Announces the text of the next `speakText` call, for a synthesizer that renders audio ahead of playback. */
	prepareText?(text: string, options: SpeechOptions): void;
}
