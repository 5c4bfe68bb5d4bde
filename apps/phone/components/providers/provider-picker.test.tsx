import { screen } from "@testing-library/react-native";
import { openProviderPicker, saveAnthropicKey, switchProvider } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { renderPairedPhone } from "../../../../test/phone/render-with-desktop";
import { pressButton } from "../../../../test/phone/user-steps";
import { CHAT_URL } from "../../../../test/support/test-chat";

const CHAT_WITH_KEY = { initialUrl: CHAT_URL, prepareDatabase: saveAnthropicKey };

it("checks only the current provider", async () => {
	await renderPhoneApp(CHAT_WITH_KEY);

	await openProviderPicker();

	expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Anthropic, Key ••••7Qx2");
});

it("offers to add a key for the other vendors", async () => {
	await renderPhoneApp(CHAT_WITH_KEY);

	await openProviderPicker();

	expect(screen.getByLabelText("Add a cloud key, OpenAI, Google Gemini, Mistral, xAI")).toBeOnTheScreen();
});

it("leads from an unpaired desktop to Pairing", async () => {
	const { getPathname } = await renderPhoneApp(CHAT_WITH_KEY);
	await openProviderPicker();

	await pressButton("Desktop, Not paired");

	expect(getPathname()).toBe("/pairing");
});

it("switches from a vendor back to the paired desktop", async () => {
	await renderPairedPhone(CHAT_WITH_KEY);
	await switchProvider(/^Anthropic/);
	await screen.findByLabelText(/^Provider: Anthropic/);

	await switchProvider(/, Connected/);

	expect(await screen.findByLabelText(/^Provider: Desktop · /)).toBeOnTheScreen();
});

it("does not change the provider of the next launch", async () => {
	const { restartApp } = await renderPhoneApp(CHAT_WITH_KEY);
	await switchProvider(/^On-device model/);
	await screen.findByLabelText("Provider: On-device");

	await restartApp(CHAT_URL);

	expect(await screen.findByLabelText("Provider: Anthropic · claude-haiku-5-5")).toBeOnTheScreen();
});
