import Footprints from "lucide-react-native/icons/footprints";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Avatar } from "../avatar/avatar";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { VERSION_LABEL } from "./labels";

export function AboutScreen(): ReactElement {
	return (
		<Screen title="About">
			<View style={styles.header}>
				<Avatar size={130} pose="idle" />
				<Text role="heading" variant="display">
					Amble
				</Text>
				<Text variant="secondary" color="mutedText" selectable>
					{VERSION_LABEL}
				</Text>
			</View>
			<ListSection footer="Replies come from an AI model and can be wrong. Check anything that matters.">
				<ListRow
					icon={MonitorSmartphone}
					title="One conversation"
					subtitle="It syncs directly between your phone and your desktop."
				/>
				<ListRow
					icon={Footprints}
					title="Made for walks"
					subtitle="Your speech becomes text on this phone."
				/>
				<ListRow
					icon={ShieldCheck}
					title="Yours alone"
					subtitle="Your history is stored encrypted, with no account."
				/>
			</ListSection>
			<Text variant="caption" color="mutedText" isCentered style={styles.credits}>
				Set in Inter and JetBrains Mono. Icons by Lucide.
			</Text>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "center", gap: SPACING.xs },
	credits: { marginTop: "auto" },
});
