import { createOllamaClient } from "../../apps/desktop/src/runners/ollama-client";
import { getDefaultRunnerUrl } from "../../apps/desktop/src/runners/runner-url";
import { startFakeRunner } from "../../test/fakes/fake-runner";

const OLLAMA_URL = getDefaultRunnerUrl("primary");
const DETECTION_TIMEOUT_MS = 3_000;

interface DevRunner {
	description: string;
	/** While false, every request to a runner fails as if the runner had stopped. */
	isRunning: boolean;
	fetch: typeof fetch;
	close(): Promise<void>;
}

async function hasOllamaChatModel(): Promise<boolean> {
	const client = createOllamaClient({ baseUrl: OLLAMA_URL, token: undefined, fetch });
	const models = await client.listModels(AbortSignal.timeout(DETECTION_TIMEOUT_MS)).catch(() => []);
	return models.length > 0;
}

/** Uses Ollama if it has a chat model. Otherwise, requests to Ollama's default URL go to the fake runner. */
export async function startDevRunner(forceFakeRunner: boolean): Promise<DevRunner> {
	const shouldUseOllama = !forceFakeRunner && (await hasOllamaChatModel());
	const fakeRunner = shouldUseOllama
		? undefined
		: await startFakeRunner({ firstTokenDelayMs: 300, tokenIntervalMs: 25 });
	const devRunner: DevRunner = {
		description: fakeRunner ? "The fake runner, with the model demo" : `Ollama at ${OLLAMA_URL}`,
		isRunning: true,
		async fetch(url, init) {
			if (!devRunner.isRunning) throw new TypeError("fetch failed");
			return fetch(String(url).replace(OLLAMA_URL, fakeRunner?.url ?? OLLAMA_URL), init);
		},
		close: async () => fakeRunner?.stop(),
	};
	return devRunner;
}
