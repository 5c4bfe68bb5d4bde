import { EventEmitter, once } from "node:events";
import type { ServerResponse } from "node:http";
import type { ChatContext } from "@amble/core/chat/context";
import type { ReplyChunk } from "@amble/core/providers/chat-provider";
import { createDemoReply, splitIntoTokens } from "../demo-replies";

export interface FakeRunnerSettings {
	/** A `remote` model is one that Ollama forwards to its cloud. */
	models: { name: string; kind: "chat" | "embedding" | "remote" }[];
	/** The bearer token that every request must carry. */
	token?: string;
	/** Answers as Ollama 0.17 and LM Studio 0.3 do. */
	isOldVersion: boolean;
	/** Replaces the demo reply. An array gives the exact tokens. */
	reply?: string | string[];
	/** Sent before the reply, in the runner's separate reasoning field. */
	reasoning?: string;
	/** A load is abandoned when the request that started it disconnects. */
	loadDurationMs: number;
	firstTokenDelayMs: number;
	tokenIntervalMs: number;
	/** Each stream waits after this many tokens, until the setting is raised or removed. */
	pauseAfterTokenCount?: number;
	/** Replaces the normal end of each stream. */
	streamFault?: "errorEvent" | "earlyEnd" | "connectionReset";
	/** Replaces the response to each chat request. */
	chatFailure?: { statusCode: number; body: object };
}

interface RecordedLoad {
	model: string;
	contextTokenCount: number | undefined;
	isAborted: boolean;
}

interface RecordedChat extends RecordedLoad {
	context: ChatContext;
	/** 1 for a prefill. */
	maxTokenCount: number | undefined;
}

export interface WireMessage {
	role: "system" | "user" | "assistant";
	content: string;
}

export interface StreamFormat {
	contentType: string;
	formatChunk(chunk: ReplyChunk): string;
	formatEnd(reason: "stop" | "length"): string;
	formatError(message: string): string;
}

/** What the two runners' APIs share. */
export interface ModelSimulator {
	settings: FakeRunnerSettings;
	loadedModels: Set<string>;
	loadRequests: RecordedLoad[];
	chatRequests: RecordedChat[];
	configure(changes: Partial<FakeRunnerSettings>): void;
	serveLoad(request: Omit<RecordedLoad, "isAborted">, response: ServerResponse): Promise<void>;
	serveChat(
		request: Omit<RecordedChat, "isAborted">,
		response: ServerResponse,
		format: StreamFormat,
	): Promise<void>;
}

export function sendJson(response: ServerResponse, body: object, statusCode = 200): void {
	response.writeHead(statusCode, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

export function toChatContext(messages: WireMessage[]): ChatContext {
	return {
		system: messages.find(({ role }) => role === "system")?.content ?? "",
		messages: messages.flatMap(({ role, content }) => (role === "system" ? [] : [{ role, text: content }])),
	};
}

async function waitUnlessClosed(response: ServerResponse, durationMs: number): Promise<void> {
	if (durationMs === 0 || response.destroyed) return;
	await new Promise<void>((resolve) => {
		const timer = setTimeout(endWait, durationMs);
		function endWait(): void {
			clearTimeout(timer);
			response.off("close", endWait);
			resolve();
		}
		response.on("close", endWait);
	});
}

function recordRequest<Request>(
	request: Request,
	response: ServerResponse,
): Request & { isAborted: boolean } {
	const record = { ...request, isAborted: false };
	response.on("close", () => {
		record.isAborted = !response.writableEnded;
	});
	return record;
}

export function createModelSimulator(initialSettings: Partial<FakeRunnerSettings>): ModelSimulator {
	const settings: FakeRunnerSettings = {
		models: [{ name: "demo", kind: "chat" }],
		isOldVersion: false,
		loadDurationMs: 0,
		firstTokenDelayMs: 0,
		tokenIntervalMs: 0,
		...initialSettings,
	};
	const settingsEvents = new EventEmitter().setMaxListeners(0);
	const loadedModels = new Set<string>();
	const loadRequests: RecordedLoad[] = [];
	const chatRequests: RecordedChat[] = [];

	async function loadModel(model: string, response: ServerResponse): Promise<void> {
		if (!loadedModels.has(model)) await waitUnlessClosed(response, settings.loadDurationMs);
		if (!response.destroyed) loadedModels.add(model);
	}

	function createChunks(context: ChatContext): ReplyChunk[] {
		const { reply = createDemoReply(context), reasoning = "" } = settings;
		return [
			...splitIntoTokens(reasoning).map((text) => ({ type: "reasoning" as const, text })),
			...(Array.isArray(reply) ? reply : splitIntoTokens(reply)).map((text) => ({
				type: "text" as const,
				text,
			})),
		];
	}

	async function waitWhilePaused(sentTokenCount: number): Promise<void> {
		while (sentTokenCount >= (settings.pauseAfterTokenCount ?? Number.POSITIVE_INFINITY)) {
			await once(settingsEvents, "change");
		}
	}

	function endStream(response: ServerResponse, format: StreamFormat, reason: "stop" | "length"): void {
		if (settings.streamFault === "connectionReset") response.socket?.destroySoon();
		else if (settings.streamFault === "earlyEnd") response.end();
		else if (settings.streamFault === "errorEvent")
			response.end(format.formatError("model runner has unexpectedly stopped"));
		else response.end(format.formatEnd(reason));
	}

	return {
		settings,
		loadedModels,
		loadRequests,
		chatRequests,
		configure(changes) {
			Object.assign(settings, changes);
			settingsEvents.emit("change");
		},
		serveLoad(request, response) {
			loadRequests.push(recordRequest(request, response));
			return loadModel(request.model, response);
		},
		async serveChat(request, response, format) {
			chatRequests.push(recordRequest(request, response));
			if (settings.chatFailure)
				return sendJson(response, settings.chatFailure.body, settings.chatFailure.statusCode);
			const chunks = createChunks(request.context).slice(0, request.maxTokenCount);
			await loadModel(request.model, response);
			await waitUnlessClosed(response, settings.firstTokenDelayMs);
			response.writeHead(200, { "Content-Type": format.contentType });
			for (const [index, chunk] of chunks.entries()) {
				if (index > 0) await waitUnlessClosed(response, settings.tokenIntervalMs);
				await waitWhilePaused(index);
				if (response.destroyed) return;
				response.write(format.formatChunk(chunk));
			}
			await waitWhilePaused(chunks.length);
			endStream(response, format, chunks.length === request.maxTokenCount ? "length" : "stop");
		},
	};
}
