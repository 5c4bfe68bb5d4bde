import { listVoicesForLanguage } from "@amble/core/voice/languages";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import type { PhoneVoiceServices } from "../../services/voice/voice-services";
import { Avatar } from "../avatar/avatar";
import { Button } from "../ui/button";
import { StatusScreen } from "../ui/status-screen";
import { useSetupAction } from "../voice/use-setup-action";
import { describeVoiceProblem, type SetupProblem } from "../voice/voice-problems";

const AVATAR_HEIGHT_FRACTION = 0.23;

interface SetupProblemScreenProps {
	problem: SetupProblem;
	duskOpacity: number;
	onResolved: () => void;
	onShowChat: () => void;
}

async function isProblemResolved(
	voice: PhoneVoiceServices,
	problem: SetupProblem,
	language: string,
): Promise<boolean> {
	if (problem !== "voice_missing") return (await voice.speechRecognizer.findBlocker(language)) !== problem;
	const voices = await voice.speechSynthesizer.listVoices();
	return listVoicesForLanguage(voices, language || voice.deviceLanguage).length > 0;
}

export function SetupProblemScreen({
	problem,
	duskOpacity,
	onResolved,
	onShowChat,
}: SetupProblemScreenProps): ReactElement {
	const { voice, foregroundMonitor } = useServices();
	const language = useSetting("voiceLanguage");
	const [failedLanguage] = useState(language);
	const setupAction = useSetupAction(problem, onResolved);
	const avatarSize = useWindowDimensions().height * AVATAR_HEIGHT_FRACTION;

	// The user returns from Voice settings or from the system settings.
	useFocusEffect(
		useCallback(() => {
			if (language !== failedLanguage) onResolved();
			return foregroundMonitor.subscribe(async ({ isForeground }) => {
				if (isForeground && (await isProblemResolved(voice, problem, language))) onResolved();
			});
		}, [voice, foregroundMonitor, problem, language, failedLanguage, onResolved]),
	);

	return (
		<StatusScreen
			{...describeVoiceProblem(problem)}
			illustration={<Avatar size={avatarSize} pose="thinking" />}
			duskOpacity={duskOpacity}
			actions={
				<>
					{setupAction && (
						<Button
							label={setupAction.label}
							size="large"
							isBusy={setupAction.isBusy}
							onPress={setupAction.runAction}
						/>
					)}
					<Button
						label="Back to chat"
						variant={setupAction ? "ghost" : "primary"}
						size="large"
						onPress={() => onShowChat()}
					/>
				</>
			}
		/>
	);
}
