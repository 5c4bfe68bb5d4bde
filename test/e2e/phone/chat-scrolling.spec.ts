import { expect, type Page } from "@playwright/test";
import { CHAT_URL, createNumberedTexts, storeTestChat } from "../../support/test-chat";
import { getButton, getMessageList, scrollChatUp, sendMessage } from "./page-actions";
import { test } from "./strict-test";

const LONG_REPLY = Array.from({ length: 70 }, (_, index) => `Paragraph ${index + 1}.`).join("\n\n");

test.beforeEach(async ({ page, launchApp }) => {
	await launchApp({
		initialUrl: CHAT_URL,
		prepareDatabase: (database) => storeTestChat(database, createNumberedTexts(300)),
	});
	await expect(getMessage(page, 300)).toBeInViewport();
});

function getMessage(page: Page, messageNumber: number) {
	return getMessageList(page).getByText(`Message ${messageNumber}`, { exact: true });
}

async function requestLongReply(page: Page) {
	await page.evaluate((text) => window.fakeDevice.onDeviceModel.queueReply({ text }), LONG_REPLY);
	await sendMessage(page, "Go on");
	await page.getByText("Paragraph 1.").waitFor();
}

test("the list follows a streaming reply", async ({ page }) => {
	await requestLongReply(page);

	await expect(page.getByText("Paragraph 70.")).toBeInViewport();
});

test("the position holds after scrolling up during a stream", async ({ page }) => {
	await requestLongReply(page);
	await scrollChatUp(page, 300);
	const expectedBox = await getMessage(page, 298).boundingBox();

	await getButton(page, "Send").waitFor();

	expect(await getMessage(page, 298).boundingBox()).toEqual(expectedBox);
});

test("the jump button returns to the latest message", async ({ page }) => {
	await scrollChatUp(page, 1_500);

	await getButton(page, "Jump to latest").click();

	await expect(getMessage(page, 300)).toBeInViewport();
});

test("sending while scrolled up follows the new reply", async ({ page }) => {
	await scrollChatUp(page, 1_500);

	await requestLongReply(page);

	await expect(page.getByText("Paragraph 70.")).toBeInViewport();
});

test("scrolling to the top loads earlier messages", async ({ page }) => {
	await expect(async () => {
		await scrollChatUp(page, 600);
		expect(await getMessage(page, 230).count()).toBe(1);
	}).toPass({ intervals: [100] });
});

test("a search result opens at its message", async ({ page }) => {
	await getButton(page, "Back").click();
	await page.getByRole("searchbox").fill("Message 120");

	await getButton(page, /Message 120/).click();

	await expect(getMessage(page, 120)).toBeInViewport();
});
