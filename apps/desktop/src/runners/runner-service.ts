import { ChatError, type ChatErrorCode } from "@amble/core/chat/chat-error";
import { parseModelName } from "@amble/core/providers/model-name";
import type { RunnerKind } from "@amble/core/providers/provider-ids";
import type { Database } from "@amble/core/store/database";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import { publishIfChanged } from "../publish-if-changed";
import type { RunnerClient, RunnerEndpoint } from "./runner-client";
import { getRunnerConfig, parseRunnerToken, type RunnerChanges, saveRunnerChanges } from "./runner-config";
import { openRunnerConnection, type RunnerHealth } from "./runner-connection";
import { findListedModel, type RunnerState } from "./runner-state";
import { normalizeRunnerUrl } from "./runner-url";

const READY_POLL_INTERVAL_MS = 10_000;
const NOT_READY_POLL_INTERVAL_MS = 2_000;
const UNKNOWN_HEALTH: RunnerHealth = { status: "checking", models: [] };

const MISSING_MODEL_ERROR_CODES: Record<RunnerState["status"], ChatErrorCode> = {
	checking: "runner_unavailable",
	unavailable: "runner_unavailable",
	unauthorized: "runner_auth",
	noModel: "runner_no_model",
	ready: "model_not_found",
};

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
	/** Returns the listed name of `model`, or of the default for an empty `model`. Rejects with a ChatError. */
	resolveModel(model: string): Promise<string>;
	streamReply: RunnerClient["streamReply"];
	close(): Promise<void>;
}

export function startRunnerService(database: Database, fetch: RunnerEndpoint["fetch"]): RunnerService {
	const enqueueChange = createTaskQueue();
	let connection = openRunnerConnection(database, fetch);
	let health = UNKNOWN_HEALTH;
	let pollTimer: ReturnType<typeof setTimeout> | undefined;
	let isClosed = false;
	const state = createObservable(getState());

	function getState(): RunnerState {
		const config = getRunnerConfig(database.store);
		return { ...config, ...health, defaultModel: config.defaultModel || (health.models[0] ?? "") };
	}

	async function refreshStatus(): Promise<void> {
		if (isClosed) return;
		const checkedConnection = connection;
		const checkedHealth = await (await checkedConnection).checkHealth();
		if (isClosed || checkedConnection !== connection) return;
		health = checkedHealth;
		clearTimeout(pollTimer);
		const intervalMs = health.status === "ready" ? READY_POLL_INTERVAL_MS : NOT_READY_POLL_INTERVAL_MS;
		pollTimer = setTimeout(refreshStatus, intervalMs);
		publishIfChanged(state, getState());
	}

	function changeEndpoint(changes: RunnerChanges): Promise<void> {
		return enqueueChange(async () => {
			await saveRunnerChanges(database, changes);
			const { runner, baseUrl } = getRunnerConfig(database.store);
			const hasSameAddress = runner === state.getValue().runner && baseUrl === state.getValue().baseUrl;
			if (hasSameAddress && changes.token === undefined) return;
			void (await connection).close();
			connection = openRunnerConnection(database, fetch);
			health = UNKNOWN_HEALTH;
			publishIfChanged(state, getState());
			void refreshStatus();
		});
	}

	void refreshStatus();

	return {
		state,
		selectRunner: (runner) => changeEndpoint({ runner }),
		async setBaseUrl(input) {
			if (normalizeRunnerUrl(input, state.getValue().runner) === undefined) return "invalid";
			await changeEndpoint({ url: input });
			return "saved";
		},
		async setToken(input) {
			const token = parseRunnerToken(input);
			if (token === undefined) return "invalid";
			await changeEndpoint({ token });
			return "saved";
		},
		async setDefaultModel(model) {
			await enqueueChange(() => saveRunnerChanges(database, { model: parseModelName(model) }));
			publishIfChanged(state, getState());
		},
		refreshStatus,
		async resolveModel(model) {
			if (findListedModel(state.getValue(), model) === undefined) await refreshStatus();
			const listedModel = findListedModel(state.getValue(), model);
			if (listedModel === undefined) throw new ChatError(MISSING_MODEL_ERROR_CODES[health.status]);
			return listedModel;
		},
		async *streamReply(request) {
			try {
				yield* (await connection).streamReply(request);
			} catch (error) {
				if (!request.signal.aborted) void refreshStatus();
				throw error;
			}
		},
		async close() {
			isClosed = true;
			clearTimeout(pollTimer);
			await (await connection).close();
		},
	};
}
