import { collapseWhitespace } from "../utilities/text";

const BLOCK_MARKS_PATTERN = /^(?:\s*(?:>|#{1,6}\s|[-*+•]\s|\[[ xX]\]\s))+/;
const PLAIN_WORDS_PATTERN = /^(?:[\p{L}\p{N} ]|(?<=\d)[.,:](?=\d))+$/u;

/** Applied in order, after inline code is removed. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
	// A link or an image keeps its label.
	[/!?\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)?/g, "$1"],
	// Footnote marks, citation marks and HTML tags
	[/\[\^?\d+\]|<\/?[a-z][^<>\s]*(?:\s+[a-z-]+="[^"]*")*\s*\/?>/gi, " "],
	// A URL, without the punctuation that follows it
	[/\b(?:[a-z]{2,8}:\/\/|www\.)[^\s，。！？、]*[^\s，。！？、.,;:!?)]/gi, ""],
	// Emoji with their modifiers, flags, joiners and keycaps
	[/\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}\u{E0020}-\u{E007F}]|\p{Emoji_Modifier}/gu, " "],
	[/\uFE0F|\u20E3|(?<![\p{L}\p{M}])\u200D|(?<=\uFE0F)\u200D/gu, ""],
	[/(?<=\d)(?:\*| \* )(?=\d)/g, " × "],
	[/&amp;/g, "&"],
	[/&[a-z]+;|_+/g, " "],
	[/[*`\\[\]]|~~|\s#+\s*$/g, ""],
	// Table cells become a list.
	[/^\s*\||\|\s*$/g, ""],
	[/\|/g, ", "],
	[/\(\s*\)/g, ""],
];

/** Removes the heading, quote, bullet and checkbox marks at the start of a line. List numbers stay. */
export function removeBlockMarks(line: string): string {
	return line.replace(BLOCK_MARKS_PATTERN, "");
}

/** Returns the words of one line of Markdown, or an empty string if it has nothing to pronounce. */
export function convertToSpokenText(markdown: string): string {
	// Models also put ordinary words in backticks, and the sentence needs those.
	let text = markdown.replace(/`+([^`]+)`+/g, (_match, code) => (PLAIN_WORDS_PATTERN.test(code) ? code : ""));
	for (const [pattern, replacement] of REPLACEMENTS) text = text.replace(pattern, replacement);
	if (!/[\p{L}\p{N}]/u.test(text)) return "";
	return collapseWhitespace(text)
		.replace(/ (?=[.,;:!?]+(?: |$))/g, "")
		.replace(/^[,。！？」』”’） ]+/, "");
}
