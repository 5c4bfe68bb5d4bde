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

/** Only a listed model is ever requested, because Ollama forwards some other names to its cloud. */
export function findListedModel({ models, defaultModel }: RunnerState, model: string): string | undefined {
	const name = (model || defaultModel).toLowerCase();
	return models.find((listedModel) => [name, `${name}:latest`].includes(listedModel.toLowerCase()));
}
