import type { MarkedToken, Token, Tokens } from "marked";
import { createRichText, makeBold, type RichText } from "./markup";

const CHARACTER_WIDTH_PX = 8.4;
/** A table scrolls sideways rather than wrap a column's text below this width. */
const MIN_WRAPPED_WIDTH_PX = 120;
const MAX_COLUMN_WIDTH_PX = 480;
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uD7FF\uF900-\uFFEF]/g;

interface Nesting {
	listDepth: number;
	isQuoted: boolean;
}

interface TableColumn {
	minWidth: number;
	/** The further width that its longest cell could use. */
	extraWidth: number;
	alignment: "left" | "center" | "right";
}

type BlockContent =
	| { kind: "text"; text: RichText; headingLevel: number }
	| { kind: "code"; code: string; language: string }
	| { kind: "table"; columns: TableColumn[]; rows: RichText[][] }
	| { kind: "rule" };

/** Slint has no recursive components, so a block carries its nesting. */
export type Block = BlockContent & Nesting & { marker: string };

/** The parser keeps the identity of a finished token, so its blocks keep theirs and are not drawn again. */
const blocksByToken = new WeakMap<Token, Block[]>();

function getCachedBlocks(token: Token, createBlocks: () => Block[]): Block[] {
	const blocks = blocksByToken.get(token) ?? createBlocks();
	blocksByToken.set(token, blocks);
	return blocks;
}

function estimateTextWidth(text: string): number {
	return Math.ceil((text.replace(WIDE_CHARACTER_PATTERN, "ww").length + 1) * CHARACTER_WIDTH_PX);
}

function createTable({ header, rows: bodyRows, align }: Tokens.Table): BlockContent {
	const rows = [
		header.map((cell) => makeBold(createRichText(cell.tokens))),
		...bodyRows.map((cells) => cells.map((cell) => createRichText(cell.tokens))),
	];
	const columns = align.map((alignment, columnIndex): TableColumn => {
		const cellWidths = rows.map((cells) => estimateTextWidth(cells[columnIndex]?.plainText ?? ""));
		const width = Math.min(MAX_COLUMN_WIDTH_PX, Math.max(...cellWidths));
		const minWidth = Math.min(width, MIN_WRAPPED_WIDTH_PX);
		return { minWidth, extraWidth: width - minWidth, alignment: alignment ?? "left" };
	});
	return { kind: "table", columns, rows };
}

function createContent(token: MarkedToken): BlockContent {
	switch (token.type) {
		case "heading":
			return { kind: "text", text: makeBold(createRichText(token.tokens)), headingLevel: token.depth };
		case "code":
			return { kind: "code", code: token.text, language: token.lang?.split(/\s/)[0] || "text" };
		case "table":
			return createTable(token);
		case "hr":
			return { kind: "rule" };
		default:
			return { kind: "text", text: createRichText([token]), headingLevel: 0 };
	}
}

function getMarker(list: Tokens.List, item: Tokens.ListItem, itemIndex: number): string {
	if (item.task) return item.checked ? "✓" : "○";
	return list.ordered ? `${Number(list.start) + itemIndex}.` : "•";
}

function flattenListItem(item: Tokens.ListItem, marker: string, nesting: Nesting): Block[] {
	const emptyContent: BlockContent = { kind: "text", text: createRichText([]), headingLevel: 0 };
	const [firstBlock = emptyContent, ...otherBlocks] = flattenTokens(item.tokens, nesting);
	return [{ ...nesting, ...firstBlock, marker }, ...otherBlocks];
}

function flattenToken(token: MarkedToken, nesting: Nesting): Block[] {
	switch (token.type) {
		case "space":
		case "checkbox":
			return [];
		case "blockquote":
			return flattenTokens(token.tokens, { ...nesting, isQuoted: true });
		case "list": {
			const itemNesting = { ...nesting, listDepth: nesting.listDepth + 1 };
			return token.items.flatMap((item, itemIndex) =>
				getCachedBlocks(item, () => flattenListItem(item, getMarker(token, item, itemIndex), itemNesting)),
			);
		}
		default:
			return [{ ...createContent(token), ...nesting, marker: "" }];
	}
}

export function flattenTokens(
	tokens: readonly Token[],
	nesting: Nesting = { listDepth: 0, isQuoted: false },
): Block[] {
	return (tokens as MarkedToken[]).flatMap((token) =>
		getCachedBlocks(token, () => flattenToken(token, nesting)),
	);
}
