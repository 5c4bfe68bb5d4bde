import type { TextSegment } from "@amble/core/conversations/search-matching";
import { colorMarkup, escapeMarkup, type RichText } from "../markdown/markup";

export function joinSegments(segments: readonly TextSegment[]): string {
	return segments.map(({ text }) => text).join("");
}

/** Marks each match by weight as well as by `color`. */
export function highlightMatches(segments: readonly TextSegment[], color: string): RichText {
	const markups = segments.map(({ text, isMatch }) =>
		isMatch ? colorMarkup(`**${escapeMarkup(text)}**`, color) : escapeMarkup(text),
	);
	return { markup: markups.join(""), plainText: joinSegments(segments) };
}
