import type { ReplyToken } from "../connection/events";
import { MAX_REPLY_LENGTH, STREAM_TIMEOUT_MS } from "../limits";
import type { ChatProvider } from "../providers/chat-provider";
import type { Database } from "../store/database";
import { isMessage, type Message } from "../store/entities";
import { createEmitter, type Unsubscribe } from "../utilities/emitter";
import { ChatError, getChatErrorCode } from "./chat-error";
import type { ChatContext } from "./context";
import { getDraftText, type ReplyOutcome, setDraft } from "./drafts";
import { applyTextUpdate, createReasoningFilter, type TextUpdate } from "./reasoning-filter";
import { saveFinalReply } from "./save-final-reply";

export type ReplyEvent = { type: "token"; token: ReplyToken } | { type: "finished"; message: Message };

/** Runs models on this device. Each reply streams into a draft and is stored once, when it ends. */
export interface ReplyGenerator {
	/** `reply` is a stored pending row. Does nothing if that reply is already running. */
	startReply(reply: Message, context: ChatContext, provider: ChatProvider): void;
	/** Keeps the partial text. Does nothing if the reply is not running. */
	stopReply(replyId: string): void;
	isReplyRunning(replyId: string): boolean;
	/** Returns the whole text of each running reply as one token. */
	listRunningReplies(): ReplyToken[];
	subscribe(listener: (event: ReplyEvent) => void): Unsubscribe;
	/** Stops every reply, and resolves when their partial texts are stored. */
	close(): Promise<void>;
}

interface Generation {
	reply: Message;
	abortController: AbortController;
	timer?: ReturnType<typeof setTimeout>;
	completion?: Promise<void>;
}

export function createReplyGenerator(database: Database): ReplyGenerator {
	const { store } = database;
	const generations = new Map<string, Generation>();
	const events = createEmitter<ReplyEvent>();

	async function saveOutcome({ reply }: Generation, outcome: ReplyOutcome): Promise<void> {
		const text = getDraftText(store, reply.id).trimEnd();
		const message: Message = { ...reply, ...outcome, text, originDeviceId: database.deviceId };
		await saveFinalReply(database, message, "local");
		generations.delete(reply.id);
		events.emit({ type: "finished", message });
	}

	/** The first outcome wins. It does not wait for the provider, which can ignore the abort signal. */
	function finishGeneration(generation: Generation, outcome: ReplyOutcome): Promise<void> {
		clearTimeout(generation.timer);
		generation.completion ??= saveOutcome(generation, outcome);
		generation.abortController.abort();
		return generation.completion;
	}

	function publishUpdate(generation: Generation, update: TextUpdate): void {
		const { id, conversationId } = generation.reply;
		clearTimeout(generation.timer);
		generation.timer = setTimeout(
			() => finishGeneration(generation, { status: "error", errorCode: "stream_timeout" }),
			STREAM_TIMEOUT_MS,
		);
		const cappedUpdate = {
			offset: update.offset,
			text: update.text.slice(0, MAX_REPLY_LENGTH - update.offset),
		};
		const text = applyTextUpdate(getDraftText(store, id), cappedUpdate);
		setDraft(store, { id, conversationId, text }, "streaming");
		events.emit({ type: "token", token: { messageId: id, conversationId, ...cappedUpdate } });
		if (cappedUpdate.text.length < update.text.length) throw new ChatError("reply_too_long");
	}

	async function readStream(
		generation: Generation,
		context: ChatContext,
		provider: ChatProvider,
	): Promise<void> {
		const { reply, abortController } = generation;
		const reasoningFilter = createReasoningFilter();
		publishUpdate(generation, { offset: 0, text: "" });
		for await (const chunk of provider.streamReply({
			model: reply.model,
			context,
			signal: abortController.signal,
		})) {
			if (generation.completion) return;
			publishUpdate(generation, reasoningFilter.pushText(chunk.type === "text" ? chunk.text : ""));
		}
		if (generation.completion) return;
		publishUpdate(generation, reasoningFilter.flushText());
		if (getDraftText(store, reply.id) === "") throw new ChatError("empty_reply");
	}

	function stopReply(replyId: string): void {
		const generation = generations.get(replyId);
		if (generation) void finishGeneration(generation, { status: "stopped" });
	}

	// Any device can stop or delete a reply, and the change can arrive through sync.
	const unsubscribeFromHistory = database.history.subscribe(({ acceptedRows }) => {
		for (const { row } of acceptedRows) {
			if (isMessage(row) && (row.deleted || row.status === "stopped")) stopReply(row.id);
		}
	});

	return {
		startReply(reply, context, provider) {
			if (generations.has(reply.id)) return;
			const generation: Generation = { reply, abortController: new AbortController() };
			generations.set(reply.id, generation);
			readStream(generation, context, provider).then(
				() => finishGeneration(generation, { status: "done" }),
				(error) => finishGeneration(generation, { status: "error", errorCode: getChatErrorCode(error) }),
			);
		},
		stopReply,
		isReplyRunning: (replyId) => generations.has(replyId),
		listRunningReplies: () =>
			[...generations.values()].map(({ reply }) => ({
				messageId: reply.id,
				conversationId: reply.conversationId,
				offset: 0,
				text: getDraftText(store, reply.id),
			})),
		subscribe: events.subscribe,
		async close() {
			unsubscribeFromHistory();
			await Promise.all(
				[...generations.values()].map((generation) => finishGeneration(generation, { status: "stopped" })),
			);
		},
	};
}
