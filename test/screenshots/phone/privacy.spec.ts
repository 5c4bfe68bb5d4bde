import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { createExportText } from "../../support/test-transfer";
import { test } from "./fixtures";

const THREE_DAYS_MS = 3 * 86_400_000;

async function importFile(page, content: string) {
	const fileChooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: "Import" }).click();
	await (await fileChooser).setFiles({
		name: "export.json",
		mimeType: "application/json",
		buffer: Buffer.from(content),
	});
}

test("privacy with a desktop and a vendor", async ({ page, desktop, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: "/settings/privacy",
		desktop,
		async prepareDatabase(database) {
			const lastPromptAt = new Date(Date.now() - THREE_DAYS_MS).toISOString();
			await database.saveRow("vendorUsages", "anthropic", { promptCount: 12, lastPromptAt });
			await storeSampleConversations(database);
		},
	});
	await page.getByText("Encrypted sync").waitFor();
	await saveScreenshot("privacy");

	await page.getByRole("button", { name: "Export all data" }).click();
	await saveScreenshot("privacy-export-confirmation");
	await Promise.all([
		page.waitForEvent("download"),
		page.getByRole("button", { name: "Export", exact: true }).click(),
	]);
	await saveScreenshot("privacy-exported");

	await page.getByRole("button", { name: "Delete all data" }).click();
	await saveScreenshot("privacy-delete-confirmation");
});

test("import", async ({ page, launchApp, saveScreenshot }) => {
	const exportText = await createExportText(Array(5_000).fill("Start in Alfama before the crowds."));
	await launchApp({ initialUrl: "/settings/privacy" });
	await saveScreenshot("privacy-empty");

	await importFile(page, exportText.slice(0, 1_000));
	await saveScreenshot("privacy-import-failed");
	await importFile(page, exportText);
	await saveScreenshot("privacy-import-running");
	await page.getByText("Import complete").waitFor();
	await saveScreenshot("privacy-imported");
});

test("app lock", async ({ launchApp, saveScreenshot }) => {
	await launchApp({ prepareDatabase: (database) => database.saveSettings({ isAppLockEnabled: true }) });
	await saveScreenshot("privacy-locked");
});
