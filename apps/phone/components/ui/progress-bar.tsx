import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "../../theme/themed-styles";
import { MOTION, RADIUS } from "../../theme/tokens";

/** `fraction` is clamped to the range 0 to 1. `label` is the accessibility label. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
	const styles = useStyles();
	const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
	const indicatorStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, MOTION.fade) }));

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<Animated.View style={[styles.indicator, indicatorStyle]} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	track: {
		alignSelf: "stretch",
		borderRadius: RADIUS.pill,
		backgroundColor: colors.fill,
		overflow: "hidden",
	},
	indicator: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
