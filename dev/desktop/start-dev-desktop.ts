import { resolve } from "node:path";
import { DEFAULT_HOST_PORT } from "@amble/core/store/schema";
import type { DesktopApp } from "../../apps/desktop/src/desktop-app";
import { type DesktopSession, startDesktopSession } from "../../apps/desktop/src/desktop-session";
import { getServerGuidance } from "../../apps/desktop/src/guidance";
import { createVoiceServices } from "../../apps/desktop/src/services/audio/voice-services";
import { openDesktopServices } from "../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../apps/desktop/src/services/secret-location";
import { hasDisplay, tryOpenWindow } from "../../apps/desktop/src/try-open-window";
import { startDevRunner } from "./dev-runner";

interface DevDesktopOptions {
	/** 0 selects a free port. */
	port?: number;
	dataDirectory?: string;
	/** Uses the fake runner without looking for Ollama. */
	forceFakeRunner?: boolean;
	isHeadless?: boolean;
	/** Replaces this computer's name. */
	hostName?: string;
}

export interface DevDesktop {
	port: number;
	runnerDescription: string;
	/** Issues a code unless one is active. Returns undefined while pairing is locked or the server is off. */
	getPairing(): { code: string; qrPayload: string } | undefined;
	isRunnerRunning(): boolean;
	stopRunner(): Promise<void>;
	startRunner(): Promise<void>;
	revokeDevices(): Promise<void>;
	/** Deletes all of the desktop's data and starts the runner. */
	reset(): Promise<void>;
	close(): Promise<void>;
}

function getApp(session: DesktopSession): DesktopApp {
	const state = session.state.getValue();
	if (state.status === "running") return state.app;
	throw new Error(`The desktop in ${session.dataDirectory} is not running: ${JSON.stringify(state)}`);
}

/** Returns the bound port. */
async function startServer({ server }: DesktopApp): Promise<number> {
	await server.overrideSettings({ isServerEnabled: true });
	const state = server.state.getValue();
	if (state.status === "listening") return state.port;
	const { title } = getServerGuidance(
		state.status === "failed" ? state.reason : "unknown",
		server.settings.getValue(),
	);
	throw new Error(`${title}. Try: npm run dev -- --host-port 8766`);
}

/** Starts the real desktop app on loopback, with its secrets in its data directory instead of the keyring. */
export async function startDevDesktop(options: DevDesktopOptions = {}): Promise<DevDesktop> {
	const { port = DEFAULT_HOST_PORT, forceFakeRunner = false, isHeadless = false } = options;
	const dataDirectory = resolve(options.dataDirectory ?? resolve(__dirname, "../.data/desktop"));
	const services = await openDesktopServices(dataDirectory, openSecretFile);
	if (!services) throw new Error(`Another process is using the data directory ${dataDirectory}`);

	const runner = await startDevRunner(forceFakeRunner);
	const session = await startDesktopSession(
		{ ...services, hostName: options.hostName ?? services.hostName, fetch: runner.fetch },
		{ serverOverrides: { isServerEnabled: true, listenAddress: "127.0.0.1", port }, runnerChanges: {} },
	);
	const boundPort = await startServer(getApp(session));
	const window =
		!isHeadless && hasDisplay() ? await tryOpenWindow(session, createVoiceServices()) : undefined;

	function setRunnerRunning(isRunning: boolean): Promise<void> {
		runner.isRunning = isRunning;
		return getApp(session).runner.refreshStatus();
	}

	const desktop: DevDesktop = {
		port: boundPort,
		runnerDescription: runner.description,
		getPairing() {
			const { pairing } = getApp(session);
			if (pairing.state.getValue().status !== "active") pairing.issueCode();
			const state = pairing.state.getValue();
			return state.status === "active" ? { code: state.code, qrPayload: state.qrPayload } : undefined;
		},
		isRunnerRunning: () => runner.isRunning,
		stopRunner: () => setRunnerRunning(false),
		startRunner: () => setRunnerRunning(true),
		async revokeDevices() {
			const { database, server } = getApp(session);
			await Promise.all(database.store.getRowIds("pairedDevices").map(server.revokeDevice));
		},
		async reset() {
			runner.isRunning = true;
			await session.deleteAllData();
			desktop.port = await startServer(getApp(session));
		},
		async close() {
			window?.quit();
			await session.close();
			await runner.close();
		},
	};
	return desktop;
}
