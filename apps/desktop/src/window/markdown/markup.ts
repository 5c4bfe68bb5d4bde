// "Markup" is the Markdown subset that Slint's StyledText accepts: inline styles, links and <font color>.
import { isOpenableLink } from "@amble/core/chat/markdown-blocks";
import type { MarkedToken, Token } from "marked";

export interface RichText {
	markup: string;
	plainText: string;
}

const STYLE_DELIMITERS = { strong: "**", em: "*", del: "~~" };
/** ASCII punctuation, and the first and last character of each line. */
const ESCAPED_CHARACTER_PATTERN = /[!-/:-@[-`{-~]|^.|.$/gmu;

/**
 * Makes `text` literal. Its first and last characters become entities, because a style's delimiter is
 * recognized between any two punctuation marks, but not between a letter and a punctuation mark.
 */
export function escapeMarkup(text: string): string {
	return text.replace(ESCAPED_CHARACTER_PATTERN, (character) => `&#${character.codePointAt(0)};`);
}

export function applyColor(markup: string, color: string): string {
	return `<font color="${color}">${markup}</font>`;
}

function createLiteralText(plainText: string): RichText {
	return { markup: escapeMarkup(plainText), plainText };
}

function createLink(label: string, href: string): RichText {
	if (!isOpenableLink(href)) return createLiteralText(label);
	return { markup: `[${escapeMarkup(label)}](${escapeMarkup(href)})`, plainText: label };
}

function convertToken(token: MarkedToken): RichText {
	switch (token.type) {
		case "strong":
		case "em":
		case "del": {
			const { markup, plainText } = createRichText(token.tokens);
			return { markup: STYLE_DELIMITERS[token.type] + markup + STYLE_DELIMITERS[token.type], plainText };
		}
		case "codespan":
			return { markup: token.raw.replaceAll("\n", " "), plainText: token.text };
		case "br":
			return { markup: "\n", plainText: "\n" };
		// An empty label would join the backticks of adjacent code spans, and expose their content as markup.
		case "link":
			return createLink(createRichText(token.tokens).plainText || token.raw, token.href);
		// Loading an image would tell its server that the reply was read.
		case "image":
			return createLink(token.text || token.href || token.raw, token.href);
		case "checkbox":
			return createLiteralText("");
		default:
			if ("tokens" in token && token.tokens) return createRichText(token.tokens);
			return createLiteralText("text" in token ? token.text : token.raw);
	}
}

export function createRichText(inlineTokens: readonly Token[]): RichText {
	const parts = (inlineTokens as MarkedToken[]).map(convertToken);
	return {
		markup: parts.map(({ markup }) => markup).join(""),
		plainText: parts.map(({ plainText }) => plainText).join(""),
	};
}

export function makeBold({ markup, plainText }: RichText): RichText {
	return { markup: markup === "" ? "" : `__${markup}__`, plainText };
}
