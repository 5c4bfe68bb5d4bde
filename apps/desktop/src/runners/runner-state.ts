import type { HostStatus } from "@amble/core/connection/events";
import type { RunnerKind } from "@amble/core/providers/provider-ids";

export interface RunnerState {
	runner: RunnerKind;
	baseUrl: string;
	/** Undefined if no token is set. Empty for a token that is too short to reveal a part of. */
	tokenLast4: string | undefined;
	status: HostStatus["runnerStatus"];
	/** The local chat models. */
	models: string[];
	/** The user's choice, or else the first of `models`. Empty if there is neither. */
	defaultModel: string;
}
