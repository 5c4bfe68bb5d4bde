import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { CONTROL_HEIGHT, SPACING } from "../../theme/tokens";
import { FieldError } from "./field-error";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

interface TextFieldProps extends TextInputProps {
	label: string;
	error?: string;
	/** Marks the frame without a message, for a field whose error is shown elsewhere. */
	isInvalid?: boolean;
	hint?: string;
	/** A control inside the field, after the text. */
	trailing?: ReactNode;
	containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
	label,
	error,
	isInvalid = Boolean(error),
	hint,
	trailing,
	containerStyle,
	style,
	onFocus,
	onBlur,
	...props
}: TextFieldProps): ReactElement {
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);

	return (
		<View style={[styles.container, containerStyle]}>
			<Text variant="secondary" color="mutedText" style={styles.annotation}>
				{label}
			</Text>
			<View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
				<TextInput
					aria-label={label}
					style={[styles.input, props.multiline && styles.multiline, style]}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					{...props}
				/>
				{trailing}
			</View>
			{error ? <FieldError message={error} /> : null}
			{hint && !error ? (
				<Text variant="caption" color="mutedText" style={styles.annotation}>
					{hint}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { gap: 6 },
	annotation: { paddingHorizontal: 6 },
	frame: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: CONTROL_HEIGHT / 2,
		borderWidth: 1,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.mutedText },
	invalid: { borderColor: colors.error },
	input: {
		flex: 1,
		minHeight: CONTROL_HEIGHT - 2,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	multiline: { minHeight: 160, lineHeight: 23, textAlignVertical: "top" },
}));
