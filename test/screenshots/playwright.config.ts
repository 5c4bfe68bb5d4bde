import { defineConfig } from "@playwright/test";
import e2eConfig from "../../playwright.config";
import { PHONE_BROWSER_OPTIONS } from "../e2e/phone/browser-options";

const COLOR_SCHEMES = ["light", "dark"] as const;
const PHONE_SIZES = {
	small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
	large: { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
};

const phoneProjects = Object.entries(PHONE_SIZES).flatMap(([sizeName, size]) =>
	COLOR_SCHEMES.map((colorScheme) => ({
		name: `${sizeName}-${colorScheme}`,
		testDir: "phone",
		use: { ...PHONE_BROWSER_OPTIONS, ...size, colorScheme, deviceScaleFactor: 2 },
	})),
);

const desktopProjects = COLOR_SCHEMES.map((colorScheme) => ({
	name: `desktop-${colorScheme}`,
	testDir: "desktop",
	use: { colorScheme },
}));

export default defineConfig({
	...e2eConfig,
	projects: [...phoneProjects, ...desktopProjects],
});
