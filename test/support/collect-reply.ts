import type { ChatError } from "@amble/core/chat/chat-error";
import type { ReplyChunk } from "@amble/core/providers/chat-provider";

/** Reads `stream` to its end, and returns its text chunks with the error that ended it, if any. */
export async function collectReply(
	stream: AsyncIterable<ReplyChunk>,
): Promise<{ texts: string[]; error?: ChatError }> {
	const texts: string[] = [];
	try {
		for await (const chunk of stream) if (chunk.type === "text") texts.push(chunk.text);
		return { texts };
	} catch (error) {
		return { texts, error };
	}
}
