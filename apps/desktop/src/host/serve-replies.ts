import type { ReplyRequest } from "@amble/core/connection/events";
import type { SecureChannel } from "@amble/core/connection/secure-channel";
import { getConversationId, type Message } from "@amble/core/store/entities";
import type { ReplyService } from "../replies/reply-service";

const MAX_QUEUED_REQUEST_COUNT = 32;

function isValidRequest({ rows, reply }: ReplyRequest): boolean {
	const isPendingReply = reply.role === "assistant" && reply.status === "pending" && reply.text === "";
	return isPendingReply && rows.every((row) => getConversationId(row) === reply.conversationId);
}

export function sendFinalReply(channel: SecureChannel, message: Message): void {
	if (message.status === "error")
		channel.sendEvent("chat:error", { code: message.errorCode ?? "unknown_error", message });
	else channel.sendEvent("chat:done", { message });
}

/**
 * Handles the chat events of one phone. From its `sync:pull` on, the phone receives the replies of every device.
 * A request before that, an invalid request and too many queued requests close the channel.
 */
export function serveReplies(channel: SecureChannel, deviceId: string, replies: ReplyService): void {
	let hasReceivedPull = false;
	let queuedRequestCount = 0;

	async function handleRequest(request: ReplyRequest): Promise<void> {
		queuedRequestCount += 1;
		const finalReply = await replies
			.requestReply(request, "peer")
			.catch((): Message => ({ ...request.reply, status: "error", errorCode: "host_storage_failed" }));
		queuedRequestCount -= 1;
		if (finalReply) sendFinalReply(channel, finalReply);
	}

	channel.onEvent("sync:pull", () => {
		if (hasReceivedPull) return;
		hasReceivedPull = true;
		const unsubscribe = replies.subscribe((event) => {
			if (event.type === "token") channel.sendEvent("chat:token", event.token);
			else sendFinalReply(channel, event.message);
		});
		channel.onClose(unsubscribe);
		channel.onClose(() => replies.prepareReply(deviceId, { type: "cancel" }));
		for (const token of replies.listRunningReplies()) channel.sendEvent("chat:token", token);
	});
	channel.onEvent("chat:send", (request) => {
		const isAllowed = hasReceivedPull && queuedRequestCount < MAX_QUEUED_REQUEST_COUNT;
		if (isAllowed && isValidRequest(request)) void handleRequest(request);
		else channel.close();
	});
	channel.onEvent("chat:stop", ({ messageId }) => {
		if (hasReceivedPull) replies.stopReply(messageId);
		else channel.close();
	});
	channel.onEvent("chat:prepare", (preparation) => {
		if (hasReceivedPull) replies.prepareReply(deviceId, preparation);
		else channel.close();
	});
}
