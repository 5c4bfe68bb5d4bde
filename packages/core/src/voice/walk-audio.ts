import type { Unsubscribe } from "../utilities/emitter";

export type AudioCue = "listening" | "paused";
export type AudioInterruption = "audio_interrupted" | "headphones_disconnected";
export type ReleaseSession = () => void;

/** The platform's audio facilities that a hands-free conversation needs besides recognition and synthesis. */
export interface WalkAudio {
	/** Keeps audio and timers running, also with the screen locked, until the session is released. */
	acquireSession(): ReleaseSession;
	subscribeToInterruptions(listener: (interruption: AudioInterruption) => void): Unsubscribe;
	/** Resolves when the sound has ended. Never rejects. */
	playCue(cue: AudioCue): Promise<void>;
}
