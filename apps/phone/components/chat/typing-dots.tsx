import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
	cancelAnimation,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS } from "../../theme/tokens";
import { useBubbleStyles } from "./bubble-styles";

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_TIMING = { duration: 480 };

function Dot({ delayMs }: { delayMs: number }): ReactElement {
	const styles = useStyles();
	const pulse = useSharedValue(0);
	const pulseStyle = useAnimatedStyle(() => ({
		opacity: 0.4 + 0.6 * pulse.get(),
		transform: [{ translateY: -2 * pulse.get() }],
	}));

	useEffect(() => {
		pulse.set(withDelay(delayMs, withRepeat(withTiming(1, PULSE_TIMING), -1, true)));
		return () => cancelAnimation(pulse);
	}, [pulse, delayMs]);

	return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingDots(): ReactElement {
	const styles = useStyles();
	const bubbleStyles = useBubbleStyles();

	return (
		<View
			accessible
			role="progressbar"
			aria-label="Amble is thinking"
			style={[bubbleStyles.reply, styles.bubble]}
		>
			{DOT_DELAYS_MS.map((delayMs) => (
				<Dot key={delayMs} delayMs={delayMs} />
			))}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	bubble: { alignSelf: "flex-start", flexDirection: "row", gap: 5 },
	dot: {
		width: 7,
		height: 7,
		marginVertical: 8,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.mutedText,
	},
}));
