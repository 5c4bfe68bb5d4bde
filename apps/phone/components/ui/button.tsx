import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme-provider";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import { AccentGradient } from "./accent-gradient";
import { BUTTON_CONTENT_COLORS, type ButtonVariant, useButtonVariantStyles } from "./button-variants";
import { Icon } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

interface ButtonProps extends Omit<PressableProps, "children"> {
	label: string;
	variant?: ButtonVariant;
	size?: "small" | "medium" | "large";
	icon?: LucideIcon;
	/** Shows a spinner and ignores presses. */
	isBusy?: boolean;
}

export function Button({
	label,
	variant = "primary",
	size = "medium",
	icon,
	isBusy,
	style,
	onPress,
	...props
}: ButtonProps): ReactElement {
	const { colors } = useTheme();
	const variantStyles = useButtonVariantStyles();
	const color = BUTTON_CONTENT_COLORS[variant];
	const isSmall = size === "small";

	return (
		<Pressable
			aria-label={label}
			aria-busy={isBusy}
			style={[styles.button, styles[size], variantStyles[variant], style]}
			onPress={isBusy ? undefined : onPress}
			{...props}
		>
			{variant === "accent" && <AccentGradient />}
			{isBusy && <ActivityIndicator size="small" color={colors[color]} />}
			{icon && !isBusy && <Icon icon={icon} size={isSmall ? 16 : 20} color={color} />}
			<Text
				variant={isSmall ? "secondary" : "body"}
				weight="medium"
				color={color}
				isCentered
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.pill,
	},
	small: { minWidth: 80, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
	medium: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.xl },
	large: { minHeight: 54, paddingHorizontal: SPACING.xl },
	label: { flexShrink: 1 },
});
