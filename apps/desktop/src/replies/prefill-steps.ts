import { alternateRoles, type ChatContext } from "@amble/core/chat/context";

const MIN_STEP_LENGTH = 1_000;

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
	let stepLength = 0;
	for (const [index, { role, text }] of messages.slice(0, -1).entries()) {
		if (index >= sharedMessageCount) stepLength += text.length;
		if (role !== "user" || stepLength < MIN_STEP_LENGTH) continue;
		steps.push({ system, messages: messages.slice(0, index + 1) });
		stepLength = 0;
	}
	return [...steps, context];
}
