import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONE_COLOR_NAMES, type Tone } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";
import { RADIUS } from "../../theme/tokens";

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
	const { colors } = useTheme();
	return <View style={[styles.dot, { backgroundColor: colors[TONE_COLOR_NAMES[tone].foreground] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: RADIUS.pill } });
