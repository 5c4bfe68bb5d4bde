import { getProviderName } from "@amble/core/providers/provider-ids";
import { collapseWhitespace, truncateText } from "@amble/core/utilities/text";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Cpu from "lucide-react-native/icons/cpu";
import Info from "lucide-react-native/icons/info";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { useSetting } from "../../hooks/use-store";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { APPEARANCE_LABELS, VERSION_LABEL } from "./labels";

const MAX_SUBTITLE_LENGTH = 32;

interface SettingsLinkProps {
	href: string;
	icon: LucideIcon;
	title: string;
	subtitle: string;
}

function SettingsLink({ href, ...rowProps }: SettingsLinkProps): ReactElement {
	return <ListRow {...rowProps} accessory="chevron" onPress={() => router.navigate(href)} />;
}

export function SettingsScreen(): ReactElement {
	const providerName = getProviderName(useSetting("currentProviderId"));
	const instructions = truncateText(collapseWhitespace(useSetting("instructions")), MAX_SUBTITLE_LENGTH);
	const appearanceLabel = APPEARANCE_LABELS[useSetting("appearance")];

	return (
		<Screen title="Settings">
			<ListSection title="Your companion">
				<SettingsLink
					href="/providers"
					icon={Cpu}
					title="Providers"
					subtitle={providerName || "Choose who answers"}
				/>
				<SettingsLink
					href="/settings/voice"
					icon={AudioLines}
					title="Voice"
					subtitle="Listening and speaking"
				/>
				<SettingsLink
					href="/settings/instructions"
					icon={NotebookPen}
					title="Instructions"
					subtitle={instructions || "How Amble answers you"}
				/>
			</ListSection>
			<ListSection title="This phone">
				<SettingsLink
					href="/settings/appearance"
					icon={SunMoon}
					title="Appearance"
					subtitle={appearanceLabel}
				/>
				<SettingsLink
					href="/settings/privacy"
					icon={ShieldCheck}
					title="Privacy"
					subtitle="App lock and your data"
				/>
				<SettingsLink href="/settings/about" icon={Info} title="About" subtitle={VERSION_LABEL} />
			</ListSection>
		</Screen>
	);
}
