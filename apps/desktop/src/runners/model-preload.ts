import type { RunnerClient } from "./runner-client";

/** A runner can unload a model without notice, so an idle model is loaded again before its next request. */
const ASSUMED_RESIDENCY_MS = 5 * 60_000;

/**
 * Returns a `streamReply` that first loads the model with a request of its own, which only `loadSignal` aborts.
 * Ollama abandons a load when the request that started it ends, as a reply does after Stop or a timeout.
 */
export function addModelPreload(
	client: RunnerClient,
	loadSignal: AbortSignal,
	getNowMs: () => number,
): RunnerClient["streamReply"] {
	const runningLoads = new Map<string, Promise<void>>();
	let lastUse: { model: string; atMs: number } | undefined;

	function recordUse(model: string): void {
		lastUse = { model, atMs: getNowMs() };
	}

	function startLoad(model: string): Promise<void> {
		const load = client
			.loadModel(model, loadSignal)
			.then(() => recordUse(model))
			// The chat request that follows reports the error.
			.catch(() => undefined)
			.finally(() => runningLoads.delete(model));
		runningLoads.set(model, load);
		return load;
	}

	return async function* streamReply(request) {
		const { model } = request;
		const isLoaded = lastUse?.model === model && getNowMs() - lastUse.atMs < ASSUMED_RESIDENCY_MS;
		if (!isLoaded) await (runningLoads.get(model) ?? startLoad(model));
		if (request.signal.aborted) return;
		let hasReceivedChunk = false;
		try {
			for await (const chunk of client.streamReply(request)) {
				hasReceivedChunk = true;
				recordUse(model);
				yield chunk;
			}
		} catch (error) {
			// The request may have been waiting for a model that the runner had unloaded.
			if (!hasReceivedChunk) lastUse = undefined;
			throw error;
		}
	};
}
