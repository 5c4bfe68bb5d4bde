import type { Page } from "@playwright/test";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { getButton, sendMessage } from "../../e2e/phone/page-actions";
import { storeTestChat } from "../../support/test-chat";
import { test } from "./fixtures";

/**
 * A browser has no text size setting, so this doubles each text as it appears, up to the
 * `maxFontSizeMultiplier` of its component. `fontScale` stays 1, so layouts that depend on it are not covered.
 */
function doubleTextSize(page: Page) {
	return page.addInitScript(() => {
		function findMaxScale(element) {
			let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))]?.return;
			while (fiber && typeof fiber.type !== "string") {
				if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
				fiber = fiber.return;
			}
			return 1;
		}

		new MutationObserver(() => {
			for (const element of document.querySelectorAll(
				":is(div, h1, input, textarea)[dir]:not([data-scaled])",
			)) {
				const { fontSize, lineHeight } = getComputedStyle(element);
				const scale = findMaxScale(element);
				element.dataset.scaled = "true";
				element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
				element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
			}
		}).observe(document, { childList: true, subtree: true });
	});
}

test.beforeEach(({ page }) => doubleTextSize(page));

test("large text: first launch", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ isFirstLaunch: true });
	await saveScreenshot("large-text-welcome");

	await getButton(page, "Skip for now").click();
	await saveScreenshot("large-text-empty");
});

test("large text: conversations and chat", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		async prepareDatabase(database) {
			await storeSampleConversations(database);
			await storeTestChat(database, []);
		},
	});
	await saveScreenshot("large-text-list");

	await getButton(page, "New").click();
	await saveScreenshot("large-text-new-chat");

	await page.evaluate(() =>
		window.fakeDevice.onDeviceModel.queueReply({ text: "", outcome: "on_device_busy" }),
	);
	await sendMessage(page, "Plan Saturday");
	await saveScreenshot("large-text-error");

	await getButton(page, "More").click();
	await saveScreenshot("large-text-menu");

	await page.getByRole("menuitem", { name: "Delete" }).click();
	await getButton(page, "Cancel").waitFor();
	await saveScreenshot("large-text-dialog");

	await getButton(page, "Cancel").click();
	await getButton(page, /^Provider:/).click();
	await saveScreenshot("large-text-sheet");
});
