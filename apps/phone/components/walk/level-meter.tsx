import type { Observable } from "@amble/core/utilities/observable";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from "react-native-reanimated";
import { RADIUS } from "../../theme/tokens";
import { AccentGradient } from "../ui/accent-gradient";
import { useSharedLevel } from "../voice/use-shared-level";

/** Unequal gains and stiffnesses make one level look like a spectrum. */
const BARS = [
	{ gain: 0.35, stiffness: 140 },
	{ gain: 0.72, stiffness: 420 },
	{ gain: 1, stiffness: 260 },
	{ gain: 0.62, stiffness: 520 },
	{ gain: 0.4, stiffness: 180 },
];
const BAR_DAMPING = 22;
/** Relative to the size of the meter. */
const BAR_WIDTH_FRACTION = 0.11;
const BAR_GAP_FRACTION = 0.05;
const BAR_GROWTH_FRACTION = 0.68;

interface LevelMeterProps {
	size: number;
	level: Observable<number>;
	isDimmed: boolean;
}

export function LevelMeter({ size, level, isDimmed }: LevelMeterProps): ReactElement {
	const sharedLevel = useSharedLevel(level);
	return (
		<View
			testID="level-meter"
			style={[styles.meter, { height: size, gap: size * BAR_GAP_FRACTION }, isDimmed && styles.dimmed]}
		>
			{BARS.map((bar) => (
				<LevelBar key={bar.stiffness} {...bar} meterSize={size} level={sharedLevel} />
			))}
		</View>
	);
}

interface LevelBarProps {
	gain: number;
	stiffness: number;
	meterSize: number;
	level: SharedValue<number>;
}

function LevelBar({ gain, stiffness, meterSize, level }: LevelBarProps): ReactElement {
	const animatedStyle = useAnimatedStyle(() => {
		const height = meterSize * (BAR_WIDTH_FRACTION + BAR_GROWTH_FRACTION * gain * level.get());
		return {
			height: withSpring(height, { stiffness, damping: BAR_DAMPING, mass: 1, overshootClamping: true }),
		};
	});
	return (
		<Animated.View style={[styles.bar, { width: meterSize * BAR_WIDTH_FRACTION }, animatedStyle]}>
			<AccentGradient />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	meter: { flexDirection: "row", alignItems: "center" },
	dimmed: { opacity: 0.4 },
	bar: { borderRadius: RADIUS.pill, overflow: "hidden" },
});
