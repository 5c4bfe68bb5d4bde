import { findRow, type TableRow } from "@amble/core/store/schema";
import { useEffect, useState } from "react";
import { useThrottledCallback } from "use-debounce";
import { useClient } from "../../hooks/use-client";

const RENDER_INTERVAL_MS = 50;

/** The first token renders at once. Later ones are throttled, so that a fast stream cannot saturate the thread. */
export function useDraft(replyId: string): TableRow<"drafts"> | undefined {
	const { store } = useClient().database;
	const [draft, setDraft] = useState(() => findRow(store, "drafts", replyId));
	const throttledSetDraft = useThrottledCallback(setDraft, RENDER_INTERVAL_MS);

	useEffect(() => {
		const getDraft = (): TableRow<"drafts"> | undefined => findRow(store, "drafts", replyId);
		// The draft may have changed between the render and this subscription.
		setDraft(getDraft());
		const listenerId = store.addRowListener("drafts", replyId, () => throttledSetDraft(getDraft()));
		return () => void store.delListener(listenerId);
	}, [store, replyId, throttledSetDraft]);

	return draft;
}
