import type { Database } from "../store/database";
import type { ChatBackend } from "./chat-backend";
import { buildContext } from "./context";
import { normalizeMessageText } from "./message-text";
import { buildSystemPrompt } from "./system-prompt";

const PREFILL_PLACEHOLDER = ".";

export interface PreparationOptions {
	isSpoken?: boolean;
	expectedText?: string;
}

/** Sends the context that the next question will have to the desktop's runner. */
export async function sendPreparation(
	{ history, store }: Database,
	backend: ChatBackend,
	conversationId: string,
	{ isSpoken = false, expectedText }: PreparationOptions,
): Promise<void> {
	const { messages } = await history.loadConversation(conversationId);
	const model = backend.getPreparationModel();
	if (model === undefined) return;
	const text = expectedText === undefined ? PREFILL_PLACEHOLDER : normalizeMessageText(expectedText);
	const system = buildSystemPrompt(store.getValue("instructions"), isSpoken);
	const context = buildContext([...messages, { role: "user", text, status: "done" }], system);
	backend.prepareReply({ type: expectedText === undefined ? "prefill" : "generate", model, context });
}
