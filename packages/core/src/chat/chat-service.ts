import { createConversationRow } from "../conversations/actions";
import { findSortedIndex, getNextTimestamp } from "../conversations/ordering";
import type { Database } from "../store/database";
import { createMessageTombstone, type Message, type Row } from "../store/entities";
import type { ConversationSnapshot } from "../store/history";
import { createTaskQueue } from "../utilities/task-queue";
import type { ChatBackend, ReplyTarget } from "./chat-backend";
import { ChatError, mapStorageError } from "./chat-error";
import { buildContext } from "./context";
import { listStreamingReplyIds, setDraft } from "./drafts";
import { normalizeMessageText } from "./message-text";
import { type PreparationOptions, sendPreparation } from "./preparation";
import { type ReplyProgress, watchReplyProgress } from "./reply-progress";
import { buildSystemPrompt } from "./system-prompt";

export interface TurnOptions {
	/** Asks for a short answer that is suited to speech. */
	isSpoken?: boolean;
	onProgress?(progress: ReplyProgress): void;
}

export interface Turn {
	questionId: string;
	replyId: string;
}

/**
 * The functions that return a Turn resolve once the question and a pending reply are stored. They reject with
 * a ChatError if that was refused or failed; the caller then keeps the typed text.
 */
export interface ChatService {
	sendMessage(conversationId: string, text: string, options?: TurnOptions): Promise<Turn>;
	/** Replaces a question and its replies with a new question at the end of the conversation. */
	editMessage(conversationId: string, questionId: string, text: string, options?: TurnOptions): Promise<Turn>;
	/** Replaces the replies to a question. `messageId` identifies the question or one of its replies. */
	retryMessage(conversationId: string, messageId: string, options?: TurnOptions): Promise<Turn>;
	stopReplies(conversationId: string): void;
	/**
	 * Lets the desktop's runner load the model and evaluate the next context ahead of the request. With
	 * `expectedText`, it also generates the reply into a buffer. Does nothing with any other provider.
	 */
	prepareReply(conversationId: string, options?: PreparationOptions): void;
	cancelPreparation(): void;
}

interface TurnContent {
	snapshot: ConversationSnapshot;
	earlierMessages: Message[];
	question: Message;
	replacedMessages: Message[];
}

export function createChatService(database: Database, backend: ChatBackend): ChatService {
	const { history, store } = database;
	// Each turn reads the messages that the previous turn stored.
	const enqueueTurn = createTaskQueue();
	let unstartedReplyId: string | undefined;

	function createMessage(
		{ providerId, model }: ReplyTarget,
		fields: Pick<Message, "conversationId" | "role" | "text" | "status" | "createdAt" | "replyToId">,
	): Message {
		return {
			id: database.createId(),
			...fields,
			providerId,
			model,
			originDeviceId: database.deviceId,
			deleted: false,
		};
	}

	async function storeTurn(rows: Row[], reply: Message, replacedMessages: Message[]): Promise<void> {
		// Without a draft, the pending row would show as interrupted until the reply starts.
		setDraft(store, reply, "streaming");
		try {
			await history.mergeRows([...rows, reply], "local");
		} catch {
			store.delRow("drafts", reply.id);
			backend.prepareReply({ type: "cancel" });
			throw new ChatError("storage_failed");
		}
		// The tombstones come second, so that a crash or a failed write leaves both turns instead of neither.
		await history.mergeRows(replacedMessages.map(createMessageTombstone), "local").catch(() => undefined);
	}

	async function requestReply(target: ReplyTarget, turn: TurnContent, options: TurnOptions): Promise<Turn> {
		const { snapshot, earlierMessages, question, replacedMessages } = turn;
		const { conversationId, createdAt, id: replyToId } = question;
		const rows = [snapshot.conversation ?? createConversationRow(database, conversationId), question];
		const reply = createMessage(target, {
			conversationId,
			role: "assistant",
			text: "",
			status: "pending",
			createdAt,
			replyToId,
		});
		const system = buildSystemPrompt(store.getValue("instructions"), options.isSpoken ?? false);
		const context = buildContext([...earlierMessages, question], system, target.maxContextTokenCount);
		// The runner evaluates the context while the rows are being stored.
		if (target.providerId === "desktopHost")
			backend.prepareReply({ type: "start", model: target.model, context });

		unstartedReplyId = reply.id;
		await storeTurn(rows, reply, replacedMessages);
		unstartedReplyId = undefined;

		if (options.onProgress) watchReplyProgress(database, reply.id, options.onProgress);
		target.startReply({ rows, reply, context });
		return { questionId: question.id, replyId: reply.id };
	}

	async function sendQuestion(
		conversationId: string,
		input: string,
		options: TurnOptions,
		replacedQuestionId?: string,
	): Promise<Turn> {
		const text = normalizeMessageText(input);
		const snapshot = await mapStorageError(history.loadConversation(conversationId));
		const isReplaced = (message: Message): boolean =>
			(message.replyToId ?? message.id) === replacedQuestionId;
		const replacedMessages = snapshot.messages.filter(isReplaced);
		const earlierMessages = snapshot.messages.filter((message) => !isReplaced(message));
		const target = backend.selectTarget(conversationId, earlierMessages);
		const createdAt = getNextTimestamp(snapshot.messages, database.getNowMs());
		const question = createMessage(target, { conversationId, role: "user", text, status: "done", createdAt });
		return requestReply(target, { snapshot, earlierMessages, question, replacedMessages }, options);
	}

	async function retryQuestion(
		conversationId: string,
		messageId: string,
		options: TurnOptions,
	): Promise<Turn> {
		const snapshot = await mapStorageError(history.loadConversation(conversationId));
		const { messages } = snapshot;
		const questionId = messages.find((message) => message.id === messageId)?.replyToId ?? messageId;
		const question = messages.find((message) => message.id === questionId && message.role === "user");
		if (!question?.text.trim()) throw new ChatError("question_deleted");
		const replacedMessages = messages.filter((message) => message.replyToId === questionId);
		const earlierMessages = messages.slice(0, findSortedIndex(messages, question));
		const target = backend.selectTarget(conversationId, [...earlierMessages, question]);
		return requestReply(target, { snapshot, earlierMessages, question, replacedMessages }, options);
	}

	return {
		sendMessage: (conversationId, text, options = {}) =>
			enqueueTurn(() => sendQuestion(conversationId, text, options)),
		editMessage: (conversationId, questionId, text, options = {}) =>
			enqueueTurn(() => sendQuestion(conversationId, text, options, questionId)),
		retryMessage: (conversationId, messageId, options = {}) =>
			enqueueTurn(() => retryQuestion(conversationId, messageId, options)),
		stopReplies(conversationId) {
			for (const replyId of listStreamingReplyIds(store, conversationId)) {
				if (replyId === unstartedReplyId) void enqueueTurn(async () => backend.stopReply(replyId));
				else backend.stopReply(replyId);
			}
		},
		prepareReply(conversationId, options = {}) {
			// Preparation is optional. The real request reports any error that it would meet.
			enqueueTurn(() => sendPreparation(database, backend, conversationId, options)).catch(() => undefined);
		},
		cancelPreparation() {
			void enqueueTurn(async () => backend.prepareReply({ type: "cancel" }));
		},
	};
}
