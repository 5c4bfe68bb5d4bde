import { screen } from "@testing-library/react-native";
import { ACCEPTED_KEY } from "../../dev/test-keys";
import { submitApiKey } from "../phone/provider-steps";
import { renderPhoneApp } from "../phone/render-phone-app";
import { pressButton } from "../phone/user-steps";

describe("Valid cloud key entered. Tap Test.", () => {
	beforeEach(async () => {
		await renderPhoneApp({ isFirstLaunch: true });
		await pressButton(/^Add a cloud key/);
		await pressButton("Anthropic, No key");
		await submitApiKey(ACCEPTED_KEY);
	});

	it("shows success after Test", async () => {
		expect(await screen.findByText("Your key works")).toBeOnTheScreen();
	});

	it("displays the key masked to its last 4 characters", async () => {
		expect(await screen.findByText("••••7Qx2")).toBeOnTheScreen();
		expect(screen.queryByDisplayValue(ACCEPTED_KEY)).toBeNull();
	});
});
