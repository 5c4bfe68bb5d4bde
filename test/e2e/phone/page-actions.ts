import type { FrameLocator, Page } from "@playwright/test";

type AppPage = Page | FrameLocator;

export function getButton(page: AppPage, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

export function getMessageList(page: AppPage) {
	return page.getByLabel("Conversation", { exact: true });
}

export function getMessageInput(page: AppPage) {
	return page.getByRole("textbox", { name: "Message", exact: true });
}

export async function sendMessage(page: AppPage, text: string) {
	await getMessageInput(page).fill(text);
	await getButton(page, "Send").click();
}

export async function startConversation(page: AppPage, text: string) {
	await getButton(page, "New").click();
	await sendMessage(page, text);
}

export async function scrollChatUp(page: Page, distancePx: number) {
	await getMessageList(page).hover();
	await page.mouse.wheel(0, -distancePx);
	await getButton(page, "Jump to latest").waitFor();
}
