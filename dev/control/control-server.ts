import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { DevDesktop } from "../desktop/start-dev-desktop";
import { DESKTOP_COMMANDS, type DesktopCommand, type DesktopStatus } from "./desktop-commands";

interface ControlServer {
	url: string;
	close(): Promise<void>;
}

async function runDesktopCommand(desktop: DevDesktop, command: DesktopCommand): Promise<DesktopStatus> {
	if (command !== "getStatus" && command !== "getPairing") await desktop[command]();
	return {
		port: desktop.port,
		runnerDescription: desktop.runnerDescription,
		isRunnerRunning: desktop.isRunnerRunning(),
		pairing: command === "getPairing" ? desktop.getPairing() : undefined,
	};
}

/** Serves `POST /<command>` on loopback. It reveals pairing codes, so it answers the preview's origin only. */
export async function startControlServer(desktop: DevDesktop, previewPort: number): Promise<ControlServer> {
	const allowedOrigins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];

	async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<ServerResponse> {
		const { origin = "" } = request.headers;
		if (!allowedOrigins.includes(origin)) return response.writeHead(403).end();
		response.setHeader("Access-Control-Allow-Origin", origin);

		const command = DESKTOP_COMMANDS.find((name) => request.url === `/${name}`);
		if (request.method !== "POST" || !command) return response.writeHead(404).end();

		const status = await runDesktopCommand(desktop, command);
		return response.writeHead(200, { "Content-Type": "application/json" }).end(JSON.stringify(status));
	}

	const server = createServer((request, response) => {
		handleRequest(request, response).catch((error) => {
			console.error(error);
			response.writeHead(500).end();
		});
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
