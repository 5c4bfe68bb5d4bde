import { screen, waitFor } from "@testing-library/react-native";
import { saveAnthropicKey, switchProvider } from "../../../../test/phone/provider-steps";
import { renderChat } from "../../../../test/phone/render-chat";
import { renderWalk } from "../../../../test/phone/render-walk";
import { pressButton } from "../../../../test/phone/user-steps";
import { CHAT_URL, storeTestChat } from "../../../../test/support/test-chat";

it("releases the microphone and returns to the chat on End", async () => {
	const { device, getPathname } = await renderChat();
	await pressButton("Walk & Talk");

	await pressButton("End");

	await waitFor(() => expect(getPathname()).toBe(CHAT_URL));
	expect(device.voice.speechRecognizer.isListening.getValue()).toBe(false);
});

it("opens the conversation from Show chat", async () => {
	const { getPathname } = await renderWalk();

	await pressButton("Show chat");

	await waitFor(() => expect(getPathname()).toBe(CHAT_URL));
});

it("resumes on a tap after a call", async () => {
	const { voice } = await renderWalk();
	voice.controls.receiveCall();
	await screen.findByText("A call or another app took over.");

	await pressButton("Continue");

	expect(await screen.findByText("Listening")).toBeOnTheScreen();
});

it("interrupts a reply on a tap", async () => {
	const { device, sayPhrase } = await renderWalk();
	device.onDeviceModel.queueReply({ text: "Two miles. It", outcome: "stall" });
	await sayPhrase("How far?");
	await screen.findByText("Speaking");

	await pressButton("Interrupt");

	expect(await screen.findByText("Listening")).toBeOnTheScreen();
});

it("keeps talking while the app is in the background", async () => {
	const { device, voice, sayPhrase } = await renderWalk();
	device.onDeviceModel.queueReply({ text: "Two miles." });

	device.setIsForeground(false);
	await sayPhrase("How far?");

	await waitFor(() => expect(voice.speechSynthesizer.spokenTexts).toEqual(["Two miles."]));
});

it("shows a failed reply and answers on Retry", async () => {
	const { device, voice, sayPhrase } = await renderWalk();
	device.onDeviceModel.queueReply({ text: "", outcome: "on_device_busy" });
	device.onDeviceModel.queueReply({ text: "Two miles." });
	await sayPhrase("How far?");
	await screen.findByText("This phone’s model is busy");

	await pressButton("Retry");

	await waitFor(() => expect(voice.speechSynthesizer.spokenTexts).toContain("Two miles."));
});

describe("after a switch to a vendor that has not seen the conversation", () => {
	async function askVendor() {
		const walk = await renderWalk({
			async prepareDatabase(database) {
				await storeTestChat(database, ["My locker is 4471", "Noted."]);
				await saveAnthropicKey(database);
			},
		});
		walk.device.cloudVendors.queueReply({ text: "It is 4471." });
		await switchProvider(/^Anthropic/);
		await walk.sayPhrase("Which locker?");
		await screen.findByText("Anthropic hasn’t seen this conversation");
		return walk;
	}

	it("sends nothing without consent", async () => {
		const { device } = await askVendor();

		expect(device.cloudVendors.requests).toEqual([]);
	});

	it("answers once the user shares it", async () => {
		const { voice } = await askVendor();

		await pressButton("Allow sharing");
		await pressButton("Share");

		await waitFor(() => expect(voice.speechSynthesizer.spokenTexts).toContain("It is 4471."));
	});
});

it("opens the provider picker when no provider is set up", async () => {
	await renderWalk({ prepareDatabase: undefined });

	expect(await screen.findByText("Who answers next?")).toBeOnTheScreen();
});

it("shows the level meter while the avatar is off", async () => {
	await renderWalk({ settings: { avatarEnabled: false } });

	expect(screen.getByTestId("level-meter", { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
	["recognition_unsupported", "Talking isn’t available on this phone"],
	["language_unsupported", "That language isn’t available"],
	["language_missing", "Your language isn’t installed yet"],
])("explains %s", async (recognitionAvailability, name) => {
	await renderWalk({ deviceState: { recognitionAvailability } });

	expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

it("starts listening after the language is downloaded", async () => {
	await renderWalk({ deviceState: { recognitionAvailability: "language_missing" } });

	await pressButton("Download language");

	expect(await screen.findByText("Listening")).toBeOnTheScreen();
});
