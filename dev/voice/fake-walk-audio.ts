import { createEmitter } from "@amble/core/utilities/emitter";
import type { AudioCue, AudioInterruption, WalkAudio } from "@amble/core/voice/walk-audio";

export interface FakeWalkAudio extends WalkAudio {
	playedCues: AudioCue[];
	isSessionHeld(): boolean;
	emitInterruption(interruption: AudioInterruption): void;
}

export function createFakeWalkAudio(): FakeWalkAudio {
	const interruptions = createEmitter<AudioInterruption>();
	const playedCues: AudioCue[] = [];
	let sessionCount = 0;

	return {
		playedCues,
		isSessionHeld: () => sessionCount > 0,
		emitInterruption: interruptions.emit,
		subscribeToInterruptions: interruptions.subscribe,
		acquireSession() {
			sessionCount += 1;
			return () => {
				sessionCount -= 1;
			};
		},
		async playCue(cue) {
			playedCues.push(cue);
		},
	};
}
