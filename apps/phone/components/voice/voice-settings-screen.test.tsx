import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { selectOption } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";

async function renderVoiceSettings(deviceState = {}) {
	const { client, device } = await renderPhoneApp({ initialUrl: "/settings/voice", deviceState });
	return { store: client.database.store, synthesizer: device.voice.speechSynthesizer };
}

it("plays a sample in the chosen voice", async () => {
	const { synthesizer } = await renderVoiceSettings();

	await pressButton("Voice, Automatic");
	await selectOption("Voice 2, English (US)");

	await waitFor(() =>
		expect(synthesizer.getLastOptions()).toEqual({ voiceId: "en-US-2", language: "", rate: 1 }),
	);
});

it("saves the language", async () => {
	const { store } = await renderVoiceSettings();

	await pressButton("Language, Same as this phone");
	await selectOption("German (DE)");

	await waitFor(() => expect(store.getValue("voiceLanguage")).toBe("de-DE"));
});

it.each([
	["Speech rate", "speechRate", 1.5],
	["Silence before sending", "silenceTimeoutMs", 2_000],
])("saves the slider %s", async (label, settingId, value) => {
	const { store } = await renderVoiceSettings();

	fireEvent(await screen.findByLabelText(label), "valueChange", value);

	await waitFor(() => expect(store.getValue(settingId)).toBe(value));
});

it.each([
	["Show the avatar", "avatarEnabled"],
	["Interrupt by voice", "isVoiceInterruptEnabled"],
])("turns off %s", async (name, settingId) => {
	const { store } = await renderVoiceSettings();

	await userEvent.press(await screen.findByRole("switch", { name }));

	await waitFor(() => expect(store.getValue(settingId)).toBe(false));
});

it("explains a missing voice", async () => {
	await renderVoiceSettings({ hasVoices: false });

	expect(await screen.findByText("No voice is installed")).toBeOnTheScreen();
});
