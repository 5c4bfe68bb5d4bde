import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useHasLargeText } from "../../hooks/use-has-large-text";
import { TONE_COLOR_NAMES, type Tone } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";
import { Badge } from "./badge";
import { Icon } from "./icon";
import { LineMarker } from "./line-marker";
import { Pressable, type PressableProps } from "./pressable";
import { StatusDot } from "./status-dot";
import { SwitchIndicator } from "./switch-indicator";
import { Text } from "./text";
import { Tile } from "./tile";

const ROLES_BY_ACCESSORY = { none: "button", chevron: "button", check: "radio", switch: "switch" } as const;

interface ListRowProps extends Pick<PressableProps, "onPress" | "disabled"> {
	title: string;
	subtitle?: string;
	subtitleTone?: Tone;
	hasStatusDot?: boolean;
	icon?: LucideIcon;
	/** The tile's content, in place of `icon`. */
	tile?: ReactNode;
	tileStyle?: StyleProp<ViewStyle>;
	badge?: string;
	accessory?: keyof typeof ROLES_BY_ACCESSORY;
	/** The state of a `check` or `switch` accessory. */
	isChecked?: boolean;
	trailing?: ReactNode;
	isDestructive?: boolean;
}

export function ListRow({
	title,
	subtitle,
	subtitleTone = "neutral",
	hasStatusDot,
	icon,
	tile,
	tileStyle,
	badge,
	accessory = "none",
	isChecked = false,
	trailing,
	isDestructive,
	disabled,
	onPress,
}: ListRowProps): ReactElement {
	const hasLargeText = useHasLargeText();
	const titleColor = isDestructive ? "error" : "text";
	const tileContent = icon ? <Icon icon={icon} color={titleColor} /> : tile;
	const role = ROLES_BY_ACCESSORY[accessory];

	const content = (
		<>
			{tileContent && !hasLargeText ? <Tile style={tileStyle}>{tileContent}</Tile> : null}
			<View style={styles.body}>
				<View style={[styles.labels, hasLargeText && styles.fullWidthLabels]}>
					<Text weight="medium" color={titleColor}>
						{title}
					</Text>
					{subtitle ? (
						<View style={styles.statusLine}>
							{hasStatusDot && (
								<LineMarker textVariant="secondary">
									<StatusDot tone={subtitleTone} />
								</LineMarker>
							)}
							<Text
								variant="secondary"
								color={TONE_COLOR_NAMES[subtitleTone].foreground}
								style={styles.subtitle}
							>
								{subtitle}
							</Text>
						</View>
					) : null}
				</View>
				{badge ? <Badge label={badge} /> : null}
			</View>
			{trailing}
			{accessory === "chevron" && <Icon icon={ChevronRight} size={18} color="mutedText" />}
			{accessory === "check" && isChecked && <Icon icon={Check} />}
			{accessory === "switch" && <SwitchIndicator isOn={isChecked} />}
		</>
	);

	if (!onPress) return <View style={styles.row}>{content}</View>;

	return (
		<Pressable
			role={role}
			aria-label={[title, subtitle, badge].filter(Boolean).join(", ")}
			aria-checked={role === "button" ? undefined : isChecked}
			disabled={disabled}
			pressedScale={0.98}
			style={styles.row}
			onPress={onPress}
		>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: 56,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	// The badge wraps below the labels when they would otherwise be narrower than their flexBasis.
	body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
	labels: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
	fullWidthLabels: { flexBasis: "100%" },
	statusLine: { flexDirection: "row", gap: 6 },
	subtitle: { flexShrink: 1 },
});
