import { storeTestConversation } from "../../../support/test-rows";
import { type Desktop, expect } from "../fixtures";

/** `texts` are alternating questions and replies. Resolves with the conversation's id. */
export async function launchWithConversation(desktop: Desktop, texts: string[]) {
	const conversationId = await desktop.withDatabase((database) => storeTestConversation(database, texts));
	await desktop.launch();
	return conversationId;
}

export async function sendMessage(desktop: Desktop, text: string) {
	await desktop.fillField("Message", text);
	await desktop.pressKeys("Return");
}

export async function runConversationAction(desktop: Desktop, action: string) {
	await desktop.clickControl("Conversation actions");
	await desktop.clickControl(action);
	await desktop.waitForNoLabel("Menu");
}

export async function openSettings(desktop: Desktop, section: string) {
	await desktop.clickControl("Settings");
	await desktop.clickControl(section);
	await desktop.waitForLabel("Back");
}

export async function confirmDialog(desktop: Desktop, action: string) {
	await desktop.waitForLabel("Dialog");
	await desktop.clickControl(action);
	await desktop.waitForNoLabel("Dialog");
}

/** Types `filePath` into the system's file dialog. */
export async function chooseFile(desktop: Desktop, dialogTitle: string, filePath: string) {
	await desktop.activateWindow(dialogTitle);
	await desktop.pressKeys("ctrl+l", "ctrl+a");
	await desktop.typeText(filePath);
	// The OK button is disabled until the dialog has checked the path.
	await expect
		.poll(() => desktop.pressKeys("alt+o").then(() => desktop.isWindowVisible(dialogTitle)))
		.toBe(false);
}
