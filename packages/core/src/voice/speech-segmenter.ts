import { createReasoningFilter, type TextUpdate } from "../chat/reasoning-filter";
import { findSegmentLength } from "./segment-boundary";
import { convertToSpokenText, removeBlockMarks } from "./spoken-text";

const CODE_ANNOUNCEMENT = "The code is in the chat.";
const FENCE_PATTERN = /^[\s>]*(?:(?:[-*+]|\d{1,2}[.)])\s+)?(`{3,}|~{3,})(.*)/;
/** Splits text that has no spaces or punctuation, because synthesizers reject long input. */
const MAX_LENGTH_PART_PATTERN = /.{1,400}/gu;

export interface SpeechSegmenter {
	/** Takes the next chunk of a Markdown reply, and returns the strings that are ready to speak. */
	pushText(chunk: string): string[];
	/** Returns the remaining strings at the end of the reply. */
	flushText(): string[];
}

/** Splits one reply. The first segment ends at the first clause, so that speech starts early; the rest are sentences. */
export function createSpeechSegmenter(): SpeechSegmenter {
	const reasoningFilter = createReasoningFilter();
	let pendingText = "";
	let isLineStart = true;
	let isFirstSegment = true;
	let openFence: string | undefined;
	let isCodeAnnounced = false;

	function readCodeLine(line: string): string {
		const [, fence = "", remainder = ""] = line.match(FENCE_PATTERN) ?? [];
		if (openFence) {
			if (fence.startsWith(openFence) && remainder.trim() === "") openFence = undefined;
			return "";
		}
		// A fence that closes on its own line is inline code.
		if (remainder.includes(fence)) return convertToSpokenText(line);
		openFence = fence;
		if (isCodeAnnounced) return "";
		isCodeAnnounced = true;
		return CODE_ANNOUNCEMENT;
	}

	/** Removes the next segment from `pendingText` and returns its speech, or undefined if it is incomplete. */
	function takeSegment(): string | undefined {
		const newlineIndex = pendingText.indexOf("\n");
		const line = newlineIndex < 0 ? pendingText : pendingText.slice(0, newlineIndex);
		const isCode = openFence !== undefined || (isLineStart && FENCE_PATTERN.test(line));
		const segmentLength = isCode ? undefined : findSegmentLength(line, isFirstSegment);
		if (segmentLength === undefined && newlineIndex < 0) return undefined;

		const markdown = line.slice(0, segmentLength);
		const inlineMarkdown = isLineStart ? removeBlockMarks(markdown) : markdown;
		pendingText = pendingText.slice(segmentLength ?? newlineIndex + 1);
		isLineStart = segmentLength === undefined;
		return isCode ? readCodeLine(line) : convertToSpokenText(inlineMarkdown);
	}

	function takeSegments({ offset, text }: TextUpdate): string[] {
		// An offset of 0 discards the text before a closing reasoning tag.
		pendingText = offset === 0 ? text : pendingText + text;
		const segments: string[] = [];
		for (let segment = takeSegment(); segment !== undefined; segment = takeSegment()) {
			segments.push(...(segment.match(MAX_LENGTH_PART_PATTERN) ?? []));
			if (segment !== "") isFirstSegment = false;
		}
		return segments;
	}

	return {
		pushText: (chunk) => takeSegments(reasoningFilter.pushText(chunk)),
		flushText() {
			const { offset, text } = reasoningFilter.flushText();
			return takeSegments({ offset, text: `${text}\n` });
		},
	};
}
