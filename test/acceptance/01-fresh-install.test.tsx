import { screen, userEvent } from "@testing-library/react-native";
import { renderPhoneApp } from "../phone/render-phone-app";

describe("Fresh install, skip setup. Open Conversations.", () => {
	it("shows the empty state and the New button", async () => {
		await renderPhoneApp({ isFirstLaunch: true });

		await userEvent.press(await screen.findByRole("button", { name: "Skip for now" }));

		expect(await screen.findByRole("heading", { name: "No conversations yet" })).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "New" })).toBeOnTheScreen();
	});
});
