/** Kana and Han characters. These scripts have no spaces, so each character counts as a word. */
const UNSPACED_RANGES = "\\u3040-\\u30FF\\u3400-\\u9FFF";
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}。，、！？]`);
const SPACED_LETTER = `(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{M}\\p{N}])`;
const WORD_PATTERN = new RegExp(`[${UNSPACED_RANGES}]|${SPACED_LETTER}+(?:['’]${SPACED_LETTER}+)*`, "gu");

const FILLER_PATTERN = /^(?:uh+m*|umm+|h?mm+|hm|ah+|ahem)$/;
const STOP_COMMAND_PATTERN =
	/(?<=^| )(?:stop|wait|hold on|hang on|stopp|warte|arrête|attends|espera|basta|停|等 等|待 っ て|や め て|ス ト ッ プ)(?= |$)/g;
const COURTESY_PATTERN = /\b(?:ok|okay|no|please|now|it|talking|amble)\b/g;

export function isUnspacedCharacter(character: string): boolean {
	return UNSPACED_PATTERN.test(character);
}

/** Returns the words of `text` in lower case, without punctuation. */
export function splitWords(text: string): string[] {
	return (text.match(WORD_PATTERN) ?? []).map((word) => word.toLowerCase().replace(/['’]/g, ""));
}

/** Returns `text` without its first `wordCount` words and the punctuation that follows them. */
export function removeLeadingWords(text: string, wordCount: number): string {
	if (wordCount === 0) return text;
	const lastWord = [...text.matchAll(WORD_PATTERN)][wordCount - 1];
	if (!lastWord) return "";
	return text.slice(lastWord.index + lastWord[0].length).replace(/^[^\p{L}\p{N}\s]*\s*/u, "");
}

/** Joins two parts of a text with a space, unless the script or existing whitespace makes it redundant. */
export function joinTexts(firstText: string, secondText: string): string {
	const needsSpace = /\S$/.test(firstText) && secondText !== "" && !isUnspacedCharacter(firstText.slice(-1));
	return needsSpace ? `${firstText} ${secondText}` : firstText + secondText;
}

/** True for what a recognizer makes of a cough or a hum. */
export function isFillerWord(word: string): boolean {
	return FILLER_PATTERN.test(word);
}

export function listStopCommands(words: readonly string[]): string[] {
	return words.join(" ").match(STOP_COMMAND_PATTERN) ?? [];
}

/** True for "stop" and "okay, stop please", and false for "stop at the bakery". */
export function isOnlyStopCommand(words: readonly string[]): boolean {
	const otherText = words.join(" ").replace(STOP_COMMAND_PATTERN, "").replace(COURTESY_PATTERN, "");
	return listStopCommands(words).length > 0 && otherText.trim() === "";
}
