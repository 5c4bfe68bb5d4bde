import { screen } from "@testing-library/react-native";
import { openProviderPicker, saveAnthropicKey, selectOption } from "../phone/provider-steps";
import { renderPhoneApp } from "../phone/render-phone-app";
import { sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

describe("Airplane mode on, on-device model available. Open the Provider Picker.", () => {
	beforeEach(async () => {
		await renderPhoneApp({
			initialUrl: CHAT_URL,
			prepareDatabase: saveAnthropicKey,
			deviceState: { isAirplaneModeOn: true, onDeviceAvailability: "available" },
		});
		await openProviderPicker();
	});

	it("makes only the on-device model selectable", () => {
		expect(screen.getByRole("radio")).toHaveAccessibleName("On-device model, Available");
	});

	it("offers no set-up of the desktop or a vendor", () => {
		expect(screen.queryByRole("button", { name: /^(Desktop|Add a cloud key)/ })).toBeNull();
	});

	it("answers with the on-device model", async () => {
		await selectOption("On-device model, Available");

		await sendMessage("Hello");

		expect(await screen.findByText(/good to hear from you/)).toBeOnTheScreen();
	});
});
