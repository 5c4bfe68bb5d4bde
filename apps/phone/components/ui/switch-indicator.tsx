import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { MOTION, RADIUS } from "../../theme/tokens";

const THUMB_TRAVEL = 20;

/** Draws the state only: the whole row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
	const styles = useStyles();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, MOTION.spring) }],
	}));

	return (
		<View style={[styles.track, isOn && styles.activeTrack]}>
			<Animated.View style={[styles.thumb, thumbStyle]} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	track: { width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
	activeTrack: { backgroundColor: COLORS.dark.success },
	thumb: {
		width: 26,
		height: 26,
		borderRadius: RADIUS.pill,
		backgroundColor: COLORS.light.raised,
		boxShadow: "0 1px 3px rgba(0, 0, 0, 0.25)",
	},
}));
