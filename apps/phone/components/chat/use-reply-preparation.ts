import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useSetting } from "../../hooks/use-store";

const PREPARATION_DEBOUNCE_MS = 300;

/** Asks the desktop to evaluate the next context whenever the chat is idle and its runner is ready. */
export function useReplyPreparation(conversationId: string, isStreaming: boolean): void {
	const { chat, hostConnection } = useClient();
	const connection = useObservable(hostConnection.state);
	const isFocused = useIsFocused();
	const isHostCurrent = useSetting("currentProviderId") === "desktopHost";
	const { model } = useProviderStatus("desktopHost");
	const isRunnerReady = connection.status === "connected" && connection.hostStatus.runnerStatus === "ready";
	const modelToPrepare = isFocused && isHostCurrent && isRunnerReady && !isStreaming ? model : undefined;

	useEffect(() => {
		if (modelToPrepare === undefined) return;
		const timer = setTimeout(() => chat.prepareReply(conversationId), PREPARATION_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [chat, conversationId, modelToPrepare]);

	// On unmount and not on blur: Walk & Talk opens above the chat and sends its own preparation.
	useEffect(() => {
		return () => chat.cancelPreparation();
	}, [chat]);
}
