import { mapStorageError } from "@amble/core/chat/chat-error";
import { isOpenableLink } from "@amble/core/chat/markdown-blocks";
import { deleteMessage } from "@amble/core/conversations/actions";
import {
	type ConversationView,
	type ConversationViewState,
	openConversationView,
} from "@amble/core/conversations/conversation-view";
import { findRow } from "@amble/core/store/schema";
import type { Observable } from "@amble/core/utilities/observable";
import { throttle } from "es-toolkit/function";
import { convertToPlainText } from "../markdown/plain-text";
import type { BindingContext } from "../window-context";
import type { Composer } from "./bind-composer";
import type { Preparation } from "./bind-preparation";
import { createMessageModel, type MessageModel } from "./message-model";

/** Rendering shares a thread with the server, so tokens are drawn in batches. */
const REFRESH_INTERVAL_MS = 33;

interface MessagesGlobal {
	status: ConversationViewState["status"];
	items: MessageModel["rows"];
	has_earlier_messages: boolean;
	has_later_messages: boolean;
	has_damaged_page: boolean;
	last_question_id: string;
	highlighted_id: string;
	scroll_request: { sequence: number; index: number; fraction: number };
	show_earlier_messages(): void;
	show_later_messages(): void;
	show_latest_messages(): void;
	edit_message(messageId: string): void;
	retry_message(messageId: string): void;
	delete_message(messageId: string): void;
	select_text(text: string): void;
	open_link(url: string): void;
}

export interface SearchMatch {
	messageId: string;
	text: string;
}

interface MessageList {
	/** Loads the current conversation at its end, or at `match`, whose message it highlights. */
	loadMessages(match?: SearchMatch): void;
}

async function openLink({ dialogs, openUrl }: BindingContext, url: string): Promise<void> {
	if (!isOpenableLink(url)) return;
	// A link's label can differ from its address.
	const isConfirmed = await dialogs.confirmAction(
		{ title: "Open this link?", detail: url, action: "Open" },
		"confirmation",
	);
	if (isConfirmed) openUrl(url);
}

export function bindMessages(
	context: BindingContext,
	conversationId: Observable<string>,
	composer: Composer,
	preparation: Preparation,
): MessageList {
	const { database, chat } = context.app;
	const { store } = database;
	const messages = context.getGlobal<MessagesGlobal>("Messages");
	const model = createMessageModel(store);
	const changedMessageIds = new Set<string>();
	let matchText = "";
	let view: ConversationView | undefined;

	const refreshChangedMessages = throttle(() => {
		for (const messageId of changedMessageIds) model.refreshMessage(messageId);
		changedMessageIds.clear();
	}, REFRESH_INTERVAL_MS);

	function requestScroll(index: number, fraction = 0): void {
		messages.scroll_request = { sequence: messages.scroll_request.sequence + 1, index, fraction };
	}

	function showViewState(state: ConversationViewState): void {
		const readyState = state.status === "ready" ? state : undefined;
		const items = readyState?.items ?? [];
		if (messages.status === "loading") {
			const index = items.findIndex(({ messageId }) => messageId === messages.highlighted_id);
			const text = findRow(store, "messages", messages.highlighted_id)?.text;
			requestScroll(index, text ? Math.max(0, text.indexOf(matchText)) / text.length : 0);
		}
		model.setItems(items);
		messages.status = state.status;
		messages.has_earlier_messages = readyState?.hasEarlierMessages ?? false;
		messages.has_later_messages = readyState?.hasLaterMessages ?? false;
		messages.has_damaged_page = readyState?.hasDamagedPage ?? false;
		messages.last_question_id = readyState?.lastQuestionId ?? "";
	}

	function closeView(): void {
		showViewState({ status: "loading" });
		view?.close();
	}

	function showLatestMessages(): void {
		messages.highlighted_id = "";
		view?.showLatestMessages();
		requestScroll(-1);
	}

	for (const tableId of ["messages", "drafts"] as const) {
		const listenerId = store.addRowListener(tableId, null, (_store, _tableId, messageId) => {
			changedMessageIds.add(messageId);
			refreshChangedMessages();
		});
		context.addCleanup(() => store.delListener(listenerId));
	}
	context.addCleanup(composer.sentMessages.subscribe(showLatestMessages));
	context.addCleanup(closeView);

	messages.items = model.rows;
	context.bindCallbacks(messages, {
		show_earlier_messages: () => view?.showEarlierMessages(),
		show_later_messages: () => view?.showLaterMessages(),
		show_latest_messages: showLatestMessages,
		edit_message(messageId) {
			const question = findRow(store, "messages", messageId);
			if (question) composer.startEdit(messageId, question.text);
		},
		async retry_message(messageId) {
			composer.requestFocus();
			await chat.retryMessage(conversationId.getValue(), messageId);
			preparation.prepareAfterReply();
		},
		async delete_message(messageId) {
			const messageConversationId = conversationId.getValue();
			const isConfirmed = await context.dialogs.confirmAction(
				{
					title: "Delete this message?",
					detail: "It is also removed from your paired phones.",
					action: "Delete",
				},
				"destructive",
			);
			if (!isConfirmed) return;
			await mapStorageError(deleteMessage(database, messageConversationId, messageId));
			composer.requestFocus();
		},
		select_text: (text) => context.dialogs.showSelectableText(convertToPlainText(text)),
		open_link: (url) => openLink(context, url),
	});

	return {
		loadMessages(match) {
			closeView();
			messages.highlighted_id = match?.messageId ?? "";
			matchText = match?.text ?? "";
			view = openConversationView(database, conversationId.getValue(), match?.messageId);
			view.state.subscribe(showViewState);
		},
	};
}
