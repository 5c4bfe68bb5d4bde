import { readUnsentText, saveUnsentText } from "@amble/core/conversations/unsent-text";
import type { Database } from "@amble/core/store/database";
import { joinTexts } from "@amble/core/voice/words";

/** Returns a function that saves `speech` after the text that was typed. Each call replaces the previous `speech`. */
export function createUnsentSpeechWriter(
	database: Database,
	conversationId: string,
): (speech: string) => void {
	let typedText: Promise<string> | undefined;

	return (speech) => {
		typedText ??= readUnsentText(database, conversationId).catch(() => "");
		typedText
			.then((text) => saveUnsentText(database, conversationId, joinTexts(text, speech)))
			// After a failed write, the text stays in memory, and sending it reports the failure.
			.catch(() => undefined);
	};
}
