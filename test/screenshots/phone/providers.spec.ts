import { saveApiKey, testAndSaveApiKey } from "@amble/core/providers/cloud/api-keys";
import { setProviderModel } from "@amble/core/providers/provider-settings";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { ACCEPTED_KEY, getRefusalKey } from "../../../dev/test-keys";
import { createFakeCloudVendors } from "../../fakes/cloud-vendors";
import { test } from "./fixtures";

const CHAT_URL = `/chat/${SAMPLE_CONVERSATIONS.lisbon.id}`;

async function storeConversationsAndKey(database) {
	await storeSampleConversations(database);
	await testAndSaveApiKey(
		database,
		"anthropic",
		createFakeCloudVendors().cloudProviders.anthropic,
		ACCEPTED_KEY,
	);
}

function clickButton(page, name) {
	return page.getByRole("button", { name, exact: true }).click();
}

function updateDevice(page, changes) {
	return page.evaluate((deviceState) => window.fakeDevice.updateState(deviceState), changes);
}

test("picker and list with every kind of provider", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: CHAT_URL, prepareDatabase: storeConversationsAndKey, desktop });
	await clickButton(page, /^Provider: Desktop ·/);
	await saveScreenshot("picker");

	await page.getByRole("radio", { name: /^Anthropic/ }).click();
	await page.getByLabel("Message", { exact: true }).fill("And if it rains?");
	await clickButton(page, "Send");
	await saveScreenshot("picker-consent");

	await clickButton(page, "Cancel");
	await clickButton(page, /^Provider:/);
	await clickButton(page, "Models and keys");
	await saveScreenshot("providers");
});

test("picker and list with no provider", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: CHAT_URL, deviceState: { onDeviceAvailability: "disabled" } });
	await clickButton(page, /^Provider:/);
	await saveScreenshot("picker-no-provider");

	await clickButton(page, /^Add a cloud key/);
	await saveScreenshot("providers-empty");
});

test("picker while offline", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: CHAT_URL,
		prepareDatabase: storeConversationsAndKey,
		deviceState: { isAirplaneModeOn: true },
	});
	await saveScreenshot("picker-offline-notice");

	await clickButton(page, "Switch provider");
	await saveScreenshot("picker-offline");

	await updateDevice(page, { onDeviceAvailability: "unsupported" });
	await saveScreenshot("picker-offline-unsupported");

	await page.keyboard.press("Escape");
	await saveScreenshot("picker-offline-blocked");
});

test("on-device model in each state", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: "/providers/on-device" });
	for (const onDeviceAvailability of [
		"available",
		"disabled",
		"unsupported",
		"downloading",
		"downloadable",
	]) {
		await updateDevice(page, { onDeviceAvailability });
		await saveScreenshot(`on-device-${onDeviceAvailability}`);
	}

	await page.evaluate(() => {
		window.fakeDevice.onDeviceModel.downloadModel = () => Promise.reject(new Error("NOT_ENOUGH_DISK_SPACE"));
	});
	await clickButton(page, "Download model");
	await saveScreenshot("on-device-download-failed");
});

test("a vendor's key", async ({ page, launchApp, saveScreenshot }) => {
	async function submitKey(apiKey) {
		await page.getByLabel("API key").fill(apiKey);
		await clickButton(page, "Test and save");
	}

	await launchApp({ initialUrl: "/providers/gemini" });
	await saveScreenshot("vendor-no-key");

	await submitKey(getRefusalKey("key_refused"));
	await saveScreenshot("vendor-key-refused");

	await submitKey(ACCEPTED_KEY);
	await saveScreenshot("vendor-key-tested");

	await clickButton(page, "Replace key");
	await submitKey(getRefusalKey("no_credit"));
	await saveScreenshot("vendor-no-credit");

	await clickButton(page, "Remove key");
	await saveScreenshot("vendor-remove-key");
});

test("a vendor's models", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: "/providers/openai",
		deviceState: { isAirplaneModeOn: true },
		async prepareDatabase(database) {
			await saveApiKey(database, "openai", ACCEPTED_KEY);
			await setProviderModel(
				database,
				"openai",
				"ft:gpt-5.4-mini-2026-03-17:personal:walking-coach:B7xQ2mLk",
			);
		},
	});
	await clickButton(page, /^Model/);
	await saveScreenshot("models-failed");

	await updateDevice(page, { isAirplaneModeOn: false });
	await clickButton(page, "Try again");
	await saveScreenshot("models");

	await page.getByLabel("Search models").fill("mini");
	await saveScreenshot("models-search");
});
