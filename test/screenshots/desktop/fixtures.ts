import { mkdir } from "node:fs/promises";
import path from "node:path";
import { waitForTimeout } from "@amble/core/utilities/promises";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { type Desktop, test as desktopTest } from "../../e2e/desktop/fixtures";
import { startSettingsPortal } from "./settings-portal";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots/desktop");
const WINDOW_SIZES = [
	[800, 600],
	[1440, 900],
];
const REDRAW_DURATION_MS = 600;

/** Each applies again at each size, because neither a menu nor a scroll position follows a resize. */
interface CaptureOptions {
	menuButtonLabel?: string;
	/** Scrolls down by one page. */
	isScrolled?: boolean;
}

export const test = desktopTest.extend<{ capture(name: string, options?: CaptureOptions): Promise<void> }>({
	/** Saves the window at each size, on a system with the project's `colorScheme`. */
	async capture({ desktop, virtualDesktop, colorScheme }, use) {
		const appearance = colorScheme === "dark" ? "dark" : "light";
		const portal = await startSettingsPortal(virtualDesktop, appearance);
		await mkdir(OUTPUT_DIRECTORY, { recursive: true });
		await use(async (name, { menuButtonLabel, isScrolled } = {}) => {
			for (const [width, height] of WINDOW_SIZES) {
				await desktop.resizeWindow(width, height);
				await waitForTimeout(REDRAW_DURATION_MS);
				if (isScrolled) await desktop.pressKeys("Page_Down");
				if (menuButtonLabel) await desktop.clickControl(menuButtonLabel);
				if (isScrolled || menuButtonLabel) await waitForTimeout(REDRAW_DURATION_MS);
				await desktop.saveScreenshot(path.join(OUTPUT_DIRECTORY, `${name}-${width}-${appearance}.png`));
				if (menuButtonLabel) await desktop.pressKeys("Escape");
			}
		});
		portal.close();
	},
});

export async function launchWithSamples(desktop: Desktop) {
	await desktop.withDatabase(storeSampleConversations);
	await desktop.launch();
}
