import { readUnsentText } from "@amble/core/conversations/unsent-text";
import { screen, waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { enterText, pressButton, sendMessage } from "../../../../test/phone/user-steps";
import { CHAT_ID, CHAT_URL } from "../../../../test/support/test-chat";
import { readMessageTexts } from "../../../../test/support/test-rows";

describe("sending", () => {
	it("clears the field", async () => {
		await renderChat();

		await sendMessage("Hello");

		await waitFor(() => expect(screen.getByLabelText("Message")).toHaveDisplayValue(""));
	});

	it("is disabled for blank text", async () => {
		await renderChat();

		await enterText("Message", " \n ");

		expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
	});

	it("keeps the text after a failed write", async () => {
		const { services } = await renderChat();
		services.keyValueStorage.failWritesAfter(0);

		await sendMessage("Hello");

		expect(await screen.findByText("Couldn’t save")).toBeOnTheScreen();
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
	});

	it("refuses 8,001 characters without cutting them", async () => {
		await renderChat();

		await sendMessage("a".repeat(8_001));

		expect(await screen.findByText("That message is too long")).toBeOnTheScreen();
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("a".repeat(8_001));
	});
});

describe("while a message is being stored", () => {
	async function startSending() {
		const { client } = await renderChat();
		let finishSending = () => undefined;
		const turn = new Promise((resolve) => {
			finishSending = resolve;
		});
		const sendSpy = jest.spyOn(client.chat, "sendMessage").mockReturnValue(turn);
		await sendMessage("Hello");
		return { client, sendSpy, finishSending };
	}

	it("ignores a second press of Send", async () => {
		const { sendSpy } = await startSending();

		await pressButton("Send");

		expect(sendSpy).toHaveBeenCalledTimes(1);
	});

	it("removes the unsent text although the chat was closed", async () => {
		const { finishSending, client } = await startSending();
		await pressButton("Back");
		await screen.findByText("No conversations yet");

		finishSending();

		await waitFor(async () => expect(await readUnsentText(client.database, CHAT_ID)).toBe(""));
	});

	it("keeps the text that is typed meanwhile", async () => {
		const { finishSending } = await startSending();

		await enterText("Message", "HelloAnd");
		finishSending();

		expect(await screen.findByDisplayValue("And")).toBeOnTheScreen();
	});
});

describe("the character count", () => {
	it.each([
		["a", 7_200, "800 characters left"],
		["😀", 8_000, "0 characters left"],
		["a", 8_001, "1 character over the limit"],
	])("for %s repeated %i times is %s", async (character, count, expectedText) => {
		await renderChat();

		await enterText("Message", character.repeat(count));

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it("is hidden far from the limit", async () => {
		await renderChat();

		await enterText("Message", "a".repeat(7_199));

		expect(screen.queryByText(/characters left/)).not.toBeOnTheScreen();
	});
});

describe("unsent text", () => {
	it("survives a restart", async () => {
		const { restartApp } = await renderChat();
		await enterText("Message", "Half a thought");

		await restartApp(CHAT_URL);

		expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
	});

	it("does not appear in another conversation", async () => {
		await renderChat(["Hello", "Hi."]);
		await enterText("Message", "Half a thought");

		await pressButton("Back");
		await pressButton("New");
		await screen.findByText("What’s on your mind?");

		expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
	});

	it("follows the last suggestion that was selected", async () => {
		await renderChat();
		await enterText("Message", "see Lisbon");

		await pressButton(/^Practice/);
		await pressButton(/^Plan a day/);

		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Help me plan a day. I want to see Lisbon");
	});
});

describe("editing", () => {
	it("replaces the last question and its reply", async () => {
		const { client, device } = await renderChat(["One", "First.", "Two", "Second."]);
		device.onDeviceModel.queueReply({ text: "Third." });
		await pressButton("Edit");

		await sendMessage("Three");

		await waitFor(async () =>
			expect(await readMessageTexts(client.database, CHAT_ID)).toEqual(["One", "First.", "Three", "Third."]),
		);
	});

	it("keeps its changes when Edit is pressed again", async () => {
		await renderChat(["Hello", "Hi."]);
		await pressButton("Edit");
		await enterText("Message", "Hello there");

		await pressButton("Edit");

		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello there");
	});

	it("asks before Back discards its changes", async () => {
		await renderChat(["Hello", "Hi."]);
		await pressButton("Edit");
		await enterText("Message", "Hello there");

		await pressButton("Back");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});

	it("restores the unsent text when it is cancelled", async () => {
		await renderChat(["Hello", "Hi."]);
		await enterText("Message", "Half a thought");
		await pressButton("Edit");

		await pressButton("Cancel editing");

		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
	});
});
