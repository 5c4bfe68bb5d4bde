import type { ErrorDescription } from "../chat/error-descriptions";
import type { PausedState, PauseReason, WalkStatus } from "./walk-state";

export const VOICE_PREVIEW_TEXT = "Hi, I’m Amble. This is how I’ll sound on our walks.";

export const WALK_STATUS_LABELS: Record<WalkStatus, string> = {
	listening: "Listening",
	thinking: "Thinking",
	speaking: "Speaking",
	paused: "Paused",
};

/** `deviceName` is "this phone" or "this computer". */
export function describePauseReason(reason: PauseReason, deviceName = "this device"): ErrorDescription {
	const descriptions: Record<PauseReason, ErrorDescription> = {
		user_request: { title: "Take your time.", detail: "The microphone is off." },
		inactivity: { title: "It’s been quiet for a while.", detail: "The microphone is off." },
		audio_interrupted: { title: "A call or another app took over.", detail: "The microphone is off." },
		headphones_disconnected: {
			title: "Your earbuds disconnected.",
			detail: "Amble stopped to keep this private.",
		},
		permission_denied: {
			title: "Amble can’t hear you",
			detail: `Allow the microphone to talk hands-free. Your speech becomes text on ${deviceName}, and the audio is never kept.`,
		},
		recognition_unsupported: {
			title: `Talking isn’t available on ${deviceName}`,
			detail:
				"It can’t turn speech into text by itself, and Amble never sends your voice away. You can still type.",
		},
		language_missing: {
			title: "Your language isn’t installed yet",
			detail: `Amble needs it to turn your speech into text on ${deviceName}, without sending your voice away.`,
		},
		language_unsupported: {
			title: "That language isn’t available",
			detail: `Speech in that language can’t become text on ${deviceName}. Choose another in Voice settings.`,
		},
		microphone_unavailable: {
			title: "The microphone isn’t available",
			detail: "Check that it’s connected and that no other app is using it.",
		},
		recognition_failed: {
			title: "Listening stopped",
			detail: "Speech recognition had a problem. Try again.",
		},
		voice_missing: {
			title: "No voice is installed",
			detail: `Install an offline voice for your language in the settings of ${deviceName}.`,
		},
		synthesis_failed: {
			title: "Amble couldn’t speak",
			detail: "Check the sound output, or choose another voice. The reply is in the chat.",
		},
	};
	return descriptions[reason];
}

function formatAnnouncement({ title, detail }: ErrorDescription): string {
	return `${title}. ${detail}`;
}

/** Returns the text to speak for an error that can occur while the screen is out of sight, else undefined. */
export function getPauseAnnouncement(
	state: PausedState,
	describeError: (errorCode: string) => ErrorDescription,
): string | undefined {
	switch (state.reason) {
		case "reply_failed":
			return formatAnnouncement(describeError(state.errorCode));
		case "microphone_unavailable":
		case "recognition_failed":
			return formatAnnouncement(describePauseReason(state.reason));
		default:
			return undefined;
	}
}
