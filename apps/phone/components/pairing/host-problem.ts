import type { ChatErrorCode } from "@amble/core/chat/chat-error";
import { describeChatError, type ErrorDescription } from "@amble/core/chat/error-descriptions";
import type { HostStatus } from "@amble/core/connection/events";
import type { HostConnectionState } from "@amble/core/connection/host-connection";
import { RUNNER_NAMES } from "@amble/core/providers/provider-ids";

const ERROR_CODES: Partial<Record<HostStatus["runnerStatus"], ChatErrorCode>> = {
	unavailable: "runner_unavailable",
	unauthorized: "runner_auth",
	noModel: "runner_no_model",
};

/** Describes why the host cannot answer a request. Returns undefined if no problem is known. */
export function describeHostProblem(
	connection: HostConnectionState,
	hostName: string,
): ErrorDescription | undefined {
	if (connection.status === "unreachable") return describeChatError("host_unreachable", { hostName });
	if (connection.status !== "connected") return undefined;
	const { runner, runnerStatus } = connection.hostStatus;
	const errorCode = ERROR_CODES[runnerStatus];
	return errorCode && describeChatError(errorCode, { hostName, runnerName: RUNNER_NAMES[runner] });
}
