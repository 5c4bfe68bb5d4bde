import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { text as readText } from "node:stream/consumers";
import { listenOnLoopback } from "./loopback-server";
import { createLmStudioRoutes } from "./runner/lm-studio-routes";
import {
	createModelSimulator,
	type FakeRunnerSettings,
	type ModelSimulator,
	sendJson,
} from "./runner/model-simulator";
import { createOllamaRoutes } from "./runner/ollama-routes";

export interface FakeRunner
	extends Pick<ModelSimulator, "configure" | "chatRequests" | "loadRequests" | "loadedModels"> {
	url: string;
	/** Listens at `url` again after `stop`. */
	start(): Promise<void>;
	stop(): Promise<void>;
}

/** Serves the APIs of both Ollama and LM Studio on a free loopback port. */
export async function startFakeRunner(settings: Partial<FakeRunnerSettings> = {}): Promise<FakeRunner> {
	const simulator = createModelSimulator(settings);

	async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
		const body = JSON.parse((await readText(request)) || "{}");
		const { token } = simulator.settings;
		if (token && request.headers.authorization !== `Bearer ${token}`) {
			return sendJson(response, { error: { code: "invalid_api_key", message: "Invalid API token" } }, 401);
		}
		const routeName = `${request.method} ${request.url}`;
		const route = createOllamaRoutes(simulator)[routeName] ?? createLmStudioRoutes(simulator)[routeName];
		// LM Studio answers an unknown path with status 200.
		if (!route) return sendJson(response, { error: `Unexpected endpoint or method. (${routeName})` });
		await route(response, body);
	}

	const server = createServer((request, response) => {
		handleRequest(request, response).catch(() => response.destroy());
	});
	let listener = await listenOnLoopback(server);
	const { configure, chatRequests, loadRequests, loadedModels } = simulator;
	return {
		url: `http://127.0.0.1:${listener.port}`,
		configure,
		chatRequests,
		loadRequests,
		loadedModels,
		async start() {
			if (!server.listening) listener = await listenOnLoopback(server, listener.port);
		},
		async stop() {
			await listener.close();
			loadedModels.clear();
		},
	};
}
