import { once } from "node:events";
import { parseArgs } from "node:util";
import { startControlServer } from "./control/control-server";
import { type DevDesktop, startDevDesktop } from "./desktop/start-dev-desktop";
import { resolveFreePort, startMetro, waitUntilBundled } from "./metro-server";

const FLAGS = {
	port: { type: "string", default: "8081" },
	"host-port": { type: "string" },
	"data-directory": { type: "string" },
	"fake-runner": { type: "boolean" },
	headless: { type: "boolean" },
} as const;

function printUrls(previewUrl: URL, desktop: DevDesktop): void {
	console.log(`
Amble is ready.

  Phone app               ${previewUrl}
  With frame and controls ${previewUrl}preview
  Desktop host            127.0.0.1:${desktop.port}
  Runner                  ${desktop.runnerDescription}

Press Ctrl-C to stop.`);
}

async function runDevServers(): Promise<void> {
	const { values: flags } = parseArgs({ options: FLAGS });
	const previewPort = await resolveFreePort(Number(flags.port)).catch((error: Error) => {
		throw new Error(`Cannot use port ${flags.port} (${error.message}). Try: npm run dev -- --port 8082`);
	});
	const previewUrl = new URL(`http://localhost:${previewPort}`);
	const desktop = await startDevDesktop({
		port: flags["host-port"] === undefined ? undefined : Number(flags["host-port"]),
		dataDirectory: flags["data-directory"],
		forceFakeRunner: flags["fake-runner"],
		isHeadless: flags.headless,
	});
	const controlServer = await startControlServer(desktop, previewPort);
	const metro = startMetro(previewPort, controlServer.url);
	process.on("exit", () => metro.kill());

	const stopSignal = new Promise<void>((resolve) => {
		for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
	});
	const metroExit = once(metro, "exit").then(([exitCode]) => {
		if (exitCode) throw new Error(`Metro exited with code ${exitCode}`);
	});

	console.log("Building the phone app. The first build takes a minute or two.");
	waitUntilBundled(previewUrl).then(
		() => printUrls(previewUrl, desktop),
		(error: Error) => console.error(`The build did not finish: ${error.message}`),
	);
	await Promise.race([stopSignal, metroExit]).finally(desktop.close);
}

runDevServers().then(
	() => process.exit(0),
	(error: Error) => {
		console.error(error.message);
		process.exit(1);
	},
);
