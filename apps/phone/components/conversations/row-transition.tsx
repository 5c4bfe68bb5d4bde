import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";
import type { RowPhase } from "./use-row-phases";

/** Fades and scales a row in or out. */
export function RowTransition({ phase, children }: { phase: RowPhase; children: ReactNode }): ReactElement {
	const isExiting = phase === "exiting";
	const progress = useSharedValue(phase === "present" ? 1 : 0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ scale: 0.94 + 0.06 * progress.get() }],
	}));

	useEffect(() => {
		progress.set(withTiming(isExiting ? 0 : 1, MOTION.fade));
	}, [progress, isExiting]);

	return <Animated.View style={[animatedStyle, isExiting && styles.exiting]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ exiting: { pointerEvents: "none" } });
