import { isIP } from "node:net";
import { homedir } from "node:os";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { parseHostAddress, parsePort } from "@amble/core/connection/host-address";
import { parseModelName } from "@amble/core/providers/model-name";
import type { RunnerKind } from "@amble/core/providers/provider-ids";
import envPaths from "env-paths";
import type { LaunchSettings } from "./desktop-app";
import { parseRunnerToken } from "./runners/runner-config";
import { normalizeRunnerUrl } from "./runners/runner-url";

export const USAGE = `Usage: npm run desktop -- [options]

For this run:
  --headless                  Serve phones without a window
  --data-directory <path>     Where conversations and settings are stored
  --listen-address <address>  The IP address to serve on (0.0.0.0 is all networks)
  --port <port>               The port to serve on (0 picks a free one)

Stored, like the same settings under Host:
  --runner <name>             ollama or lm-studio
  --runner-url <url>          The runner's URL
  --model <name>              The default model
  AMBLE_RUNNER_TOKEN=<token>  The runner's access token (an environment variable)`;

const OPTIONS = {
	help: { type: "boolean", short: "h", default: false },
	headless: { type: "boolean", default: false },
	"data-directory": { type: "string" },
	"listen-address": { type: "string" },
	port: { type: "string" },
	runner: { type: "string" },
	"runner-url": { type: "string" },
	model: { type: "string" },
} as const;

export interface Flags extends LaunchSettings {
	isHelpRequested: boolean;
	isHeadless: boolean;
	dataDirectory: string;
}

function parseDataDirectory(input: string | undefined, environment: Partial<NodeJS.ProcessEnv>): string {
	if (input === undefined) return envPaths("amble", { suffix: "" }).data;
	if (input === "") throw new RangeError('--data-directory must be a path, received ""');
	// npm runs a script in the package's directory, and puts the user's own in INIT_CWD.
	return resolve(environment.INIT_CWD ?? "", input.replace(/^~(?=$|[/\\])/, homedir));
}

function parseListenAddress(input: string): string {
	const { address = "", port } = parseHostAddress(input) ?? {};
	const ipAddress = address === "localhost" ? "127.0.0.1" : address;
	if (isIP(ipAddress) && port === undefined) return ipAddress;
	throw new RangeError(`--listen-address must be an IP address without a port, received "${input}"`);
}

function parseListenPort(input: string): number {
	const port = input.trim() === "0" ? 0 : parsePort(input);
	if (port === undefined) throw new RangeError(`--port must be between 0 and 65535, received "${input}"`);
	return port;
}

function parseRunner(input: string): RunnerKind {
	const name = input.toLowerCase().replace(/[\s_-]/g, "");
	if (name === "ollama") return "primary";
	if (name === "lmstudio") return "alternative";
	throw new RangeError(`--runner must be ollama or lm-studio, received "${input}"`);
}

function parseToken(input: string): string {
	const token = parseRunnerToken(input);
	if (token === undefined) throw new RangeError("AMBLE_RUNNER_TOKEN must be printable ASCII without spaces");
	return token;
}

/** Throws an error that names the flag and its value. */
export function parseFlags(args: string[], environment: Partial<NodeJS.ProcessEnv>): Flags {
	const { values } = parseArgs({ args, options: OPTIONS });
	const { "listen-address": listenAddress, port, runner, "runner-url": url } = values;
	const token = environment.AMBLE_RUNNER_TOKEN;
	if (url !== undefined && normalizeRunnerUrl(url, "primary") === undefined) {
		throw new RangeError(`--runner-url must be an http or https URL without credentials, received "${url}"`);
	}
	return {
		isHelpRequested: values.help,
		isHeadless: values.headless,
		dataDirectory: parseDataDirectory(values["data-directory"], environment),
		serverOverrides: {
			listenAddress: listenAddress === undefined ? undefined : parseListenAddress(listenAddress),
			port: port === undefined ? undefined : parseListenPort(port),
		},
		runnerChanges: {
			runner: runner === undefined ? undefined : parseRunner(runner),
			url,
			token: token === undefined ? undefined : parseToken(token),
			model: values.model === undefined ? undefined : parseModelName(values.model),
		},
	};
}
