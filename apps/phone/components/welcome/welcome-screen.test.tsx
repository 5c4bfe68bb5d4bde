import { screen, waitFor } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";

it.each([
	[/^Pair your desktop/, "/pairing"],
	[/^Use this phone’s model/, "/providers/on-device"],
	[/^Add a cloud key/, "/providers"],
])("opens the set-up screen for %s", async (name, expectedPathname) => {
	const { getPathname } = await renderPhoneApp({ isFirstLaunch: true });

	await pressButton(name);

	await waitFor(() => expect(getPathname()).toBe(expectedPathname));
});

it("leads back from a set-up screen to Conversations", async () => {
	await renderPhoneApp({ isFirstLaunch: true });
	await pressButton(/^Add a cloud key/);

	await pressButton("Back");

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});

it("is not shown again after a restart", async () => {
	const { restartApp } = await renderPhoneApp({ isFirstLaunch: true });
	await pressButton("Skip for now");

	await restartApp();

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});

it("can be skipped while storage is full", async () => {
	const { services } = await renderPhoneApp({ isFirstLaunch: true });
	services.keyValueStorage.failWritesAfter(0);

	await pressButton("Skip for now");

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});
