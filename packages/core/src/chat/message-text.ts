import { MAX_MESSAGE_LENGTH } from "../limits";
import { formatCount } from "../utilities/count-format";
import { countCharacters } from "../utilities/text";
import { ChatError } from "./chat-error";

const MAX_HINTED_REMAINING_COUNT = 800;

function normalizeWhitespace(input: string): string {
	return input.replace(/\r\n?/g, "\n").trim();
}

/** `hint` is empty until `input` is near the message limit. */
export function checkMessageLength(input: string): { isTooLong: boolean; hint: string } {
	const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(normalizeWhitespace(input));
	if (remainingCount > MAX_HINTED_REMAINING_COUNT) return { isTooLong: false, hint: "" };
	const isTooLong = remainingCount < 0;
	const characterCount = formatCount(Math.abs(remainingCount), "character");
	return { isTooLong, hint: `${characterCount} ${isTooLong ? "over the limit" : "left"}` };
}

/** Throws a ChatError for a blank or overlong `input`. */
export function normalizeMessageText(input: string): string {
	const text = normalizeWhitespace(input);
	if (text === "") throw new ChatError("message_empty");
	if (checkMessageLength(text).isTooLong) throw new ChatError("message_too_long");
	return text;
}
