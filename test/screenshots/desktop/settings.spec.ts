import { writeFile } from "node:fs/promises";
import path from "node:path";
import { STORAGE_KEY_SECRET_NAME } from "@amble/core/store/secret-names";
import { chooseFile, confirmDialog, openSettings } from "../../e2e/desktop/support/steps";
import { launchWithSamples, test } from "./fixtures";

test("settings", async ({ desktop, capture }) => {
	await launchWithSamples(desktop);
	await desktop.clickControl("Settings");
	await capture("settings");
	for (const section of ["Instructions", "Appearance", "About", "Privacy"]) {
		await openSettings(desktop, section);
		await capture(section.toLowerCase());
	}
	await desktop.clickControl("Export all data");
	await confirmDialog(desktop, "Export");
	await chooseFile(desktop, "Save from Amble", path.join(desktop.workDirectory, "export.json"));
	await desktop.waitForLabel("Export created");
	await capture("privacy-exported");
	await desktop.clickControl("Delete all data");
	await capture("privacy-delete");
	await confirmDialog(desktop, "Delete everything");
	await capture("privacy-deleted");
});

test("recovery", async ({ desktop, capture }) => {
	await desktop.withDatabase(({ secretStorage }) => secretStorage.deleteSecret(STORAGE_KEY_SECRET_NAME));
	await desktop.launch();
	await capture("recovery");
});

test("an unavailable keyring", async ({ desktop, capture }) => {
	// This file records that the secrets are in the keyring, and the virtual desktop has none.
	await writeFile(path.join(desktop.dataDirectory, "amble-keyring-id"), "keyring-id");
	await desktop.launch();
	await desktop.waitForLabel("Unlock your keyring");
	await desktop.clickControl("Try again");
	await capture("recovery-keyring");
});
