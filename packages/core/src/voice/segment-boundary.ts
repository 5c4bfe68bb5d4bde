/** Past these lengths, a sentence is split at the next clause or the next word. */
const CLAUSE_SPLIT_LENGTH = 160;
const WORD_SPLIT_LENGTH = 280;

/** Inline code and links, which can still be open at the end of the text. */
const PROTECTED_PATTERN = /`+[^`]{0,300}`*|\[[^\]]{0,300}|\]\([^)]{0,2000}/;
/** The lookahead for whitespace keeps `3.50`, `22,1` and URLs whole. */
const SENTENCE_END_PATTERN = /[.!?…।؟]["'”’»)*_]*(?=\s)|[。！？]/;
const CLAUSE_END_PATTERN = /[,;:—،]["'”’»)*_]*(?=\s)|[，；：、]/;
const CANDIDATE_PATTERN = new RegExp(
	`${PROTECTED_PATTERN.source}|(${SENTENCE_END_PATTERN.source})|(${CLAUSE_END_PATTERN.source})|(\\s)`,
	"g",
);

const ABBREVIATIONS =
	"Mr|Mrs|Ms|Dr|Prof|Sr|Sra|Jr|St|Mt|Ave|Blvd|Rd|Gen|Gov|Sen|Rev|Capt|Lt|Sgt|Inc|Ltd|Co|Corp|Dept|Fig|Vol|" +
	"Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sep|Sept|Oct|Nov|Dec|Mme|Nr|vs|etc|[Aa]pprox|ca|cf|al|pp|ft|oz|lbs?|tb?sp|bzw|usw";
/** A listed abbreviation, an initial, the last letter of `U.S.` or `a.m.`, a list number or a German ordinal. */
const NON_FINAL_PERIOD_PATTERN = new RegExp(
	`(?:(?:^|[\\s.("“*_])(?:${ABBREVIATIONS}|\\p{Lu}|\\p{Ll})|^[\\s>#*]*\\d{1,2}|\\b(?:de[mnr]|am|vom|zum) \\d{1,2})\\.$`,
	"u",
);

function isSentenceEnd(precedingText: string, followingText: string): boolean {
	if (/\bNo\.$/.test(precedingText)) return !canStartWithDigit(followingText);
	return !NON_FINAL_PERIOD_PATTERN.test(precedingText);
}

/** Keeps `May 5, 2027` whole. */
function isClauseEnd(precedingText: string, followingText: string): boolean {
	return !(/\d.$/.test(precedingText) && canStartWithDigit(followingText));
}

function canStartWithDigit(incompleteText: string): boolean {
	return /^\s*(?:\d|$)/.test(incompleteText);
}

/**
 * Returns the length of the first complete segment of `line`, or undefined if it has none yet. Appending text
 * to `line` never changes a defined result, so the segments do not depend on how a stream is chunked.
 */
export function findSegmentLength(line: string, isFirstSegment: boolean): number | undefined {
	for (const match of line.matchAll(CANDIDATE_PATTERN)) {
		const [matchedText, sentenceEnd, clauseEnd, whitespace] = match;
		const length = match.index + matchedText.length;
		const acceptsClause = isFirstSegment || length > CLAUSE_SPLIT_LENGTH;
		if (sentenceEnd && isSentenceEnd(line.slice(0, length), line.slice(length))) return length;
		if (clauseEnd && acceptsClause && isClauseEnd(line.slice(0, length), line.slice(length))) return length;
		if (whitespace && length > WORD_SPLIT_LENGTH) return length;
	}
	return undefined;
}
