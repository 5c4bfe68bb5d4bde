import type { ServerResponse } from "node:http";
import {
	type ModelSimulator,
	type StreamFormat,
	sendJson,
	toChatContext,
	type WireMessage,
} from "./model-simulator";

interface LmStudioBody {
	model: string;
	messages: WireMessage[];
	instance_id: string;
	max_tokens?: number;
	context_length?: number;
}

type LmStudioRoutes = Record<string, (response: ServerResponse, body: LmStudioBody) => void | Promise<void>>;

function formatEvent(value: object): string {
	return `data: ${JSON.stringify(value)}\n\n`;
}

const EVENT_STREAM_FORMAT: StreamFormat = {
	contentType: "text/event-stream",
	formatChunk: ({ type, text }) =>
		formatEvent({
			choices: [{ index: 0, delta: { [type === "text" ? "content" : "reasoning_content"]: text } }],
		}),
	formatEnd: (reason) =>
		`${formatEvent({ choices: [{ index: 0, delta: {}, finish_reason: reason }] })}data: [DONE]\n\n`,
	formatError: (message) => formatEvent({ error: { message } }),
};

/** The routes that LM Studio has from 0.4 on. */
function createNativeRoutes({ settings, loadedModels, serveLoad }: ModelSimulator): LmStudioRoutes {
	return {
		"GET /api/v1/models"(response) {
			const models = settings.models.map(({ name, kind }) => ({
				key: name,
				type: kind === "embedding" ? "embedding" : "llm",
				max_context_length: 131_072,
				loaded_instances: loadedModels.has(name) ? [{ id: name }] : [],
			}));
			sendJson(response, { models });
		},
		async "POST /api/v1/models/load"(response, { model, context_length }) {
			await serveLoad({ model, contextTokenCount: context_length }, response);
			sendJson(response, { type: "llm", instance_id: model, status: "loaded" });
		},
		"POST /api/v1/models/unload"(response, { instance_id }) {
			loadedModels.delete(instance_id);
			sendJson(response, { instance_id });
		},
	};
}

export function createLmStudioRoutes(simulator: ModelSimulator): LmStudioRoutes {
	const { models, isOldVersion } = simulator.settings;
	return {
		...(isOldVersion ? {} : createNativeRoutes(simulator)),
		"GET /api/v0/models": (response) =>
			sendJson(response, {
				data: models.map(({ name, kind }) => ({
					id: name,
					type: kind === "embedding" ? "embeddings" : "llm",
				})),
			}),
		"POST /v1/chat/completions"(response, { model, messages, max_tokens }) {
			if (!models.some(({ name, kind }) => name === model && kind === "chat")) {
				return sendJson(response, { error: { message: "No models loaded. Please load a model." } }, 400);
			}
			const request = {
				model,
				context: toChatContext(messages),
				contextTokenCount: undefined,
				maxTokenCount: max_tokens,
			};
			return simulator.serveChat(request, response, EVENT_STREAM_FORMAT);
		},
	};
}
