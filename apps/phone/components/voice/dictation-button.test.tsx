import { screen, waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { enterText, pressButton } from "../../../../test/phone/user-steps";

async function dictatePhrase() {
	const { device } = await renderChat();
	await enterText("Message", "Remind me to");
	await pressButton("Dictate");
	device.voice.controls.sayPhrase("buy milk");
	await screen.findByDisplayValue("Remind me to buy milk");
	return { device, isListening: device.voice.speechRecognizer.isListening.getValue };
}

it("appends each phrase to the typed text", async () => {
	const { device } = await dictatePhrase();

	device.voice.controls.sayPhrase("and bread");

	expect(await screen.findByDisplayValue("Remind me to buy milk and bread")).toBeOnTheScreen();
});

it.each([
	["Stop dictating", () => pressButton("Stop dictating")],
	["Send", () => pressButton("Send")],
	["typing", () => enterText("Message", "Remind me")],
	["leaving the app", (device) => device.setIsForeground(false)],
])("releases the microphone on %s", async (_name, endDictation) => {
	const { device, isListening } = await dictatePhrase();

	await endDictation(device);

	await waitFor(() => expect(isListening()).toBe(false));
});

it("offers the system settings when the microphone is denied", async () => {
	const { services } = await renderChat([], {
		deviceState: { recognitionAvailability: "permission_denied" },
	});

	await pressButton("Dictate");
	await pressButton("Open Settings");

	expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
