const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
	return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns at most `maxLength` code points, the last of which is an ellipsis if `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
	if (countCharacters(text) <= maxLength) return text;
	const characters = Array.from(text.slice(0, 2 * maxLength)).slice(0, maxLength - 1);
	return `${characters.join("").trimEnd()}…`;
}

export function collapseWhitespace(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}
