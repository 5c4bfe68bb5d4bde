import { screen } from "@testing-library/react-native";
import { openProviderPicker, saveAnthropicKey } from "../phone/provider-steps";
import { renderPhoneApp } from "../phone/render-phone-app";
import { pressButton } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

describe("On-device model disabled in settings. Select it.", () => {
	beforeEach(async () => {
		await renderPhoneApp({
			initialUrl: CHAT_URL,
			prepareDatabase: saveAnthropicKey,
			deviceState: { onDeviceAvailability: "disabled" },
		});
		await openProviderPicker();
		await pressButton(/^On-device model/);
	});

	it("shows the message to enable it in Settings when it is selected", async () => {
		expect(await screen.findByRole("alert")).toHaveTextContent(/^Turn on the system AI feature in Settings/);
	});

	it("keeps the current provider", async () => {
		await pressButton("Back");

		expect(await screen.findByText("Anthropic · claude-haiku-5-5")).toBeOnTheScreen();
	});
});
