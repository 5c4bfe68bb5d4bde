import path from "node:path";
import { chromium } from "@playwright/test";
import { CHROMIUM_LAUNCH_OPTIONS } from "./chromium";
import { ICON_IMAGES } from "./icons/icon-images";

async function generateIcons(): Promise<void> {
	const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
	try {
		const page = await browser.newPage();
		for (const { outputPath, width, height, viewBox, content } of ICON_IMAGES) {
			await page.setViewportSize({ width, height });
			await page.setContent(
				`<svg style="position: fixed; inset: 0" width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`,
			);
			await page.screenshot({ path: path.join(__dirname, "..", outputPath), omitBackground: true });
			console.log(outputPath);
		}
	} finally {
		await browser.close();
	}
}

void generateIcons();
