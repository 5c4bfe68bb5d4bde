import { getLanguageName, listVoicesForLanguage } from "@amble/core/voice/languages";
import type { Voice } from "@amble/core/voice/speech-synthesizer";
import { VOICE_PREVIEW_TEXT } from "@amble/core/voice/voice-descriptions";
import { formatSpeechRate, SPEECH_RATE_RANGE } from "@amble/core/voice/voice-settings";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import { Button } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Notice } from "../ui/notice";
import { showStorageError } from "../ui/toast";
import { ChoiceRow } from "./choice-row";
import { SettingSlider } from "./setting-slider";
import { describeVoiceProblem, showVoiceProblem } from "./voice-problems";
import { useVoice } from "./voice-provider";

const SAMPLE_ID = "voice-sample";

/** `allVoices` is undefined while it loads. */
export function SpeakingSection({ allVoices }: { allVoices: Voice[] | undefined }): ReactElement {
	const { database } = useClient();
	const { voice, openSystemSettings } = useServices();
	const { readAloud } = useVoice();
	const voiceId = useSetting("voiceId");
	const voices = listVoicesForLanguage(allVoices ?? [], useSetting("voiceLanguage") || voice.deviceLanguage);
	const isPlaying = useObservable(readAloud.activeId) === SAMPLE_ID;

	function playSample(): void {
		readAloud.startReading(SAMPLE_ID, VOICE_PREVIEW_TEXT, showVoiceProblem);
	}

	if (allVoices && voices.length === 0) {
		return (
			<Notice tone="warning" {...describeVoiceProblem("voice_missing")}>
				<Button label="Open Settings" size="small" onPress={() => void openSystemSettings()} />
			</Notice>
		);
	}

	return (
		<ListSection title="Speaking">
			<ChoiceRow
				icon={AudioLines}
				title="Voice"
				explanation="Tap one to hear it. All of them work offline."
				choices={[
					{ value: "", title: "Automatic" },
					...voices.map(({ id, name, language }) => ({
						value: id,
						title: name,
						subtitle: getLanguageName(language),
					})),
				]}
				value={voiceId}
				staysOpen
				onSelect={(value) =>
					void database.saveSettings({ voiceId: value }).then(playSample, showStorageError)
				}
			/>
			<SettingSlider
				settingId="speechRate"
				label="Speech rate"
				range={SPEECH_RATE_RANGE}
				formatValue={formatSpeechRate}
			/>
			<ListRow
				icon={isPlaying ? Square : Play}
				title={isPlaying ? "Stop the sample" : "Hear a sample"}
				onPress={isPlaying ? readAloud.stopReading : playSample}
			/>
		</ListSection>
	);
}
