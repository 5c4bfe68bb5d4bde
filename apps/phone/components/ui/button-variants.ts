import type { ColorName } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";

export const BUTTON_CONTENT_COLORS = {
	primary: "onPrimary",
	secondary: "text",
	raised: "text",
	translucent: "text",
	ghost: "text",
	destructive: "onPrimary",
	accent: "onAccent",
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof BUTTON_CONTENT_COLORS;

export const useButtonVariantStyles = createThemedStyles(({ colors }) => ({
	primary: { backgroundColor: colors.primary },
	secondary: { backgroundColor: colors.card },
	raised: { backgroundColor: colors.raised },
	translucent: { backgroundColor: colors.translucent },
	ghost: {},
	destructive: { backgroundColor: colors.error },
	accent: { overflow: "hidden" },
}));
