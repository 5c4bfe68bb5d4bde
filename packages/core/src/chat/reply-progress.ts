import type { Database } from "../store/database";
import { isMessage } from "../store/entities";
import { findRow } from "../store/schema";

/** `text` is the whole reply so far. It restarts from empty if its start turns out to be reasoning. */
export type ReplyProgress =
	| { status: "streaming" | "done" | "stopped"; text: string }
	| { status: "error"; text: string; errorCode: string };

/** Calls `listener` for each change of a reply, and a last time when it ends. A deleted reply ends as stopped. */
export function watchReplyProgress(
	{ store, history }: Database,
	replyId: string,
	listener: (progress: ReplyProgress) => void,
): void {
	function reportEnd(progress: ReplyProgress): void {
		store.delListener(draftListenerId);
		unsubscribeFromHistory();
		listener(progress);
	}

	const draftListenerId = store.addRowListener("drafts", replyId, () => {
		const draft = findRow(store, "drafts", replyId);
		if (draft?.status === "streaming") listener({ status: "streaming", text: draft.text });
		if (draft?.status === "unsaved")
			reportEnd({ status: "error", text: draft.text, errorCode: "storage_failed" });
	});

	const unsubscribeFromHistory = history.subscribe(({ acceptedRows }) => {
		const reply = acceptedRows.findLast(({ row }) => row.id === replyId)?.row;
		if (!reply || !isMessage(reply)) return;
		const { status, text, errorCode = "unknown_error" } = reply;
		if (reply.deleted) reportEnd({ status: "stopped", text });
		else if (status === "error") reportEnd({ status, text, errorCode });
		else if (status !== "pending") reportEnd({ status, text });
	});
}
