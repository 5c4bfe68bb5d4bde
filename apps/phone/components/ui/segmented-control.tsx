import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { CONTROL_HEIGHT, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SegmentedControlProps<Value> {
	/** The accessibility label of the group. */
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactElement {
	const styles = useStyles();

	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.label}
						role="radio"
						aria-label={option.label}
						aria-checked={isSelected}
						style={styles.segment}
						onPress={() => onChange(option.value)}
					>
						<View style={[styles.pill, isSelected && styles.selectedPill]}>
							<Text
								variant="secondary"
								weight="medium"
								color={isSelected ? "onPrimary" : "mutedText"}
								isCentered
								maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	track: { flexDirection: "row", borderRadius: CONTROL_HEIGHT / 2, backgroundColor: colors.card },
	segment: { flex: 1, minHeight: CONTROL_HEIGHT, padding: SPACING.xs },
	pill: {
		flexGrow: 1,
		justifyContent: "center",
		padding: SPACING.xs,
		borderRadius: CONTROL_HEIGHT / 2 - SPACING.xs,
		backgroundColor: colors.card,
	},
	selectedPill: { backgroundColor: colors.primary },
}));
