import { Lexer, type Token, type Tokens, type TokensList } from "marked";
import { getFirstTwoLines, lexFragment, ReplyTokenizer } from "./markdown-lexer";

const TABLE_DELIMITERS = { left: ":-", center: ":-:", right: "-:" };

/** A position from which a text can be split without reading what precedes it. */
export interface FragmentStart {
	startIndex: number;
	/** For a table row, an empty header with the columns of its table. Otherwise empty. */
	tableHeader: string;
	/** True for a list item or table row that belongs to the preceding fragment's block. */
	isContinuation: boolean;
}

/** A top-level block, list item or table row. */
export interface Fragment extends FragmentStart {
	/** Valid Markdown on its own, so it includes `tableHeader`. */
	source: string;
}

class BoundaryTokenizer extends ReplyTokenizer {
	override table(source: string): Tokens.Table | undefined {
		const emptyTable = super.table(getFirstTwoLines(source));
		// Directly after a paragraph, marked also accepts a header that is code or a list item on its own.
		if (!emptyTable || lexFragment(emptyTable.raw)[0]?.type !== "table") return undefined;
		return { ...emptyTable, raw: this.rules.block.table.exec(source)?.[0] ?? emptyTable.raw };
	}
}

/** Finds the extent of each top-level block, and skips its content. */
class BoundaryLexer extends Lexer {
	lexTopLevel(source: string): Token[] {
		return super.blockTokens(source);
	}

	override blockTokens(): TokensList {
		return this.tokens;
	}
}

/** Returns parts that concatenate to `raw`. The first part of a table is its header. */
function splitBlock(block: Token): string[] {
	if (block.type === "table") {
		const header = getFirstTwoLines(block.raw);
		return [header, ...(block.raw.slice(header.length).match(/.*\n+|.+/g) ?? [])];
	}
	if (block.type !== "list") return [block.raw];
	const leadingItems: string[] = block.items.slice(0, -1).map((item: Tokens.ListItem) => item.raw);
	return [...leadingItems, block.raw.slice(leadingItems.join("").length)];
}

function createTableHeader(alignments: Tokens.Table["align"]): string {
	const delimiters = alignments.map((alignment) => (alignment ? TABLE_DELIMITERS[alignment] : "-"));
	return `|${" |".repeat(alignments.length)}\n|${delimiters.join("|")}|\n`;
}

export function splitIntoFragments(text: string, start: FragmentStart): Fragment[] {
	const lexer = new BoundaryLexer({ gfm: true, tokenizer: new BoundaryTokenizer() });
	const fragments: Fragment[] = [];
	let startIndex = start.startIndex - start.tableHeader.length;
	for (const block of lexer.lexTopLevel(start.tableHeader + text.slice(start.startIndex))) {
		for (const [partIndex, part] of splitBlock(block).entries()) {
			if (startIndex >= start.startIndex && block.type !== "space") {
				const tableHeader = block.type === "table" && partIndex > 0 ? createTableHeader(block.align) : "";
				const isContinuation = fragments.length === 0 ? start.isContinuation : partIndex > 0;
				fragments.push({ startIndex, tableHeader, isContinuation, source: tableHeader + part.trimEnd() });
			}
			startIndex += part.length;
		}
	}
	return fragments;
}
