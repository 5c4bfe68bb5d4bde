import type { Page } from "@playwright/test";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { ACCEPTED_KEY } from "../../../dev/test-keys";
import { getButton, sendMessage } from "../../e2e/phone/page-actions";
import { storeTestChat } from "../../support/test-chat";
import { test } from "./fixtures";
import { queueOnDeviceReply } from "./page-controls";

/**
 * A browser has no text size setting, so this doubles each text as it appears, up to the
 * `maxFontSizeMultiplier` of its component.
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

/** react-native-web reports a constant `fontScale` of 1, which would hide every layout that depends on it. */
function doubleFontScale(page: Page) {
	return page.route(/\.bundle\?/, async (route) => {
		const response = await route.fetch();
		const body = (await response.text()).replaceAll("fontScale: 1,", "fontScale: 2,");
		await route.fulfill({ response, body });
	});
}

test.beforeEach(async ({ page }) => {
	await doubleTextSize(page);
	await doubleFontScale(page);
});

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

	await queueOnDeviceReply(page, { text: "", outcome: "on_device_busy" });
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

	await page.keyboard.press("Escape");
	await getButton(page, "Walk & Talk").click();
	await page.getByText("Listening", { exact: true }).waitFor();
	await saveScreenshot("large-text-walk");
});

test("large text: settings", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: "/settings", desktop });
	await saveScreenshot("large-text-settings");

	for (const title of ["Voice", "Instructions", "Appearance", "Privacy", "About"]) {
		await getButton(page, new RegExp(`^${title}`)).click();
		await saveScreenshot(`large-text-settings-${title.toLowerCase()}`);
		await page.mouse.move(160, 300);
		await page.mouse.wheel(0, 5_000);
		await saveScreenshot(`large-text-settings-${title.toLowerCase()}-end`);
		await getButton(page, "Back").click();
	}
});

test("large text: providers and pairing", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: "/providers", desktop });
	await saveScreenshot("large-text-providers");

	await getButton(page, /^Anthropic/).click();
	await saveScreenshot("large-text-key-form");
	await page.getByLabel("API key").fill(ACCEPTED_KEY);
	await getButton(page, "Test and save").click();
	await page.getByText("Your key works").waitFor();
	await saveScreenshot("large-text-vendor");
	await getButton(page, "Back").click();

	await getButton(page, /Connected/).click();
	await saveScreenshot("large-text-desktop-host");
	await getButton(page, "Unpair this desktop").click();
	await getButton(page, "Unpair").click();
	await getButton(page, "Pair your desktop").click();
	await saveScreenshot("large-text-pairing-scan");
	await page.getByRole("radio", { name: "Enter manually" }).click();
	await page.getByLabel("6-digit code").fill("482913");
	await saveScreenshot("large-text-pairing-manual");
});
