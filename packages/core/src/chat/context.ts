import { z } from "zod";
import type { Message } from "../store/entities";

const MAX_CONTEXT_MESSAGE_COUNT = 30;
export const MAX_CONTEXT_TOKEN_COUNT = 12_000;
const CHARACTERS_PER_TOKEN = 4;
const MAX_CONTEXT_LENGTH = MAX_CONTEXT_TOKEN_COUNT * CHARACTERS_PER_TOKEN;

const contextMessageSchema = z.object({
	role: z.enum(["user", "assistant"]),
	text: z.string().max(MAX_CONTEXT_LENGTH),
});

export const chatContextSchema = z.object({
	system: z.string().max(MAX_CONTEXT_LENGTH),
	messages: z.array(contextMessageSchema).min(1).max(MAX_CONTEXT_MESSAGE_COUNT),
});

export type ContextMessage = z.infer<typeof contextMessageSchema>;
export type ChatContext = z.infer<typeof chatContextSchema>;

/**
 * Returns the last 30 messages or `maxTokenCount` estimated tokens, whichever is smaller, without failed replies
 * and blank messages. The newest message is always included, and is cut only if it alone exceeds the limit.
 */
export function buildContext(
	messages: readonly Pick<Message, "role" | "text" | "status">[],
	system: string,
	maxTokenCount: number = MAX_CONTEXT_TOKEN_COUNT,
): ChatContext {
	const contextMessages: ContextMessage[] = [];
	let remainingLength = maxTokenCount * CHARACTERS_PER_TOKEN;
	for (const { role, text, status } of [...messages].reverse()) {
		const isFailedReply = role === "assistant" && status === "error";
		if (role === "system" || isFailedReply || text.trim() === "") continue;
		if (contextMessages.length === MAX_CONTEXT_MESSAGE_COUNT) break;
		if (contextMessages.length > 0 && text.length > remainingLength) break;
		contextMessages.unshift({ role, text: text.slice(0, remainingLength) });
		remainingLength -= text.length;
	}
	return { system, messages: contextMessages };
}

/** For models that require it: starts with a user message, and joins adjacent messages of one role. */
export function alternateRoles(messages: readonly ContextMessage[]): ContextMessage[] {
	const alternatingMessages: ContextMessage[] = [];
	for (const { role, text } of messages) {
		const previousMessage = alternatingMessages.at(-1);
		if (previousMessage?.role === role) previousMessage.text += `\n\n${text}`;
		else if (previousMessage || role === "user") alternatingMessages.push({ role, text });
	}
	return alternatingMessages;
}
