import { distance } from "fastest-levenshtein";
import { isFillerWord, isUnspacedCharacter, listStopCommands } from "./words";

const MAX_EDIT_RATIO = 0.3;
const MIN_PREFIX_LENGTH = 3;
const USER_WORD_COUNT = 2;
/** Echo is often misrecognized, so more evidence is needed once the microphone hears the reply. */
const USER_WORD_COUNT_WITH_ECHO = 3;
const UNSPACED_WORD_WEIGHT = 0.5;
const NUMBER_NAMES = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");
/** The suffixes match "thirteen" to "nineteen" and "twenty" to "ninety". */
const NUMERIC_WORD_PATTERN = new RegExp(
	`\\d|(?:teen|[nrfxh]ty)$|^(?:${NUMBER_NAMES.join("|")}|hundred|thousand|million|point|percent|dollars?|cents?)$`,
);

export interface EchoMatch {
	/** The number of leading heard words that are echo. */
	echoWordCount: number;
	/** The index after the last spoken word that was heard, or undefined if none was. */
	nextSpokenIndex: number | undefined;
	/** True if the words after the echo are enough to interrupt a reply. */
	isUserSpeech: boolean;
}

function isSimilarWord(heardWord: string | undefined, spokenWord: string | undefined): boolean {
	if (heardWord === undefined || spokenWord === undefined) return false;
	const heardName = NUMBER_NAMES[Number(heardWord)] ?? heardWord;
	const spokenName = NUMBER_NAMES[Number(spokenWord)] ?? spokenWord;
	// An interim result can end in the middle of a word.
	if (heardName.length >= MIN_PREFIX_LENGTH && spokenName.startsWith(heardName)) return true;
	return distance(heardName, spokenName) <= MAX_EDIT_RATIO * spokenName.length;
}

function isNumericWord(word: string): boolean {
	return NUMERIC_WORD_PATTERN.test(word);
}

function getUserWordWeight(word: string, spokenWords: readonly string[]): number {
	if (isFillerWord(word) || spokenWords.some((spokenWord) => isSimilarWord(word, spokenWord))) return 0;
	// A recognizer can write a spoken number in digits or in words.
	if (isNumericWord(word) && spokenWords.some(isNumericWord)) return 0;
	return isUnspacedCharacter(word) ? UNSPACED_WORD_WEIGHT : 1;
}

/**
 * Reads `heardWords` from the start. A word is echo if it continues the echo at `expectedIndex`, or if it and
 * its predecessor are adjacent in `spokenWords` from `startIndex` on. A single shared word is not echo.
 */
export function matchEcho(
	heardWords: readonly string[],
	spokenWords: readonly string[],
	startIndex: number,
	expectedIndex: number | undefined,
): EchoMatch {
	const candidates = spokenWords.slice(startIndex);
	const spokenCommands = listStopCommands(candidates);
	let nextSpokenIndex = expectedIndex;
	let echoWordCount = 0;
	let userWordCount = 0;

	function findSpokenIndex(word: string, previousWord: string | undefined): number | undefined {
		const continuationIndex = nextSpokenIndex ?? (spokenWords.length === 1 ? 0 : -1);
		if (isSimilarWord(word, spokenWords[continuationIndex])) return continuationIndex;
		const pairIndex = candidates.findIndex(
			(candidate, index) =>
				isSimilarWord(word, candidate) && isSimilarWord(previousWord, candidates[index - 1]),
		);
		return pairIndex < 0 ? undefined : startIndex + pairIndex;
	}

	for (const [index, word] of heardWords.entries()) {
		const spokenIndex = findSpokenIndex(word, heardWords[index - 1]);
		if (spokenIndex !== undefined) {
			nextSpokenIndex = spokenIndex + 1;
			echoWordCount = index + 1;
			userWordCount = 0;
			continue;
		}
		userWordCount += getUserWordWeight(word, candidates);
		const requiredCount = nextSpokenIndex === undefined ? USER_WORD_COUNT : USER_WORD_COUNT_WITH_ECHO;
		const commands = listStopCommands(heardWords.slice(echoWordCount, index + 1));
		if (userWordCount >= requiredCount || commands.some((command) => !spokenCommands.includes(command))) {
			return { echoWordCount, nextSpokenIndex, isUserSpeech: true };
		}
	}
	return { echoWordCount, nextSpokenIndex, isUserSpeech: false };
}
