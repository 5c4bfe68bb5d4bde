import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";

const CONTROL_SIZE = 64;
const ICON_SIZE = 24;

interface WalkControlsProps {
	isPaused: boolean;
	onTogglePause: () => void;
	onEnd: () => void;
	onShowChat: () => void;
}

export function WalkControls({
	isPaused,
	onTogglePause,
	onEnd,
	onShowChat,
}: WalkControlsProps): ReactElement {
	return (
		<View style={styles.row}>
			<IconButton
				icon={isPaused ? Play : Pause}
				label={isPaused ? "Resume" : "Pause"}
				variant="translucent"
				size={CONTROL_SIZE}
				iconSize={ICON_SIZE}
				onPress={onTogglePause}
			/>
			<Button label="End" icon={X} size="large" style={styles.endButton} onPress={onEnd} />
			<IconButton
				icon={MessageSquareText}
				label="Show chat"
				variant="translucent"
				size={CONTROL_SIZE}
				iconSize={ICON_SIZE}
				onPress={onShowChat}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.md,
	},
	endButton: { flex: 1, minHeight: CONTROL_SIZE, paddingHorizontal: SPACING.sm },
});
