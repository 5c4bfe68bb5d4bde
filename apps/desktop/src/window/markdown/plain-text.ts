import { createMarkdownParser } from "@amble/core/chat/markdown-blocks";
import { type Block, flattenTokens } from "./blocks";

function getContentText(block: Block): string {
	switch (block.kind) {
		case "text":
			return block.text.plainText;
		case "code":
			return block.code;
		case "table":
			return block.rows.map((cells) => cells.map(({ plainText }) => plainText).join("  |  ")).join("\n");
		case "rule":
			return "———";
	}
}

/** Returns a reply as it reads on screen, without Markdown marks. */
export function convertToPlainText(markdown: string): string {
	const texts = flattenTokens(createMarkdownParser()(markdown)).map((block) => {
		const prefix = block.marker ? `\n${"    ".repeat(block.listDepth - 1)}${block.marker} ` : "\n\n";
		return prefix + getContentText(block);
	});
	return texts.join("").trim();
}
