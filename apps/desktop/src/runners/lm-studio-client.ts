import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { getChatErrorCode } from "@amble/core/chat/chat-error";
import { streamLanguageModel } from "@amble/core/providers/stream-language-model";
import { z } from "zod";
import { CONTEXT_WINDOW_TOKEN_COUNT, type RunnerClient, type RunnerEndpoint } from "./runner-client";
import { classifyRunnerFailure, createRunnerFetch } from "./runner-http";

const nativeModelSchema = z.object({
	key: z.string(),
	type: z.string(),
	max_context_length: z.number().default(CONTEXT_WINDOW_TOKEN_COUNT),
	loaded_instances: z.array(z.unknown()).default([]),
});
const nativeListSchema = z.object({ models: z.array(nativeModelSchema) });
const compatibleListSchema = z.object({
	data: z.array(z.object({ id: z.string(), type: z.string().optional() })),
});
const loadResponseSchema = z.object({ instance_id: z.string() });

export function createLmStudioClient(endpoint: RunnerEndpoint): RunnerClient {
	const { baseUrl, token, fetch } = endpoint;
	const provider = createOpenAICompatible({
		name: "lmstudio",
		baseURL: `${baseUrl}/v1`,
		apiKey: token,
		fetch,
	});
	let ownInstanceId: string | undefined;

	async function requestJson(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
		const init = body && { method: "POST", body: JSON.stringify(body) };
		return (await createRunnerFetch(endpoint, signal)(baseUrl + path, init)).json();
	}

	/** A server that lacks `path` answers with status 404, or with status 200 and an error body. */
	function requestOptionalJson(path: string, signal: AbortSignal): Promise<unknown> {
		return requestJson(path, signal).catch((error) => {
			if (getChatErrorCode(error) === "runner_auth") throw error;
		});
	}

	/** Returns undefined before LM Studio 0.4. */
	async function listNativeModels(
		signal: AbortSignal,
	): Promise<z.infer<typeof nativeModelSchema>[] | undefined> {
		return nativeListSchema.safeParse(await requestOptionalJson("/api/v1/models", signal)).data?.models;
	}

	/** LM Studio never evicts a model that was loaded explicitly. The user may have unloaded it already. */
	async function unloadOwnInstance(signal: AbortSignal): Promise<void> {
		if (ownInstanceId === undefined) return;
		await requestJson("/api/v1/models/unload", signal, { instance_id: ownInstanceId }).catch(() => undefined);
		ownInstanceId = undefined;
	}

	return {
		async listModels(signal) {
			const nativeModels = await listNativeModels(signal);
			if (nativeModels) return nativeModels.filter(({ type }) => type === "llm").map(({ key }) => key);
			const { data } =
				compatibleListSchema.safeParse(await requestOptionalJson("/api/v0/models", signal)).data ??
				compatibleListSchema.parse(await requestJson("/v1/models", signal));
			return data.filter(({ type }) => type !== "embeddings").map(({ id }) => id);
		},
		async loadModel(model, signal) {
			const nativeModel = (await listNativeModels(signal))?.find(({ key }) => key === model);
			if (!nativeModel) {
				const messages = [{ role: "user", content: "." }];
				await requestJson("/v1/chat/completions", signal, { model, messages, max_tokens: 1 });
			} else if (nativeModel.loaded_instances.length === 0) {
				await unloadOwnInstance(signal);
				// A chat request would load the model too, but cannot set its context length.
				const body = {
					model,
					context_length: Math.min(CONTEXT_WINDOW_TOKEN_COUNT, nativeModel.max_context_length),
				};
				ownInstanceId = loadResponseSchema.parse(
					await requestJson("/api/v1/models/load", signal, body),
				).instance_id;
			}
		},
		unloadModel: unloadOwnInstance,
		streamReply: (request) =>
			streamLanguageModel(
				{ model: provider.chatModel(request.model), maxOutputTokens: request.maxTokenCount },
				request,
				classifyRunnerFailure,
			),
	};
}
