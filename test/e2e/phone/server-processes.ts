import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { DesktopCommand, DesktopStatus } from "../../../dev/control/desktop-commands";

/** Runs a script with a temporary data directory, and resolves with the first URL that it prints. */
async function startServerProcess(scriptPath: string, getArguments: (dataDirectory: string) => string[]) {
	const dataDirectory = await mkdtemp(path.join(tmpdir(), "amble-e2e-"));
	const nodeArguments = ["--import", "tsx", path.join(__dirname, scriptPath), ...getArguments(dataDirectory)];
	const child = spawn(process.execPath, nodeArguments, { stdio: ["ignore", "pipe", "inherit"] });
	const exit = once(child, "exit");
	const url = await new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			const match = /http:\/\/[\w.]+:\d+/.exec(line);
			if (match) resolve(match[0]);
		});
		exit.then(([exitCode]) => reject(new Error(`${scriptPath} exited with code ${exitCode}`)), reject);
	});

	async function close() {
		child.kill("SIGINT");
		await exit;
		await rm(dataDirectory, { recursive: true });
	}
	return { url, close };
}

/** Runs what `npm run dev` runs, on free ports. */
export function startDevServer() {
	return startServerProcess("../../../dev/start.ts", (dataDirectory) => [
		"--port=0",
		"--host-port=0",
		"--fake-runner",
		"--headless",
		`--data-directory=${dataDirectory}`,
	]);
}

export async function startDesktopProcess(previewUrl: string) {
	const server = await startServerProcess("desktop-process-entry.ts", (dataDirectory) => [
		dataDirectory,
		previewUrl,
	]);

	async function sendCommand(command: DesktopCommand): Promise<DesktopStatus> {
		const headers = { Origin: new URL(previewUrl).origin };
		return (await fetch(`${server.url}/${command}`, { method: "POST", headers })).json();
	}

	return {
		port: (await sendCommand("getStatus")).port,
		controlServerUrl: server.url,
		getPairing: async () => (await sendCommand("getPairing")).pairing,
		stopRunner: () => sendCommand("stopRunner"),
		startRunner: () => sendCommand("startRunner"),
		revokeDevices: () => sendCommand("revokeDevices"),
		close: server.close,
	};
}

export type DesktopProcess = Awaited<ReturnType<typeof startDesktopProcess>>;
