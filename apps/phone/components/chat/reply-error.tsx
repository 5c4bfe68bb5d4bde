import type { ChatErrorCode } from "@amble/core/chat/chat-error";
import type { DisplayedMessage } from "@amble/core/chat/drafts";
import { isProviderId } from "@amble/core/providers/provider-ids";
import { router } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useHostPairing } from "../../hooks/use-store";
import { getProviderRoute } from "../providers/provider-routes";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { describeReplyError } from "./describe-reply-error";

/** Errors that the provider's own screen can resolve, with the label of the button that leads there. */
const SETUP_LABELS: ReadonlyMap<string, string> = new Map<ChatErrorCode, string>([
	["host_not_paired", "Pair again"],
	["key_missing", "Add key"],
	["key_refused", "Check key"],
	["model_not_found", "Choose model"],
	["context_too_long", "Choose model"],
	["runner_failed", "Choose model"],
	["on_device_disabled", "Show me how"],
	["on_device_not_ready", "Check model"],
]);

interface ReplyErrorProps {
	/** A reply with the status `error` or `interrupted`. */
	reply: DisplayedMessage;
	onRetry: () => void;
	onSwitchProvider: () => void;
}

export function ReplyError({ reply, onRetry, onSwitchProvider }: ReplyErrorProps): ReactElement {
	const { status, providerId, errorCode = "unknown_error" } = reply;
	const hostPairing = useHostPairing();
	const client = useClient();
	// The description names the runner once the host has connected.
	useObservable(client.hostConnection.state);
	const retryButton = <Button label="Retry" icon={RotateCw} size="small" onPress={onRetry} />;

	if (status === "interrupted") {
		const detail =
			providerId === "desktopHost" && hostPairing
				? "Your desktop may still finish it. It will appear here once you’re back in sync."
				: "Amble closed before it was finished.";
		return (
			<Notice tone="warning" title="The reply was interrupted" detail={detail}>
				{retryButton}
			</Notice>
		);
	}

	const setupLabel = SETUP_LABELS.get(errorCode);
	const description = describeReplyError(client, errorCode, providerId);

	return (
		<Notice tone="error" code={errorCode} {...description}>
			{retryButton}
			{setupLabel && isProviderId(providerId) ? (
				<Button
					label={setupLabel}
					variant="raised"
					size="small"
					onPress={() => router.navigate(getProviderRoute(providerId, hostPairing !== undefined))}
				/>
			) : (
				<Button label="Switch provider" variant="raised" size="small" onPress={onSwitchProvider} />
			)}
		</Notice>
	);
}
