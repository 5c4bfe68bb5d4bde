import type { HostStatus } from "@amble/core/connection/events";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { publishIfChanged } from "../publish-if-changed";
import type { RunnerState } from "../runners/runner-state";
import type { ServerState } from "./server-state";

/** What a phone learns about the host. It never includes the runner's URL or token. */
export function createHostStatus(
	hostName: string,
	serverState: Observable<ServerState>,
	runnerState: Observable<RunnerState>,
): Observable<HostStatus> {
	function getHostStatus(): HostStatus {
		const server = serverState.getValue();
		const addresses = server.status === "listening" ? server.addresses.map(({ address }) => address) : [];
		const { runner, status, models, defaultModel } = runnerState.getValue();
		return { hostName, addresses, runner, runnerStatus: status, models, defaultModel };
	}

	const hostStatus = createObservable(getHostStatus());
	for (const source of [serverState, runnerState])
		source.subscribe(() => publishIfChanged(hostStatus, getHostStatus()));
	return hostStatus;
}
