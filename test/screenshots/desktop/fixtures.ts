import { mkdir } from "node:fs/promises";
import path from "node:path";
import { waitForTimeout } from "@amble/core/utilities/promises";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { type Desktop, test as desktopTest } from "../../e2e/desktop/fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots/desktop");
const WINDOW_SIZES = [
	[800, 600],
	[1440, 900],
];
const REDRAW_DURATION_MS = 600;

export const test = desktopTest.extend<{ capture(name: string, menuButtonLabel?: string): Promise<void> }>({
	/**
	 * Saves the window at each size, in the appearance of the project's `colorScheme`. A menu does not follow a
	 * resize, so it is opened at each size.
	 */
	async capture({ desktop, colorScheme }, use) {
		const appearance = colorScheme === "dark" ? "dark" : "light";
		await desktop.withDatabase((database) => database.saveSettings({ appearance }));
		await mkdir(OUTPUT_DIRECTORY, { recursive: true });
		await use(async (name, menuButtonLabel) => {
			for (const [width, height] of WINDOW_SIZES) {
				await desktop.resizeWindow(width, height);
				await waitForTimeout(REDRAW_DURATION_MS);
				if (menuButtonLabel)
					await desktop.clickControl(menuButtonLabel).then(() => waitForTimeout(REDRAW_DURATION_MS));
				await desktop.saveScreenshot(path.join(OUTPUT_DIRECTORY, `${name}-${width}-${appearance}.png`));
				if (menuButtonLabel) await desktop.pressKeys("Escape");
			}
		});
	},
});

export async function launchWithSamples(desktop: Desktop) {
	await desktop.withDatabase(storeSampleConversations);
	await desktop.launch();
}
