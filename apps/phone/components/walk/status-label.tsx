import { WALK_STATUS_LABELS } from "@amble/core/voice/voice-descriptions";
import type { WalkStatus } from "@amble/core/voice/walk-state";
import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { ACCENT_GRADIENT_COLORS } from "../../theme/colors";
import { ICON_STROKE_WIDTH, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Text } from "../ui/text";

const [LABEL_COLOR] = ACCENT_GRADIENT_COLORS;
const ICONS: Record<WalkStatus, LucideIcon> = {
	listening: Mic,
	thinking: Ellipsis,
	speaking: AudioLines,
	paused: Pause,
};

/** Not a live region: the microphone would hear a screen reader's announcement as the user's speech. */
export function StatusLabel({ status, onPress }: { status: WalkStatus; onPress: () => void }): ReactElement {
	const StatusIcon = ICONS[status];
	return (
		<Pressable accessible={false} style={styles.row} onPress={() => onPress()}>
			<StatusIcon size={17} color={LABEL_COLOR} strokeWidth={ICON_STROKE_WIDTH} />
			<Text weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.label}>
				{WALK_STATUS_LABELS[status]}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.sm,
	},
	label: { color: LABEL_COLOR },
});
