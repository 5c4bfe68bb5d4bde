import type { ServerResponse } from "node:http";
import {
	type ModelSimulator,
	type StreamFormat,
	sendJson,
	toChatContext,
	type WireMessage,
} from "./model-simulator";

const DEFAULT_CONTEXT_TOKEN_COUNT = 4_096;
const CHARACTERS_PER_TOKEN = 4;

interface OllamaBody {
	model: string;
	messages: WireMessage[];
	truncate?: boolean;
	options?: { num_ctx?: number; num_predict?: number };
}

type OllamaRoutes = Record<string, (response: ServerResponse, body: OllamaBody) => void | Promise<void>>;

function formatLine(value: object): string {
	return `${JSON.stringify(value)}\n`;
}

const NDJSON_FORMAT: StreamFormat = {
	contentType: "application/x-ndjson",
	formatChunk: ({ type, text }) =>
		formatLine({
			message: { role: "assistant", content: "", [type === "text" ? "content" : "thinking"]: text },
			done: false,
		}),
	formatEnd: (reason) =>
		formatLine({ message: { role: "assistant", content: "" }, done: true, done_reason: reason }),
	formatError: (error) => formatLine({ error }),
};

export function createOllamaRoutes(simulator: ModelSimulator): OllamaRoutes {
	const { settings } = simulator;

	async function serveChat(response: ServerResponse, body: OllamaBody): Promise<void> {
		const model = settings.isOldVersion ? body.model : body.model.replace(/:local$/, "");
		const kind = settings.models.find(({ name }) => name === model)?.kind;
		if (kind === "embedding") return sendJson(response, { error: `"${model}" does not support chat` }, 400);
		if (!kind) return sendJson(response, { error: `model '${model}' not found` }, 404);

		const contextTokenCount = body.options?.num_ctx;
		if (body.messages.length === 0) {
			await simulator.serveLoad({ model, contextTokenCount }, response);
			return sendJson(response, {
				message: { role: "assistant", content: "" },
				done: true,
				done_reason: "load",
			});
		}
		const context = toChatContext(body.messages);
		const maxLength = (contextTokenCount ?? DEFAULT_CONTEXT_TOKEN_COUNT) * CHARACTERS_PER_TOKEN;
		while (context.messages.reduce((length, { text }) => length + text.length, 0) > maxLength) {
			if (body.truncate === false)
				return sendJson(response, { error: "the input length exceeds the context length" }, 400);
			context.messages.shift();
		}
		const request = { model, context, contextTokenCount, maxTokenCount: body.options?.num_predict };
		await simulator.serveChat(request, response, NDJSON_FORMAT);
	}

	return {
		"GET /api/version": (response) =>
			sendJson(response, { version: settings.isOldVersion ? "0.17.0" : "0.24.0" }),
		"GET /api/tags"(response) {
			const models = settings.models.map(({ name, kind }) => ({
				name,
				digest: `${name}-${kind}`,
				remote_host: kind === "remote" ? "https://cloud.example" : undefined,
			}));
			sendJson(response, { models });
		},
		"POST /api/show"(response, { model }) {
			const kind = settings.models.find(({ name }) => name === model)?.kind;
			sendJson(response, { capabilities: [kind === "embedding" ? "embedding" : "completion"] });
		},
		"POST /api/chat": serveChat,
	};
}
