import { screen } from "@testing-library/react-native";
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
