import { listConversationIds } from "@amble/core/conversations/actions";
import { describeSearch } from "@amble/core/conversations/describe-search";
import type { SearchResult } from "@amble/core/conversations/search";
import { getProviderKind, getProviderName } from "@amble/core/providers/provider-ids";
import { findRow } from "@amble/core/store/schema";
import { formatListTime } from "@amble/core/utilities/time-format";
import { throttle } from "es-toolkit/function";
import type { Brush, Model, StyledText } from "slint-ui";
import type { ChatScreen } from "../chat/bind-chat-screen";
import type { SearchMatch } from "../chat/bind-messages";
import { type ConversationAction, runConversationAction } from "../chat/conversation-actions";
import { ListModel } from "../list-model";
import { createStyledText } from "../markdown/block-model";
import type { BindingContext } from "../window-context";
import { highlightMatches } from "./highlight";
import { createLiveSearch } from "./live-search";

/** An import or a first sync changes the list hundreds of times a second. */
const REFRESH_INTERVAL_MS = 100;

/** The `ConversationItem` struct of ui/screens/sidebar/state.slint. */
interface ConversationRow {
	conversation_id: string;
	title: string;
	snippet: string;
	time: string;
	provider_kind: string;
	provider_name: string;
	is_result: boolean;
	highlighted_snippet: StyledText;
}

interface ConversationsGlobal {
	items: Model<ConversationRow>;
	selected_index: number;
	search_summary: string;
	has_no_matches: boolean;
	query: string;
	readonly highlight_color: Brush;
	update_search(): void;
	open_first_result(): void;
	refresh_items(): void;
	create_conversation(): void;
	open_item(index: number): void;
	run_action(action: ConversationAction, conversationId: string): void;
}

/** A conversation id or a search result. */
type SidebarItem = string | SearchResult;

function getSearchMatch({ messageId, snippet }: SearchResult): SearchMatch | undefined {
	return messageId ? { messageId, text: snippet.find(({ isMatch }) => isMatch)?.text ?? "" } : undefined;
}

export function bindSidebar(context: BindingContext, chatScreen: ChatScreen): void {
	const { database } = context.app;
	const { store } = database;
	const conversations = context.getGlobal<ConversationsGlobal>("Conversations");
	const model = new ListModel(createRow);
	const search = createLiveSearch(database);
	let openedResult: SearchResult | undefined;

	function createRow(item: SidebarItem): ConversationRow | undefined {
		const result = typeof item === "string" ? undefined : item;
		const conversationId = typeof item === "string" ? item : item.conversationId;
		const summary = findRow(store, "conversations", conversationId);
		if (!summary) return undefined;
		const providerId = result?.providerId ?? summary.lastProviderId;
		const segments = result?.snippet ?? [{ text: summary.snippet, isMatch: false }];
		const snippet = highlightMatches(segments, String(conversations.highlight_color));
		return {
			conversation_id: conversationId,
			title: summary.title,
			snippet: snippet.plainText,
			time: formatListTime(result?.timestamp ?? summary.lastMessageAt, database.getNowMs()),
			provider_kind: getProviderKind(providerId),
			provider_name: getProviderName(providerId),
			is_result: result !== undefined,
			highlighted_snippet: createStyledText(snippet),
		};
	}

	function showItems(): void {
		const update = search.state.getValue();
		const items: readonly SidebarItem[] = update?.results ?? listConversationIds(store);
		const selectedItem = update ? openedResult : chatScreen.conversationId.getValue();
		model.setItems(items);
		model.refreshItems();
		conversations.selected_index = selectedItem === undefined ? -1 : items.indexOf(selectedItem);
		conversations.search_summary = update ? describeSearch(update) : "";
		conversations.has_no_matches = update?.status === "complete" && items.length === 0;
	}
	const refreshItems = throttle(showItems, REFRESH_INTERVAL_MS);

	function openResult(result: SearchResult): void {
		openedResult = result;
		chatScreen.openConversation(result.conversationId, getSearchMatch(result));
		refreshItems();
	}

	conversations.query = "";
	conversations.items = model;
	context.observeTable("conversations", refreshItems);
	for (const source of [search.state, chatScreen.conversationId, context.currentMinute]) {
		context.addCleanup(source.subscribe(refreshItems));
	}
	context.addCleanup(search.close);
	context.addCleanup(refreshItems.cancel);
	context.bindCallbacks(conversations, {
		update_search: () => search.setQuery(conversations.query),
		open_first_result: () => search.runWithFirstResult(openResult),
		refresh_items: showItems,
		create_conversation: chatScreen.openNewConversation,
		open_item(index) {
			const item = model.getItems()[index];
			if (typeof item === "string") chatScreen.openConversation(item);
			else if (item) openResult(item);
		},
		run_action: (action, conversationId) => runConversationAction(context, action, conversationId),
	});
}
