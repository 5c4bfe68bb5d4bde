import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { ConversationsScreen } from "../components/conversations/conversations-screen";
import { useSetting } from "../hooks/use-store";

export default function ConversationsRoute(): ReactElement {
	return useSetting("hasCompletedFirstLaunch") ? <ConversationsScreen /> : <Redirect href="/welcome" />;
}
