import { ChatError, type ChatErrorCode } from "@amble/core/chat/chat-error";
import type { ChatContext } from "@amble/core/chat/context";
import { waitForTimeout } from "@amble/core/utilities/promises";
import { createDemoReply, splitIntoTokens } from "./demo-replies";

interface ScriptedReply {
	text: string;
	/** What follows `text`. A stalled stream stays open until its request is aborted. */
	outcome?: "stall" | ChatErrorCode;
}

export interface ReplyControls {
	/** Replaces the demo reply of one request. Queued replies are used in order. */
	queueReply(reply: ScriptedReply): void;
}

interface ReplySource extends ReplyControls {
	streamTokens(context: ChatContext, signal: AbortSignal): AsyncGenerator<string>;
}

/** The replies of the fake vendors and the fake on-device model. A `tokenIntervalMs` of 0 uses no timer. */
export function createReplySource(tokenIntervalMs: number): ReplySource {
	const queuedReplies: ScriptedReply[] = [];
	return {
		queueReply: (reply) => queuedReplies.push(reply),
		async *streamTokens(context, signal) {
			const { text, outcome } = queuedReplies.shift() ?? { text: createDemoReply(context) };
			for (const token of splitIntoTokens(text)) {
				if (tokenIntervalMs > 0) await waitForTimeout(tokenIntervalMs);
				if (signal.aborted) return;
				yield token;
			}
			if (!outcome || signal.aborted) return;
			if (outcome !== "stall") throw new ChatError(outcome);
			await new Promise((resolve) => signal.addEventListener("abort", resolve));
		},
	};
}
