import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONE_COLOR_NAMES, type Tone } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";
import { AccentGradient } from "./accent-gradient";
import { Icon } from "./icon";

const COLOR_NAMES = { ...TONE_COLOR_NAMES, accent: { foreground: "onAccent", surface: "accent" } } as const;

/** The large icon above the title of a screen or a status. */
export function HeroIcon({
	icon,
	tone = "accent",
}: {
	icon: LucideIcon;
	tone?: Tone | "accent";
}): ReactElement {
	const { colors } = useTheme();
	const { foreground, surface } = COLOR_NAMES[tone];

	return (
		<View style={[styles.tile, { backgroundColor: colors[surface] }]}>
			{tone === "accent" && <AccentGradient />}
			<Icon icon={icon} size={36} color={foreground} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: {
		width: 72,
		height: 72,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 24,
		overflow: "hidden",
	},
});
