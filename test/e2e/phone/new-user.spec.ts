import { expect } from "@playwright/test";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { getButton, getMessageList, sendMessage, startConversation } from "./page-actions";
import { test } from "./strict-test";

test("a fresh install pairs with the dev desktop and receives a reply", async ({ page }) => {
	await page.goto("/");

	await getButton(page, /^Pair your desktop/).click();
	await getButton(page, "Scan the demo desktop").click();
	await getButton(page, /Connected/).waitFor();
	await getButton(page, "Back").click();
	await startConversation(page, "Hello");

	await expect(getMessageList(page)).toContainText("What’s on your mind today?");
});

test("a conversation continues after a reload", async ({ page, launchApp, desktop }) => {
	await launchApp({ desktop });
	await startConversation(page, "My locker is 4471");
	await getButton(page, "Copy reply").waitFor();

	await page.reload();
	await sendMessage(page, "What did I say first?");

	await expect(getMessageList(page)).toContainText("You first said: “My locker is 4471”");
});

test("a swipe reveals the button that deletes a conversation", async ({ page, launchApp }) => {
	await launchApp({ prepareDatabase: storeSampleConversations });
	const row = getButton(page, /^Weekend in Lisbon/);
	const { y } = await row.boundingBox();

	await page.mouse.move(340, y + 40);
	await page.mouse.down();
	await page.mouse.move(140, y + 40, { steps: 5 });
	await page.mouse.up();
	await getButton(page, "Delete conversation").click();
	await getButton(page, "Delete").click();

	await expect(page.getByText("Weekend in Lisbon")).toHaveCount(0);
});

test("deleting all data leads through the first launch to an empty list", async ({ page, launchApp }) => {
	await launchApp({ prepareDatabase: storeSampleConversations });
	await getButton(page, "Settings").click();
	await getButton(page, /^Privacy/).click();

	await getButton(page, "Delete all data").click();
	await getButton(page, "Delete all").click();
	await getButton(page, "Skip for now").click();

	await expect(page.getByText("No conversations yet")).toBeVisible();
});
