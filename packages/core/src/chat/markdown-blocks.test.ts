import fc from "fast-check";
import { marked } from "marked";
import { createMarkdownParser, isOpenableLink } from "./markdown-blocks";

const MARKDOWN_PIECES = [
	...["\n", "\n", "\n\n", "\r\n", " ", "  ", "    ", "\t", "word ", "a"],
	...["- ", "* ", "1. ", "2) ", "[ ] ", "> ", "# ", "```", "~~~", "---", "==="],
	...["|", "| a | b |\n", "|---|--:|\n", "**", "_", "`", "[", "](https://example.com)", "<b>", "\\"],
];

function parseWholeText(text) {
	return createMarkdownParser()(text);
}

function renderHtml(text) {
	return marked.parser([...parseWholeText(text)]);
}

describe("createMarkdownParser", () => {
	it("returns the same blocks for a streamed text as for the whole text", () => {
		const property = fc.property(
			fc.array(fc.constantFrom(...MARKDOWN_PIECES), { minLength: 30 }),
			(pieces) => {
				const parseText = createMarkdownParser();
				const prefixes = pieces.map((_, index) => pieces.slice(0, index + 1).join(""));

				expect(JSON.stringify(prefixes.map(parseText))).toBe(JSON.stringify(prefixes.map(parseWholeText)));
			},
		);

		fc.assert(property, { seed: 1, numRuns: 100 });
	});

	it.each([
		["a heading and paragraphs", "## Plan\nWalk **far**,\nthen `rest`.\n\n[Map](https://example.com)"],
		["a nested list that starts at 3", "3. One\n   - Inner\n   - Other\n4. Two\n\nDone"],
		["adjacent lists", "- One\n- Two\n1. Three\n2. Four"],
		["a task list", "- [x] Pack\n- [ ] Go"],
		["a table", "Text\n| a | b | c |\n|:--|:-:|--:|\n| 1 | *2* | 3 |\n| 4 |\n\nAfter"],
		["a code fence with a blank line", "```js\nfirst();\n\n- second();\n```\n> Quote\n\n---"],
	])("agrees with marked on %s", (_, text) => {
		expect(renderHtml(text)).toBe(marked.parse(text, { breaks: true }));
	});

	it.each([
		["block", "- One\n- Two\n\nThen", (blocks) => blocks[0]],
		["list item", "## Plan\n- One\n- Tw", (blocks) => blocks[1].items[0]],
		["table row", "| a |\n|---|\n| 1 |\n| 2", (blocks) => blocks[0].rows[0]],
	])("keeps the identity of a finished %s", (_, text, selectPart) => {
		const parseText = createMarkdownParser();
		const finishedPart = selectPart(parseText(text));

		expect(selectPart(parseText(`${text} more\n\nAnd\n\nmore`))).toBe(finishedPart);
	});

	it("starts again when the text is replaced", () => {
		const parseText = createMarkdownParser();
		parseText("One\n\nTwo\n\nThree\n\nFour");

		expect(parseText("Other").map((block) => block.raw)).toEqual(["Other"]);
	});

	it("returns no blocks for a blank text", () => {
		expect(parseWholeText(" \n\n")).toEqual([]);
	});

	it("keeps HTML as text", () => {
		expect(renderHtml("<script>run()</script>")).toBe("<p>&lt;script&gt;run()&lt;/script&gt;</p>\n");
	});

	it("reads <br> as a line break", () => {
		expect(renderHtml("One<br>Two")).toBe("<p>One<br>Two</p>\n");
	});

	it("keeps a code fence of 90,000 characters as code", () => {
		expect(parseWholeText(`\`\`\`\n${"run();\n\n\n".repeat(10_000)}`).map((block) => block.type)).toEqual([
			"code",
		]);
	});

	it("puts everything after 2,000 list items into one paragraph", () => {
		const [list, remainder] = parseWholeText("- a\n".repeat(2_002));

		expect([list.items.length, remainder.text]).toEqual([2_000, "- a\n- a\n"]);
	});

	it.each(["> ", "- ", "*a ", "**a*", "[", "[a](", "`", "~", "!", " ", "|a", "\\", "<a ", "> a\nb\n"])(
		"keeps the end of 100,000 characters of %j",
		(unit) => {
			const section = `${unit.repeat(10_000 / unit.length)}x\n\n`;
			const text = `${section.repeat(5)}${unit.repeat(50_000 / unit.length)}end`;

			expect(parseWholeText(text).at(-1).raw.slice(-3)).toBe("end");
		},
	);
});

describe("isOpenableLink", () => {
	it.each(["https://example.com/a?b=c", "HTTP://example.com", "mailto:me@example.com"])(
		"accepts %j",
		(href) => {
			expect(isOpenableLink(href)).toBe(true);
		},
	);

	it.each([
		"javascript:run()",
		"file:///notes.txt",
		"amble://pairing",
		"tel:123",
		"//example.com",
		"--flag",
		" https://example.com",
		"https://example.com\nfile:///notes.txt",
		"",
	])("rejects %j", (href) => {
		expect(isOpenableLink(href)).toBe(false);
	});
});
