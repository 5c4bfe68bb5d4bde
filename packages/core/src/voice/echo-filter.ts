import { type EchoMatch, matchEcho } from "./echo-match";
import { splitWords } from "./words";

/** Recognition lags behind the sound, so echo still arrives after playback. */
const ECHO_WINDOW_MS = 3_000;
const RECENT_WORD_COUNT = 80;
/** After playback, a shorter repetition is the user quoting the reply, as in the answer to "tea or coffee?". */
const REPETITION_WORD_COUNT = 6;
const REPETITION_WORD_RATIO = 0.8;

/** Separates the user's words from the app's own voice, which the microphone hears through a loudspeaker. */
export interface EchoFilter {
	/** The first text after `endPlayback` starts a new reply. */
	addSpokenText(text: string): void;
	endPlayback(): void;
	/** The caller consumes the echo words, and does not pass them again. */
	classifyWords(heardWords: readonly string[]): Pick<EchoMatch, "echoWordCount" | "isUserSpeech">;
	/** True once the microphone has heard the current reply. */
	isEchoAudible(): boolean;
}

export function createEchoFilter(): EchoFilter {
	let spokenWords: string[] = [];
	let lastSegmentWordCount = 0;
	let nextSpokenIndex: number | undefined;
	let playbackEndMs: number | undefined;

	function clearSpokenWords(): void {
		spokenWords = [];
		nextSpokenIndex = undefined;
		playbackEndMs = undefined;
	}

	function isEchoAudible(): boolean {
		return nextSpokenIndex !== undefined;
	}

	function isRepetition(match: EchoMatch): boolean {
		// With headphones, the last segment alone is an answer, such as "sounds good" after "Sound good?".
		const expectedWordCount = isEchoAudible() ? lastSegmentWordCount : spokenWords.length;
		const coversEndOfReply =
			match.nextSpokenIndex === spokenWords.length &&
			match.echoWordCount >= REPETITION_WORD_RATIO * expectedWordCount;
		return coversEndOfReply || match.echoWordCount >= REPETITION_WORD_COUNT;
	}

	function findEcho(heardWords: readonly string[]): EchoMatch {
		const recentIndex = Math.max(0, spokenWords.length - RECENT_WORD_COUNT);
		const match = matchEcho(heardWords, spokenWords, recentIndex, nextSpokenIndex);
		if (playbackEndMs === undefined || isRepetition(match)) return match;
		// After playback, only the part of an audible reply that was not recognized yet can still arrive.
		return matchEcho(heardWords, spokenWords, nextSpokenIndex ?? spokenWords.length, nextSpokenIndex);
	}

	return {
		addSpokenText(text) {
			if (playbackEndMs !== undefined) clearSpokenWords();
			const words = splitWords(text);
			spokenWords.push(...words);
			lastSegmentWordCount = words.length;
		},
		endPlayback() {
			playbackEndMs ??= Date.now();
		},
		classifyWords(heardWords) {
			if (playbackEndMs !== undefined && Date.now() - playbackEndMs > ECHO_WINDOW_MS) clearSpokenWords();
			const match = findEcho(heardWords);
			nextSpokenIndex = match.nextSpokenIndex;
			return { echoWordCount: match.echoWordCount, isUserSpeech: match.isUserSpeech };
		},
		isEchoAudible,
	};
}
