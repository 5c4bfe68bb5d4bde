import { router } from "expo-router";
import { useState } from "react";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import { showToast } from "../ui/toast";
import type { SetupProblem } from "./voice-problems";

interface SetupAction {
	label: string;
	/** Every other action opens another screen or app. */
	isDownload?: boolean;
	isBusy?: boolean;
	runAction(): void;
}

/** Returns the next step for `problem`, or undefined if the phone offers none. */
export function useSetupAction(
	problem: SetupProblem,
	onLanguageInstalled: () => void,
): SetupAction | undefined {
	const { voice, openSystemSettings } = useServices();
	const language = useSetting("voiceLanguage");
	const [isDownloading, setIsDownloading] = useState(false);

	async function downloadLanguage(): Promise<void> {
		setIsDownloading(true);
		try {
			const result = await voice.speechRecognizer.downloadLanguage?.(language);
			if (result === "installed") onLanguageInstalled();
			else showToast("Your phone will download it. Come back once it’s done.");
		} catch {
			showToast("The download failed. Check your connection, then try again.", "error");
		}
		setIsDownloading(false);
	}

	if (problem === "recognition_unsupported") return undefined;
	if (problem === "language_unsupported") {
		return { label: "Choose a language", runAction: () => router.navigate("/settings/voice") };
	}
	if (problem === "language_missing" && voice.speechRecognizer.downloadLanguage) {
		return {
			label: "Download language",
			isDownload: true,
			isBusy: isDownloading,
			runAction: () => void downloadLanguage(),
		};
	}
	return { label: "Open Settings", runAction: () => void openSystemSettings() };
}
