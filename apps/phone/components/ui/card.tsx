import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
	const styles = useStyles();
	return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { gap: SPACING.md, padding: 18, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
