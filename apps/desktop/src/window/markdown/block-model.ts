import { createMarkdownParser } from "@amble/core/chat/markdown-blocks";
import { type Model, StyledText } from "slint-ui";
import { ListModel } from "../list-model";
import { type Block, flattenTokens } from "./blocks";
import { applyColor, type RichText } from "./markup";

const STREAM_CURSOR_MARKUP = `&#160;${applyColor("●", "#ff7a6b")}`;

interface TextRow {
	styled_text: StyledText;
	plain_text: string;
}

/** The `Block` struct of ui/screens/chat/state.slint. */
interface BlockRow extends TextRow {
	kind: Block["kind"];
	heading_level: number;
	marker: string;
	list_depth: number;
	is_quoted: boolean;
	language: string;
	columns: { min_width: number; extra_width: number; alignment: string }[];
	total_min_width: number;
	total_extra_width: number;
	rows: TextRow[][];
}

export interface BlockModel {
	rows: Model<BlockRow>;
	/** Updates only the blocks that differ from those of the previous text. */
	setText(text: string, isStreaming: boolean): void;
}

/** Slint rejects markup that holds a private-use character which it reserves. */
export function createStyledText({ markup, plainText }: RichText): StyledText {
	try {
		return StyledText.fromMarkdown(markup);
	} catch {
		return StyledText.fromPlainText(plainText);
	}
}

function createTextRow(text: RichText): TextRow {
	return { styled_text: createStyledText(text), plain_text: text.plainText };
}

function createBlockRow(block: Block): BlockRow {
	const code = block.kind === "code" ? block.code : "";
	const columns = block.kind === "table" ? block.columns : [];
	return {
		...createTextRow(block.kind === "text" ? block.text : { markup: "", plainText: code }),
		kind: block.kind,
		heading_level: block.kind === "text" ? block.headingLevel : 0,
		marker: block.marker,
		list_depth: block.listDepth,
		is_quoted: block.isQuoted,
		language: block.kind === "code" ? block.language : "",
		columns: columns.map(({ minWidth, extraWidth, alignment }) => ({
			min_width: minWidth,
			extra_width: extraWidth,
			alignment,
		})),
		total_min_width: columns.reduce((total, { minWidth }) => total + minWidth, 0),
		total_extra_width: columns.reduce((total, { extraWidth }) => total + extraWidth, 0),
		rows: block.kind === "table" ? block.rows.map((cells) => cells.map(createTextRow)) : [],
	};
}

function appendCursor(blocks: Block[]): Block[] {
	const lastBlock = blocks.at(-1);
	if (lastBlock?.kind !== "text") return blocks;
	const text = { ...lastBlock.text, markup: lastBlock.text.markup + STREAM_CURSOR_MARKUP };
	return blocks.with(-1, { ...lastBlock, text });
}

/** Slint rebuilds a table on each change, so a streamed table grows by whole rows. */
function removePartialTableRow(text: string): string {
	const lastLineIndex = text.lastIndexOf("\n") + 1;
	return text.startsWith("|", lastLineIndex) ? text.slice(0, lastLineIndex) : text;
}

export function createBlockModel(): BlockModel {
	const parseMarkdown = createMarkdownParser();
	const rows = new ListModel(createBlockRow);
	return {
		rows,
		setText(text, isStreaming) {
			const blocks = flattenTokens(parseMarkdown(isStreaming ? removePartialTableRow(text) : text));
			rows.setItems(isStreaming ? appendCursor(blocks) : blocks);
		},
	};
}
