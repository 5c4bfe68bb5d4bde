import type { ChatErrorCode } from "../chat/chat-error";
import { getDraftText, type ReplyOutcome, setDraft } from "../chat/drafts";
import { applyTextUpdate } from "../chat/reasoning-filter";
import { saveFinalReply } from "../chat/save-final-reply";
import type { ReplyRequest, ReplyToken } from "../connection/events";
import type { HostConnection, HostConnectionState } from "../connection/host-connection";
import type { SecureChannel } from "../connection/secure-channel";
import { STREAM_TIMEOUT_MS } from "../limits";
import type { Database } from "../store/database";
import { isMessage, type Message, type Row } from "../store/entities";

/** The phone's side of the replies that the desktop host generates, for this phone or for another device. */
export interface HostReplies {
	startReply(request: ReplyRequest): void;
	stopReply(replyId: string): void;
	/** Call after `sync:pull` was sent on `channel`. */
	attachChannel(channel: SecureChannel): void;
	/** Stops this phone's requests and discards the drafts of other devices' replies. */
	stopAllReplies(): void;
	/** Leaves the replies to the host, which finishes them. */
	close(): void;
}

interface TrackedReply {
	/** Present if this phone asked. It is sent again on each connection; the host ignores a duplicate. */
	request: ReplyRequest | undefined;
	timer: ReturnType<typeof setTimeout>;
}

export function createHostReplies(database: Database, hostConnection: HostConnection): HostReplies {
	const { store, history } = database;
	const trackedReplies = new Map<string, TrackedReply>();
	/** Tokens that were already in flight must not restart these replies. */
	const stoppedReplyIds = new Set<string>();
	let currentChannel: SecureChannel | undefined;

	function trackReply(reply: Pick<Message, "id" | "conversationId" | "text">, request?: ReplyRequest): void {
		const previousRequest = untrackReply(reply.id)?.request;
		const timer = setTimeout(
			() => failReply(reply.id, currentChannel ? "stream_timeout" : "host_unreachable"),
			STREAM_TIMEOUT_MS,
		);
		trackedReplies.set(reply.id, { request: request ?? previousRequest, timer });
		setDraft(store, reply, "streaming");
	}

	function untrackReply(replyId: string): TrackedReply | undefined {
		const trackedReply = trackedReplies.get(replyId);
		clearTimeout(trackedReply?.timer);
		trackedReplies.delete(replyId);
		return trackedReply;
	}

	function discardReply(replyId: string): void {
		if (untrackReply(replyId)) store.delRow("drafts", replyId);
	}

	/** Stores a provisional outcome if this phone asked. A higher-ranked row from the host replaces it. */
	function endReply(replyId: string, outcome: ReplyOutcome): void {
		const reply = untrackReply(replyId)?.request?.reply;
		const text = getDraftText(store, replyId).trimEnd();
		if (reply) void saveFinalReply(database, { ...reply, ...outcome, text }, "local");
		else store.delRow("drafts", replyId);
	}

	function failReply(replyId: string, errorCode: ChatErrorCode): void {
		endReply(replyId, { status: "error", errorCode });
	}

	/** True if the connection dropped during the reply. The host may still be generating it. */
	function isInterrupted(replyId: string): boolean {
		return store.getCell("drafts", replyId, "status") === "interrupted";
	}

	function sendStop(replyId: string): void {
		stoppedReplyIds.add(replyId);
		currentChannel?.sendEvent("chat:stop", { messageId: replyId });
	}

	function stopReply(replyId: string): void {
		const trackedReply = trackedReplies.get(replyId);
		if (trackedReply) sendStop(replyId);
		if (trackedReply?.request) endReply(replyId, { status: "stopped" });
	}

	function handleToken(token: ReplyToken): void {
		const { messageId, conversationId } = token;
		const previousText = getDraftText(store, messageId);
		if (stoppedReplyIds.has(messageId)) {
			// The first `chat:stop` can be lost with its connection.
			sendStop(messageId);
		} else if (token.offset <= previousText.length) {
			trackReply({ id: messageId, conversationId, text: applyTextUpdate(previousText, token) });
		}
	}

	function handleFinalReply({ message }: { message: Message }): void {
		untrackReply(message.id);
		stoppedReplyIds.delete(message.id);
		void saveFinalReply(database, message, "peer");
	}

	function handleStoredRow(row: Row): void {
		if (!isMessage(row) || !trackedReplies.has(row.id)) return;
		if (row.deleted) sendStop(row.id);
		// A reply that the host finished during a disconnection ends through sync.
		if (row.deleted || (row.status !== "pending" && isInterrupted(row.id))) discardReply(row.id);
	}

	function handleConnectionState({ status }: HostConnectionState): void {
		for (const replyId of [...trackedReplies.keys()]) {
			if (status === "notPaired") failReply(replyId, "host_not_paired");
			if (status === "unreachable" && !isInterrupted(replyId)) failReply(replyId, "host_unreachable");
		}
	}

	const subscriptions = [
		history.subscribe(({ acceptedRows }) => {
			for (const { row } of acceptedRows) handleStoredRow(row);
		}),
		hostConnection.state.subscribe(handleConnectionState),
	];

	return {
		startReply(request) {
			trackReply(request.reply, request);
			if (currentChannel) currentChannel.sendEvent("chat:send", request);
			else void hostConnection.checkConnection();
		},
		stopReply,
		attachChannel(channel) {
			currentChannel = channel;
			channel.onEvent("chat:token", handleToken);
			channel.onEvent("chat:done", handleFinalReply);
			channel.onEvent("chat:error", handleFinalReply);
			channel.onClose(() => {
				currentChannel = undefined;
				for (const replyId of trackedReplies.keys())
					store.setCell("drafts", replyId, "status", "interrupted");
			});
			for (const { request } of trackedReplies.values()) {
				if (request) channel.sendEvent("chat:send", request);
			}
		},
		stopAllReplies() {
			for (const [replyId, { request }] of [...trackedReplies]) {
				if (request) stopReply(replyId);
				else discardReply(replyId);
			}
		},
		close() {
			for (const unsubscribe of subscriptions) unsubscribe();
			for (const replyId of [...trackedReplies.keys()]) discardReply(replyId);
		},
	};
}
