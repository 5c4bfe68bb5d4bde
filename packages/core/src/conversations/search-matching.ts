import { removeMarkdownMarks } from "../store/conversation-summary";
import { collapseWhitespace } from "../utilities/text";

const MAX_QUERY_LENGTH = 200;
const SNIPPET_LENGTH = 140;
const SNIPPET_CONTEXT_LENGTH = 30;
/** Bounds the text that is cleaned for one snippet. */
const SNIPPET_SOURCE_RADIUS = 400;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Accents, Hebrew and Arabic vowel signs, and the emoji variation selector. `\p{M}` takes twice the time. */
const OPTIONAL_MARKS_SOURCE = "[\\u0300-\\u036f\\u05b0-\\u05c7\\u064b-\\u065f\\ufe0f]*";
const QUERY_SEPARATOR_PATTERN = /[\s"“”„«»\u200b]+/;

/** Spellings that users type for each other and that Unicode decomposition does not unify. */
const EQUIVALENT_SPELLINGS = [
	["ss", "ß"],
	["o", "ø"],
	["l", "ł"],
	["d", "đ"],
	["i", "ı"],
	["'", "’", "‘"],
	["-", "‑", "–", "—"],
];

export interface TextSegment {
	text: string;
	isMatch: boolean;
}

export interface TextMatcher {
	/** Returns true if `text` contains every term of the query, in any order. */
	isMatch(text: string): boolean;
	highlightText(text: string): TextSegment[];
	/** Returns a highlighted single-line excerpt that starts shortly before the first match. */
	createSnippet(text: string): TextSegment[];
}

function createCharacterSource(character: string): string {
	const spellings = EQUIVALENT_SPELLINGS.find((group) => group.includes(character)) ?? [character];
	const sources = spellings.map((spelling) =>
		spelling.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace("ss", `s${OPTIONAL_MARKS_SOURCE}s`),
	);
	return `(?:${sources.join("|")})${OPTIONAL_MARKS_SOURCE}`;
}

/** Returns the source of a pattern that matches `term` in decomposed text, with or without accents. */
function createTermSource(term: string): string {
	return term.replace(/ss|\P{M}\p{M}*/gu, createCharacterSource);
}

function sliceAroundIndex(text: string, matchIndex: number): string {
	const contextIndex = Math.max(0, matchIndex - SNIPPET_CONTEXT_LENGTH);
	const wordOffset = contextIndex === 0 ? 0 : text.slice(contextIndex, matchIndex).indexOf(" ") + 1;
	const startIndex = contextIndex + wordOffset;
	const endIndex = startIndex + SNIPPET_LENGTH;
	const excerpt = text.slice(startIndex, endIndex).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, "");
	return `${startIndex > 0 ? "…" : ""}${excerpt}${endIndex < text.length ? "…" : ""}`;
}

/** Ignores case, accents and the style of apostrophes and dashes. Returns undefined if `query` has no term. */
export function createTextMatcher(query: string): TextMatcher | undefined {
	const terms = query
		.slice(0, MAX_QUERY_LENGTH)
		.toLowerCase()
		.normalize("NFD")
		.replace(ACCENT_PATTERN, "")
		.split(QUERY_SEPARATOR_PATTERN)
		.filter(Boolean);
	if (terms.length === 0) return undefined;

	// The longest term comes first, so that a term that is its prefix does not shorten the highlight.
	const termSources = terms.sort((left, right) => right.length - left.length).map(createTermSource);
	const termPatterns = termSources.map((source) => new RegExp(source, "iu"));
	// A highlight includes every mark of its last character.
	const anyTermPattern = new RegExp(`((?:${termSources.join("|")})\\p{M}*)`, "iu");

	function highlightText(text: string): TextSegment[] {
		// `split` puts the captured matches at the odd indexes.
		return text
			.normalize("NFD")
			.split(anyTermPattern)
			.map((part, index) => ({ text: part.normalize("NFC"), isMatch: index % 2 === 1 }))
			.filter((segment) => segment.text !== "");
	}

	return {
		highlightText,
		isMatch(text) {
			const decomposedText = text.normalize("NFD");
			return termPatterns.every((pattern) => pattern.test(decomposedText));
		},
		createSnippet(text) {
			const decomposedText = text.normalize("NFD");
			const matchIndex = decomposedText.search(anyTermPattern);
			const startIndex = Math.max(0, matchIndex - SNIPPET_SOURCE_RADIUS);
			const source = decomposedText.slice(startIndex, matchIndex + SNIPPET_SOURCE_RADIUS);
			// The match can be in a part that is removed with the marks, such as the address of a link.
			const plainText = removeMarkdownMarks(source);
			const line = collapseWhitespace(anyTermPattern.test(plainText) ? plainText : source);
			return highlightText(sliceAroundIndex(line, line.search(anyTermPattern)));
		},
	};
}
