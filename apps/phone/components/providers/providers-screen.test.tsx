import { screen } from "@testing-library/react-native";
import { ACCEPTED_KEY } from "../../../../dev/test-keys";
import { saveAnthropicKey, selectOption, submitApiKey } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";
import { CHAT_URL } from "../../../../test/support/test-chat";

it.each([
	["available", "Available"],
	["disabled", "Disabled in settings"],
	["unsupported", "Unsupported"],
	["downloadable", "Not downloaded"],
	["downloading", "Downloading…"],
])("lists an on-device model that is %s as %j", async (onDeviceAvailability, label) => {
	await renderPhoneApp({ initialUrl: "/providers", deviceState: { onDeviceAvailability } });

	expect(await screen.findByRole("button", { name: `On-device model, ${label}` })).toBeOnTheScreen();
});

it("leads from an unpaired desktop to Pairing", async () => {
	const { getPathname } = await renderPhoneApp({ initialUrl: "/providers" });

	await pressButton("Desktop, Not paired");

	expect(getPathname()).toBe("/pairing");
});

it("shows the list for a link to an unknown vendor", async () => {
	await renderPhoneApp({ initialUrl: "/providers/unknown" });

	expect(await screen.findByRole("heading", { name: "Providers" })).toBeOnTheScreen();
});

describe("after a first key was added", () => {
	beforeEach(async () => {
		await renderPhoneApp({ isFirstLaunch: true });
		await pressButton(/^Add a cloud key/);
		await pressButton("Mistral, No key");
		await submitApiKey(ACCEPTED_KEY);
		await screen.findByText("Your key works");
		await pressButton("Back");
	});

	it("lists the vendor as tested and as the default", async () => {
		expect(await screen.findByLabelText("Mistral, Key ••••7Qx2 · tested today, Default")).toBeOnTheScreen();
	});

	it("leads to a new chat with that vendor", async () => {
		await pressButton("Chat with Mistral");

		expect(await screen.findByLabelText("Provider: Mistral · mistral-small-latest")).toBeOnTheScreen();
	});

	it("returns from that chat to Conversations", async () => {
		await pressButton("Chat with Mistral");
		await screen.findByLabelText("Message");

		await pressButton("Back");

		expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
	});
});

it("starts with the provider that was made the default", async () => {
	const { restartApp } = await renderPhoneApp({
		initialUrl: "/providers",
		prepareDatabase: saveAnthropicKey,
	});
	await pressButton(/^On-device model/);
	await selectOption(/^Make default/);
	await screen.findByText("Default provider");

	await restartApp(CHAT_URL);

	expect(await screen.findByLabelText("Provider: On-device")).toBeOnTheScreen();
});
