import { LinearGradient } from "expo-linear-gradient";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "../../theme/theme-provider";
import { SPACING } from "../../theme/tokens";
import { Icon } from "../ui/icon";

const FADE_START = { x: 0, y: 0 };
const FADE_END = { x: 1, y: 0 };

interface HorizontalScrollViewProps {
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Marks the edge of overflowing content until it is scrolled: a table cut between columns looks complete. */
export function HorizontalScrollView({ style, children }: HorizontalScrollViewProps): ReactElement {
	const { raised } = useTheme().colors;
	const [viewportWidth, setViewportWidth] = useState(Number.POSITIVE_INFINITY);
	const [contentWidth, setContentWidth] = useState(0);
	const [isAtStart, setIsAtStart] = useState(true);

	return (
		<View style={style} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
			<ScrollView
				horizontal
				scrollEventThrottle={100}
				style={styles.viewport}
				contentContainerStyle={styles.content}
				onContentSizeChange={(width) => setContentWidth(width)}
				onScroll={(event) => setIsAtStart(event.nativeEvent.contentOffset.x <= 0)}
			>
				{children}
			</ScrollView>
			{isAtStart && contentWidth > viewportWidth + SPACING.md && (
				<LinearGradient
					colors={[`${raised}00`, raised, raised]}
					start={FADE_START}
					end={FADE_END}
					style={styles.fade}
				>
					<Icon icon={ChevronRight} size={16} color="mutedText" />
				</LinearGradient>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	viewport: { flexGrow: 0 },
	content: { flexGrow: 1 },
	fade: {
		position: "absolute",
		top: 0,
		right: 0,
		bottom: 0,
		justifyContent: "center",
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
		pointerEvents: "none",
	},
});
