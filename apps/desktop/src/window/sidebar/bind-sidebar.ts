import { listConversationIds } from "@amble/core/conversations/actions";
import { type SearchResult, type SearchUpdate, searchConversations } from "@amble/core/conversations/search";
import { getProviderKind, getProviderName } from "@amble/core/providers/provider-ids";
import { findRow } from "@amble/core/store/schema";
import { formatCount } from "@amble/core/utilities/count-format";
import { formatListTime } from "@amble/core/utilities/time-format";
import { debounce, throttle } from "es-toolkit/function";
import type { Brush, Model, StyledText } from "slint-ui";
import type { ChatScreen } from "../chat/bind-chat-screen";
import type { SearchMatch } from "../chat/bind-messages";
import { type ConversationAction, runConversationAction } from "../chat/conversation-actions";
import { ListModel } from "../list-model";
import { createStyledText } from "../markdown/block-model";
import type { BindingContext } from "../window-context";
import { highlightMatches, joinSegments } from "./highlight";

const SEARCH_DELAY_MS = 150;
/** An import or a first sync changes the list hundreds of times a second. */
const REFRESH_INTERVAL_MS = 100;

/** The `ConversationItem` struct of ui/screens/sidebar/state.slint. */
interface ConversationRow {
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
	search(): void;
	refresh_items(): void;
	create_conversation(): void;
	open_item(index: number): void;
	run_action(action: ConversationAction, index: number): void;
}

/** A conversation id or a search result. */
type SidebarItem = string | SearchResult;

function describeSearch({ results, status }: SearchUpdate): string {
	const summaries = {
		searching: "Searching…",
		complete: formatCount(results.length, "result"),
		limitReached: `First ${formatCount(results.length, "result")}`,
		failed: "The search didn’t finish. Try again.",
	};
	return summaries[status];
}

function getSearchMatch({ messageId, snippet }: SearchResult): SearchMatch | undefined {
	return messageId ? { messageId, text: snippet.find(({ isMatch }) => isMatch)?.text ?? "" } : undefined;
}

export function bindSidebar(context: BindingContext, chatScreen: ChatScreen): void {
	const { database } = context.app;
	const { store } = database;
	const conversations = context.getGlobal<ConversationsGlobal>("Conversations");
	const model = new ListModel(createRow);
	let search: SearchUpdate | undefined;
	let openedResult: SidebarItem | undefined;
	let cancelSearch = (): void => undefined;

	function resolveItem(item: SidebarItem | undefined): SearchResult | undefined {
		if (typeof item !== "string") return item;
		const summary = findRow(store, "conversations", item);
		return (
			summary && {
				id: item,
				conversationId: item,
				messageId: undefined,
				title: [{ text: summary.title, isMatch: false }],
				snippet: [{ text: summary.snippet, isMatch: false }],
				timestamp: summary.lastMessageAt,
				providerId: summary.lastProviderId,
			}
		);
	}

	function createRow(item: SidebarItem): ConversationRow | undefined {
		const result = resolveItem(item);
		if (!result) return undefined;
		const snippet = highlightMatches(result.snippet, String(conversations.highlight_color));
		return {
			title: joinSegments(result.title),
			snippet: snippet.plainText,
			time: formatListTime(result.timestamp, database.getNowMs()),
			provider_kind: getProviderKind(result.providerId),
			provider_name: getProviderName(result.providerId),
			is_result: result === item,
			highlighted_snippet: createStyledText(snippet),
		};
	}

	function showItems(): void {
		const results = search?.results.filter(({ conversationId }) =>
			store.hasRow("conversations", conversationId),
		);
		const items: SidebarItem[] = results ?? listConversationIds(store);
		const selectedItem = search ? openedResult : chatScreen.conversationId.getValue();
		model.setItems(items);
		model.refreshItems();
		conversations.selected_index = selectedItem === undefined ? -1 : items.indexOf(selectedItem);
		conversations.search_summary = search ? describeSearch({ ...search, results: results ?? [] }) : "";
		conversations.has_no_matches = search?.status === "complete" && items.length === 0;
	}
	const refreshItems = throttle(showItems, REFRESH_INTERVAL_MS);

	function showSearch(update: SearchUpdate | undefined): void {
		search = update;
		refreshItems();
	}

	const scheduleSearch = debounce(() => {
		cancelSearch = searchConversations(database, conversations.query, showSearch);
	}, SEARCH_DELAY_MS);

	function stopSearch(): void {
		scheduleSearch.cancel();
		cancelSearch();
	}

	conversations.query = "";
	conversations.items = model;
	context.observeTable("conversations", refreshItems);
	context.addCleanup(chatScreen.conversationId.subscribe(refreshItems));
	context.addCleanup(context.currentMinute.subscribe(refreshItems));
	context.addCleanup(stopSearch);
	context.addCleanup(refreshItems.cancel);
	context.bindCallbacks(conversations, {
		search() {
			stopSearch();
			const hasQuery = conversations.query.trim() !== "";
			showSearch(hasQuery ? { status: "searching", results: search?.results ?? [] } : undefined);
			if (hasQuery) scheduleSearch();
		},
		refresh_items: showItems,
		create_conversation: chatScreen.openNewConversation,
		open_item(index) {
			const result = resolveItem(model.getItems()[index]);
			if (!result) return;
			openedResult = result;
			conversations.selected_index = index;
			chatScreen.openConversation(result.conversationId, getSearchMatch(result));
		},
		async run_action(action, index) {
			const result = resolveItem(model.getItems()[index]);
			if (result) await runConversationAction(context, action, result.conversationId);
		},
	});
}
