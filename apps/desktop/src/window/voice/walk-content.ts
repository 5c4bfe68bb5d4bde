import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import type { Caption } from "@amble/core/voice/lip-sync";
import { WALK_STATUS_LABELS } from "@amble/core/voice/voice-descriptions";
import type { PausedState, PauseReason, WalkState, WalkStatus } from "@amble/core/voice/walk-state";
import { describeVoiceProblem } from "./voice-problems";

export interface WalkContent {
	status: WalkStatus;
	status_label: string;
	question: string;
	text: string;
	pending_text: string;
	detail: string;
	action: "none" | "retry" | "open-settings";
}

type DescribeError = (errorCode: string) => ErrorDescription;

const REASONS_RESOLVED_IN_SETTINGS: PauseReason[] = ["language_missing", "voice_missing", "synthesis_failed"];

function getPausedContent(state: PausedState, describeError: DescribeError): Partial<WalkContent> {
	if (state.reason === "reply_failed") {
		const { title, detail } = describeError(state.errorCode);
		return { text: title, detail, action: "retry" };
	}
	const { title, detail } = describeVoiceProblem(state.reason);
	return {
		text: title,
		detail,
		action: REASONS_RESOLVED_IN_SETTINGS.includes(state.reason) ? "open-settings" : "none",
	};
}

export function getWalkContent(
	state: WalkState,
	caption: Caption,
	describeError: DescribeError,
): WalkContent {
	const content: WalkContent = {
		status: state.status,
		status_label: WALK_STATUS_LABELS[state.status],
		question: "",
		text: "",
		pending_text: "",
		detail: "",
		action: "none",
	};
	switch (state.status) {
		case "listening":
			return {
				...content,
				text: state.transcript,
				pending_text: state.transcript ? "" : "What’s on your mind?",
			};
		case "thinking":
			return { ...content, text: state.question };
		case "speaking":
			return {
				...content,
				question: state.question,
				text: caption.text.slice(0, caption.spokenLength),
				pending_text: caption.text.slice(caption.spokenLength),
			};
		case "paused":
			return { ...content, ...getPausedContent(state, describeError) };
	}
}
