import { listStreamingReplyIds } from "@amble/core/chat/drafts";
import { useCallback, useSyncExternalStore } from "react";
import { useClient } from "../../hooks/use-client";

/** Causes a render when a reply starts or ends, and none for a token. */
export function useIsStreaming(conversationId: string): boolean {
	const { store } = useClient().database;
	const subscribe = useCallback(
		(listener: () => void) => {
			const listenerId = store.addCellListener("drafts", null, "status", listener);
			return () => store.delListener(listenerId);
		},
		[store],
	);

	return useSyncExternalStore(subscribe, () => listStreamingReplyIds(store, conversationId).length > 0);
}
