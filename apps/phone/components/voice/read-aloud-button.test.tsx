import { screen, waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { pressButton } from "../../../../test/phone/user-steps";

async function startReading(deviceState = {}) {
	const reply = `**Two** miles. ${"Then turn left. ".repeat(200)}`;
	const { device } = await renderChat(["How far?", reply], { deviceState });
	await pressButton("Read aloud");
	return device.voice;
}

it("reads a reply without its Markdown", async () => {
	const voice = await startReading();

	expect(voice.speechSynthesizer.spokenTexts[0]).toBe("Two miles.");
});

it.each([
	["Stop reading", () => pressButton("Stop reading")],
	["Dictate", () => pressButton("Dictate")],
	["Walk & Talk", () => pressButton("Walk & Talk")],
	["disconnected earbuds", (voice) => voice.controls.disconnectHeadphones()],
])("stops on %s", async (_name, stopReading) => {
	const voice = await startReading();
	await screen.findByRole("button", { name: "Stop reading" });

	await stopReading(voice);

	await waitFor(() => expect(voice.speechSynthesizer.isSpeaking.getValue()).toBe(false));
});

it("explains a missing voice", async () => {
	await startReading({ hasVoices: false });

	expect(await screen.findByText(/^No voice is installed\./)).toBeOnTheScreen();
});
