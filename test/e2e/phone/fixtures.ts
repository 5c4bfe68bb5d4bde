import { pairWithHost } from "@amble/core/connection/pair-with-host";
import { parsePairingPayload } from "@amble/core/connection/pairing-payload";
import { enableProvider } from "@amble/core/providers/provider-settings";
import type { Database } from "@amble/core/store/database";
import { test as baseTest } from "@playwright/test";
import type { DeviceState } from "../../../dev/phone/device-state";
import { createTestStorageServices, openTestDatabase } from "../../support/test-database";
import { seedBrowser, type TestStorage } from "./seed-browser";
import { type DesktopProcess, startDesktopProcess, startDevServer } from "./server-processes";

const FIRST_BUILD_TIMEOUT_MS = 900_000;

interface LaunchOptions {
	initialUrl?: string;
	/** Starts as a fresh install. By default, the first launch is already completed. */
	isFirstLaunch?: boolean;
	/** Starts paired with this desktop. */
	desktop?: DesktopProcess;
	deviceState?: Partial<DeviceState>;
	/** Runs in Node before the launch. What `storage` holds afterwards is copied to the browser. */
	prepareDatabase?(database: Database, storage: TestStorage): Promise<unknown>;
}

interface PhoneFixtures {
	safeAreaInsets: { top: number; bottom: number };
	/** A desktop for this test alone. Without it, the scanner reads the desktop of `npm run dev`. */
	desktop: DesktopProcess;
	launchApp(options?: LaunchOptions): Promise<void>;
}

async function pairWithDesktop(database: Database, desktop: DesktopProcess) {
	const { qrPayload } = await desktop.getPairing();
	await pairWithHost(database, parsePairingPayload(qrPayload), "Demo phone");
	await enableProvider(database, "desktopHost");
}

async function createStorage({ isFirstLaunch, desktop, prepareDatabase }: LaunchOptions) {
	const storage = createTestStorageServices();
	if (isFirstLaunch) return storage;
	const database = await openTestDatabase(storage);
	await database.saveSettings({ hasCompletedFirstLaunch: true });
	if (desktop) await pairWithDesktop(database, desktop);
	await prepareDatabase?.(database, storage);
	await database.close();
	return storage;
}

export const test = baseTest.extend<PhoneFixtures, { previewUrl: string }>({
	// A fixture and not `webServer`, so that the desktop project starts no Metro. PREVIEW_URL names a running one.
	previewUrl: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads the dependencies from this pattern.
		async ({}, use) => {
			if (process.env.PREVIEW_URL) return use(process.env.PREVIEW_URL);
			const devServer = await startDevServer();
			await use(devServer.url);
			await devServer.close();
		},
		{ scope: "worker", timeout: FIRST_BUILD_TIMEOUT_MS },
	],
	baseURL: ({ previewUrl }, use) => use(previewUrl),
	safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

	async desktop({ context, page, previewUrl }, use) {
		const desktop = await startDesktopProcess(previewUrl);
		await context.addInitScript((url) => {
			window.controlServerUrl = url;
		}, desktop.controlServerUrl);
		await use(desktop);
		// An open page would try to reconnect, and the browser would log the refused connection as an error.
		await page.close();
		await desktop.close();
	},

	async page({ context, page, safeAreaInsets }, use) {
		// Without Metro's sockets, an edit to a source file does not reload the page under test.
		await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
		const session = await context.newCDPSession(page);
		await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
		await use(page);
	},

	launchApp: ({ page }, use) =>
		use(async (options = {}) => {
			await seedBrowser(page, await createStorage(options), {
				isSpeechScripted: false,
				...options.deviceState,
			});
			await page.goto(options.initialUrl ?? "/");
			await page.getByRole("button").first().waitFor();
		}),
});
