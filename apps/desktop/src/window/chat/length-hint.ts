import { MAX_MESSAGE_LENGTH } from "@amble/core/limits";
import { formatCount } from "@amble/core/utilities/count-format";
import { countCharacters } from "@amble/core/utilities/text";

const HINT_THRESHOLD_LENGTH = 500;

/** `hint` is empty until `text` is near the message limit. */
export function checkMessageLength(text: string): { isTooLong: boolean; hint: string } {
	const remainingLength = MAX_MESSAGE_LENGTH - countCharacters(text.trim());
	const amount = formatCount(Math.abs(remainingLength), "character");
	if (remainingLength < 0)
		return { isTooLong: true, hint: `${amount} too long. Shorten it, or send it in parts.` };
	return { isTooLong: false, hint: remainingLength <= HINT_THRESHOLD_LENGTH ? `${amount} left` : "" };
}
