import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

const START_SCRIPT = path.join(__dirname, "../../../dev/start.ts");

/** Runs what `npm run dev` runs, on free ports. Resolves when it prints its URL. */
export async function startDevServer(dataDirectory: string) {
	const flags = [
		"--port=0",
		"--host-port=0",
		"--fake-runner",
		"--headless",
		`--data-directory=${dataDirectory}`,
	];
	const child = spawn(process.execPath, ["--import", "tsx", START_SCRIPT, ...flags], {
		stdio: ["ignore", "pipe", "inherit"],
	});
	const exit = once(child, "exit");
	const url = await new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			const match = /http:\/\/localhost:\d+/.exec(line);
			if (match) resolve(match[0]);
		});
		exit.then(([exitCode]) => reject(new Error(`dev/start.ts exited with code ${exitCode}`)), reject);
	});

	async function close() {
		child.kill("SIGINT");
		await exit;
	}
	return { url, close };
}
