import type { FrameLocator, Page } from "@playwright/test";

type AppPage = Page | FrameLocator;

export function getButton(page: AppPage, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

export function getMessageList(page: AppPage) {
	return page.getByLabel("Conversation", { exact: true });
}

export async function sendMessage(page: AppPage, text: string) {
	await page.getByRole("textbox", { name: "Message", exact: true }).fill(text);
	await getButton(page, "Send").click();
}

export async function startConversation(page: AppPage, text: string) {
	await getButton(page, "New").click();
	await sendMessage(page, text);
}
