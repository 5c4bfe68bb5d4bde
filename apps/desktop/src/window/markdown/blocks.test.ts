import { createMarkdownParser } from "@amble/core/chat/markdown-blocks";
import { findChangedRange } from "../changed-range";
import { flattenTokens } from "./blocks";

const parseBlocks = (source: string) => flattenTokens(createMarkdownParser()(source));

it("gives each list item its marker and depth", () => {
	expect(parseBlocks("3. Mix\n   - Flour\n   - [x] Water\n4. Bake")).toMatchObject([
		{ marker: "3.", listDepth: 1, text: { plainText: "Mix" } },
		{ marker: "•", listDepth: 2, text: { plainText: "Flour" } },
		{ marker: "✓", listDepth: 2, text: { plainText: "Water" } },
		{ marker: "4.", listDepth: 1, text: { plainText: "Bake" } },
	]);
});

it("indents a code block inside a list item", () => {
	expect(parseBlocks("- Run:\n  ```sh title\n  ls\n  ```")[1]).toEqual({
		kind: "code",
		code: "ls",
		language: "sh",
		marker: "",
		listDepth: 1,
		isQuoted: false,
	});
});

it("marks every block of a quote", () => {
	expect(parseBlocks("> ## Note\n> Bring coins")).toMatchObject([
		{ isQuoted: true, headingLevel: 2 },
		{ isQuoted: true, headingLevel: 0 },
	]);
});

it("sizes a table's columns to their content, within limits", () => {
	const [table] = parseBlocks(`| A | 京都市 | Notes |\n|--:|:-:|---|\n| 1 | x | ${"word ".repeat(40)} |`);

	expect(table).toMatchObject({
		columns: [
			{ minWidth: 17, extraWidth: 0, alignment: "right" },
			{ minWidth: 59, extraWidth: 0, alignment: "center" },
			{ minWidth: 120, extraWidth: 360, alignment: "left" },
		],
	});
});

it.each([
	["paragraph", "One.\n\nTwo.\n\nThr"],
	["list item", "- One\n- Two\n- Thr"],
])("changes only the last %s when a token arrives", (_name, text) => {
	const parseMarkdown = createMarkdownParser();
	const previousBlocks = flattenTokens(parseMarkdown(text));

	const blocks = flattenTokens(parseMarkdown(`${text}ee`));

	expect(findChangedRange(previousBlocks, blocks)).toEqual({ startIndex: 2, removedCount: 1, addedCount: 1 });
});
