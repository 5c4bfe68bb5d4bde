import { type ReactElement, useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";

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
	highlightLength = text.length,
	hint,
	onPress,
}: CaptionViewProps): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null);
	const [viewportHeight, setViewportHeight] = useState(0);
	const [contentHeight, setContentHeight] = useState(0);
	const progress = hint ? 0 : Math.min(1, highlightLength / Math.max(1, text.length));
	const scrollOffset = Math.max(0, contentHeight - viewportHeight) * progress;

	useEffect(() => {
		scrollViewRef.current?.scrollTo({ y: scrollOffset });
	}, [scrollOffset]);

	return (
		<ScrollView
			ref={scrollViewRef}
			alwaysBounceVertical={false}
			showsVerticalScrollIndicator={false}
			fadingEdgeLength={SPACING.xl}
			contentContainerStyle={styles.content}
			onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
			onContentSizeChange={(_width, height) => setContentHeight(height)}
		>
			<Pressable accessible={false} style={styles.labels} onPress={() => onPress()}>
				{question ? (
					<Text variant="secondary" color="softText" numberOfLines={2} isCentered>
						{question}
					</Text>
				) : null}
				<Text variant="title" weight="medium" isCentered>
					{text.slice(0, highlightLength)}
					<Text variant="title" weight="medium" style={styles.dimmedText}>
						{text.slice(highlightLength)}
					</Text>
				</Text>
				{hint ? (
					<Text variant="secondary" color="softText" isCentered>
						{hint}
					</Text>
				) : null}
			</Pressable>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
	labels: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
	// Translucent, so that its contrast holds across the gradient.
	dimmedText: { color: "rgba(255, 255, 255, 0.62)" },
});
