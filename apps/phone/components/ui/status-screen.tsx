import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { DuskGradient } from "./dusk-gradient";
import { StatusMessage, type StatusMessageProps } from "./status-message";
import { useBottomPadding } from "./use-bottom-padding";

interface StatusScreenProps extends StatusMessageProps {
	/** Buttons, stacked at the bottom. */
	actions?: ReactNode;
	duskOpacity?: number;
}

export function StatusScreen({ actions, duskOpacity, ...messageProps }: StatusScreenProps): ReactElement {
	const styles = useStyles();
	const paddingTop = useSafeAreaInsets().top;
	const paddingBottom = useBottomPadding();

	return (
		<View style={[styles.screen, { paddingTop, paddingBottom }]}>
			<DuskGradient opacity={duskOpacity} />
			<StatusMessage {...messageProps} />
			<View style={styles.actions}>{actions}</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
}));
