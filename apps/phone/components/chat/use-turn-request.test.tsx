import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import { screen } from "@testing-library/react-native";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "../../../../dev/phone/sample-conversations";
import { ACCEPTED_KEY, getRefusalKey } from "../../../../dev/test-keys";
import { saveAnthropicKey, submitApiKey, switchProvider } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton, sendMessage } from "../../../../test/phone/user-steps";
import { CHAT_URL } from "../../../../test/support/test-chat";

describe("with no provider", () => {
	beforeEach(async () => {
		await renderPhoneApp({ initialUrl: CHAT_URL });
		await sendMessage("Plan my Saturday");
	});

	it("offers to set one up", async () => {
		expect(await screen.findByText("Set up a provider first. Your text will wait here.")).toBeOnTheScreen();
	});

	it("returns from the set-up to the typed text", async () => {
		await pressButton(/^Add a cloud key/);
		await pressButton("xAI, No key");
		await submitApiKey(ACCEPTED_KEY);

		await pressButton("Chat with xAI");

		expect(await screen.findByLabelText("Provider: xAI · grok-4.3")).toBeOnTheScreen();
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Plan my Saturday");
	});
});

describe("in a conversation that another provider answered", () => {
	async function renderOnDeviceConversation() {
		const { device } = await renderPhoneApp({
			initialUrl: `/chat/${SAMPLE_CONVERSATIONS.sourdough.id}`,
			async prepareDatabase(database) {
				await storeSampleConversations(database);
				await saveAnthropicKey(database);
				await saveApiKey(database, "mistral", ACCEPTED_KEY);
			},
		});
		device.cloudVendors.queueReply({ text: "First cloud reply" });
		device.cloudVendors.queueReply({ text: "Second cloud reply" });
		return device.cloudVendors;
	}

	async function sendWithConsent() {
		await sendMessage("And in winter?");
		await pressButton("Share");
		await screen.findByText("First cloud reply");
	}

	it.each([
		["a new message", () => sendMessage("And in winter?")],
		["a retry", () => pressButton("Retry reply")],
	])("asks before %s goes to a vendor", async (_description, startTurn) => {
		const { requests } = await renderOnDeviceConversation();

		await startTurn();

		expect(await screen.findByText("Share this conversation with Anthropic?")).toBeOnTheScreen();
		expect(requests).toEqual([]);
	});

	it("sends nothing and keeps the text if the user declines", async () => {
		const { requests } = await renderOnDeviceConversation();
		await sendMessage("And in winter?");

		await pressButton("Cancel");

		expect(await screen.findByDisplayValue("And in winter?")).toBeOnTheScreen();
		expect(requests).toEqual([]);
	});

	it("asks only once", async () => {
		await renderOnDeviceConversation();
		await sendWithConsent();

		await sendMessage("And in summer?");

		expect(await screen.findByText("Second cloud reply")).toBeOnTheScreen();
	});

	it("asks again for another vendor", async () => {
		await renderOnDeviceConversation();
		await sendWithConsent();
		await switchProvider(/^Mistral/);

		await sendMessage("And in summer?");

		expect(await screen.findByText("Share this conversation with Mistral?")).toBeOnTheScreen();
	});
});

describe("while offline", () => {
	function renderOfflineChat(onDeviceAvailability) {
		const deviceState = { isAirplaneModeOn: true, onDeviceAvailability };
		return renderPhoneApp({ initialUrl: CHAT_URL, prepareDatabase: saveAnthropicKey, deviceState });
	}

	it.each(["disabled", "unsupported", "downloading"])(
		"blocks sending if the on-device model is %s",
		async (availability) => {
			await renderOfflineChat(availability);

			await sendMessage("Anyone there?");

			expect(await screen.findByText("No provider available offline")).toBeOnTheScreen();
			expect(await screen.findByDisplayValue("Anyone there?")).toBeOnTheScreen();
		},
	);

	it("offers an available on-device model and does not switch by itself", async () => {
		await renderOfflineChat("available");

		await sendMessage("Anyone there?");

		expect(await screen.findByRole("radio", { name: "On-device model, Available" })).not.toBeChecked();
	});

	it("sends the kept text once the network is back", async () => {
		const { device } = await renderOfflineChat("unsupported");
		await sendMessage("Hello");
		device.updateState({ isAirplaneModeOn: false });

		await pressButton("Send");

		expect(await screen.findByText(/good to hear from you/)).toBeOnTheScreen();
	});
});

it.each([
	["key_refused", "OpenAI refused your key"],
	["no_credit", "OpenAI says you’re out of credit"],
	["rate_limited", "OpenAI is limiting requests"],
	["vendor_unavailable", "OpenAI is having trouble"],
	["stream_interrupted", "The reply was cut off"],
])("shows a vendor's %s inline as %j", async (errorCode, title) => {
	const prepareDatabase = (database) => saveApiKey(database, "openai", getRefusalKey(errorCode));
	await renderPhoneApp({ initialUrl: CHAT_URL, prepareDatabase });

	await sendMessage("Hello");

	expect(await screen.findByText(title)).toBeOnTheScreen();
});
