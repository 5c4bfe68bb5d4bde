import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { get, type IncomingMessage } from "node:http";
import { type AddressInfo, createServer } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { spawnExpo } from "../scripts/expo-cli";

const POLL_INTERVAL_MS = 250;

/** Returns `port`, or any free port if it is 0. Rejects with EADDRINUSE if it is taken. */
export async function resolveFreePort(port: number): Promise<number> {
	const server = createServer();
	await once(server.listen(port, "localhost"), "listening");
	const address = server.address() as AddressInfo;
	await once(server.close(), "close");
	return address.port;
}

export function startMetro(port: number, controlServerUrl: string): ChildProcess {
	return spawnExpo(["start", "--localhost", "--port", String(port)], {
		projectDirectory: __dirname,
		environment: { EXPO_PUBLIC_CONTROL_SERVER_URL: controlServerUrl },
		// Expo prints its URL on stdout before the app can load. Errors go to stderr.
		stdio: ["ignore", "ignore", "inherit"],
	});
}

/** Unlike `fetch`, this has no timeout, which a first build on a slow machine would exceed. */
async function downloadText(url: URL): Promise<string> {
	const response = await new Promise<IncomingMessage>((resolve, reject) => {
		get(url, resolve).on("error", reject);
	});
	return text(response);
}

/** Resolves when Metro has built the bundle, so that the first page load is fast. The page shows a build error. */
export async function waitUntilBundled(previewUrl: URL): Promise<void> {
	let html: string | undefined;
	while (html === undefined) {
		await setTimeout(POLL_INTERVAL_MS);
		html = await downloadText(previewUrl).catch(() => undefined);
	}
	const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
	if (!bundlePath) throw new Error(`The page at ${previewUrl} has no script element`);
	await downloadText(new URL(bundlePath, previewUrl));
}
