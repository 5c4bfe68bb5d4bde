import { Lexer, type Token, Tokenizer, type Tokens, type TokensList } from "marked";

// marked takes quadratic or exponential time on some input. A source past any of these limits stays plain text.
const MAX_SOURCE_LENGTH = 12_000;
const MAX_NESTING_DEPTH = 10;
const MAX_RUN_LENGTH = 600;
const MAX_DELIMITER_COUNT = 600;
const MAX_UNMATCHED_DELIMITER_COUNT = 50;
const MAX_TABLE_HEADER_LENGTH = 2_000;
const MAX_TABLE_COLUMN_COUNT = 32;

const DELIMITER_PATTERN = /[*_~`[<]/;
/** Whitespace, or ASCII text without any. */
const RUN_PATTERN = /\s+|[!-~]+/g;
const CODE_FENCE_PATTERN = /^ {0,3}(`{3,}[^`\n]*|~{3,}.*)\n/;
const LINE_BREAK_TAG_PATTERN = /^<br ?\/?>/i;

export function getFirstTwoLines(source: string): string {
	return /^.*\n?.*\n?/.exec(source)?.[0] ?? "";
}

/** Leaves HTML and link definitions as text. A definition would change blocks that are already finished. */
export class ReplyTokenizer extends Tokenizer {
	private unmatchedDelimiterCount = 0;

	override html(): undefined {
		return undefined;
	}

	override def(): undefined {
		return undefined;
	}

	override tag(): undefined {
		return undefined;
	}

	/** Models write `<br>` in table cells, which cannot hold a newline. */
	override br(source: string): Tokens.Br | undefined {
		const raw = LINE_BREAK_TAG_PATTERN.exec(source)?.[0];
		return raw ? { type: "br", raw } : super.br(source);
	}

	/** An underline applies to one line only, so it cannot join earlier blocks into a heading. */
	override lheading(source: string): Tokens.Heading | undefined {
		return super.lheading(getFirstTwoLines(source));
	}

	override table(source: string): Tokens.Table | undefined {
		const header = getFirstTwoLines(source);
		const columnCount = header.split("\n")[1]?.match(/-+/g)?.length ?? 0;
		const isWithinLimits = header.length <= MAX_TABLE_HEADER_LENGTH && columnCount <= MAX_TABLE_COLUMN_COUNT;
		return isWithinLimits ? super.table(source) : undefined;
	}

	override inlineText(source: string): Tokens.Text | undefined {
		if (DELIMITER_PATTERN.test(source.charAt(0))) this.unmatchedDelimiterCount += 1;
		if (this.unmatchedDelimiterCount <= MAX_UNMATCHED_DELIMITER_COUNT) return super.inlineText(source);
		return createTextToken(source);
	}
}

function isWithinInlineLimits(source: string): boolean {
	const hasLongRun = source.match(RUN_PATTERN)?.some((run) => run.length > MAX_RUN_LENGTH);
	return !hasLongRun && source.split(DELIMITER_PATTERN).length <= MAX_DELIMITER_COUNT;
}

class ReplyLexer extends Lexer {
	private nestingDepth = 0;

	private lexNested<Result>(lexTokens: () => Result): Result {
		this.nestingDepth += 1;
		if (this.nestingDepth > MAX_NESTING_DEPTH) {
			throw new RangeError(
				`nestingDepth must be at most ${MAX_NESTING_DEPTH}, received ${this.nestingDepth}`,
			);
		}
		const tokens = lexTokens();
		this.nestingDepth -= 1;
		return tokens;
	}

	override blockTokens(source: string, tokens?: Token[], isContinuation?: boolean): TokensList {
		return this.lexNested(() => super.blockTokens(source, tokens, isContinuation) as TokensList);
	}

	override inlineTokens(source: string, tokens: Token[] = []): Token[] {
		if (isWithinInlineLimits(source)) {
			return this.lexNested(() => super.inlineTokens(source, tokens));
		}
		tokens.push(createTextToken(source));
		return tokens;
	}
}

function createTextToken(text: string): Tokens.Text {
	return { type: "text", raw: text, text };
}

export function createPlainParagraph(text: string): Tokens.Paragraph {
	return { type: "paragraph", raw: text, text, tokens: [createTextToken(text)] };
}

/** Returns the tokens of one fragment. Never throws. */
export function lexFragment(source: string): Token[] {
	if (source.length > MAX_SOURCE_LENGTH && !CODE_FENCE_PATTERN.test(source))
		return [createPlainParagraph(source)];
	try {
		const lexer = new ReplyLexer({ gfm: true, breaks: true, tokenizer: new ReplyTokenizer() });
		return lexer.lex(source).filter((token) => token.type !== "space");
	} catch {
		return [createPlainParagraph(source)];
	}
}
