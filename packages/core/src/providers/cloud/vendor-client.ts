import { ChatError } from "../../chat/chat-error";
import type { ChatContext } from "../../chat/context";
import type { CloudVendor } from "../provider-ids";
import { type ClassifyFailure, streamLanguageModel } from "../stream-language-model";
import { classifyVendorFailure } from "./classify-vendor-failure";
import type { CloudProvider } from "./cloud-provider";
import type { FetchJson, VendorAdapter } from "./vendor-adapter";
import { anthropicAdapter } from "./vendors/anthropic";
import { geminiAdapter } from "./vendors/gemini";
import { mistralAdapter } from "./vendors/mistral";
import { openaiAdapter } from "./vendors/openai";
import { xaiAdapter } from "./vendors/xai";

const VENDOR_ADAPTERS: Record<CloudVendor, VendorAdapter> = {
	openai: openaiAdapter,
	anthropic: anthropicAdapter,
	gemini: geminiAdapter,
	mistral: mistralAdapter,
	xai: xaiAdapter,
};

const REQUEST_TIMEOUT_MS = 30_000;
const KEY_TEST_CONTEXT: ChatContext = { system: "", messages: [{ role: "user", text: "Hi" }] };
/** The lowest limit that OpenAI accepts. */
const KEY_TEST_OUTPUT_TOKEN_COUNT = 16;

export type VendorClient = Omit<CloudProvider, "defaultModel">;

/** The `fetch` of Expo has no timeout, and ends a request only when its signal is aborted. */
async function runWithTimeout<Result>(
	sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
	const abortController = new AbortController();
	const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
	try {
		return await sendRequest(abortController.signal);
	} catch (error) {
		const isClassified = error instanceof ChatError && !abortController.signal.aborted;
		throw isClassified ? error : new ChatError("network_failed");
	} finally {
		clearTimeout(timer);
		abortController.abort();
	}
}

/** By default, the `fetch` of Expo stores cookies and can write a response to an unencrypted disk cache. */
function disableCookiesAndCache(fetch: typeof globalThis.fetch): typeof globalThis.fetch {
	return (url, init) => {
		const headers = new Headers(init?.headers);
		headers.set("cache-control", "no-store");
		return fetch(url, { ...init, headers, credentials: "omit" });
	};
}

export function createVendorClient(vendor: CloudVendor, baseFetch: typeof globalThis.fetch): VendorClient {
	const adapter = VENDOR_ADAPTERS[vendor];
	const fetch = disableCookiesAndCache(baseFetch);
	const classifyFailure: ClassifyFailure = (failure) => classifyVendorFailure(failure, adapter.errorPatterns);

	function createFetchJson(signal: AbortSignal): FetchJson {
		return async (url, headers, schema) => {
			const response = await fetch(url, { headers, signal });
			if (!response.ok) {
				throw new ChatError(classifyFailure({ statusCode: response.status, body: await response.text() }));
			}
			const result = schema.safeParse(await response.json());
			if (!result.success) throw new ChatError("vendor_unavailable");
			return result.data;
		};
	}

	async function sendTestPrompt(apiKey: string, model: string, signal: AbortSignal): Promise<void> {
		const settings = {
			...adapter.createModelSettings(model, apiKey, fetch),
			maxOutputTokens: KEY_TEST_OUTPUT_TOKEN_COUNT,
		};
		for await (const _chunk of streamLanguageModel(
			settings,
			{ context: KEY_TEST_CONTEXT, signal },
			classifyFailure,
		)) {
			// Only completion matters: a reasoning model can reach the token limit before any text.
		}
	}

	return {
		streamReply: (apiKey, request) =>
			streamLanguageModel(
				adapter.createModelSettings(request.model, apiKey, fetch),
				request,
				classifyFailure,
			),
		testKey: (apiKey, model) => runWithTimeout((signal) => sendTestPrompt(apiKey, model, signal)),
		async listModels(apiKey) {
			const modelIds = await runWithTimeout((signal) => adapter.listModels(apiKey, createFetchJson(signal)));
			return [...new Set(modelIds)].sort();
		},
	};
}
