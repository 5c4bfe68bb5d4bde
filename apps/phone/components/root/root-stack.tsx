import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from "expo-router";
import type { ReactNode } from "react";
import { COLORS } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";

const NAVIGATION_THEMES = {
	light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.background } },
	dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

export function RootStack(): ReactNode {
	return (
		<NavigationThemeProvider value={NAVIGATION_THEMES[useTheme().scheme]}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Screen name="index" />
				<Stack.Screen name="welcome" options={{ animation: "fade" }} />
				<Stack.Screen name="walk/[conversationId]" options={{ animation: "fade", gestureEnabled: false }} />
			</Stack>
		</NavigationThemeProvider>
	);
}
