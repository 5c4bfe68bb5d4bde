import { defineConfig } from "@playwright/test";
import { PHONE_BROWSER_OPTIONS } from "./test/e2e/phone/browser-options";

export default defineConfig({
	workers: 1,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	forbidOnly: true,
	reporter: "list",
	projects: [
		{ name: "phone", testDir: "test/e2e/phone", use: PHONE_BROWSER_OPTIONS },
		{ name: "desktop", testDir: "test/e2e/desktop" },
	],
});
