import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

export type Environment = Record<string, string | undefined>;

export async function runProgram(program: string, parameters: string[], env: Environment) {
	return (await promisify(execFile)(program, parameters, { env, timeout: 30_000 })).stdout.trim();
}

/** Starts `program` in its own process group, so that `stopProcess` also ends its children. */
export function startProcess(program: string, parameters: string[], env: Environment) {
	return spawn(program, parameters, { env, detached: true, stdio: ["ignore", "pipe", "pipe"] });
}

export function hasExited(child: ChildProcess) {
	return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess) {
	if (child.pid === undefined || hasExited(child)) return;
	process.kill(-child.pid, "SIGTERM");
	await once(child, "exit");
}

export function readFirstLine(child: ReturnType<typeof startProcess>) {
	return new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).once("line", resolve);
		child.stderr.resume();
		child.once("error", reject);
		child.once("exit", (exitCode) => reject(new Error(`${child.spawnfile} exited with code ${exitCode}`)));
	});
}
