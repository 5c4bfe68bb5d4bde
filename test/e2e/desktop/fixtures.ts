// biome-ignore-all lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from its first parameter.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { PhoneClient } from "@amble/core/phone-client";
import type { Database } from "@amble/core/store/database";
import { test as baseTest, expect } from "@playwright/test";
import type { DesktopServices } from "../../../apps/desktop/src/desktop-session";
import { openDesktopServices } from "../../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../../apps/desktop/src/services/secret-location";
import { type FakeRunner, startFakeRunner } from "../../fakes/fake-runner";
import { openTestDatabase } from "../../support/test-database";
import { startPhone } from "./support/phone";
import { type Environment, hasExited, runProgram, startProcess, stopProcess } from "./support/processes";
import { startVirtualDesktop, type VirtualDesktop } from "./support/virtual-desktop";
import { createWindowDriver, type WindowDriver } from "./support/window-driver";

const APP_DIRECTORY = path.join(__dirname, "../../../apps/desktop");

interface LaunchOptions {
	/** A TypeScript entry to run in place of the built app. */
	entryPath?: string;
	environment?: Environment;
	/** Any other line on the app's standard error fails the test. */
	ignoredErrorLine?: RegExp;
}

export interface Desktop extends WindowDriver {
	/** A temporary directory, which holds the data directory. */
	workDirectory: string;
	/** Opens the app's stored data. The app must not be running. */
	withDatabase<Result>(
		action: (database: Database, services: DesktopServices) => Promise<Result>,
	): Promise<Result>;
	/** Starts the real app, and resolves once its window has the focus. */
	launch(options?: LaunchOptions): Promise<void>;
	quit(): Promise<void>;
	isRunning(): boolean;
	/** Makes every further write of the app to a file fail. */
	simulateFullDisk(): Promise<unknown>;
}

export const test = baseTest.extend<
	{ runner: FakeRunner; phone: PhoneClient; desktop: Desktop },
	{ virtualDesktop: VirtualDesktop; bundlePath: string }
>({
	virtualDesktop: [
		async ({}, use) => {
			const virtualDesktop = await startVirtualDesktop();
			await use(virtualDesktop);
			await virtualDesktop.close();
		},
		{ scope: "worker" },
	],

	bundlePath: [
		async ({}, use) => {
			await runProgram(process.execPath, [path.join(APP_DIRECTORY, "build.mjs")], process.env);
			await use(path.join(APP_DIRECTORY, "dist/main.js"));
		},
		{ scope: "worker" },
	],

	async runner({}, use) {
		const runner = await startFakeRunner();
		await use(runner);
		await runner.stop();
	},

	async phone({}, use) {
		const phone = await startPhone();
		await use(phone);
		await phone.close();
	},

	async desktop({ virtualDesktop, bundlePath, runner }, use, testInfo) {
		const driver = createWindowDriver(virtualDesktop);
		const workDirectory = await mkdtemp(path.join(tmpdir(), "amble-"));
		const dataDirectory = path.join(workDirectory, "data");
		const flags = [
			"--data-directory",
			dataDirectory,
			"--runner-url",
			runner.url,
			"--listen-address",
			"127.0.0.1",
			"--port",
			"0",
		];
		const children: ReturnType<typeof startProcess>[] = [];
		const errorLines: string[] = [];

		const desktop: Desktop = {
			...driver,
			workDirectory,
			async withDatabase(action) {
				const services = await openDesktopServices(dataDirectory, openSecretFile);
				if (!services) throw new Error(`The data directory ${dataDirectory} is in use`);
				const database = await openTestDatabase(services);
				return action(database, services).finally(() => database.close().then(services.closeStorage));
			},
			async launch({ entryPath, environment, ignoredErrorLine } = {}) {
				const entry = entryPath ? ["--import", "tsx", entryPath] : [bundlePath];
				const child = startProcess(process.execPath, [...entry, ...flags], {
					...virtualDesktop.environment,
					...environment,
				});
				createInterface(child.stdout).on("line", (line) => {
					if (line.includes("running headless")) errorLines.push(line);
				});
				createInterface(child.stderr).on("line", (line) => {
					if (!ignoredErrorLine?.test(line)) errorLines.push(line);
				});
				children.push(child);
				await driver.activateWindow();
				await driver.waitForLabel(/^(Sidebar|Recovery)$/);
			},
			async quit() {
				await Promise.all(children.map(stopProcess));
			},
			simulateFullDisk: () =>
				runProgram("prlimit", [`--pid=${children[0].pid}`, "--fsize=0"], virtualDesktop.environment),
			isRunning: () => !children.every(hasExited),
		};

		// Neither runner may ever be called at its default URL, where the developer's own could answer.
		await desktop.withDatabase((database) =>
			database.saveRow("localRunnerConfigs", "alternative", { baseUrl: runner.url }),
		);
		await use(desktop);
		if (testInfo.status !== "passed" && (await driver.isWindowVisible())) {
			await driver.saveScreenshot(testInfo.outputPath("failure.png"));
		}
		await desktop.quit();
		await rm(workDirectory, { recursive: true, force: true });
		expect(errorLines).toEqual([]);
	},
});

export { expect };
