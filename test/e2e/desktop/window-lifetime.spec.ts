import { randomUUID } from "node:crypto";
import { readMessageTexts } from "../../support/test-rows";
import { test as desktopTest, expect } from "./fixtures";
import { pairPhone } from "./support/phone";
import { startSystemTray } from "./support/system-tray";

const test = desktopTest.extend<{ tray: Awaited<ReturnType<typeof startSystemTray>> }>({
	async tray({ virtualDesktop }, use) {
		const tray = await startSystemTray(virtualDesktop);
		await use(tray);
		tray.close();
	},
});

test("closing the window quits if there is no tray", async ({ desktop }) => {
	await desktop.launch();

	await desktop.closeWindow();

	await expect.poll(desktop.isRunning).toBe(false);
});

test("the host serves while the window is closed to the tray", async ({ tray, desktop, phone, runner }) => {
	const conversationId = randomUUID();
	runner.configure({ reply: "Still here." });
	await desktop.launch();
	await tray.waitForIcon();
	await pairPhone(desktop, phone);
	await desktop.closeWindow();

	await phone.chat.sendMessage(conversationId, "Anyone home?");

	await expect
		.poll(() => readMessageTexts(phone.database, conversationId))
		.toEqual(["Anyone home?", "Still here."]);
});

test("the tray icon reopens the window", async ({ tray, desktop }) => {
	await desktop.launch();
	await desktop.closeWindow();

	await tray.clickIcon();

	await expect.poll(desktop.isWindowVisible).toBe(true);
});

test("a second launch restores the first window", async ({ desktop }) => {
	await desktop.launch();
	await desktop.minimizeWindow();

	await desktop.launch();

	expect(await desktop.isWindowVisible()).toBe(true);
});
