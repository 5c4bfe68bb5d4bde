import { createObservable, type Observable } from "../utilities/observable";
import { joinTexts } from "./words";

/** The user's utterances that are not stored as messages. */
export interface UnsentSpeech {
	/** The utterances in the order of their addition, each once. */
	text: Observable<string>;
	addUtterance(utterance: string): void;
	removeUtterance(utterance: string): void;
}

export function createUnsentSpeech(): UnsentSpeech {
	const text = createObservable("");
	const utterances = new Set<string>();

	function publishText(): void {
		text.setValue([...utterances].reduce(joinTexts, ""));
	}

	return {
		text,
		addUtterance(utterance) {
			utterances.add(utterance);
			publishText();
		},
		removeUtterance(utterance) {
			utterances.delete(utterance);
			publishText();
		},
	};
}
