import { type ReactElement, useEffect } from "react";
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../../theme/themed-styles";

const HIGHLIGHT_DURATION_MS = 2_500;
const FADE_TIMING = { duration: 600 };

/** Tints the row of the message that a search result opened, then fades. */
export function MatchHighlight(): ReactElement {
	const styles = useStyles();
	const opacity = useSharedValue(1);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withDelay(HIGHLIGHT_DURATION_MS, withTiming(0, FADE_TIMING), ReduceMotion.Never));
	}, [opacity]);

	return <Animated.View style={[styles.highlight, fadeStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
	highlight: {
		position: "absolute",
		top: -6,
		right: 0,
		bottom: 6,
		left: 0,
		backgroundColor: colors.highlight,
	},
}));
