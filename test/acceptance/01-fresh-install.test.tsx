import { screen, userEvent } from "@testing-library/react-native";
import { renderPhoneApp } from "../phone/render-phone-app";

it("Fresh install, skip setup. Open Conversations. The empty state and New button are shown.", async () => {
	await renderPhoneApp({ isFirstLaunch: true });

	await userEvent.press(await screen.findByRole("button", { name: "Skip for now" }));

	expect(await screen.findByRole("heading", { name: "No conversations yet" })).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "New" })).toBeOnTheScreen();
});
