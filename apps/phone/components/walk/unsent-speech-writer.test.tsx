import { saveUnsentText } from "@amble/core/conversations/unsent-text";
import { screen } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { renderWalk } from "../../../../test/phone/render-walk";
import { pressButton } from "../../../../test/phone/user-steps";
import { CHAT_ID, CHAT_URL, storeTestChat } from "../../../../test/support/test-chat";

async function interruptSentence() {
	const walk = await renderWalk();
	await screen.findByText("Listening");
	walk.voice.controls.sayPhrase("Remind me to");
	walk.voice.controls.receiveCall();
	await screen.findByText("A call or another app took over.");
	return walk;
}

describe("words that a call cut off", () => {
	it("are in the composer of the chat that End opens", async () => {
		await interruptSentence();

		await pressButton("End");

		expect(await screen.findByDisplayValue("Remind me to")).toBeOnTheScreen();
	});

	it("survive a restart during the call", async () => {
		const { restartApp } = await interruptSentence();

		await restartApp(CHAT_URL);

		expect(await screen.findByDisplayValue("Remind me to")).toBeOnTheScreen();
	});

	it("follow the text in the composer under the walk", async () => {
		const { device } = await renderPhoneApp({
			initialUrl: CHAT_URL,
			async prepareDatabase(database) {
				await storeTestChat(database, []);
				await saveUnsentText(database, CHAT_ID, "Shopping:");
			},
		});
		await pressButton("Walk & Talk");
		await screen.findByText("Listening");
		device.voice.controls.sayPhrase("milk and");
		device.voice.controls.receiveCall();

		await pressButton("End");

		expect(await screen.findByDisplayValue("Shopping: milk and")).toBeOnTheScreen();
	});
});

it("keeps a question that a full disk refused", async () => {
	const { services, sayPhrase } = await renderWalk();
	services.keyValueStorage.failWritesAfter(0);
	await sayPhrase("How far?");
	await screen.findByRole("button", { name: "Retry" });

	await pressButton("End");

	expect(await screen.findByDisplayValue("How far?")).toBeOnTheScreen();
});
