import { CHROMIUM_LAUNCH_OPTIONS } from "../../../scripts/chromium";

export const PHONE_BROWSER_OPTIONS = {
	viewport: { width: 390, height: 844 },
	locale: "en-US",
	actionTimeout: 30_000,
	launchOptions: CHROMIUM_LAUNCH_OPTIONS,
};
