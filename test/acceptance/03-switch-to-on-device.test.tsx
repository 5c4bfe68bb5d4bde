import { screen } from "@testing-library/react-native";
import { saveAnthropicKey, switchProvider } from "../phone/provider-steps";
import { renderPhoneApp } from "../phone/render-phone-app";
import { sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

const CLOUD_TURNS = [
	["My locker is 4471", "Noted."],
	["The pool opens at seven", "Early start."],
	["I swim on Mondays", "Good habit."],
];

async function askAfterSwitching() {
	const { device } = await renderPhoneApp({ initialUrl: CHAT_URL, prepareDatabase: saveAnthropicKey });
	for (const [question, reply] of CLOUD_TURNS) {
		device.cloudVendors.queueReply({ text: reply });
		await sendMessage(question);
		await screen.findByText(reply);
	}
	await switchProvider(/^On-device model/);
	await sendMessage("what did I say first?");
	await screen.findByText(/^You first said/);
	return device;
}

describe("Conversation with 3 messages via cloud. Switch to the on-device model and ask “what did I say first?”.", () => {
	it("gets an on-device reply that references the first message", async () => {
		await askAfterSwitching();

		expect(await screen.findByText("You first said: “My locker is 4471”")).toBeOnTheScreen();
	});

	it("gives the on-device model the whole conversation", async () => {
		const { onDeviceModel } = await askAfterSwitching();

		expect(onDeviceModel.contexts[0].messages).toEqual([
			{ role: "user", text: "My locker is 4471" },
			{ role: "assistant", text: "Noted." },
			{ role: "user", text: "The pool opens at seven" },
			{ role: "assistant", text: "Early start." },
			{ role: "user", text: "I swim on Mondays" },
			{ role: "assistant", text: "Good habit." },
			{ role: "user", text: "what did I say first?" },
		]);
	});

	it("keeps the earlier messages on screen and marks the switch", async () => {
		await askAfterSwitching();

		expect(screen.getByText("Noted.")).toBeOnTheScreen();
		expect(screen.getByText("Switched to On-device")).toBeOnTheScreen();
	});

	it("sends the vendor nothing after the switch", async () => {
		const { cloudVendors } = await askAfterSwitching();

		expect(cloudVendors.requests).toHaveLength(3);
	});
});
