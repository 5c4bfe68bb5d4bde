import { type SearchResult, type SearchUpdate, searchConversations } from "@amble/core/conversations/search";
import type { Database } from "@amble/core/store/database";
import type { HistoryChange } from "@amble/core/store/history";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { debounce } from "es-toolkit/function";

const SEARCH_DELAY_MS = 150;

interface LiveSearch {
	/** Undefined for a blank query. It holds the previous query's results until the first new ones arrive. */
	state: Observable<SearchUpdate | undefined>;
	setQuery(query: string): void;
	/** Calls `action` as soon as the current query has a result, unless the query changes first. */
	runWithFirstResult(action: (result: SearchResult) => void): void;
	close(): void;
}

function isDeletedBy({ conversationId, snapshot }: HistoryChange, result: SearchResult): boolean {
	if (result.conversationId !== conversationId) return false;
	if (snapshot.conversation?.deleted) return true;
	return result.messageId !== undefined && !snapshot.messages.some(({ id }) => id === result.messageId);
}

/** Searches while the user types, and removes a result when either device deletes its source. */
export function createLiveSearch(database: Database): LiveSearch {
	const state = createObservable<SearchUpdate | undefined>(undefined);
	const deletedResultIds = new Set<string>();
	let currentUpdate: SearchUpdate | undefined;
	let pendingAction: ((result: SearchResult) => void) | undefined;
	let cancelSearch: (() => void) | undefined;

	function publishUpdate(update: SearchUpdate): void {
		currentUpdate = update;
		const results = update.results.filter(({ id }) => !deletedResultIds.has(id));
		state.setValue({ ...update, results });
		if (!results[0]) return;
		pendingAction?.(results[0]);
		pendingAction = undefined;
	}

	const scheduleSearch = debounce((query: string) => {
		cancelSearch = searchConversations(database, query, publishUpdate);
	}, SEARCH_DELAY_MS);

	function stopSearch(): void {
		scheduleSearch.cancel();
		cancelSearch?.();
		currentUpdate = undefined;
		pendingAction = undefined;
	}

	const unsubscribeFromHistory = database.history.subscribe((change) => {
		if (!currentUpdate) return;
		for (const result of currentUpdate.results) {
			if (isDeletedBy(change, result)) deletedResultIds.add(result.id);
		}
		publishUpdate(currentUpdate);
	});

	return {
		state,
		setQuery(query) {
			stopSearch();
			if (query.trim() === "") return state.setValue(undefined);
			state.setValue({ status: "searching", results: state.getValue()?.results ?? [] });
			scheduleSearch(query);
		},
		runWithFirstResult(action) {
			pendingAction = action;
			if (currentUpdate) publishUpdate(currentUpdate);
			else scheduleSearch.flush();
		},
		close() {
			stopSearch();
			unsubscribeFromHistory();
		},
	};
}
