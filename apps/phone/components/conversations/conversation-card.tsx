import { getProviderKind, getProviderName } from "@amble/core/providers/provider-ids";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useHasLargeText } from "../../hooks/use-has-large-text";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, RADIUS, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { PROVIDER_KIND_ICONS } from "../providers/provider-icon";
import { Badge } from "../ui/badge";
import { Pressable, type PressableProps } from "../ui/pressable";
import { Text } from "../ui/text";

interface ConversationCardProps extends Omit<PressableProps, "children" | "style"> {
	title: ReactNode;
	snippet: ReactNode;
	snippetLineCount: number;
	time: string;
	/** Empty for a conversation with no messages. */
	providerId: string;
}

export function ConversationCard({
	title,
	snippet,
	snippetLineCount,
	time,
	providerId,
	...pressableProps
}: ConversationCardProps): ReactElement {
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const extraLineCount = hasLargeText ? 1 : 0;
	const timeLabel = (
		<Text variant="caption" color="mutedText" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
			{time}
		</Text>
	);
	const providerBadge = providerId !== "" && (
		<Badge label={getProviderName(providerId)} icon={PROVIDER_KIND_ICONS[getProviderKind(providerId)]} />
	);

	return (
		<Pressable pressedScale={0.98} style={styles.card} {...pressableProps}>
			<View style={styles.line}>
				<Text weight="medium" numberOfLines={1 + extraLineCount} style={styles.mainText}>
					{title}
				</Text>
				{!hasLargeText && timeLabel}
			</View>
			<View style={[styles.line, styles.snippetLine]}>
				<Text
					variant="secondary"
					color="mutedText"
					numberOfLines={snippetLineCount + extraLineCount}
					style={[styles.mainText, styles.snippet]}
				>
					{snippet}
				</Text>
				{!hasLargeText && providerBadge}
			</View>
			{hasLargeText && (
				<View style={[styles.line, styles.detailLine]}>
					{timeLabel}
					{providerBadge}
				</View>
			)}
		</Pressable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: {
		gap: 6,
		marginHorizontal: GUTTER,
		marginVertical: 5,
		paddingHorizontal: 18,
		paddingVertical: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	line: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 24 },
	detailLine: { flexWrap: "wrap", justifyContent: "space-between" },
	snippetLine: { alignItems: "flex-start" },
	// Centres the first line on the badge.
	snippet: { marginTop: 2 },
	mainText: { flex: 1, textAlign: "left" },
}));
