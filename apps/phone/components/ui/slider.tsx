import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme-provider";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { Text } from "./text";

interface SliderProps {
	label: string;
	value: number;
	minimum: number;
	maximum: number;
	step: number;
	formatValue: (value: number) => string;
	onChange: (value: number) => void;
}

/** A row for a `ListSection`: the label and the formatted value above the platform's slider. */
export function Slider({
	label,
	value,
	minimum,
	maximum,
	step,
	formatValue,
	onChange,
}: SliderProps): ReactElement {
	const { colors } = useTheme();

	return (
		<View style={styles.row}>
			<View style={styles.labels}>
				<Text weight="medium">{label}</Text>
				<Text color="mutedText">{formatValue(value)}</Text>
			</View>
			<NativeSlider
				accessibilityLabel={label}
				accessibilityValue={{ text: formatValue(value) }}
				value={value}
				minimumValue={minimum}
				maximumValue={maximum}
				step={step}
				tapToSeek
				minimumTrackTintColor={colors.primary}
				maximumTrackTintColor={colors.fill}
				thumbTintColor={colors.primary}
				style={styles.slider}
				// iOS reports a 32-bit float, such as 1.100000023841858 for 1.1.
				onValueChange={(nextValue) => onChange(Number(nextValue.toPrecision(6)))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
	labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
	slider: { height: MIN_TOUCH_SIZE },
});
