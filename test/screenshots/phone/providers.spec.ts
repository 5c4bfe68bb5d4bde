import { saveApiKey, testAndSaveApiKey } from "@amble/core/providers/cloud/api-keys";
import { setProviderModel } from "@amble/core/providers/provider-settings";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { ACCEPTED_KEY, getRefusalKey } from "../../../dev/test-keys";
import { getButton } from "../../e2e/phone/page-actions";
import { createFakeCloudVendors } from "../../fakes/cloud-vendors";
import { test } from "./fixtures";
import { stallWritesAfter, updateDeviceState } from "./page-controls";

const CHAT_URL = `/chat/${SAMPLE_CONVERSATIONS.lisbon.id}`;

async function storeConversationsAndKey(database) {
	await storeSampleConversations(database);
	await setProviderModel(database, "desktopHost", "qwen3:8b");
	await testAndSaveApiKey(
		database,
		"anthropic",
		createFakeCloudVendors().cloudProviders.anthropic,
		ACCEPTED_KEY,
	);
}

test("picker and list with every kind of provider", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: CHAT_URL, prepareDatabase: storeConversationsAndKey, desktop });
	await getButton(page, /^Provider: Desktop ·/).click();
	await saveScreenshot("picker");

	await page.getByRole("radio", { name: /^Anthropic/ }).click();
	await page.getByLabel("Message", { exact: true }).fill("And if it rains?");
	await getButton(page, "Send").click();
	await saveScreenshot("picker-consent");

	await getButton(page, "Cancel").click();
	await getButton(page, /^Provider:/).click();
	await getButton(page, "Models and keys").click();
	await saveScreenshot("providers");
});

test("picker and list with no provider", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: CHAT_URL, deviceState: { onDeviceAvailability: "disabled" } });
	await getButton(page, /^Provider:/).click();
	await saveScreenshot("picker-no-provider");

	await getButton(page, /^Add a cloud key/).click();
	await saveScreenshot("providers-empty");
});

test("picker while offline", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: CHAT_URL,
		prepareDatabase: storeConversationsAndKey,
		deviceState: { isAirplaneModeOn: true },
	});
	await saveScreenshot("picker-offline-notice");

	await getButton(page, "Switch provider").click();
	await saveScreenshot("picker-offline");

	await updateDeviceState(page, { onDeviceAvailability: "unsupported" });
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
		await updateDeviceState(page, { onDeviceAvailability });
		await saveScreenshot(`on-device-${onDeviceAvailability}`);
	}

	await page.evaluate(() => {
		window.fakeDevice.onDeviceModel.downloadModel = () => Promise.reject(new Error("NOT_ENOUGH_DISK_SPACE"));
	});
	await getButton(page, "Download model").click();
	await saveScreenshot("on-device-download-failed");
});

test("a vendor's key", async ({ page, launchApp, saveScreenshot }) => {
	async function submitKey(apiKey) {
		await page.getByLabel("API key").fill(apiKey);
		await getButton(page, "Test and save").click();
	}

	await launchApp({ initialUrl: "/providers/gemini" });
	await saveScreenshot("vendor-no-key");

	await submitKey(getRefusalKey("key_refused"));
	await saveScreenshot("vendor-key-refused");

	await submitKey(ACCEPTED_KEY);
	await saveScreenshot("vendor-key-tested");

	await getButton(page, "Replace key").click();
	await submitKey(getRefusalKey("no_credit"));
	await saveScreenshot("vendor-no-credit");

	await getButton(page, "Remove key").click();
	await saveScreenshot("vendor-remove-key");

	await getButton(page, "Cancel").click();
	await stallWritesAfter(page, 0);
	await getButton(page, "Replace key").click();
	await submitKey(ACCEPTED_KEY);
	await saveScreenshot("vendor-busy");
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
	await getButton(page, /^Model/).click();
	await saveScreenshot("models-failed");

	await updateDeviceState(page, { isAirplaneModeOn: false });
	await getButton(page, "Try again").click();
	await saveScreenshot("models");

	await page.getByLabel("Search models").fill("mini");
	await saveScreenshot("models-search");
});
