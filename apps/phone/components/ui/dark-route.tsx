import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../theme/colors";
import { ThemeProvider } from "../../theme/theme-provider";

/** Wraps a route that is dark in either appearance. The status bar is light only while it has focus. */
export function DarkRoute({ children }: { children: ReactNode }): ReactElement {
	const isFocused = useIsFocused();

	return (
		<ThemeProvider appearance="dark">
			{isFocused && <StatusBar style="light" />}
			<View style={styles.route}>{children}</View>
		</ThemeProvider>
	);
}

const styles = StyleSheet.create({ route: { flex: 1, backgroundColor: COLORS.dark.background } });
