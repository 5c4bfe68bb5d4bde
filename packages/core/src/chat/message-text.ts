import { MAX_MESSAGE_LENGTH } from "../limits";
import { countCharacters } from "../utilities/text";
import { ChatError } from "./chat-error";

/** Throws a ChatError for a blank or overlong `input`. */
export function normalizeMessageText(input: string): string {
	const text = input.replace(/\r\n?/g, "\n").trim();
	if (text === "") throw new ChatError("message_empty");
	if (countCharacters(text) > MAX_MESSAGE_LENGTH) throw new ChatError("message_too_long");
	return text;
}
