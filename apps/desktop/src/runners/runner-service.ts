import type { RunnerKind } from "@amble/core/providers/provider-ids";
import type { Observable } from "@amble/core/utilities/observable";
import type { RunnerState } from "./runner-state";

/** The setters apply to the selected runner, and reject if the write fails. */
export interface RunnerService {
	/** Polled, and published only when it has changed. */
	state: Observable<RunnerState>;
	selectRunner(runner: RunnerKind): Promise<void>;
	/** Takes a URL as people type it. A blank `input` restores the runner's default URL. */
	setBaseUrl(input: string): Promise<"saved" | "invalid">;
	/** A blank `input` removes the token. */
	setToken(input: string): Promise<"saved" | "invalid">;
	setDefaultModel(model: string): Promise<void>;
	/** Checks the runner now, and resolves when `state` holds the result. */
	refreshStatus(): Promise<void>;
}
