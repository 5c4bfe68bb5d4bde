import type { RecognitionResult } from "./speech-recognizer";
import { joinTexts, removeLeadingWords, splitWords } from "./words";

/** How far a revision can move the last consumed word, nearest first. */
const ANCHOR_OFFSETS = [0, -1, 1, -2, 2];

/**
 * The recognized text that has not been consumed yet. One recognition session spans many turns, so a segment
 * can grow or be revised after part of it was sent.
 */
export interface TranscriptBuffer {
	applyResult(result: RecognitionResult): void;
	getText(): string;
	consumeWords(wordCount: number): void;
	consumeAllWords(): void;
}

export function createTranscriptBuffer(): TranscriptBuffer {
	let closedText = "";
	let openText = "";
	let consumedOpenWords: string[] = [];

	function countConsumedWords(revisedWords: string[], isFinal: boolean): number {
		const wordCount = consumedOpenWords.length;
		if (wordCount === 0) return 0;
		const lastWord = consumedOpenWords.at(-1);
		const offset = ANCHOR_OFFSETS.find((candidate) => revisedWords[wordCount - 1 + candidate] === lastWord);
		if (offset !== undefined) return wordCount + offset;
		// iOS can start a new segment without a final result for the previous one.
		const isNewSegment = !isFinal && revisedWords[0] !== consumedOpenWords[0];
		return isNewSegment ? 0 : wordCount;
	}

	function getText(): string {
		return joinTexts(closedText, removeLeadingWords(openText, consumedOpenWords.length));
	}

	function consumeWords(wordCount: number): void {
		const openWordCount = Math.max(0, wordCount - splitWords(closedText).length);
		closedText = removeLeadingWords(closedText, wordCount);
		consumedOpenWords = splitWords(openText).slice(0, consumedOpenWords.length + openWordCount);
	}

	return {
		applyResult({ text, isFinal }) {
			// An empty final result confirms the last interim result.
			if (text.trim() !== "") {
				const words = splitWords(text);
				consumedOpenWords = words.slice(0, countConsumedWords(words, isFinal));
				openText = text.trim();
			}
			if (!isFinal) return;
			closedText = getText();
			openText = "";
			consumedOpenWords = [];
		},
		getText,
		consumeWords,
		consumeAllWords: () => consumeWords(Number.POSITIVE_INFINITY),
	};
}
