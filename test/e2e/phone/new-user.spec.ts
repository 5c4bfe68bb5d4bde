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

test("a fresh install pairs manually with the code that the stand-in scanner shows", async ({
	page,
	desktop,
}) => {
	await page.goto("/");
	await getButton(page, /^Pair your desktop/).click();
	const [, code] = /Code (\d{6})/.exec(await page.getByText(/Code \d{6}/).innerText());

	await page.getByRole("radio", { name: "Enter manually" }).click();
	await page.getByRole("textbox", { name: "Address" }).fill("127.0.0.1");
	await page.getByRole("textbox", { name: "Port" }).fill(String(desktop.port));
	await page.getByLabel("6-digit code").fill(code);
	await getButton(page, "Pair").click();
	await getButton(page, "It matches").click();

	await expect(getButton(page, /Connected/)).toBeVisible();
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
	const { x, y, width } = await row.boundingBox();

	// The drag starts beside the card, where a slow start cannot become a long press.
	await page.mouse.move(x + width + 8, y + 40);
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
