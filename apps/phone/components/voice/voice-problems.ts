import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import { describePauseReason } from "@amble/core/voice/voice-descriptions";
import type { PauseReason } from "@amble/core/voice/walk-state";
import { Platform } from "react-native";
import { showToast } from "../ui/toast";

const SETUP_PROBLEMS = [
	"permission_denied",
	"recognition_unsupported",
	"language_missing",
	"language_unsupported",
	"voice_missing",
] as const satisfies PauseReason[];

/** A problem that trying again does not resolve. */
export type SetupProblem = (typeof SETUP_PROBLEMS)[number];

const PLATFORM_DETAILS = Platform.select<Partial<Record<PauseReason, string>>>({
	ios: {
		language_missing:
			"In Settings, open General, then Keyboard, and turn on Dictation for your language. Your speech then becomes text on this phone.",
		voice_missing: "In Settings, open Accessibility and download a spoken voice for your language.",
	},
	android: {
		recognition_unsupported:
			"It takes Android 13 or later with on-device speech recognition, because Amble never sends your voice away. You can still type.",
		voice_missing: "In Settings, search for “Text-to-speech” and install the voice data for your language.",
	},
});

export function isSetupProblem(reason: string): reason is SetupProblem {
	return SETUP_PROBLEMS.some((problem) => problem === reason);
}

export function describeVoiceProblem(reason: PauseReason): ErrorDescription {
	const { title, detail } = describePauseReason(reason, "this phone");
	return { title, detail: PLATFORM_DETAILS?.[reason] ?? detail };
}

export function showVoiceProblem(reason: PauseReason): void {
	const { title, detail } = describeVoiceProblem(reason);
	showToast(`${title}. ${detail}`, "error");
}
