import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_600SemiBold_Italic } from "@expo-google-fonts/inter/600SemiBold_Italic";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "./typography";

const FONT_SOURCES = {
	[FONT_FAMILIES.regular]: Inter_400Regular,
	[FONT_FAMILIES.italic]: Inter_400Regular_Italic,
	[FONT_FAMILIES.medium]: Inter_500Medium,
	[FONT_FAMILIES.semibold]: Inter_600SemiBold,
	[FONT_FAMILIES.semiboldItalic]: Inter_600SemiBold_Italic,
	[FONT_FAMILIES.monospace]: JetBrainsMono_400Regular,
};

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
	const [isLoaded, error] = useFonts(FONT_SOURCES);
	return isLoaded || error !== null;
}
