import path from "node:path";
import { test as phoneTest } from "../../e2e/phone/fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots/phone");
const TRANSITION_DURATION_MS = 600;

export { expect } from "@playwright/test";

export const test = phoneTest.extend<{ saveScreenshot(name: string): Promise<void> }>({
	saveScreenshot: ({ page }, use, { project }) =>
		use(async (name) => {
			await page.waitForTimeout(TRANSITION_DURATION_MS);
			await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.png`) });
		}),
});
