import { getNewConversationId } from "@amble/core/conversations/actions";
import type { ProviderId } from "@amble/core/providers/provider-ids";
import { router, useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useFocusedCallback } from "../../hooks/use-focused-callback";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useSelectProvider } from "../../hooks/use-select-provider";
import { openChat } from "../conversations/navigation";
import { Button } from "../ui/button";

const CONVERSATION_ROUTE_NAMES = ["chat/[conversationId]", "walk/[conversationId]"];

/** Selects `providerId`, then returns to the conversation that led here or opens a new one. */
export function OpenChatButton({ providerId }: { providerId: ProviderId }): ReactElement {
	const { database } = useClient();
	const navigation = useNavigation();
	const selectProvider = useSelectProvider();
	const { name } = useProviderStatus(providerId);

	const startChat = useFocusedCallback(() => {
		selectProvider(providerId);
		const routeNames = navigation.getState()?.routes.map((route) => route.name) ?? [];
		const screenCount = routeNames
			.reverse()
			.findIndex((routeName) => CONVERSATION_ROUTE_NAMES.includes(routeName));
		if (screenCount > 0) {
			router.dismiss(screenCount);
			return;
		}
		router.dismissTo("/");
		openChat(getNewConversationId(database));
	});

	return (
		<Button
			label={`Chat with ${providerId === "onDevice" ? "this model" : name}`}
			size="large"
			onPress={startChat}
		/>
	);
}
