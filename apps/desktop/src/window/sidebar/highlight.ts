import type { TextSegment } from "@amble/core/conversations/search-matching";
import { applyColor, escapeMarkup, type RichText } from "../markdown/markup";

/** Marks each match by weight as well as by `color`. */
export function highlightMatches(segments: readonly TextSegment[], color: string): RichText {
	const markups = segments.map(({ text, isMatch }) =>
		isMatch ? applyColor(`**${escapeMarkup(text)}**`, color) : escapeMarkup(text),
	);
	return { markup: markups.join(""), plainText: segments.map(({ text }) => text).join("") };
}
