import { StyleSheet } from "react-native";
import { type Theme, useTheme } from "./theme-provider";

/** Returns a hook that gives the style sheet for the current theme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
	const stylesByTheme = new Map<Theme, Styles>();

	return function useStyles(): Styles {
		const theme = useTheme();
		const styles = stylesByTheme.get(theme) ?? StyleSheet.create(getStyles(theme));
		stylesByTheme.set(theme, styles);
		return styles;
	};
}
