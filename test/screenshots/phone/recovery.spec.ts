import { STORAGE_FAULTS } from "../../support/storage-faults";
import { test } from "./fixtures";

for (const [reason, applyFault] of Object.entries(STORAGE_FAULTS)) {
	test(`recovery from ${reason}`, async ({ page, launchApp, saveScreenshot }) => {
		await launchApp({ prepareDatabase: (_, storage) => applyFault(storage) });
		await saveScreenshot(`recovery-${reason}`);
		await page.getByRole("button", { name: "Try again" }).click();
		await saveScreenshot(`recovery-${reason}-retried`);
	});
}

test("error boundary", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: "/settings/privacy",
		prepareDatabase: (database) =>
			database.saveRow("vendorUsages", "openai", { promptCount: 1, lastPromptAt: "invalid" }),
	});
	await page.getByText("Something went wrong").waitFor();
	await saveScreenshot("recovery-error-boundary");
});
