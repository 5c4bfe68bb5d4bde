import { StyleSheet } from "react-native";

export const FONT_FAMILIES = {
	regular: "Inter_400Regular",
	italic: "Inter_400Regular_Italic",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	semiboldItalic: "Inter_600SemiBold_Italic",
	monospace: "JetBrainsMono_400Regular",
} as const;

export const MAX_FONT_SCALE = 2;
/** A heading is large already. At this limit, it is still larger than body text at `MAX_FONT_SCALE`. */
export const HEADING_MAX_FONT_SCALE = 1.6;
/** The limit for badges and for text in bars that do not scroll. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export const TYPOGRAPHY = StyleSheet.create({
	display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
	title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
	headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
	body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
	secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
	code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 20 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
