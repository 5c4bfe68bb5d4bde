import { readFile } from "node:fs/promises";
import path from "node:path";
import { storeTestConversation } from "../../support/test-rows";
import { expect, test } from "./fixtures";
import { chooseFile, launchWithConversation, runConversationAction } from "./support/steps";

test("each conversation keeps its unsent text across a restart", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Lisbon", "Hi."]);
	await desktop.fillField("Message", "For Lisbon");
	await desktop.pressKeys("ctrl+n");
	await desktop.clickControl("Plan a day");
	await expect.poll(() => desktop.readField("Message")).toBe("Help me plan a day. I want to ");

	await desktop.quit();
	await desktop.launch();

	await expect.poll(() => desktop.readField("Message")).toBe("For Lisbon");
	await desktop.pressKeys("ctrl+n");
	await expect.poll(() => desktop.readField("Message")).toBe("Help me plan a day. I want to ");
});

test("an unfinished edit is still there after a visit to another conversation", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Lisbon", "Hi."]);
	await desktop.clickControl("Edit message");
	await desktop.fillField("Message", "Porto");

	await desktop.pressKeys("ctrl+n");
	await desktop.waitForLabel("What’s on your mind?");
	await desktop.clickControl("Lisbon");

	await desktop.waitForLabel("Editing your message");
	expect(await desktop.readField("Message")).toBe("Porto");
});

test("F2 renames a conversation", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Lisbon", "Hi."]);

	await desktop.pressKeys("ctrl+f", "Down", "F2");
	await desktop.waitForFocus("Title");
	await desktop.typeText("Porto\n");

	await desktop.waitForLabel("Porto");
});

test("a dialog keeps the focus among its own buttons", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Lisbon", "Hi."]);
	await runConversationAction(desktop, "Delete");
	await desktop.waitForFocus("Cancel");

	await desktop.pressKeys("Tab", "Tab", "Tab", "Return");

	await desktop.waitForLabel("No conversations yet");
});

test("Save as Markdown writes the conversation to the chosen file", async ({ desktop }) => {
	const filePath = path.join(desktop.workDirectory, "lisbon.md");
	await launchWithConversation(desktop, ["Lisbon", "Start in **Alfama**."]);

	await runConversationAction(desktop, "Save as Markdown");
	await chooseFile(desktop, "Save from Amble", filePath);

	await expect.poll(() => readFile(filePath, "utf8").catch(() => "")).toContain("Start in **Alfama**.");
});

test("a damaged page shows a notice in its conversation", async ({ desktop }) => {
	await desktop.withDatabase(async (database, { keyValueStorage }) => {
		const conversationId = await storeTestConversation(database, ["Lisbon", "Hi."]);
		await keyValueStorage.setItem(`page/${conversationId}/0`, "damaged");
	});

	await desktop.launch();

	await desktop.waitForLabel("Some messages here can’t be read");
});
