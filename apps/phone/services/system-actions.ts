import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";

export function openSystemSettings(): Promise<void> {
	return Linking.openSettings();
}

export async function openUrl(url: string): Promise<void> {
	await Linking.openURL(url);
}

export async function copyText(text: string): Promise<void> {
	await Clipboard.setStringAsync(text);
}
