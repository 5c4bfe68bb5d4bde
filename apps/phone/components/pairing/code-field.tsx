import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { FieldError } from "../ui/field-error";
import { Text } from "../ui/text";
import { TextInput } from "../ui/text-input";

const DIGIT_INDEXES = [0, 1, 2, 3, 4, 5];
const LABEL = "6-digit code";

interface CodeFieldProps {
	value: string;
	error: string | undefined;
	onChange: (digits: string) => void;
}

/** Six cells under one invisible input, so that typing, deleting and pasting work as in any field. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	const focusedIndex = isFocused ? Math.min(value.length, DIGIT_INDEXES.length - 1) : undefined;

	function handleChangeText(text: string): void {
		onChange(text.normalize("NFKC").replace(/\D/g, "").slice(0, DIGIT_INDEXES.length));
	}

	return (
		<View style={styles.container}>
			<Text variant="secondary" color="mutedText" style={styles.label}>
				{LABEL}
			</Text>
			<View>
				<View aria-hidden style={styles.cells}>
					{DIGIT_INDEXES.map((digitIndex) => (
						<View
							key={digitIndex}
							style={[
								styles.cell,
								digitIndex === focusedIndex && styles.focused,
								Boolean(error) && styles.invalid,
							]}
						>
							<Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
								{value.charAt(digitIndex)}
							</Text>
						</View>
					))}
				</View>
				<TextInput
					aria-label={LABEL}
					value={value}
					inputMode="numeric"
					caretHidden
					style={styles.input}
					onChangeText={handleChangeText}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
				/>
			</View>
			{error ? <FieldError message={error} /> : null}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { gap: 6 },
	label: { paddingHorizontal: 6 },
	cells: { flexDirection: "row", gap: SPACING.sm },
	cell: {
		flex: 1,
		height: 56,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.tile,
		borderWidth: 1,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.mutedText },
	invalid: { borderColor: colors.error },
	// iOS delivers no touches to a view with an opacity under 0.01.
	input: { ...StyleSheet.absoluteFill, color: "transparent", opacity: 0.02 },
}));
