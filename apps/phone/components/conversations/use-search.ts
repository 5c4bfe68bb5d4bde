import { type SearchUpdate, searchConversations } from "@amble/core/conversations/search";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useClient } from "../../hooks/use-client";

const SEARCH_DEBOUNCE_MS = 150;

/**
 * Keeps the previous results until the search for `query` has its own. The search runs again when the screen
 * regains focus, because a match may have been deleted meanwhile.
 */
export function useSearch(query: string): SearchUpdate & { query: string } {
	const { database } = useClient();
	const [search, setSearch] = useState<SearchUpdate & { query: string }>({
		query: "",
		results: [],
		status: "searching",
	});

	useFocusEffect(
		useCallback(() => {
			function applyUpdate(update: SearchUpdate): void {
				setSearch((previous) => {
					// Partial results of a repeated search would shorten the list and lose the scroll position.
					const isRepeated = previous.query === query && previous.status !== "searching";
					return isRepeated && update.status === "searching" ? previous : { ...update, query };
				});
			}

			let cancelSearch: (() => void) | undefined;
			const timer = setTimeout(() => {
				cancelSearch = searchConversations(database, query, applyUpdate);
			}, SEARCH_DEBOUNCE_MS);
			return () => {
				clearTimeout(timer);
				cancelSearch?.();
			};
		}, [database, query]),
	);

	return search;
}
