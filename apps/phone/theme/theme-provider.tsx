import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { useColorScheme } from "react-native";
import { COLORS, type ColorScheme, type Colors, OVERLAY_COLORS } from "./colors";

export interface Theme {
	scheme: ColorScheme;
	colors: Colors;
}

function createThemes(colors: Record<ColorScheme, Colors>): Record<ColorScheme, Theme> {
	return { light: { scheme: "light", colors: colors.light }, dark: { scheme: "dark", colors: colors.dark } };
}

const THEMES = createThemes(COLORS);
const OVERLAY_THEMES = createThemes(OVERLAY_COLORS);
const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
	appearance: "system" | ColorScheme;
	children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const scheme = appearance === "system" ? systemScheme : appearance;
	return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function OverlayThemeProvider({ children }: { children: ReactNode }): ReactElement {
	return <ThemeContext value={OVERLAY_THEMES[useTheme().scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
	return useContext(ThemeContext);
}
