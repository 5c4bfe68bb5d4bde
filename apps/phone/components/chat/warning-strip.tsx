import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** A full-width line under the header, for a state of the whole conversation. */
export function WarningStrip({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
	const styles = useStyles();

	return (
		<View accessible role="alert" aria-live="polite" style={styles.strip}>
			<Icon icon={icon} size={14} color="warning" />
			<Text
				variant="caption"
				weight="medium"
				color="warning"
				maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
				style={styles.message}
			>
				{message}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	strip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: GUTTER,
		paddingVertical: SPACING.sm,
		backgroundColor: colors.warningSurface,
	},
	message: { flexShrink: 1 },
}));
