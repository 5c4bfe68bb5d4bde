import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";
import {
	FONT_FAMILIES,
	HEADING_MAX_FONT_SCALE,
	MAX_FONT_SCALE,
	type TextVariant,
	TYPOGRAPHY,
} from "../../theme/typography";

interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	weight?: "regular" | "medium" | "semibold";
	isCentered?: boolean;
}

export function Text({
	variant = "body",
	color = "text",
	weight,
	isCentered,
	style,
	...props
}: TextProps): ReactElement {
	const { colors } = useTheme();
	const isHeading = variant === "display" || variant === "title";

	return (
		<NativeText
			maxFontSizeMultiplier={isHeading ? HEADING_MAX_FONT_SCALE : MAX_FONT_SCALE}
			style={[
				TYPOGRAPHY[variant],
				{ color: colors[color] },
				weight && styles[weight],
				isCentered && styles.centered,
				style,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	regular: { fontFamily: FONT_FAMILIES.regular },
	medium: { fontFamily: FONT_FAMILIES.medium },
	semibold: { fontFamily: FONT_FAMILIES.semibold },
	centered: { textAlign: "center" },
});
