import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useTheme } from "../../theme/theme-provider";

/** Applies the theme to the status bar and to the native root view, which shows behind the keyboard. */
export function SystemAppearance(): ReactNode {
	const { scheme, colors } = useTheme();

	useEffect(() => {
		void setBackgroundColorAsync(colors.background);
	}, [colors.background]);

	return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
