import type { RecognitionFailure } from "./speech-recognizer";
import type { SynthesisFailure } from "./speech-synthesizer";
import type { AudioInterruption } from "./walk-audio";

export type PauseReason =
	"user_request" | "inactivity" | AudioInterruption | RecognitionFailure | SynthesisFailure;

export type PausedState =
	| { status: "paused"; reason: PauseReason }
	| { status: "paused"; reason: "reply_failed"; errorCode: string; question: string };

export type WalkState =
	| { status: "listening"; transcript: string }
	| { status: "thinking" | "speaking"; question: string }
	| PausedState;

export type WalkStatus = WalkState["status"];
