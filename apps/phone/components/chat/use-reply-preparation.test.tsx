import { waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { renderPairedPhone, renderWithDesktop } from "../../../../test/phone/render-with-desktop";
import { pressButton, sendMessage } from "../../../../test/phone/user-steps";
import { CHAT_ID, CHAT_URL } from "../../../../test/support/test-chat";

async function openNewChat() {
	const { phone } = await renderPairedPhone();
	const prepareSpy = jest.spyOn(phone.client.chat, "prepareReply");
	await pressButton("New");
	return prepareSpy;
}

it("prepares a reply when a chat opens", async () => {
	const prepareSpy = await openNewChat();

	await waitFor(() => expect(prepareSpy).toHaveBeenCalledTimes(1));
});

it("prepares a reply when the host connects to an open chat", async () => {
	const { phone, desktop } = await renderWithDesktop({ initialUrl: CHAT_URL });
	const prepareSpy = jest.spyOn(phone.client.chat, "prepareReply");

	await phone.client.pairHost(desktop.issuePairingPayload());

	await waitFor(() => expect(prepareSpy).toHaveBeenCalledWith(CHAT_ID));
});

it("prepares again after a reply ends", async () => {
	const prepareSpy = await openNewChat();
	await waitFor(() => expect(prepareSpy).toHaveBeenCalledTimes(1));

	await sendMessage("Hello");

	await waitFor(() => expect(prepareSpy).toHaveBeenCalledTimes(2));
});

it("cancels the preparation on leaving", async () => {
	const { client } = await renderChat();
	const cancelSpy = jest.spyOn(client.chat, "cancelPreparation");

	await pressButton("Back");

	await waitFor(() => expect(cancelSpy).toHaveBeenCalledTimes(1));
});
