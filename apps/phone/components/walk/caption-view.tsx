import { type ReactElement, useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { HEADING_MAX_FONT_SCALE, TYPOGRAPHY } from "../../theme/typography";
import { Text } from "../ui/text";

const MAX_VISIBLE_LINE_COUNT = 5;

interface CaptionViewProps {
	question?: string;
	text: string;
	/** The rest of `text` is dimmed, and the view scrolls to keep this position visible. */
	highlightLength?: number;
	hint?: string;
	onPress: () => void;
}

export function CaptionView({
	question,
	text,
	highlightLength,
	hint,
	onPress,
}: CaptionViewProps): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null);
	const [availableHeight, setAvailableHeight] = useState(Number.POSITIVE_INFINITY);
	const [contentHeight, setContentHeight] = useState(0);

	// The viewport and its offset are whole lines, so that no line is cut in half.
	const lineHeight =
		TYPOGRAPHY.title.lineHeight * Math.min(useWindowDimensions().fontScale, HEADING_MAX_FONT_SCALE);
	const maxHeight = lineHeight * Math.min(MAX_VISIBLE_LINE_COUNT, Math.floor(availableHeight / lineHeight));
	const progress = Math.min(1, (highlightLength ?? 0) / Math.max(1, text.length));
	const scrollOffset =
		lineHeight * Math.round((Math.max(0, contentHeight - maxHeight) * progress) / lineHeight);

	useEffect(() => {
		scrollViewRef.current?.scrollTo({ y: scrollOffset });
	}, [scrollOffset]);

	return (
		<Pressable accessible={false} style={styles.container} onPress={() => onPress()}>
			{question ? (
				<Text variant="secondary" color="softText" numberOfLines={2} isCentered>
					{question}
				</Text>
			) : null}
			<View style={styles.viewport} onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
				<ScrollView
					ref={scrollViewRef}
					alwaysBounceVertical={false}
					showsVerticalScrollIndicator={false}
					style={{ maxHeight }}
					onContentSizeChange={(_width, height) => setContentHeight(height)}
				>
					<Text variant="title" weight="medium" isCentered>
						{text.slice(0, highlightLength)}
						<Text variant="title" weight="medium" style={styles.dimmedText}>
							{text.slice(highlightLength ?? text.length)}
						</Text>
					</Text>
					{hint ? (
						<Text variant="secondary" color="softText" isCentered style={styles.hint}>
							{hint}
						</Text>
					) : null}
				</ScrollView>
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
	viewport: { flex: 1 },
	// Translucent, so that its contrast holds across the gradient.
	dimmedText: { color: "rgba(255, 255, 255, 0.62)" },
	hint: { marginTop: SPACING.sm },
});
