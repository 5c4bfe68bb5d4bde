import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { renderChat } from "../../../test/phone/render-chat";
import { setPlatform } from "../../../test/phone/set-platform";
import { enterText, pressButton } from "../../../test/phone/user-steps";

const backListeners = new Set<() => boolean>();

beforeEach(() => {
	setPlatform("android");
	jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
		backListeners.add(listener);
		return { remove: () => backListeners.delete(listener) };
	});
});

/** As on Android, the newest listener is called first, and one that returns true ends the event. */
function pressAndroidBack() {
	return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

it("cancels an edit and stays in the chat", async () => {
	await renderChat(["Hello", "Hi."]);
	await pressButton("Edit");

	await pressAndroidBack();

	expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

it("asks before it discards a changed edit", async () => {
	await renderChat(["Hello", "Hi."]);
	await pressButton("Back");
	await pressButton(/^Hello/);
	await pressButton("Edit");
	await enterText("Message", "Hello again");

	await pressAndroidBack();

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("clears a search", async () => {
	await renderChat(["Hello", "Hi."]);
	await pressButton("Back");
	await enterText("Search", "zebra");

	await pressAndroidBack();

	expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
});

it("keeps a search when it returns from a result", async () => {
	await renderChat(["Hello", "Take the tram."]);
	await pressButton("Back");
	await enterText("Search", "tram");
	await screen.findByText("1 result");
	await pressButton(/Take the/);
	await screen.findByLabelText("Message");

	await pressAndroidBack();

	expect(await screen.findByLabelText("Search")).toHaveDisplayValue("tram");
});
