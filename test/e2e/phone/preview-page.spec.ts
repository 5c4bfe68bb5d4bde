import { expect } from "@playwright/test";
import { getButton, startConversation } from "./page-actions";
import { test } from "./strict-test";

test("the preview adds sample conversations to a fresh install", async ({ page }) => {
	await page.goto("/preview");
	const app = page.frameLocator("iframe");
	await getButton(app, "Skip for now").waitFor();

	await getButton(page, "Add").click();

	await expect(app.getByText("Weekend in Lisbon")).toBeVisible();
});

test("the preview resets a paired phone to its first launch", async ({ page, launchApp, desktop }) => {
	await launchApp({ initialUrl: "/preview", desktop });
	const app = page.frameLocator("iframe");
	await getButton(app, "New").waitFor();

	await getButton(page, "Reset").click();

	await expect(getButton(app, "Skip for now")).toBeVisible();
});

test("the preview stops the desktop's runner", async ({ page, launchApp, desktop }) => {
	await launchApp({ initialUrl: "/preview", desktop });
	const app = page.frameLocator("iframe");

	await page.getByLabel("Runner stopped").click();
	await page.getByRole("checkbox", { name: "Runner stopped", checked: true }).waitFor();
	await startConversation(app, "Hello");

	await expect(app.getByRole("alert")).toContainText("Ollama isn’t running");
});

test("the app stops in one tab when it starts in another", async ({ page, launchApp, context }) => {
	await launchApp();

	await (await context.newPage()).goto("/");

	await expect(page.getByText("Amble is open in another tab.")).toBeVisible();
});
