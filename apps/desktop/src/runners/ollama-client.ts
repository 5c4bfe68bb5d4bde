import { ChatError } from "@amble/core/chat/chat-error";
import { alternateRoles } from "@amble/core/chat/context";
import type { ReplyChunk } from "@amble/core/providers/chat-provider";
import { Ollama } from "ollama/browser";
import { z } from "zod";
import {
	CONTEXT_WINDOW_TOKEN_COUNT,
	type RunnerClient,
	type RunnerEndpoint,
	type RunnerRequest,
} from "./runner-client";
import { classifyRunnerFailure, createRunnerFetch } from "./runner-http";

const KEEP_ALIVE_DURATION = "30m";
/** Chinese or Japanese text has up to four times its estimated tokens, so a refused context doubles the window. */
const MAX_WINDOW_TOKEN_COUNT = 4 * CONTEXT_WINDOW_TOKEN_COUNT;
/** A reset connection, and a stream that ends before its last line. Any other error comes from the server. */
const INTERRUPTION_PATTERN = /^TypeError|Did not receive done/;

const listedModelSchema = z.object({
	name: z.string(),
	digest: z.string(),
	remote_host: z.string().optional(),
	/** Listed from Ollama 0.30 on. */
	capabilities: z.array(z.string()).optional(),
});

/** From 0.18 on, the suffix `:local` makes Ollama refuse to forward a request to its cloud. */
function isLocalSuffixSupported(version: string): boolean {
	const [major = 0, minor = 0] = version.split(".").map(Number);
	return major > 0 || minor >= 18;
}

function toChatError(error: unknown): ChatError {
	if (error instanceof ChatError) return error;
	if (INTERRUPTION_PATTERN.test(String(error))) return new ChatError("stream_interrupted");
	return new ChatError(classifyRunnerFailure({ statusCode: 200, body: String(error) }));
}

export function createOllamaClient(endpoint: RunnerEndpoint): RunnerClient {
	const capabilitiesByDigest = new Map<string, string[]>();
	const windowTokenCountsByModel = new Map<string, number>();
	let modelSuffix = ":local";

	/** One instance for each request, because the library's own abort works only after the response headers. */
	function createApi(signal: AbortSignal): Ollama {
		return new Ollama({ host: endpoint.baseUrl, fetch: createRunnerFetch(endpoint, signal) });
	}

	async function fetchCapabilities(api: Ollama, model: z.infer<typeof listedModelSchema>): Promise<string[]> {
		const knownCapabilities = model.capabilities ?? capabilitiesByDigest.get(model.digest);
		if (knownCapabilities) return knownCapabilities;
		// One damaged model must not hide the others.
		const details = await api.show({ model: model.name }).catch(() => undefined);
		if (!details) return [];
		const capabilities = details.capabilities ?? ["completion"];
		capabilitiesByDigest.set(model.digest, capabilities);
		return capabilities;
	}

	function getWindowTokenCount(model: string): number {
		return windowTokenCountsByModel.get(model) ?? CONTEXT_WINDOW_TOKEN_COUNT;
	}

	async function* streamReply(runnerRequest: RunnerRequest): AsyncGenerator<ReplyChunk> {
		const { model, context, signal, maxTokenCount } = runnerRequest;
		const windowTokenCount = getWindowTokenCount(model);
		const messages = [{ role: "system", text: context.system }, ...alternateRoles(context.messages)];
		const request = {
			model: model + modelSuffix,
			messages: messages.map(({ role, text }) => ({ role, content: text })),
			stream: true,
			// Reasoning is never shown, so it would only delay the answer. gpt-oss cannot turn it off.
			think: model.includes("gpt-oss") ? "low" : false,
			// By default, Ollama silently drops the oldest messages of an overlong context.
			truncate: false,
			keep_alive: KEEP_ALIVE_DURATION,
			options: { num_ctx: windowTokenCount, num_predict: maxTokenCount },
		} as const;
		try {
			for await (const { message } of await createApi(signal).chat(request)) {
				if (message.thinking) yield { type: "reasoning", text: message.thinking };
				if (message.content) yield { type: "text", text: message.content };
			}
		} catch (error) {
			const chatError = toChatError(error);
			if (chatError.code !== "context_too_long" || windowTokenCount >= MAX_WINDOW_TOKEN_COUNT)
				throw chatError;
			windowTokenCountsByModel.set(model, 2 * windowTokenCount);
			yield* streamReply(runnerRequest);
		}
	}

	return {
		async listModels(signal) {
			const api = createApi(signal);
			modelSuffix = isLocalSuffixSupported((await api.version()).version) ? ":local" : "";
			const chatModels: string[] = [];
			for (const model of z.array(listedModelSchema).parse((await api.list()).models)) {
				if (model.remote_host) continue;
				if ((await fetchCapabilities(api, model)).includes("completion")) chatModels.push(model.name);
			}
			if (signal.aborted) throw new ChatError("runner_unavailable");
			return chatModels;
		},
		async loadModel(model, signal) {
			await createApi(signal).chat({
				model: model + modelSuffix,
				messages: [],
				keep_alive: KEEP_ALIVE_DURATION,
				options: { num_ctx: getWindowTokenCount(model) },
			});
		},
		streamReply,
	};
}
