import path from "node:path";
import { STORAGE_KEY_SECRET_NAME } from "@amble/core/store/secret-names";
import { expect, test } from "./fixtures";
import {
	chooseFile,
	confirmDialog,
	launchWithConversation,
	openSettings,
	sendMessage,
} from "./support/steps";

test("instructions are sent with the next message", async ({ desktop, runner }) => {
	await desktop.launch();
	await openSettings(desktop, "Instructions");
	await desktop.fillField("Instructions", "Use metric units.");
	await desktop.waitForLabel("17 of 1,500 characters");
	await desktop.waitForLabel("Saved");

	await desktop.pressKeys("ctrl+n");
	await sendMessage(desktop, "How far?");

	await expect.poll(() => runner.chatRequests.at(-1)?.context.system).toContain("Use metric units.");
});

test("the keyboard alone changes the appearance", async ({ desktop }) => {
	await desktop.launch();

	await desktop.pressKeys("ctrl+comma");
	await desktop.waitForLabel("Appearance");
	await desktop.pressKeys("Tab", "Tab", "Return");
	await desktop.waitForLabel("Dark");
	await desktop.pressKeys("Tab", "Tab", "Tab", "Tab", "space");

	await expect.poll(() => desktop.isChecked("Dark")).toBe(true);
});

test("Escape leads back from a section to Settings, then to the chat", async ({ desktop }) => {
	await desktop.launch();
	await openSettings(desktop, "Privacy");

	await desktop.pressKeys("Escape");
	await desktop.waitForLabel("Appearance");
	await desktop.pressKeys("Escape");

	await desktop.waitForFocus("Message");
});

test("an export restores the conversations after Delete all data", async ({ desktop }) => {
	const filePath = path.join(desktop.workDirectory, "export.json");
	await launchWithConversation(desktop, ["Lisbon", "Start in Alfama."]);
	await openSettings(desktop, "Privacy");
	await desktop.clickControl("Export all data");
	await confirmDialog(desktop, "Export");
	await chooseFile(desktop, "Save from Amble", filePath);
	await desktop.waitForLabel("Export created");
	await desktop.clickControl("Delete all data");
	await confirmDialog(desktop, "Delete everything");
	await desktop.waitForLabel("No conversations yet");

	await openSettings(desktop, "Privacy");
	await desktop.clickControl("Import");
	await chooseFile(desktop, "Import into Amble", filePath);

	await desktop.waitForLabel("Added 1 conversation and 2 messages.");
	await desktop.waitForLabel("Lisbon");
});

test("Delete all data recovers from a missing key", async ({ desktop }) => {
	await desktop.withDatabase(({ secretStorage }) => secretStorage.deleteSecret(STORAGE_KEY_SECRET_NAME));
	await desktop.launch();
	await desktop.waitForLabel("Amble can’t unlock your data");

	await desktop.clickControl("Delete all data");
	await confirmDialog(desktop, "Delete everything");

	await desktop.waitForLabel("No conversations yet");
});
