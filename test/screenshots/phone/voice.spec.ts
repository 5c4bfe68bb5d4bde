import { enableProvider } from "@amble/core/providers/provider-settings";
import type { Database } from "@amble/core/store/database";
import type { Page } from "@playwright/test";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { expect, test } from "./fixtures";
import { queueOnDeviceReply, updateDeviceState } from "./page-controls";

const WALK_URL = `/walk/${SAMPLE_CONVERSATIONS.lisbon.id}`;
const QUESTION = "What should I see on Sunday if it rains?";
const REPLY = "The tile museum is perfect for a wet morning and it opens at ten.";

async function prepareWalk(database: Database, avatarEnabled = true) {
	await enableProvider(database, "onDevice");
	await database.saveSettings({ silenceTimeoutMs: 3_000, speechRate: 0.5, avatarEnabled });
}

function sayPhrase(page: Page, phrase: string) {
	return page.evaluate((text) => window.fakeDevice.voice.controls.sayPhrase(text), phrase);
}

function waitForStatus(page: Page, label: string) {
	return expect(page.getByText(label, { exact: true })).toBeVisible();
}

test("walk loop", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: WALK_URL, prepareDatabase: (database) => prepareWalk(database) });
	await waitForStatus(page, "Listening");
	await saveScreenshot("walk-1-ready");

	await queueOnDeviceReply(page, { text: "", outcome: "stall" });
	await sayPhrase(page, "What should I see on Sunday");
	await saveScreenshot("walk-2-listening");
	await waitForStatus(page, "Thinking");
	await saveScreenshot("walk-3-thinking");

	await queueOnDeviceReply(page, { text: `${REPLY} It`, outcome: "stall" });
	await sayPhrase(page, "if it rains?");
	await waitForStatus(page, "Speaking");
	await saveScreenshot("walk-4-speaking");

	await page.evaluate(() => window.fakeDevice.voice.controls.disconnectHeadphones());
	await waitForStatus(page, "Paused");
	await saveScreenshot("walk-5-paused");

	await page.getByRole("button", { name: "Resume" }).click();
	await queueOnDeviceReply(page, { text: "", outcome: "on_device_background" });
	await sayPhrase(page, `${QUESTION} `.repeat(12));
	await saveScreenshot("walk-6-long-transcript");
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await saveScreenshot("walk-7-error");
});

test("walk level meter", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: WALK_URL, prepareDatabase: (database) => prepareWalk(database, false) });
	await waitForStatus(page, "Listening");
	await page.evaluate(() =>
		window.fakeDevice.voice.speechRecognizer.emitEvent({ type: "level", level: 0.7 }),
	);
	await sayPhrase(page, QUESTION);
	await saveScreenshot("walk-8-level-meter");
});

test("walk set-up problems", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: WALK_URL, prepareDatabase: (database) => prepareWalk(database) });
	await waitForStatus(page, "Listening");
	for (const [recognitionAvailability, title] of [
		["permission_denied", "Amble can’t hear you"],
		["language_missing", "Your language isn’t installed yet"],
		["language_unsupported", "That language isn’t available"],
		["recognition_unsupported", "Talking isn’t available on this phone"],
	]) {
		await updateDeviceState(page, { recognitionAvailability });
		await expect(page.getByText(title)).toBeVisible();
		await saveScreenshot(`walk-problem-${recognitionAvailability}`);
	}

	await updateDeviceState(page, { recognitionAvailability: "available", hasVoices: false });
	await waitForStatus(page, "Listening");
	await sayPhrase(page, QUESTION);
	await expect(page.getByText("No voice is installed")).toBeVisible();
	await saveScreenshot("walk-problem-voice_missing");
});

test("voice settings", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: "/settings/voice" });
	await expect(page.getByText("Hear a sample")).toBeVisible();
	await saveScreenshot("voice-settings");

	await page.getByRole("button", { name: /^Language/ }).click();
	await saveScreenshot("voice-settings-languages");
	await page.getByRole("radio", { name: /^Japanese/ }).click();
	await saveScreenshot("voice-settings-no-voice");

	await page.getByRole("button", { name: /^Language/ }).click();
	await page.getByRole("radio", { name: /^Same as this phone/ }).click();
	await page.getByRole("button", { name: /^Voice/ }).click();
	await saveScreenshot("voice-settings-voices");
});

test("dictation", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: `/chat/${SAMPLE_CONVERSATIONS.lisbon.id}`,
		prepareDatabase: storeSampleConversations,
	});
	await page.getByRole("button", { name: "Dictate" }).click();
	await sayPhrase(page, QUESTION);
	await page.evaluate(() =>
		window.fakeDevice.voice.speechRecognizer.emitEvent({ type: "level", level: 0.7 }),
	);
	await saveScreenshot("voice-dictation");

	await updateDeviceState(page, { recognitionAvailability: "permission_denied" });
	await expect(page.getByText("Amble can’t hear you")).toBeVisible();
	await saveScreenshot("voice-dictation-denied");
});
