import { type ChildProcess, type StdioOptions, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const PHONE_DIRECTORY = path.join(__dirname, "../apps/phone");

const EXPO_ENVIRONMENT = {
	EXPO_NO_TELEMETRY: "1",
	EXPO_OFFLINE: "1",
	// Without it, `expo start` downloads React Native DevTools and advertises itself over mDNS.
	EXPO_UNSTABLE_HEADLESS: "1",
};

interface ExpoOptions {
	projectDirectory: string;
	environment?: Record<string, string>;
	stdio?: StdioOptions;
}

/** Starts the Expo CLI with its telemetry and its own network requests turned off. */
export function spawnExpo(
	expoArguments: string[],
	{ projectDirectory, environment, stdio = "inherit" }: ExpoOptions,
): ChildProcess {
	return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
		cwd: projectDirectory,
		env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
		stdio,
	});
}

/** Resolves when the command has succeeded. */
export async function runExpo(expoArguments: string[], options: ExpoOptions): Promise<void> {
	const [exitCode, signal] = await once(spawnExpo(expoArguments, options), "exit");
	if (exitCode !== 0) throw new Error(`expo ${expoArguments.join(" ")} exited with ${exitCode ?? signal}`);
}
