import { screen } from "@testing-library/react-native";
import { openProviderPicker } from "../phone/provider-steps";
import { readLatestTexts, renderPairedPhone } from "../phone/render-with-desktop";
import { sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

async function sendAfterRevocation() {
	const { desktop, phone } = await renderPairedPhone({ initialUrl: CHAT_URL });
	await desktop.app.server.revokeDevice(phone.client.database.deviceId);
	await sendMessage("Are you there?");
	return { desktop, errorTitle: await screen.findByText("This phone isn’t paired") };
}

describe("Desktop revokes the phone. The phone sends a message.", () => {
	it("shows an error under the next message", async () => {
		const { errorTitle } = await sendAfterRevocation();

		expect(errorTitle).toBeOnTheScreen();
	});

	it("shows the host as Not paired", async () => {
		await sendAfterRevocation();

		await openProviderPicker();

		expect(await screen.findByText("Not paired")).toBeOnTheScreen();
	});

	it("does not deliver the message", async () => {
		const { desktop } = await sendAfterRevocation();

		expect(await readLatestTexts(desktop.app.database)).toEqual([]);
	});
});
