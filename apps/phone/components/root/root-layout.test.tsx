import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { storeSampleConversations } from "../../../../dev/phone/sample-conversations";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";

it("starts a fresh install at the first launch", async () => {
	const { getPathname } = await renderPhoneApp({ isFirstLaunch: true });

	await waitFor(() => expect(getPathname()).toBe("/welcome"));
});

it("lists the stored conversations after a restart", async () => {
	const { client, restartApp } = await renderPhoneApp();
	await storeSampleConversations(client.database);

	await restartApp();

	expect(await screen.findByText("Weekend in Lisbon")).toBeOnTheScreen();
});

it("leaves the recovery screen when a retry can read the storage", async () => {
	const { services, restartApp } = await renderPhoneApp({ prepareDatabase: storeSampleConversations });
	jest.spyOn(services.keyValueStorage, "getKeys").mockRejectedValueOnce(new Error("Database Error"));
	await restartApp();

	await userEvent.press(await screen.findByRole("button", { name: "Try again" }));

	expect(await screen.findByText("Weekend in Lisbon")).toBeOnTheScreen();
});
