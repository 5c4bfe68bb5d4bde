import type { Observable } from "@amble/core/utilities/observable";
import type { Caption } from "@amble/core/voice/lip-sync";
import type { WalkState } from "@amble/core/voice/walk-state";
import type { ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { useObservable } from "../../hooks/use-observable";
import { describeVoiceProblem } from "../voice/voice-problems";
import { CaptionView } from "./caption-view";

/** The newest words are dimmed for this long, because the recognizer often revises them. */
const TENTATIVE_DURATION_MS = 450;

interface WalkTranscriptProps {
	state: Exclude<WalkState, { reason: "reply_failed" }>;
	caption: Observable<Caption>;
	onPress: () => void;
}

export function WalkTranscript({ state, caption, onPress }: WalkTranscriptProps): ReactElement {
	const { text, spokenLength } = useObservable(caption);

	switch (state.status) {
		case "listening":
			return <LiveTranscript transcript={state.transcript} onPress={onPress} />;
		case "thinking":
			return <CaptionView text={state.question} onPress={onPress} />;
		case "speaking":
			return (
				<CaptionView question={state.question} text={text} highlightLength={spokenLength} onPress={onPress} />
			);
		case "paused": {
			const { title, detail } = describeVoiceProblem(state.reason);
			return <CaptionView text={title} hint={`${detail}\nTap anywhere to continue.`} onPress={onPress} />;
		}
	}
}

function LiveTranscript({ transcript, onPress }: { transcript: string; onPress: () => void }): ReactElement {
	const [stableLength] = useDebounce(transcript.length, TENTATIVE_DURATION_MS, {
		maxWait: TENTATIVE_DURATION_MS,
	});
	if (transcript === "")
		return <CaptionView text="Go ahead, I’m listening." highlightLength={0} onPress={onPress} />;
	return <CaptionView text={transcript} highlightLength={stableLength} onPress={onPress} />;
}
