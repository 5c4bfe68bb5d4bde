import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { listenOnLoopback } from "../fakes/loopback-server";
import { waitUntil } from "../support/wait-until";
import { type TestModelOptions, writeTestModel } from "./test-model";

export interface OllamaServer {
	url: string;
	/** Ollama lists the model as `<name>:latest`. */
	createModel(name: string, options?: TestModelOptions): Promise<void>;
	stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
	const { port, close } = await listenOnLoopback(createServer());
	await close();
	return port;
}

/** Starts the `ollama` on PATH on a loopback port, with no models and a temporary home directory. */
export async function startOllamaServer(): Promise<OllamaServer> {
	const directory = await mkdtemp(join(tmpdir(), "amble-ollama-"));
	const url = `http://127.0.0.1:${await findFreePort()}`;
	const env = {
		...process.env,
		HOME: directory,
		OLLAMA_HOST: url,
		OLLAMA_MODELS: join(directory, "models"),
		OLLAMA_NO_CLOUD: "1",
	};
	const serverProcess = spawn("ollama", ["serve"], { env, stdio: "ignore" });
	const closing = new Promise((resolve) => serverProcess.on("close", resolve));

	async function stop(): Promise<void> {
		serverProcess.kill();
		await closing;
		await rm(directory, { recursive: true, force: true });
	}

	try {
		await once(serverProcess, "spawn");
		await waitUntil(() => fetch(`${url}/api/version`).catch(() => undefined));
	} catch (cause) {
		await stop();
		throw new Error("`ollama serve` did not start; PATH must include the ollama executable", { cause });
	}

	return {
		url,
		async createModel(name, options = {}) {
			const modelfilePath = await writeTestModel(join(directory, "sources", name), options);
			await promisify(execFile)("ollama", ["create", name, "-f", modelfilePath], { env });
		},
		stop,
	};
}
