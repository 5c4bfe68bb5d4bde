import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Icon } from "./icon";
import { Text } from "./text";

export function Badge({ label, icon }: { label: string; icon?: LucideIcon }): ReactElement {
	const styles = useStyles();

	return (
		<View style={styles.badge}>
			{icon && <Icon icon={icon} size={12} color="mutedText" />}
			<Text
				variant="caption"
				weight="medium"
				color="mutedText"
				numberOfLines={1}
				maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
			>
				{label}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.raised,
	},
}));
