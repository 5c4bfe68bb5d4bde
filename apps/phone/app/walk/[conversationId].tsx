import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { WalkScreen } from "../../components/walk/walk-screen";
import { useRouteConversationId } from "../../hooks/use-route-conversation-id";

export default function WalkRoute(): ReactElement {
	const conversationId = useRouteConversationId();
	if (!conversationId) return <Redirect href="/" />;
	return <WalkScreen key={conversationId} conversationId={conversationId} />;
}
