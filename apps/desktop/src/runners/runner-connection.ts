import { getChatErrorCode } from "@amble/core/chat/chat-error";
import { MAX_MODEL_NAME_LENGTH } from "@amble/core/limits";
import type { RunnerKind } from "@amble/core/providers/provider-ids";
import type { Database } from "@amble/core/store/database";
import { addModelPreload } from "./model-preload";
import { createOllamaClient } from "./ollama-client";
import type { RunnerClient, RunnerEndpoint } from "./runner-client";
import { getRunnerConfig, readRunnerToken } from "./runner-config";
import type { RunnerState } from "./runner-state";

const REQUEST_TIMEOUT_MS = 5_000;

export type RunnerHealth = Pick<RunnerState, "status" | "models">;

/** A client for one runner, URL and token. */
export interface RunnerConnection {
	checkHealth(): Promise<RunnerHealth>;
	streamReply: RunnerClient["streamReply"];
	/** Aborts any model load, and unloads a model that would otherwise stay in memory. */
	close(): Promise<void>;
}

async function createRunnerClient(runner: RunnerKind, endpoint: RunnerEndpoint): Promise<RunnerClient> {
	if (runner === "primary") return createOllamaClient(endpoint);
	// The AI SDK is slow to load, and only this runner needs it.
	const { createLmStudioClient } = await import("./lm-studio-client");
	return createLmStudioClient(endpoint);
}

/** Uses the stored configuration of the selected runner. */
export async function openRunnerConnection(
	database: Database,
	fetch: RunnerEndpoint["fetch"],
): Promise<RunnerConnection> {
	const { runner, baseUrl } = getRunnerConfig(database.store);
	const client = await createRunnerClient(runner, { baseUrl, token: await readRunnerToken(database), fetch });
	const loadAbortController = new AbortController();
	return {
		async checkHealth() {
			try {
				const listedModels = await client.listModels(AbortSignal.timeout(REQUEST_TIMEOUT_MS));
				const models = listedModels.filter((model) => model.length <= MAX_MODEL_NAME_LENGTH);
				return { status: models.length > 0 ? "ready" : "noModel", models };
			} catch (error) {
				return {
					status: getChatErrorCode(error) === "runner_auth" ? "unauthorized" : "unavailable",
					models: [],
				};
			}
		},
		streamReply: addModelPreload(client, loadAbortController.signal, database.getNowMs),
		async close() {
			loadAbortController.abort();
			await client.unloadModel?.(AbortSignal.timeout(REQUEST_TIMEOUT_MS));
		},
	};
}
