import { createEmitter } from "@amble/core/utilities/emitter";
import { waitForTimeout } from "@amble/core/utilities/promises";
import type { AudioCue, AudioInterruption, WalkAudio } from "@amble/core/voice/walk-audio";
import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import type { AudioSession } from "./audio-session";
import { registerWalkService } from "./walk-service";
import { walkSessionModule } from "./walk-session-module";

/** Two sine notes of 110 ms, made with SoX: 660 Hz, then 880 Hz for `listening` or 440 Hz for `paused`. */
const CUE_SOURCES: Record<AudioCue, number> = {
	listening: require("../../assets/sounds/listening.wav"),
	paused: require("../../assets/sounds/paused.wav"),
};
/** Includes the latency of a Bluetooth headset. */
const CUE_DURATION_MS = 500;

async function keepScreenAwake(tag: string, sessionEnd: Promise<void>): Promise<void> {
	await activateKeepAwakeAsync(tag);
	await sessionEnd;
	await deactivateKeepAwake(tag);
}

export function createWalkAudio(audioSession: AudioSession): WalkAudio {
	const runWalkService = Platform.OS === "android" ? registerWalkService() : undefined;
	const interruptions = createEmitter<AudioInterruption>();
	const cuePlayers: Partial<Record<AudioCue, AudioPlayer>> = {};
	let sessionCount = 0;

	walkSessionModule.addListener("interruption", ({ reason }) => interruptions.emit(reason));

	async function playCue(cue: AudioCue): Promise<void> {
		// Without the option, iOS deactivates the recognizer's audio session when the sound ends.
		cuePlayers[cue] ??= createAudioPlayer(CUE_SOURCES[cue], { keepAudioSessionActive: true });
		const player = cuePlayers[cue];
		await player.seekTo(0);
		player.play();
		await waitForTimeout(CUE_DURATION_MS);
	}

	return {
		acquireSession() {
			const releaseAudioSession = audioSession.retainSession();
			let resolveSessionEnd: () => void;
			const sessionEnd = new Promise<void>((resolve) => {
				resolveSessionEnd = resolve;
			});
			sessionCount += 1;
			// The conversation also works with the screen off.
			keepScreenAwake(`walk-${sessionCount}`, sessionEnd).catch(() => undefined);
			runWalkService?.(sessionEnd).catch(() => interruptions.emit("audio_interrupted"));
			return () => {
				resolveSessionEnd();
				releaseAudioSession();
			};
		},
		subscribeToInterruptions: interruptions.subscribe,
		// iOS refuses playback during a call.
		playCue: (cue) => playCue(cue).catch(() => undefined),
	};
}
