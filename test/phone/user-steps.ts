import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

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
