import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

export function EditBanner({ onCancel }: { onCancel: () => void }): ReactElement {
	return (
		<View style={styles.banner}>
			<Icon icon={Pencil} size={15} color="mutedText" />
			<Text
				variant="secondary"
				color="mutedText"
				maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
				style={styles.label}
			>
				Editing your last message
			</Text>
			<IconButton icon={X} label="Cancel editing" variant="ghost" iconSize={18} onPress={onCancel} />
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingStart: 18,
		paddingEnd: SPACING.xs,
		marginVertical: -SPACING.sm,
	},
	label: { flex: 1 },
});
