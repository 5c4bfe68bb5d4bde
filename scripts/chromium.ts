import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Without a result, Playwright uses the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
	const directories = process.env.PATH?.split(path.delimiter) ?? [];
	const candidates = CHROMIUM_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	);
	return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
	executablePath: findChromium(),
	args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"],
};
