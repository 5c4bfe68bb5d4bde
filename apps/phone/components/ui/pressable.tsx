import type { ReactElement, ReactNode } from "react";
import {
	type GestureResponderEvent,
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";
import { playHaptic } from "./haptics";

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const DISABLED_OPACITY = 0.35;
const PRESSED_OPACITY_DELTA = 0.2;

export interface PressableProps
	extends Omit<NativePressableProps, "children" | "style" | "onPressIn" | "onPressOut"> {
	children?: ReactNode;
	style?: StyleProp<ViewStyle>;
	pressedScale?: number;
}

/** The base of every control: it scales and dims while pressed, and plays a haptic. */
export function Pressable({
	pressedScale = 0.96,
	disabled,
	style,
	onPress,
	onLongPress,
	...props
}: PressableProps): ReactElement {
	const pressProgress = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_DELTA * pressProgress.get(),
		transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
	}));

	function handlePress(event: GestureResponderEvent): void {
		playHaptic("press");
		onPress?.(event);
	}

	function handleLongPress(event: GestureResponderEvent): void {
		playHaptic("longPress");
		onLongPress?.(event);
	}

	return (
		<AnimatedPressable
			role="button"
			disabled={disabled}
			style={[style, animatedStyle]}
			onPressIn={() => pressProgress.set(withSpring(1, MOTION.spring))}
			onPressOut={() => pressProgress.set(withSpring(0, MOTION.spring))}
			onPress={onPress && handlePress}
			onLongPress={onLongPress && handleLongPress}
			{...props}
		/>
	);
}
