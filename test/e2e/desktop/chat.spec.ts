import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "./fixtures";
import { confirmDialog, launchWithConversation, sendMessage } from "./support/steps";

test("Enter sends the lines that Shift+Enter separated", async ({ desktop }) => {
	await desktop.launch();
	await desktop.waitForFocus("Message");

	await desktop.pressKeys("a", "shift+Return", "b", "Return");

	await desktop.waitForLabel("a\nb");
	await expect.poll(() => desktop.readField("Message")).toBe("");
});

test("a code block copies its code alone", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Hello", "Run this:\n\n```sh\nls -l\n```"]);

	await desktop.clickControl("Copy code");

	await expect.poll(desktop.readClipboard).toBe("ls -l");
});

test("Escape stops a reply and keeps its text", async ({ desktop, runner }) => {
	runner.configure({ reply: ["First part.", " Second part."], pauseAfterTokenCount: 1 });
	await desktop.launch();
	await sendMessage(desktop, "Hello");
	await desktop.waitForLabel("First part.");

	await desktop.pressKeys("Escape");

	await desktop.waitForLabel("Stopped · demo");
	await desktop.waitForLabel("First part.");
});

test("Retry answers once the runner is up and its guidance has cleared", async ({ desktop, runner }) => {
	runner.configure({ reply: "Back again." });
	await runner.stop();
	await desktop.launch();
	await sendMessage(desktop, "Hello");
	await desktop.waitForLabel("Ollama isn’t running");

	await runner.start();
	await desktop.waitForNoLabel("Start Ollama");
	await desktop.clickControl("Retry");

	await desktop.waitForLabel("Back again.");
});

test("the model chip chooses the model of the next reply by keyboard", async ({ desktop, runner }) => {
	runner.configure({ reply: "Hi.", models: ["large", "small"].map((name) => ({ name, kind: "chat" })) });
	await desktop.launch();
	await desktop.waitForLabel("Ollama · large");

	await desktop.focusControl("Model");
	await desktop.pressKeys("Return", "Down", "Return");

	await desktop.waitForLabel("Ollama · small");
});

test("Up edits the last message, which replaces it and its reply", async ({ desktop, runner }) => {
	runner.configure({ reply: "New reply." });
	await launchWithConversation(desktop, ["Plan Saturday", "Old reply."]);
	await desktop.waitForLabel("Copy reply");

	await desktop.pressKeys("Up");
	await desktop.waitForLabel("Editing your message");
	await desktop.typeText(" morning\n");

	await desktop.waitForLabel("Plan Saturday morning");
	await desktop.waitForLabel("New reply.");
	await desktop.waitForNoLabel("Old reply.");
});

test("Copy puts a reply's Markdown on the clipboard", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Hello", "**Bold**\n\n- 你好"]);

	await desktop.clickControl("Copy reply");

	await expect.poll(desktop.readClipboard).toBe("**Bold**\n\n- 你好");
});

test("text that is typed after a click on Copy goes to the composer", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Hello", "Hi."]);
	await desktop.clickControl("Copy reply");
	await desktop.waitForFocus("Copy reply");

	await desktop.typeText("And then?");

	await expect.poll(() => desktop.readField("Message")).toBe("And then?");
});

test("a confirmed link opens in the browser", async ({ desktop, runner }) => {
	const browserPath = path.join(desktop.workDirectory, "browser");
	await writeFile(browserPath, '#!/bin/sh\nprintf %s "$1" > "$0.url"\n', { mode: 0o700 });
	runner.configure({ reply: `Here:\n\n[the map](${runner.url}/map?a=1&b=2)` });
	await desktop.launch({ environment: { BROWSER: browserPath } });
	await sendMessage(desktop, "Where?");
	await desktop.waitForLabel("Copy reply");

	await desktop.clickElement("the map");
	await confirmDialog(desktop, "Open");

	await expect
		.poll(() => readFile(`${browserPath}.url`, "utf8").catch(() => ""))
		.toBe(`${runner.url}/map?a=1&b=2`);
});

test("Delete removes one message", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Hello", "Deleted reply."]);

	await desktop.clickControl("Delete reply");
	await confirmDialog(desktop, "Delete");

	await desktop.waitForNoLabel("Deleted reply.");
	await desktop.waitForLabel("Copy message");
});

test("a failed save shows an error and keeps the typed text", async ({ desktop }) => {
	await desktop.launch();
	await desktop.simulateFullDisk();

	await sendMessage(desktop, "Keep this");

	await desktop.waitForLabel("Couldn’t save");
	expect(await desktop.readField("Message")).toBe("Keep this");
});

test("opening a chat has the runner evaluate its context", async ({ desktop, runner }) => {
	await launchWithConversation(desktop, ["Hello", "Hi."]);

	await expect.poll(() => runner.chatRequests[0]?.maxTokenCount).toBe(1);
});
