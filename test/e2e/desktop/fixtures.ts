// biome-ignore-all lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from its first parameter.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { PhoneClient } from "@amble/core/phone-client";
import { test as baseTest, expect } from "@playwright/test";
import { type FakeRunner, startFakeRunner } from "../../fakes/fake-runner";
import { type AccessibilityClient, connectAccessibilityClient } from "./support/accessibility-client";
import { buildApp, type DatabaseAction, getLaunchFlags, withAppDatabase } from "./support/built-app";
import { startPhone } from "./support/phone";
import { type Environment, hasExited, runProgram, startProcess, stopProcess } from "./support/processes";
import { startVirtualDesktop, type VirtualDesktop } from "./support/virtual-desktop";
import { createWindowDriver, type WindowDriver } from "./support/window-driver";

interface LaunchOptions {
	/** A TypeScript entry to run in place of the built app. */
	entryPath?: string;
	environment?: Environment;
	/** Any other line on the app's standard error fails the test. */
	ignoredErrorLine?: RegExp;
}

export interface Desktop extends WindowDriver {
	/** A temporary directory, which holds `dataDirectory`. */
	workDirectory: string;
	dataDirectory: string;
	/** Opens the app's stored data. The app must not be running. */
	withDatabase<Result>(action: DatabaseAction<Result>): Promise<Result>;
	/** Starts the real app, and resolves once its window has the focus. */
	launch(options?: LaunchOptions): Promise<void>;
	quit(): Promise<void>;
	isRunning(): boolean;
	/** Makes every further write of the app to a file fail. */
	simulateFullDisk(): Promise<unknown>;
}

export const test = baseTest.extend<
	{ runner: FakeRunner; phone: PhoneClient; desktop: Desktop },
	{ virtualDesktop: VirtualDesktop; accessibility: AccessibilityClient; bundlePath: string }
>({
	virtualDesktop: [
		async ({}, use) => {
			const virtualDesktop = await startVirtualDesktop();
			await use(virtualDesktop);
			await virtualDesktop.close();
		},
		{ scope: "worker" },
	],

	accessibility: [
		async ({ virtualDesktop }, use) => {
			const accessibility = await connectAccessibilityClient(virtualDesktop);
			await use(accessibility);
			accessibility.disconnect();
		},
		{ scope: "worker" },
	],

	bundlePath: [async ({}, use) => use(await buildApp()), { scope: "worker" }],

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

	async desktop({ virtualDesktop, accessibility, bundlePath, runner }, use, testInfo) {
		const driver = createWindowDriver(virtualDesktop, accessibility);
		const workDirectory = await mkdtemp(path.join(tmpdir(), "amble-"));
		const dataDirectory = path.join(workDirectory, "data");
		const flags = getLaunchFlags(dataDirectory, runner.url);
		const children: ReturnType<typeof startProcess>[] = [];
		const errorLines: string[] = [];

		const desktop: Desktop = {
			...driver,
			workDirectory,
			dataDirectory,
			withDatabase: (action) => withAppDatabase(dataDirectory, action),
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
