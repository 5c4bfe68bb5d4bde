import type { DisplayedMessage } from "@amble/core/chat/drafts";
import { describeChatError, type ErrorDescription } from "@amble/core/chat/error-descriptions";
import { getProviderKind, getProviderName } from "@amble/core/providers/provider-ids";
import { NO_NOTICE } from "../structs";

/** Names who wrote a reply. The desktop's own replies need only the model. */
export function getMessageCaption({ providerId, model, status }: DisplayedMessage): string {
	const providerKind = getProviderKind(providerId);
	const parts = [
		status === "stopped" ? "Stopped" : "",
		providerKind === "desktopHost" ? "" : getProviderName(providerId),
		providerKind === "onDevice" ? "" : model,
	];
	return parts.filter(Boolean).join(" · ");
}

/** Returns an empty string for a message that has not failed. */
export function getMessageErrorCode({ status, errorCode }: DisplayedMessage): string {
	if (status === "interrupted") return "stream_interrupted";
	return status === "error" ? errorCode || "unknown_error" : "";
}

export function describeDesktopError(code: string, runnerName: string, providerId: string): ErrorDescription {
	if (code === "") return NO_NOTICE;
	return describeChatError(code, {
		runnerName,
		hostName: "this computer",
		providerName: getProviderName(providerId),
	});
}
