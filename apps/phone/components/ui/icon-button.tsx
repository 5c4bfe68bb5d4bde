import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADIUS } from "../../theme/tokens";
import { AccentGradient } from "./accent-gradient";
import { BUTTON_CONTENT_COLORS, type ButtonVariant, useButtonVariantStyles } from "./button-variants";
import { Icon } from "./icon";
import { Pressable, type PressableProps } from "./pressable";

interface IconButtonProps extends Omit<PressableProps, "children"> {
	icon: LucideIcon;
	/** The accessibility label. */
	label: string;
	variant?: ButtonVariant;
	/** The visible diameter. The touch target is never smaller than `MIN_TOUCH_SIZE`. */
	size?: number;
	iconSize?: number;
	color?: ColorName;
	isIconFilled?: boolean;
}

export function IconButton({
	icon,
	label,
	variant = "secondary",
	size = MIN_TOUCH_SIZE,
	iconSize = 20,
	color = BUTTON_CONTENT_COLORS[variant],
	isIconFilled,
	style,
	...props
}: IconButtonProps): ReactElement {
	const variantStyles = useButtonVariantStyles();

	return (
		<Pressable
			aria-label={label}
			pressedScale={0.9}
			hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
			style={[styles.button, { width: size, height: size }, variantStyles[variant], style]}
			{...props}
		>
			{variant === "accent" && <AccentGradient />}
			<Icon icon={icon} size={iconSize} color={color} isFilled={isIconFilled} />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
