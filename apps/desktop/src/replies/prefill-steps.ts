import { alternateRoles, type ChatContext, type ContextMessage } from "@amble/core/chat/context";

/** About one evaluation batch of 512 tokens. */
const STEP_LENGTH = 2_000;
/** Some chat templates require the last message to be the user's. */
const CLOSING_MESSAGE: ContextMessage = { role: "user", text: "." };

function countSharedMessages(context: ChatContext, cachedContext: ChatContext | undefined): number {
	if (cachedContext?.system !== context.system) return 0;
	const cachedMessages = alternateRoles(cachedContext.messages);
	const index = context.messages.findIndex(
		({ text }, messageIndex) => text !== cachedMessages[messageIndex]?.text,
	);
	return index < 0 ? context.messages.length : index;
}

/**
 * Returns growing prefixes of `context`, the last of which is all of it. Ollama finishes evaluating a prompt even
 * after an abort, so a real request waits for at most one step. No step ends within the part that `context`
 * shares with `cachedContext`, because the runner would discard the rest of its prompt cache.
 */
export function listPrefillSteps(
	context: ChatContext,
	cachedContext: ChatContext | undefined,
): ChatContext[] {
	const { system } = context;
	const messages = alternateRoles(context.messages);
	const sharedMessageCount = countSharedMessages({ system, messages }, cachedContext);
	const steps: ChatContext[] = [];
	let carriedLength = 0;
	for (const [index, { role, text }] of messages.entries()) {
		if (index < sharedMessageCount) continue;
		for (let endIndex = STEP_LENGTH - carriedLength; endIndex <= text.length; endIndex += STEP_LENGTH) {
			const partialMessage = { role, text: text.slice(0, endIndex).toWellFormed() };
			steps.push({ system, messages: [...messages.slice(0, index), partialMessage, CLOSING_MESSAGE] });
		}
		carriedLength = (carriedLength + text.length) % STEP_LENGTH;
	}
	return [...steps, context];
}
