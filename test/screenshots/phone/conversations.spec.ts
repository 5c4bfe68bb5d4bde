import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { storeTestChat } from "../../support/test-chat";
import { storeTestConversation } from "../../support/test-rows";
import { expect, test } from "./fixtures";
import { updateDeviceState } from "./page-controls";

test("first launch and the empty list", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ isFirstLaunch: true });
	await saveScreenshot("conversations-welcome");

	await page.getByRole("button", { name: "Skip for now" }).click();
	await saveScreenshot("conversations-empty");
});

test("the list and its actions", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ desktop, prepareDatabase: storeSampleConversations });
	await page.getByText(/^In sync with/).waitFor();
	await saveScreenshot("conversations-list");

	const row = page.getByRole("button", { name: /Sourdough schedule/ });
	await row.click({ delay: 900 });
	await saveScreenshot("conversations-menu");

	await page.getByRole("menuitem", { name: "Rename" }).click();
	await page.getByLabel("Title").fill("A sourdough schedule for a cold kitchen and a very busy weekend");
	await page.getByRole("button", { name: "Save" }).click();
	await saveScreenshot("conversations-rename");
	await page.getByRole("button", { name: "Cancel" }).click();
	await expect(page.getByLabel("Title")).toBeHidden();

	// The drag starts in the gutter beside the card, where a slow start cannot become a long press.
	const { x, y, width, height } = await row.boundingBox();
	await page.mouse.move(x + width + 8, y + height / 2);
	await page.mouse.down();
	await page.mouse.move(x + 60, y + height / 2, { steps: 5 });
	await page.mouse.up();
	await saveScreenshot("conversations-swipe");

	await page.getByRole("button", { name: "Delete conversation" }).click();
	await saveScreenshot("conversations-delete");
});

test("search", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ prepareDatabase: storeSampleConversations });
	await page.getByRole("searchbox").fill("saturday");
	await page.getByText(/^\d+ results$/).waitFor();
	await saveScreenshot("conversations-search");

	await page.getByRole("button", { name: /Plan Saturday/ }).click();
	await saveScreenshot("conversations-search-match");
	await page.getByRole("button", { name: "Back" }).click();

	await page.getByRole("searchbox").fill("zebra");
	await saveScreenshot("conversations-search-empty");
});

test("sync while offline, unreachable and paused", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
	await launchApp({
		desktop,
		deviceState: { isAirplaneModeOn: true },
		async prepareDatabase(database) {
			await storeTestChat(database, ["🥾🌄 Pack for the hills", "Boots, water and a map 🗺️"]);
			await storeTestConversation(
				database,
				["A very long title that keeps on going well past the edge of the row", "Yes."],
				{ providerId: "gemini" },
			);
			await storeTestConversation(database, [
				"京都で二日間、どこを歩けばいいですか？",
				"哲学の道から始めて、南禅寺まで歩きましょう。",
			]);
			await storeTestConversation(database, [
				"ما هي أفضل طريقة لتعلم المشي لمسافات طويلة؟",
				"ابدأ بمسافات قصيرة ثم زدها كل أسبوع.",
			]);
		},
	});
	await page.getByRole("button", { name: /^Can’t reach/ }).waitFor();
	await saveScreenshot("conversations-scripts");

	await page.getByRole("button", { name: /^Can’t reach/ }).click();
	await saveScreenshot("conversations-offline");

	await updateDeviceState(page, { isAirplaneModeOn: false });
	await expect(page.getByRole("button", { name: "Try again" })).toHaveAttribute("aria-busy", "false");
	await saveScreenshot("conversations-unreachable");

	await page.getByRole("button", { name: "New", exact: true }).click();
	await page.getByRole("button", { name: /^Provider:/ }).click();
	await page.getByRole("radio", { name: /^On-device model/ }).click();
	await page.getByRole("button", { name: "Back" }).click();
	await saveScreenshot("conversations-paused");
});
