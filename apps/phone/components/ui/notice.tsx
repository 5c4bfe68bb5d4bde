import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TONE_COLOR_NAMES, type Tone } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { LineMarker } from "./line-marker";
import { Text } from "./text";

const TONE_ICONS: Record<Tone, LucideIcon> = {
	neutral: Info,
	success: CircleCheck,
	warning: TriangleAlert,
	error: CircleAlert,
};
const BORDER_ALPHA_HEX = "3D";

interface NoticeProps {
	tone?: Tone;
	icon?: LucideIcon;
	title: string;
	detail?: string;
	/** An error code, shown in monospace. */
	code?: string;
	/** Buttons, laid out in a wrapping row. */
	children?: ReactNode;
	style?: StyleProp<ViewStyle>;
}

export function Notice({
	tone = "neutral",
	icon = TONE_ICONS[tone],
	title,
	detail,
	code,
	children,
	style,
}: NoticeProps): ReactElement {
	const { colors } = useTheme();
	const { foreground, surface } = TONE_COLOR_NAMES[tone];
	const toneStyle = {
		backgroundColor: colors[surface],
		borderColor: `${colors[foreground]}${BORDER_ALPHA_HEX}`,
	};

	return (
		<View style={[styles.notice, toneStyle, style]}>
			<View accessible role="alert" aria-live="polite" style={styles.message}>
				<View style={styles.titleRow}>
					<LineMarker textVariant="body">
						<Icon icon={icon} size={18} color={foreground} />
					</LineMarker>
					<Text weight="medium" color={tone === "neutral" ? "text" : foreground} style={styles.title}>
						{title}
					</Text>
				</View>
				{detail ? <Text variant="secondary">{detail}</Text> : null}
				{code ? (
					<Text variant="code" color="mutedText" style={styles.code}>
						{code}
					</Text>
				) : null}
			</View>
			{children ? <View style={styles.actions}>{children}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.bubble, borderWidth: 1 },
	message: { gap: SPACING.xs },
	titleRow: { flexDirection: "row", gap: SPACING.sm },
	title: { flex: 1 },
	code: { fontSize: 12, lineHeight: 16 },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
