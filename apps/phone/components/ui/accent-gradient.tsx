import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ACCENT_GRADIENT_COLORS } from "../../theme/colors";

const START_POINT = { x: 0.1, y: 0 };
const END_POINT = { x: 0.9, y: 1 };

/** Fills its parent, which clips it with `overflow: "hidden"`. */
export function AccentGradient(): ReactElement {
	return (
		<LinearGradient
			colors={ACCENT_GRADIENT_COLORS}
			start={START_POINT}
			end={END_POINT}
			style={StyleSheet.absoluteFill}
		/>
	);
}
