import { filterByLanguage } from "@amble/core/voice/languages";
import type { RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { RecognitionLanguage } from "./voice-services";

/** Before Android 13, on-device recognition is only a hint that the service may ignore. */
const MIN_ANDROID_API_LEVEL = 33;

let permissionRequest: Promise<boolean> | undefined;

export async function hasMicrophonePermission(): Promise<boolean> {
	return (await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()).granted;
}

/** On Android, requesting even a granted permission pauses the activity, which would engage App lock. */
async function requestPermissionIfMissing(): Promise<boolean> {
	if (await hasMicrophonePermission()) return true;
	return (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted;
}

/** Concurrent calls share one prompt. Speech recognition authorization, which allows server use, is never requested. */
export function requestMicrophonePermission(): Promise<boolean> {
	permissionRequest ??= requestPermissionIfMissing().finally(() => {
		permissionRequest = undefined;
	});
	return permissionRequest;
}

/** iOS can only answer for its default locale. The patched library checks the requested locale on start. */
export function isRecognitionSupported(): boolean {
	if (Platform.OS !== "android") return true;
	return (
		Platform.Version >= MIN_ANDROID_API_LEVEL && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
	);
}

export async function listLanguages(): Promise<RecognitionLanguage[]> {
	const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
	return locales.map((tag) => ({ tag, isInstalled: installedLocales.includes(tag) }));
}

/** Returns the recognizer's nearest locale to `language`, preferring an installed one. */
export async function resolveLocale(
	language: string,
): Promise<{ locale: string; blocker?: RecognitionFailure }> {
	if (!isRecognitionSupported()) return { locale: language, blocker: "recognition_unsupported" };
	const candidates = filterByLanguage(await listLanguages(), language, (candidate) => candidate.tag);
	const match = candidates.find((candidate) => candidate.isInstalled) ?? candidates[0];
	if (!match) return { locale: language, blocker: "language_unsupported" };
	return { locale: match.tag, blocker: match.isInstalled ? undefined : "language_missing" };
}
