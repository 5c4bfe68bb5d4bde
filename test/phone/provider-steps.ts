import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import type { Database } from "@amble/core/store/database";
import { screen, userEvent } from "@testing-library/react-native";
import { ACCEPTED_KEY } from "../../dev/test-keys";
import { enterText, pressButton } from "./user-steps";

export function saveAnthropicKey(database: Database) {
	return saveApiKey(database, "anthropic", ACCEPTED_KEY);
}

export async function submitApiKey(input: string) {
	await enterText("API key", input);
	await pressButton("Test and save");
}

export async function openProviderPicker() {
	await pressButton(/^Provider: /);
	await screen.findByText("Who answers next?");
}

export async function selectOption(name: string | RegExp) {
	await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function switchProvider(name: RegExp) {
	await openProviderPicker();
	await selectOption(name);
}
