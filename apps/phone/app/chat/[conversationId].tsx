import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChatScreen } from "../../components/chat/chat-screen";
import { VoiceProvider } from "../../components/voice/voice-provider";
import { useRouteConversationId } from "../../hooks/use-route-conversation-id";

export default function ChatRoute(): ReactElement {
	const conversationId = useRouteConversationId();
	const { messageId } = useLocalSearchParams<{ messageId?: string }>();
	if (!conversationId) return <Redirect href="/" />;

	return (
		<VoiceProvider key={conversationId}>
			<ChatScreen conversationId={conversationId} initialMessageId={messageId} />
		</VoiceProvider>
	);
}
