import type { Database } from "../store/database";
import type { Message } from "../store/entities";
import type { ConversationSnapshot } from "../store/history";
import { type AppStore, toCellText } from "../store/schema";
import { createObservable, type Observable } from "../utilities/observable";
import { findSortedIndex } from "./ordering";

const WINDOW_STEP_MESSAGE_COUNT = 60;

export interface MessageListItem {
	/** The id of a row in the `messages` table. */
	messageId: string;
	/** Set on the first message after a change of provider. */
	switchedToProviderId: string | undefined;
}

export type ConversationViewState =
	| { status: "loading" }
	| { status: "failed" }
	| {
			status: "ready";
			items: MessageListItem[];
			hasEarlierMessages: boolean;
			/** True only after opening at a message far from the end. */
			hasLaterMessages: boolean;
			hasDamagedPage: boolean;
			/** The message that the user can edit. */
			lastQuestionId: string | undefined;
	  };

/** A window on a conversation's messages, which it keeps current in the `messages` table until it is closed. */
export interface ConversationView {
	state: Observable<ConversationViewState>;
	showEarlierMessages(): void;
	showLaterMessages(): void;
	showLatestMessages(): void;
	close(): void;
}

/** Two views can show one message, as while one screen replaces another. */
const referenceCountsByStore = new WeakMap<AppStore, Map<string, number>>();

function changeReferenceCount(store: AppStore, messageId: string, difference: 1 | -1): void {
	const referenceCounts = referenceCountsByStore.get(store) ?? new Map<string, number>();
	referenceCountsByStore.set(store, referenceCounts);
	const referenceCount = (referenceCounts.get(messageId) ?? 0) + difference;
	referenceCounts.set(messageId, referenceCount);
	if (referenceCount > 0) return;
	referenceCounts.delete(messageId);
	store.delRow("messages", messageId);
}

/** Messages are immutable, so one that is identical in both arrays needs no write. */
function replaceMessageRows(store: AppStore, previousMessages: Message[], messages: Message[]): void {
	const removedMessages = new Set(previousMessages);
	for (const message of messages) {
		if (removedMessages.delete(message)) continue;
		const { id, conversationId, role, text, providerId, model, status, errorCode } = message;
		store.setRow("messages", id, {
			conversationId,
			role,
			text: toCellText(text),
			providerId,
			model,
			status,
			errorCode,
		});
		changeReferenceCount(store, id, 1);
	}
	for (const { id } of removedMessages) changeReferenceCount(store, id, -1);
}

function createListItem(message: Message, previousMessage: Message | undefined): MessageListItem {
	const hasSwitched = previousMessage !== undefined && previousMessage.providerId !== message.providerId;
	return { messageId: message.id, switchedToProviderId: hasSwitched ? message.providerId : undefined };
}

/** Opens at the latest messages, or around `anchorMessageId`. A conversation that is not stored is empty. */
export function openConversationView(
	{ store, history }: Database,
	conversationId: string,
	anchorMessageId?: string,
): ConversationView {
	const state = createObservable<ConversationViewState>({ status: "loading" });
	let snapshot: ConversationSnapshot | undefined;
	let shownMessages: Message[] = [];
	let range = { startIndex: 0, endIndex: 0 };
	let isClosed = false;

	function showRange(startIndex: number, endIndex: number): void {
		if (!snapshot || isClosed) return;
		const { messages, hasDamagedPage } = snapshot;
		const previousMessages = shownMessages;
		range = { startIndex: Math.max(0, startIndex), endIndex: Math.min(messages.length, endIndex) };
		shownMessages = messages.slice(range.startIndex, range.endIndex);
		store.transaction(() => replaceMessageRows(store, previousMessages, shownMessages));
		state.setValue({
			status: "ready",
			items: shownMessages.map((message, index) =>
				createListItem(message, messages[range.startIndex + index - 1]),
			),
			hasEarlierMessages: range.startIndex > 0,
			hasLaterMessages: range.endIndex < messages.length,
			hasDamagedPage,
			lastQuestionId: messages.findLast((message) => message.role === "user")?.id,
		});
	}

	function showLatestMessages(): void {
		const messageCount = snapshot?.messages.length ?? 0;
		showRange(messageCount - WINDOW_STEP_MESSAGE_COUNT, messageCount);
	}

	function showInitialRange(initialSnapshot: ConversationSnapshot): void {
		snapshot = initialSnapshot;
		const anchorIndex = snapshot.messages.findIndex((message) => message.id === anchorMessageId);
		if (anchorIndex < 0) showLatestMessages();
		else showRange(anchorIndex - WINDOW_STEP_MESSAGE_COUNT / 2, anchorIndex + WINDOW_STEP_MESSAGE_COUNT);
	}

	/** Keeps the window on the same messages, and extends it if it reached the end. */
	function handleChange(newSnapshot: ConversationSnapshot): void {
		if (!snapshot) return;
		const firstMessage = snapshot.messages[range.startIndex];
		const firstLaterMessage = snapshot.messages[range.endIndex];
		const { messages } = newSnapshot;
		snapshot = newSnapshot;
		const endIndex = firstLaterMessage ? findSortedIndex(messages, firstLaterMessage) : messages.length;
		const startIndex = firstMessage ? findSortedIndex(messages, firstMessage) : endIndex;
		showRange(Math.min(startIndex, endIndex - WINDOW_STEP_MESSAGE_COUNT), endIndex);
	}

	history.loadConversation(conversationId).then(showInitialRange, () => state.setValue({ status: "failed" }));
	const unsubscribeFromHistory = history.subscribe((change) => {
		if (change.conversationId === conversationId) handleChange(change.snapshot);
	});

	return {
		state,
		showEarlierMessages: () => showRange(range.startIndex - WINDOW_STEP_MESSAGE_COUNT, range.endIndex),
		showLaterMessages: () => showRange(range.startIndex, range.endIndex + WINDOW_STEP_MESSAGE_COUNT),
		showLatestMessages,
		close() {
			isClosed = true;
			unsubscribeFromHistory();
			store.transaction(() => replaceMessageRows(store, shownMessages, []));
			shownMessages = [];
		},
	};
}
