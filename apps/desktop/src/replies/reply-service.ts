import { ChatError, type ChatErrorCode, getChatErrorCode } from "@amble/core/chat/chat-error";
import { setDraft } from "@amble/core/chat/drafts";
import { createReplyGenerator, type ReplyEvent, type ReplyGenerator } from "@amble/core/chat/reply-generator";
import type { Preparation, ReplyRequest } from "@amble/core/connection/events";
import type { ChatProvider } from "@amble/core/providers/chat-provider";
import type { Database } from "@amble/core/store/database";
import type { Message } from "@amble/core/store/entities";
import { createEmitter } from "@amble/core/utilities/emitter";
import type { RunnerService } from "../runners/runner-service";
import { createReplyPreparer } from "./reply-preparer";

const MAX_CONCURRENT_REPLY_COUNT = 8;
const CACHE_RESERVATION_MS = 2 * 60_000;

/** Generates the replies of the window and of every phone. */
export interface ReplyService extends Pick<ReplyGenerator, "listRunningReplies" | "subscribe" | "close"> {
	/**
	 * Merges the rows of `request`, and starts the reply if it is stored as pending and is not running. Resolves
	 * with the stored reply if that had already finished. Rejects if storage fails.
	 */
	requestReply(request: ReplyRequest, source: "local" | "peer"): Promise<Message | undefined>;
	/** Also stops a reply whose request is still being stored. */
	stopReply(replyId: string): void;
	/**
	 * Does nothing while a real request needs the runner. After a reply, the runner's prompt cache is reserved for
	 * the device that asked, until it cancels or 2 minutes pass: another device's preparation would evict it.
	 */
	prepareReply(deviceId: string, preparation: Preparation): void;
}

function createFailingProvider(code: ChatErrorCode): ChatProvider {
	return {
		streamReply() {
			throw new ChatError(code);
		},
	};
}

export function createReplyService(database: Database, runner: RunnerService): ReplyService {
	const { history, store } = database;
	const generator = createReplyGenerator(database);
	const preparer = createReplyPreparer(runner);
	const events = createEmitter<ReplyEvent>();
	generator.subscribe(events.emit);
	const startingReplies = new Map<string, { isStopRequested: boolean }>();
	let lastRequesterId: string | undefined;
	let reservedUntilMs = 0;
	let streamCount = 0;
	let isClosed = false;

	const runnerProvider: ChatProvider = {
		streamReply(request) {
			if (streamCount >= MAX_CONCURRENT_REPLY_COUNT) throw new ChatError("host_busy");
			streamCount += 1;
			request.signal.addEventListener("abort", () => {
				streamCount -= 1;
				extendCacheReservation();
			});
			return preparer.streamReply(request);
		},
	};

	function isReplyActive(replyId: string): boolean {
		return startingReplies.has(replyId) || generator.isReplyRunning(replyId);
	}

	function extendCacheReservation(): void {
		reservedUntilMs = database.getNowMs() + CACHE_RESERVATION_MS;
	}

	function isCacheAvailableTo(deviceId: string): boolean {
		return (
			lastRequesterId === undefined || lastRequesterId === deviceId || database.getNowMs() >= reservedUntilMs
		);
	}

	async function selectProvider(model: string): Promise<{ model: string; provider: ChatProvider }> {
		try {
			return { model: await runner.resolveModel(model), provider: runnerProvider };
		} catch (error) {
			return { model, provider: createFailingProvider(getChatErrorCode(error)) };
		}
	}

	async function startReply(
		{ rows, reply, context }: ReplyRequest,
		source: "local" | "peer",
	): Promise<Message | undefined> {
		await history.mergeRows([...rows, reply], source);
		const { model, provider } = await selectProvider(reply.model);
		const { messages } = await history.loadConversation(reply.conversationId);
		const storedReply = messages.findLast(({ id }) => id === reply.id);
		if (storedReply?.status !== "pending") return storedReply;
		lastRequesterId = reply.originDeviceId;
		if (!isClosed) generator.startReply({ ...storedReply, model }, context, provider);
		return undefined;
	}

	return {
		async requestReply(request, source) {
			const replyId = request.reply.id;
			if (isReplyActive(replyId)) return undefined;
			const startingReply = { isStopRequested: false };
			startingReplies.set(replyId, startingReply);
			// Without a draft, the window and the phones would show the pending row as interrupted.
			setDraft(store, request.reply, "streaming");
			const token = { messageId: replyId, conversationId: request.reply.conversationId, offset: 0, text: "" };
			if (source === "local") events.emit({ type: "token", token });
			try {
				return await startReply(request, source);
			} finally {
				startingReplies.delete(replyId);
				if (startingReply.isStopRequested) generator.stopReply(replyId);
				if (!isReplyActive(replyId)) store.delRow("drafts", replyId);
				// A cancellation may have been ignored while this request could still adopt the preparation.
				preparer.abortPreparation();
			}
		},
		stopReply(replyId) {
			const startingReply = startingReplies.get(replyId);
			if (startingReply) startingReply.isStopRequested = true;
			else generator.stopReply(replyId);
		},
		prepareReply(deviceId, preparation) {
			if (preparation.type === "cancel" && deviceId === lastRequesterId) lastRequesterId = undefined;
			if (isClosed || startingReplies.size > 0 || streamCount > 0) return;
			if (preparation.type === "start") {
				lastRequesterId = deviceId;
				extendCacheReservation();
			}
			if (preparation.type === "cancel") preparer.cancelPreparation(deviceId);
			else if (isCacheAvailableTo(deviceId)) preparer.startPreparation(deviceId, preparation);
		},
		listRunningReplies: generator.listRunningReplies,
		subscribe: events.subscribe,
		close() {
			isClosed = true;
			preparer.abortPreparation();
			return generator.close();
		},
	};
}
