const OPENING_TAG = "<think>";
const CLOSING_TAG = "</think>";
/** U+FFFC and U+FFFD are included because a TinyBase cell cannot start with them. */
const LEADING_BLANK_PATTERN = /^[\s\uFFFC\uFFFD]+/;

/** The visible text becomes its first `offset` characters followed by `text`. */
export interface TextUpdate {
	offset: number;
	text: string;
}

export interface ReasoningFilter {
	pushText(chunk: string): TextUpdate;
	/** Returns the text that was buffered as the possible start of a tag. */
	flushText(): TextUpdate;
}

export function applyTextUpdate(previousText: string, { offset, text }: TextUpdate): string {
	return previousText.slice(0, offset) + text;
}

function getPartialTagLength(text: string): number {
	const tagStartIndex = text.lastIndexOf("<");
	return tagStartIndex >= 0 && CLOSING_TAG.startsWith(text.slice(tagStartIndex))
		? text.length - tagStartIndex
		: 0;
}

/** A closing tag in code, or after a visible opening tag, is part of the answer. */
function isTagQuoted(precedingText: string): boolean {
	const codeDelimiterCount = precedingText.match(/`+/g)?.length ?? 0;
	return precedingText.includes(OPENING_TAG) || codeDelimiterCount % 2 === 1;
}

/**
 * Removes inline reasoning from a stream: a leading `<think>` block, or everything before the first `</think>`
 * for models whose template supplies the opening tag. Tags can be split across chunks.
 */
export function createReasoningFilter(): ReasoningFilter {
	let phase: "start" | "reasoning" | "undetermined" | "answer" = "start";
	let visibleText = "";
	let bufferedText = "";

	function consumeBuffer(length: number): TextUpdate {
		const offset = visibleText.length;
		const consumedText = bufferedText.slice(0, length);
		const text = offset === 0 ? consumedText.replace(LEADING_BLANK_PATTERN, "") : consumedText;
		bufferedText = bufferedText.slice(length);
		visibleText += text;
		return { offset, text };
	}

	function detectOpeningTag(): void {
		const startText = bufferedText.trimStart();
		if (startText.startsWith(OPENING_TAG)) phase = "reasoning";
		else if (!OPENING_TAG.startsWith(startText)) phase = "undetermined";
	}

	function detectClosingTag(): void {
		const tagIndex = bufferedText.indexOf(CLOSING_TAG);
		if (tagIndex < 0) return;
		if (phase === "reasoning" || !isTagQuoted(visibleText + bufferedText.slice(0, tagIndex))) {
			visibleText = "";
			bufferedText = bufferedText.slice(tagIndex + CLOSING_TAG.length);
		}
		phase = "answer";
	}

	return {
		pushText(chunk) {
			bufferedText += chunk;
			if (phase === "start") detectOpeningTag();
			if (phase === "reasoning" || phase === "undetermined") detectClosingTag();
			if (phase === "answer") return consumeBuffer(bufferedText.length);
			if (phase === "undetermined")
				return consumeBuffer(bufferedText.length - getPartialTagLength(bufferedText));
			if (phase === "reasoning") bufferedText = bufferedText.slice(-CLOSING_TAG.length);
			return consumeBuffer(0);
		},
		flushText: () => consumeBuffer(phase === "reasoning" ? 0 : bufferedText.length),
	};
}
