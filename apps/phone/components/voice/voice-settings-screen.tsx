import type { Settings } from "@amble/core/store/schema";
import { getLanguageName } from "@amble/core/voice/languages";
import { formatSilenceTimeout, SILENCE_TIMEOUT_RANGE_MS } from "@amble/core/voice/voice-settings";
import Bot from "lucide-react-native/icons/bot";
import Hand from "lucide-react-native/icons/hand";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { showStorageError } from "../ui/toast";
import { ChoiceRow } from "./choice-row";
import { SettingSlider } from "./setting-slider";
import { SpeakingSection } from "./speaking-section";
import { useVoiceCatalog } from "./use-voice-catalog";
import { VoiceProvider } from "./voice-provider";

export function VoiceSettingsScreen(): ReactElement {
	const { database } = useClient();
	const { deviceLanguage } = useServices().voice;
	const catalog = useVoiceCatalog();
	const voiceLanguage = useSetting("voiceLanguage");
	const avatarEnabled = useSetting("avatarEnabled");
	const isVoiceInterruptEnabled = useSetting("isVoiceInterruptEnabled");
	const languageChoices = (catalog?.languages ?? []).map(({ tag, isInstalled }) => ({
		value: tag,
		title: getLanguageName(tag),
		subtitle: isInstalled ? undefined : "Needs a download",
	}));

	function saveSettings(settings: Partial<Settings>): void {
		database.saveSettings(settings).catch(showStorageError);
	}

	return (
		<Screen title="Voice">
			<VoiceProvider>
				<SpeakingSection allVoices={catalog?.voices} />
			</VoiceProvider>
			<ListSection
				title="Listening"
				footer="Your speech becomes text on this phone, and the audio is never kept."
			>
				<ChoiceRow
					icon={Languages}
					title="Language"
					explanation="Amble listens and speaks in this language."
					choices={[
						{ value: "", title: "Same as this phone", subtitle: getLanguageName(deviceLanguage) },
						...languageChoices,
					]}
					value={voiceLanguage}
					onSelect={(value) => saveSettings({ voiceLanguage: value })}
				/>
			</ListSection>
			<ListSection title="Walk & Talk" footer="A tap on the screen always interrupts a reply.">
				<SettingSlider
					settingId="silenceTimeoutMs"
					label="Silence before sending"
					range={SILENCE_TIMEOUT_RANGE_MS}
					formatValue={formatSilenceTimeout}
				/>
				<ListRow
					icon={Bot}
					title="Show the avatar"
					accessory="switch"
					isChecked={avatarEnabled}
					onPress={() => saveSettings({ avatarEnabled: !avatarEnabled })}
				/>
				<ListRow
					icon={Hand}
					title="Interrupt by voice"
					accessory="switch"
					isChecked={isVoiceInterruptEnabled}
					onPress={() => saveSettings({ isVoiceInterruptEnabled: !isVoiceInterruptEnabled })}
				/>
			</ListSection>
		</Screen>
	);
}
