import { describeChatError, type ErrorDescription } from "@amble/core/chat/error-descriptions";
import { getHostPairing } from "@amble/core/connection/host-pairing";
import type { PhoneClient } from "@amble/core/phone-client";
import { getProviderName, RUNNER_NAMES } from "@amble/core/providers/provider-ids";

/** Describes `errorCode` with the names of the provider, the paired desktop and its runner. */
export function describeReplyError(
	{ database, hostConnection }: PhoneClient,
	errorCode: string,
	providerId: string = database.store.getValue("currentProviderId"),
): ErrorDescription {
	const connection = hostConnection.state.getValue();
	return describeChatError(errorCode, {
		providerName: getProviderName(providerId) || undefined,
		hostName: getHostPairing(database.store)?.hostName || undefined,
		runnerName: connection.status === "connected" ? RUNNER_NAMES[connection.hostStatus.runner] : undefined,
	});
}
