import { screen, waitFor } from "@testing-library/react-native";
import { saveAnthropicKey, switchProvider } from "../phone/provider-steps";
import { readLatestTexts, renderPairedPhone } from "../phone/render-with-desktop";
import { pressButton, sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

async function chatWithCloudProvider() {
	const { desktop, phone } = await renderPairedPhone({
		initialUrl: CHAT_URL,
		prepareDatabase: saveAnthropicKey,
	});
	await switchProvider(/^Anthropic/);
	for (const ordinal of ["First", "Second"]) {
		phone.device.cloudVendors.queueReply({ text: `${ordinal} answer` });
		await sendMessage(`${ordinal} question`);
		await screen.findByText(`${ordinal} answer`);
	}
	return desktop.app.database;
}

describe("Phone used a cloud provider while away. Reconnect to the host.", () => {
	it("keeps the messages queued on the phone", async () => {
		const desktopDatabase = await chatWithCloudProvider();

		await pressButton("Back");

		expect(await screen.findByText("4 messages waiting for Studio")).toBeOnTheScreen();
		expect(await readLatestTexts(desktopDatabase)).toEqual([]);
	});

	it("delivers them to the desktop in order when the host is the provider again", async () => {
		const desktopDatabase = await chatWithCloudProvider();

		await switchProvider(/^Studio/);

		await waitFor(async () =>
			expect(await readLatestTexts(desktopDatabase)).toEqual([
				"First question",
				"First answer",
				"Second question",
				"Second answer",
			]),
		);
	});
});
