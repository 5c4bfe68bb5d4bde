import {
	type ConversationView,
	type ConversationViewState,
	openConversationView,
} from "@amble/core/conversations/conversation-view";
import { createObservable } from "@amble/core/utilities/observable";
import { useEffect, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";

const LOADING_STATE = createObservable<ConversationViewState>({ status: "loading" });

export function useConversationView(
	conversationId: string,
	anchorMessageId: string | undefined,
): { view: ConversationView | undefined; state: ConversationViewState } {
	const { database } = useClient();
	const [view, setView] = useState<ConversationView>();

	useEffect(() => {
		const openedView = openConversationView(database, conversationId, anchorMessageId);
		setView(openedView);
		return openedView.close;
	}, [database, conversationId, anchorMessageId]);

	return { view, state: useObservable(view?.state ?? LOADING_STATE) };
}
