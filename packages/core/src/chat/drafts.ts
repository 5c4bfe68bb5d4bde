import type { Message } from "../store/entities";
import { type AppStore, findRow, type TableRow } from "../store/schema";
import type { ChatErrorCode } from "./chat-error";

export type ReplyOutcome = { status: "done" | "stopped" } | { status: "error"; errorCode: ChatErrorCode };

/** `interrupted` is a reply with no final row and no live stream. The host may still finish it. */
export interface DisplayedMessage extends Omit<TableRow<"messages">, "status"> {
	status: "streaming" | "interrupted" | "done" | "stopped" | "error";
}

/** Combines a row of the `messages` table with the row of the `drafts` table that has the same id. */
export function getDisplayedMessage(
	message: TableRow<"messages">,
	draft: TableRow<"drafts"> | undefined,
): DisplayedMessage {
	// An error that the phone wrote while disconnected is provisional if the host is still streaming.
	if (!draft || message.status === "done" || message.status === "stopped") {
		return { ...message, status: message.status === "pending" ? "interrupted" : message.status };
	}
	if (draft.status === "unsaved") {
		return { ...message, text: draft.text, status: "error", errorCode: "storage_failed" };
	}
	return { ...message, text: draft.text, status: draft.status, errorCode: undefined };
}

export function listStreamingReplyIds(store: AppStore, conversationId: string): string[] {
	return store.getRowIds("drafts").filter((replyId) => {
		const draft = store.getRow("drafts", replyId);
		return draft.conversationId === conversationId && draft.status === "streaming";
	});
}

export function getDraftText(store: AppStore, replyId: string): string {
	return findRow(store, "drafts", replyId)?.text ?? "";
}

export function setDraft(
	store: AppStore,
	reply: Pick<Message, "id" | "conversationId" | "text">,
	status: TableRow<"drafts">["status"],
): void {
	store.setRow("drafts", reply.id, { conversationId: reply.conversationId, text: reply.text, status });
}
