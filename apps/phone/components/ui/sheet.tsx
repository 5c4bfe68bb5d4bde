import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, MOTION, RADIUS, SPACING } from "../../theme/tokens";
import { Overlay } from "./overlay";
import { Text } from "./text";
import { useBottomPadding } from "./use-bottom-padding";
import { useContentOverflow } from "./use-content-overflow";

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_PROGRESS = 0.7;
const DISMISS_VELOCITY = 600;
const HEADER_DRAG_AREA = { top: 0, height: 80 };

interface SheetProps {
	isOpen: boolean;
	title: string;
	subtitle?: string;
	onClose: () => void;
	children: ReactNode;
}

export function Sheet({ isOpen, title, subtitle, onClose, children }: SheetProps): ReactElement {
	const styles = useStyles();
	const marginTop = useSafeAreaInsets().top + SPACING.xl;
	const paddingBottom = useBottomPadding();
	const progress = useSharedValue(0);
	const sheetHeight = useSharedValue(useWindowDimensions().height);
	const { hasOverflow, measurementProps } = useContentOverflow();
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() }],
	}));

	// Scrollable content keeps its own vertical gesture, which leaves the header for dragging.
	const dragGesture = Gesture.Pan()
		.activeOffsetY(DRAG_ACTIVATION_DISTANCE)
		.hitSlop(hasOverflow ? HEADER_DRAG_AREA : 0)
		.onUpdate((event) => {
			progress.set(1 - Math.max(0, event.translationY) / sheetHeight.get());
		})
		.onEnd((event) => {
			if (progress.get() < DISMISS_PROGRESS || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
			else progress.set(withSpring(1, MOTION.spring));
		});

	return (
		<Overlay shouldDismissKeyboard isOpen={isOpen} progress={progress} onDismiss={onClose}>
			<View style={[styles.container, { marginTop }]}>
				<GestureDetector gesture={dragGesture}>
					<Animated.View
						style={[styles.sheet, slideStyle]}
						onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
					>
						<View style={styles.handle} />
						<View style={styles.header}>
							<Text role="heading" variant="title">
								{title}
							</Text>
							{subtitle ? (
								<Text variant="secondary" color="mutedText">
									{subtitle}
								</Text>
							) : null}
						</View>
						<ScrollView
							scrollEnabled={hasOverflow}
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={[styles.content, { paddingBottom }]}
							{...measurementProps}
						>
							{children}
						</ScrollView>
					</Animated.View>
				</GestureDetector>
			</View>
		</Overlay>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
	sheet: {
		flexShrink: 1,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: colors.sheet,
	},
	handle: {
		width: 40,
		height: 5,
		alignSelf: "center",
		marginTop: 10,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.mutedText,
		opacity: 0.5,
	},
	header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
	content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
}));
