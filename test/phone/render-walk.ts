import type { Settings } from "@amble/core/store/schema";
import { screen, waitFor } from "@testing-library/react-native";
import { CHAT_ID, storeTestChat } from "../support/test-chat";
import { renderPhoneApp } from "./render-phone-app";

const WALK_URL = `/walk/${CHAT_ID}`;

type WalkOptions = Parameters<typeof renderPhoneApp>[0] & { settings?: Partial<Settings> };

/** Opens Walk & Talk for a new conversation, with the on-device model as the provider. */
export async function renderWalk({ settings = {}, ...options }: WalkOptions = {}) {
	const phone = await renderPhoneApp({
		initialUrl: WALK_URL,
		async prepareDatabase(database) {
			await storeTestChat(database, []);
			await database.saveSettings(settings);
		},
		...options,
	});
	await screen.findByRole("button", { name: /^(End|Back to chat)$/, includeHiddenElements: true });
	const { voice } = phone.device;

	async function sayPhrase(phrase: string) {
		await waitFor(() => expect(voice.speechRecognizer.isListening.getValue()).toBe(true));
		voice.controls.sayPhrase(phrase);
	}

	return { ...phone, voice, sayPhrase };
}
