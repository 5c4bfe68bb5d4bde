import { waitForTimeout } from "@amble/core/utilities/promises";
import type { ReleaseSession } from "@amble/core/voice/walk-audio";
import { Platform } from "react-native";
import { walkSessionModule } from "./walk-session-module";

const HEADSET_TIMEOUT_MS = 4_000;
const HEADSET_POLL_INTERVAL_MS = 100;

/** The system's audio session, which recognition, speech and cues share. */
export interface AudioSession {
	/** The session is active, and other apps' audio is paused, until every holder has released it. */
	retainSession(): ReleaseSession;
	/** Resolves when a connected Bluetooth headset is the microphone, or when that has timed out. */
	selectHeadset(): Promise<void>;
}

export function createAudioSession(): AudioSession {
	const holders = new Set<symbol>();

	return {
		retainSession() {
			const holder = Symbol();
			if (holders.size === 0) walkSessionModule.activateAudio();
			holders.add(holder);
			return () => {
				if (holders.delete(holder) && holders.size === 0) walkSessionModule.deactivateAudio();
			};
		},
		async selectHeadset() {
			// iOS selects the headset itself.
			if (Platform.OS !== "android" || !walkSessionModule.selectHeadset()) return;
			const deadlineMs = Date.now() + HEADSET_TIMEOUT_MS;
			while (!walkSessionModule.isHeadsetReady() && Date.now() < deadlineMs) {
				await waitForTimeout(HEADSET_POLL_INTERVAL_MS);
			}
		},
	};
}
