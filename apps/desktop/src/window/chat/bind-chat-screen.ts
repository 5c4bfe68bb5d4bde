import { listStreamingReplyIds } from "@amble/core/chat/drafts";
import { SUGGESTIONS, type Suggestion } from "@amble/core/chat/suggestions";
import { getNewConversationId, listConversationIds } from "@amble/core/conversations/actions";
import { UNTITLED_CONVERSATION_TITLE } from "@amble/core/store/conversation-summary";
import { findRow } from "@amble/core/store/schema";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { BindingContext } from "../window-context";
import { bindComposer, type Composer } from "./bind-composer";
import { bindMessages, type SearchMatch } from "./bind-messages";
import { bindPreparation } from "./bind-preparation";
import { type ConversationAction, runConversationAction } from "./conversation-actions";

interface ChatGlobal {
	title: string;
	is_stored: boolean;
	suggestions: readonly Suggestion[];
	run_action(action: ConversationAction): void;
	reload_messages(): void;
}

export interface ChatScreen {
	conversationId: Observable<string>;
	composer: Composer;
	openConversation(conversationId: string, match?: SearchMatch): void;
	openNewConversation(): void;
}

function observeStreaming(context: BindingContext, conversationId: Observable<string>): Observable<boolean> {
	const isStreaming = createObservable(false);
	function updateStreaming(): void {
		isStreaming.setValue(
			listStreamingReplyIds(context.app.database.store, conversationId.getValue()).length > 0,
		);
	}
	context.observeValue(conversationId, updateStreaming);
	context.observeTable("drafts", updateStreaming);
	return isStreaming;
}

export function bindChatScreen(context: BindingContext): ChatScreen {
	const { database } = context.app;
	const { store } = database;
	const chatGlobal = context.getGlobal<ChatGlobal>("Chat");
	const conversationId = createObservable(listConversationIds(store)[0] ?? getNewConversationId(database));
	const isStreaming = observeStreaming(context, conversationId);
	const composer = bindComposer(context, conversationId, isStreaming);
	const preparation = bindPreparation(context, conversationId, isStreaming);
	const { loadMessages } = bindMessages(context, conversationId, composer, preparation);

	function selectConversation(selectedId: string, match?: SearchMatch): void {
		conversationId.setValue(selectedId);
		loadMessages(match);
		composer.requestFocus();
	}

	function openConversation(selectedId: string, match?: SearchMatch): void {
		selectConversation(selectedId, match);
		context.screen.setValue("chat");
	}

	function showHeader(): void {
		const summary = findRow(store, "conversations", conversationId.getValue());
		chatGlobal.title = summary?.title ?? UNTITLED_CONVERSATION_TITLE;
		chatGlobal.is_stored = summary !== undefined;
	}

	context.observeValue(conversationId, showHeader);
	context.addCleanup(composer.sentMessages.subscribe(preparation.prepareAfterReply));
	context.observeTable("conversations", () => {
		const wasStored = chatGlobal.is_stored;
		showHeader();
		// Either device deleted the conversation. TinyBase ignores a write inside a listener, hence the microtask.
		if (wasStored && !chatGlobal.is_stored)
			queueMicrotask(() => selectConversation(getNewConversationId(database)));
	});

	chatGlobal.suggestions = SUGGESTIONS;
	context.bindCallbacks(chatGlobal, {
		run_action: (action) => runConversationAction(context, action, conversationId.getValue()),
		reload_messages: () => selectConversation(conversationId.getValue()),
	});
	loadMessages();

	return {
		conversationId,
		composer,
		openConversation,
		openNewConversation: () => openConversation(getNewConversationId(database)),
	};
}
