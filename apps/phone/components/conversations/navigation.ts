import { router } from "expo-router";

/** `messageId` opens the conversation at that message. */
export function openChat(conversationId: string, messageId?: string): void {
	router.navigate({ pathname: "/chat/[conversationId]", params: { conversationId, messageId } });
}

export function openWalk(conversationId: string): void {
	router.navigate({ pathname: "/walk/[conversationId]", params: { conversationId } });
}
