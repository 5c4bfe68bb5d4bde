import type { ReactElement, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { useTheme } from "../../theme/theme-provider";
import { createThemedStyles } from "../../theme/themed-styles";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "../../theme/typography";

export interface TextInputProps extends NativeTextInputProps {
	ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
	const { scheme, colors } = useTheme();
	const styles = useStyles();

	return (
		<NativeTextInput
			keyboardAppearance={scheme}
			placeholderTextColor={colors.mutedText}
			cursorColor={colors.text}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[styles.input, style]}
			{...props}
		/>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	// No lineHeight: iOS misaligns a single-line input that has one.
	input: { minWidth: 0, padding: 0, fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text },
}));
