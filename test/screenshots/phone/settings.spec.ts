import { enableProvider } from "@amble/core/providers/provider-settings";
import { test } from "./fixtures";

test("settings", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: "/settings",
		prepareDatabase: (database) => enableProvider(database, "onDevice"),
	});
	await saveScreenshot("settings");

	await page.getByRole("button", { name: "Appearance" }).click();
	await saveScreenshot("settings-appearance");
	await page.getByRole("button", { name: "Back" }).click();

	await page.getByRole("button", { name: "About" }).click();
	await saveScreenshot("settings-about");
	await page.getByRole("button", { name: "Back" }).click();

	await page.getByRole("button", { name: "Instructions" }).click();
	await saveScreenshot("settings-instructions-empty");
	await page.getByLabel("Your instructions").fill("I’m vegetarian and use metric units. ".repeat(42));
	await saveScreenshot("settings-instructions-too-long");
	await page.getByRole("button", { name: "Back" }).click();
	await saveScreenshot("settings-instructions-unsaved");
});

test("not found", async ({ launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: "/missing" });
	await saveScreenshot("not-found");
});
