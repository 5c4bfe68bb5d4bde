import { expect, type Page } from "@playwright/test";
import { CHAT_URL } from "../../support/test-chat";
import { test } from "./fixtures";
import { getButton } from "./page-actions";

function getSheetTitle(page: Page) {
	return page.getByRole("heading", { name: "Who answers next?" });
}

test("dragging a sheet down closes it", async ({ page, launchApp }) => {
	await launchApp({ initialUrl: CHAT_URL });
	await getButton(page, /^Provider:/).click();

	await getSheetTitle(page).hover();
	await page.mouse.down();
	await page.mouse.move(195, 830, { steps: 8 });
	await page.mouse.up();

	await expect(getSheetTitle(page)).toHaveCount(0);
});

test("a sheet closes with reduced motion", async ({ page, launchApp }) => {
	await page.emulateMedia({ reducedMotion: "reduce" });
	await launchApp({ initialUrl: CHAT_URL });
	await getButton(page, /^Provider:/).click();
	await expect(getSheetTitle(page)).toBeInViewport();

	await page.mouse.click(195, 20);

	await expect(getSheetTitle(page)).toHaveCount(0);
});
