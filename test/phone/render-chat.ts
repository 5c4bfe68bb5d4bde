import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { CHAT_URL, storeTestChat, type TestChatMessage } from "../support/test-chat";
import { renderPhoneApp } from "./render-phone-app";

/** Opens a conversation that holds `messages`, with the on-device model as the provider. */
export async function renderChat(
	messages: TestChatMessage[] = [],
	options: Parameters<typeof renderPhoneApp>[0] = {},
) {
	const phone = await renderPhoneApp({
		initialUrl: CHAT_URL,
		prepareDatabase: (database) => storeTestChat(database, messages),
		...options,
	});
	await screen.findByLabelText("Message");
	return phone;
}

function isPressBlocked(element) {
	return element !== null && (element.props.pointerEvents === "none" || isPressBlocked(element.parent));
}

export async function pressButton(name: string | RegExp) {
	const button = await screen.findByRole("button", { name });
	// A virtualized list ignores presses until its initial scroll has ended.
	await waitFor(() => expect(isPressBlocked(button)).toBe(false));
	await userEvent.press(button);
}

export async function selectMenuItem(name: string) {
	await userEvent.press(await screen.findByRole("menuitem", { name }));
}

export async function enterText(label: string, text: string) {
	const input = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(input, text));
}

export async function sendMessage(text: string) {
	await enterText("Message", text);
	await pressButton("Send");
}
