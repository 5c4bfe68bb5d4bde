import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import { grantVendorConsent } from "@amble/core/providers/cloud/vendor-disclosure";
import {
	enableProvider,
	getCurrentProviderId,
	selectProvider,
} from "@amble/core/providers/provider-settings";
import { createTestMessages } from "../support/test-rows";
import { CONVERSATION_ID, completeTurn, startPhone } from "./support/fixtures";

/** The desktop wrote `texts`, and `providerId` is the current provider. */
async function startPhoneWithHistory(providerId, texts = ["Q1", "A1"]) {
	const phone = await startPhone();
	const messages = createTestMessages(CONVERSATION_ID, texts);
	await phone.database.history.mergeRows(messages, "peer");
	await saveApiKey(phone.database, "openai", "sk-proj-valid");
	selectProvider(phone.database.store, providerId);
	return { ...phone, messages };
}

it("starts with the default provider, not the last selected one", async () => {
	const phone = await startPhone();
	await enableProvider(phone.database, "onDevice");
	await phone.database.saveSettings({ currentProviderId: "openai" });
	await phone.close();

	const restartedPhone = await startPhone(phone.storage);

	expect(getCurrentProviderId(restartedPhone.database.store)).toBe("onDevice");
});

it.each([
	["available", "offline_switch_required"],
	["disabled", "offline_no_provider"],
])("refuses an offline send to a vendor while the on-device model is %s", async (availability, code) => {
	const { chat, device } = await startPhoneWithHistory("openai", []);

	device.updateState({ isAirplaneModeOn: true, onDeviceAvailability: availability });

	await expect(chat.sendMessage(CONVERSATION_ID, "Hello")).rejects.toMatchObject({ code });
});

it("limits the on-device context to 2,500 estimated tokens", async () => {
	const phone = await startPhoneWithHistory("onDevice", ["x".repeat(8_000), "y".repeat(2_000), "Q2", "A2"]);
	const streamReply = jest.spyOn(phone.device.onDeviceModel, "streamReply");

	await completeTurn(phone, "Q3");

	expect(streamReply.mock.lastCall[0].context.messages.map(({ text }) => text.length)).toEqual([
		2_000, 2, 2, 2,
	]);
});

describe("another provider's messages", () => {
	const CONSENT_ERROR = { code: "consent_required" };

	it("need consent before a send to a vendor", async () => {
		const { chat } = await startPhoneWithHistory("openai");

		await expect(chat.sendMessage(CONVERSATION_ID, "Q2")).rejects.toMatchObject(CONSENT_ERROR);
	});

	it("need consent before a retry of the first question with a vendor", async () => {
		const { chat, messages } = await startPhoneWithHistory("openai");

		await expect(chat.retryMessage(CONVERSATION_ID, messages[0].id)).rejects.toMatchObject(CONSENT_ERROR);
	});

	it("need a separate consent for each vendor", async () => {
		const { chat, database } = await startPhoneWithHistory("openai");

		await grantVendorConsent(database, CONVERSATION_ID, "mistral");

		await expect(chat.sendMessage(CONVERSATION_ID, "Q2")).rejects.toMatchObject(CONSENT_ERROR);
	});

	it("go to the vendor after consent", async () => {
		const phone = await startPhoneWithHistory("openai");
		await grantVendorConsent(phone.database, CONVERSATION_ID, "openai");

		await completeTurn(phone, "Q2");

		expect(phone.device.cloudVendors.requests).toMatchObject([
			{ vendor: "openai", context: { messages: [{ text: "Q1" }, { text: "A1" }, { text: "Q2" }] } },
		]);
	});
});
