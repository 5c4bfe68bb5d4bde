import { deleteConversation } from "@amble/core/conversations/actions";
import { screen, waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton, sendMessage } from "../../../../test/phone/user-steps";
import {
	CHAT_ID,
	CHAT_URL,
	FIRST_PAGE_KEY,
	storeTestChat,
	TWO_PAGE_MESSAGES,
} from "../../../../test/support/test-chat";

describe("a reply", () => {
	it("shows typing dots before its first token", async () => {
		const { device } = await renderChat();
		device.onDeviceModel.queueReply({ text: "", outcome: "stall" });

		await sendMessage("Hello");

		expect(await screen.findByRole("progressbar", { name: "Amble is thinking" })).toBeOnTheScreen();
	});

	it("keeps its partial text after Stop", async () => {
		const { device } = await renderChat();
		device.onDeviceModel.queueReply({ text: "Half a reply", outcome: "stall" });
		await sendMessage("Hello");
		await screen.findByText("Half a reply");

		await pressButton("Stop");

		expect(await screen.findByText("Stopped · On-device")).toBeOnTheScreen();
		expect(screen.getByText("Half a reply")).toBeOnTheScreen();
	});

	it("hides the reasoning before a lone closing tag", async () => {
		const { device } = await renderChat();
		device.onDeviceModel.queueReply({ text: "Let me add them.</think>Four." });

		await sendMessage("Two and two?");

		expect(await screen.findByText("Four.")).toBeOnTheScreen();
		expect(screen.queryByText(/Let me add them/)).not.toBeOnTheScreen();
	});

	it("names the model that wrote it", async () => {
		await renderChat(["Hello", { text: "Hi.", model: "qwen3:8b" }]);

		expect(await screen.findByText("qwen3:8b")).toBeOnTheScreen();
	});

	it("is shown as interrupted if the app ended while it streamed", async () => {
		await renderChat(["Hello", { status: "pending" }]);

		expect(await screen.findByRole("alert")).toHaveTextContent(/^The reply was/);
	});
});

describe("a failed reply", () => {
	it("shows the error and its code", async () => {
		await renderChat(["Hello", { status: "error", errorCode: "stream_timeout" }]);

		expect(await screen.findByRole("alert")).toHaveTextContent(/^No answer for 60 seconds.*stream_timeout$/);
	});

	it("is replaced after Retry", async () => {
		const { device } = await renderChat(["Hello", { status: "error", errorCode: "stream_timeout" }]);
		device.onDeviceModel.queueReply({ text: "Hi." });

		await pressButton("Retry");

		expect(await screen.findByText("Hi.")).toBeOnTheScreen();
		expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
	});

	it.each([
		["key_refused", "anthropic", "Check key", "/providers/anthropic"],
		["host_not_paired", "desktopHost", "Pair again", "/pairing"],
	])(
		"leads from %s to the screen that resolves it",
		async (errorCode, providerId, name, expectedPathname) => {
			const { getPathname } = await renderChat(["Hello", { status: "error", errorCode, providerId }]);

			await pressButton(name);

			await waitFor(() => expect(getPathname()).toBe(expectedPathname));
		},
	);
});

describe("a conversation that is deleted while it is open", () => {
	beforeEach(async () => {
		const { client } = await renderChat(["Hello", "Hi."]);
		await deleteConversation(client.database, CHAT_ID);
	});

	it("shows a strip", async () => {
		expect(await screen.findByRole("alert")).toHaveTextContent("This conversation was deleted.");
	});

	it("is listed again after a new message", async () => {
		await sendMessage("Still there?");
		await screen.findByRole("heading", { name: "Still there?" });

		await pressButton("Back");

		expect(await screen.findByLabelText("Conversations")).toHaveTextContent(/Still there\?/);
	});
});

it("marks a change of provider", async () => {
	await renderChat(["Hello", "Hi.", { text: "Again", providerId: "desktopHost" }]);

	expect(await screen.findByText("Switched to Desktop")).toBeOnTheScreen();
});

it("shows a strip while offline", async () => {
	await renderChat([], { deviceState: { isAirplaneModeOn: true } });

	expect(await screen.findByRole("alert")).toHaveTextContent("Offline. Only this phone’s model can answer.");
});

it("shows a notice for a damaged page", async () => {
	const { services, restartApp } = await renderChat(TWO_PAGE_MESSAGES);
	services.keyValueStorage.items.set(FIRST_PAGE_KEY, "damaged");

	await restartApp(CHAT_URL);

	expect(await screen.findByRole("alert")).toHaveTextContent(/^Some messages here are damaged/);
});

it("opens the conversation on a second try after a failed read", async () => {
	const { client } = await renderPhoneApp({
		prepareDatabase: (database) => storeTestChat(database, ["Hello"]),
	});
	jest.spyOn(client.database.history, "loadConversation").mockRejectedValueOnce(new Error("disk I/O error"));
	await pressButton(/Hello/);

	await pressButton("Try again");

	expect(await screen.findByRole("button", { name: "You said: Hello" })).toBeOnTheScreen();
});

it("opens the list for a link whose conversation id is not a UUID", async () => {
	await renderPhoneApp({ initialUrl: "/chat/abc" });

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});
