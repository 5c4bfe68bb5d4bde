import { getProviderName } from "@amble/core/providers/provider-ids";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";

export function ProviderDivider({ providerId }: { providerId: string }): ReactElement {
	const styles = useStyles();

	return (
		<View style={styles.divider}>
			<View style={styles.line} />
			<Text variant="caption" color="mutedText" isCentered style={styles.label}>
				{`Switched to ${getProviderName(providerId)}`}
			</Text>
			<View style={styles.line} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	divider: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingBottom: SPACING.lg },
	line: { flex: 1, height: 1, backgroundColor: colors.hairline },
	label: { flexShrink: 1 },
}));
