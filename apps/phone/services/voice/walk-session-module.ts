import type { AudioInterruption } from "@amble/core/voice/walk-audio";
import { type NativeModule, requireNativeModule } from "expo";

type WalkSessionEvents = { interruption(event: { reason: AudioInterruption }): void };

/** The local module in modules/walk-session. */
interface WalkSessionModule extends InstanceType<typeof NativeModule<WalkSessionEvents>> {
	/** `interruption` events are emitted until `deactivateAudio`. */
	activateAudio(): void;
	deactivateAudio(): void;

	// The remaining functions exist on Android only.
	/** Returns false if no Bluetooth headset is connected. */
	selectHeadset(): boolean;
	isHeadsetReady(): boolean;
	/** Requires the microphone permission. Throws if the app is in the background. */
	startService(): void;
	listLocalVoiceIds(): Promise<string[]>;
}

export const walkSessionModule = requireNativeModule<WalkSessionModule>("WalkSession");
