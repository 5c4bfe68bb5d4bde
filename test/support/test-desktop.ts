import { runInThisContext } from "node:vm";
import { type PairingPayload, parsePairingPayload } from "@amble/core/connection/pairing-payload";
import { type DesktopApp, type NetworkServices, startDesktopApp } from "../../apps/desktop/src/desktop-app";
import { type FakeRunner, startFakeRunner } from "../fakes/fake-runner";
import type { FakeRunnerSettings } from "../fakes/runner/model-simulator";
import { createTestStorageServices, openTestDatabase } from "./test-database";
import { waitUntil } from "./wait-until";

export const TEST_NETWORK_SERVICES: NetworkServices = {
	hostName: "Studio",
	// Node's own fetch. The phone's Jest presets replace the global one with a mock of expo/fetch.
	fetch: runInThisContext("fetch"),
	getNetworkInterfaces: () => ({}),
};

export interface TestDesktop {
	/** `restart` replaces it. */
	app: DesktopApp;
	fakeRunner: FakeRunner;
	storage: ReturnType<typeof createTestStorageServices>;
	port: number;
	issuePairingPayload(): PairingPayload;
	/** Starts again with the same storage and port, also after `app.close()`. */
	restart(): Promise<void>;
	close(): Promise<void>;
}

/** Starts the real DesktopApp on a free loopback port. Both runners' URLs point at the fake runner. */
export async function startTestDesktop(
	runnerSettings: Partial<FakeRunnerSettings> = {},
): Promise<TestDesktop> {
	const fakeRunner = await startFakeRunner(runnerSettings);
	const storage = createTestStorageServices();

	async function startApp(port: number): Promise<{ app: DesktopApp; port: number }> {
		const database = await openTestDatabase(storage);
		await database.saveRow("localRunnerConfigs", "alternative", { baseUrl: fakeRunner.url });
		const app = await startDesktopApp(database, TEST_NETWORK_SERVICES, {
			serverOverrides: { listenAddress: "127.0.0.1", port },
			runnerChanges: { url: fakeRunner.url },
		});
		await waitUntil(() => app.runner.state.getValue().status !== "checking");
		await app.server.overrideSettings({ isServerEnabled: true });
		const state = app.server.state.getValue();
		if (state.status !== "listening") throw new Error(`The server did not start: ${JSON.stringify(state)}`);
		return { app, port: state.port };
	}

	const desktop: TestDesktop = {
		...(await startApp(0)),
		fakeRunner,
		storage,
		issuePairingPayload() {
			desktop.app.pairing.issueCode();
			const state = desktop.app.pairing.state.getValue();
			const payload = state.status === "active" ? parsePairingPayload(state.qrPayload) : undefined;
			if (!payload) throw new Error(`No pairing payload is available in status ${state.status}`);
			return payload;
		},
		async restart() {
			await desktop.app.close();
			desktop.app = (await startApp(desktop.port)).app;
		},
		async close() {
			await desktop.app.close();
			await fakeRunner.stop();
		},
	};
	return desktop;
}
