import { conversationSchema } from "@amble/core/store/entities";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChatScreen } from "../../components/chat/chat-screen";
import { VoiceProvider } from "../../components/voice/voice-provider";

export default function ChatRoute(): ReactElement {
	const { conversationId, messageId } = useLocalSearchParams<{
		conversationId: string;
		messageId?: string;
	}>();

	// A link can hold any text, and the host would reject rows that were stored under it.
	if (!conversationSchema.shape.id.safeParse(conversationId).success) return <Redirect href="/" />;

	return (
		<VoiceProvider key={conversationId}>
			<ChatScreen conversationId={conversationId} initialMessageId={messageId} />
		</VoiceProvider>
	);
}
