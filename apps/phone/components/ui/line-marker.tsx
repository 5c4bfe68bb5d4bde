import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from "../../theme/typography";

interface LineMarkerProps {
	textVariant: TextVariant;
	children: ReactNode;
}

/** Centres an icon or a dot on the first line of the text beside it, also when that text wraps. */
export function LineMarker({ textVariant, children }: LineMarkerProps): ReactElement {
	const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const height = TYPOGRAPHY[textVariant].lineHeight * fontScale;
	return <View style={[styles.marker, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({ marker: { justifyContent: "center" } });
