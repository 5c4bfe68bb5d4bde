import { createMarkdownParser } from "@amble/core/chat/markdown-blocks";
import { parseInline } from "marked";
import { createRichText, escapeMarkup, makeBold } from "./markup";

const convertText = (source: string) => createRichText(createMarkdownParser()(source));

/** Reads `markup` as a CommonMark parser does, which Slint's is. */
function renderMarkup(markup: string) {
	return parseInline(markup, { async: false }).replace(/&#(\d+);/g, (_entity, code) =>
		String.fromCodePoint(code),
	);
}

it.each([
	["**a** *b* ~~c~~ `d`", "<strong>a</strong> <em>b</em> <del>c</del> <code>d</code>"],
	["un**believ**able", "un<strong>believ</strong>able"],
	["这是**重点**内容", "这是<strong>重点</strong>内容"],
	["🎉 **yes** 🎉", "🎉 <strong>yes</strong> 🎉"],
	["[the **map**](https://example.com/a_b)", '<a href="https://example.com/a_b">the map</a>'],
	["![Chart](https://example.com/c.png)", '<a href="https://example.com/c.png">Chart</a>'],
	["[notes](file:///etc/passwd)", "notes"],
])("converts %p", (source, expectedHtml) => {
	expect(renderMarkup(convertText(source).markup)).toBe(expectedHtml);
});

it("encodes a tag, which StyledText would reject or obey", () => {
	expect(escapeMarkup("A <font> tag")).toBe("&#65; &#60;font&#62; ta&#103;");
});

it.each(["[]()", "![]()"])(
	"keeps a tag inside its code span when %s and another span follow",
	(emptyLink) => {
		expect(renderMarkup(convertText(`\`\`<u>\`\`${emptyLink}\`b\``).markup)).toContain(
			"<code>&lt;u&gt;</code>",
		);
	},
);

it("encodes indentation, which would start a code block", () => {
	expect(escapeMarkup("!\n    b!")).toBe("&#33;\n&#32;   b&#33;");
});

it("gives a screen reader the text without its marks", () => {
	expect(convertText("Use **this** [map](https://example.com)").plainText).toBe("Use this map");
});

it("makes text bold that starts with a style of its own", () => {
	expect(renderMarkup(makeBold(convertText("**Day** one")).markup)).toBe(
		"<strong><strong>Day</strong> one</strong>",
	);
});
