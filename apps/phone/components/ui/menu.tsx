import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, ScrollView, useWindowDimensions, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { SHADOWS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { CONTROL_HEIGHT, GUTTER, RADIUS, SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { Overlay } from "./overlay";
import { Pressable } from "./pressable";
import { Text } from "./text";

const MENU_WIDTH = 250;
const ANCHOR_GAP = 28;
const VERTICAL_MARGIN = 56;

/** A point in window coordinates. A screen reader's activation has no coordinates. */
export interface MenuAnchor {
	x?: number;
	y?: number;
}

export interface MenuItem {
	label: string;
	icon: LucideIcon;
	isDestructive?: boolean;
	/** Called once the menu has closed, so it may open a dialog or a system sheet. */
	onSelect: () => void;
}

interface MenuProps {
	isOpen: boolean;
	anchor: MenuAnchor;
	title?: string;
	items: MenuItem[];
	onClose: () => void;
}

export function getMenuAnchor(event?: GestureResponderEvent): MenuAnchor {
	return { x: event?.nativeEvent.pageX, y: event?.nativeEvent.pageY };
}

/** Positions the menu on the side of `anchor` that has more space. */
function getMenuPosition(anchor: MenuAnchor, windowWidth: number, windowHeight: number): ViewStyle {
	const { x = windowWidth / 2, y = windowHeight / 3 } = anchor;
	const left = Math.max(GUTTER, Math.min(x - MENU_WIDTH / 2, windowWidth - MENU_WIDTH - GUTTER));
	const edge = y < windowHeight / 2 ? "top" : "bottom";
	const offset = Math.min(y, windowHeight - y) + ANCHOR_GAP;
	return { left, [edge]: offset, maxHeight: windowHeight - offset - VERTICAL_MARGIN, transformOrigin: edge };
}

export function Menu({ isOpen, anchor, title, items, onClose }: MenuProps): ReactElement {
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	const selectedItemRef = useRef<MenuItem>(undefined);
	const progress = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ scale: 0.88 + 0.12 * progress.get() }],
	}));

	function selectItem(item: MenuItem): void {
		selectedItemRef.current = item;
		onClose();
	}

	function runSelectedItem(): void {
		selectedItemRef.current?.onSelect();
		selectedItemRef.current = undefined;
	}

	return (
		<Overlay
			shouldDismissKeyboard
			isOpen={isOpen}
			progress={progress}
			onDismiss={onClose}
			onClosed={runSelectedItem}
		>
			<Animated.View role="menu" style={[styles.menu, getMenuPosition(anchor, width, height), animatedStyle]}>
				<ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
					{title ? (
						<Text variant="caption" weight="medium" color="mutedText" numberOfLines={1} style={styles.title}>
							{title}
						</Text>
					) : null}
					{items.map((item) => (
						<Pressable
							key={item.label}
							role="menuitem"
							aria-label={item.label}
							pressedScale={0.98}
							style={styles.item}
							onPress={() => selectItem(item)}
						>
							<Icon icon={item.icon} size={18} color={item.isDestructive ? "error" : "text"} />
							<Text color={item.isDestructive ? "error" : "text"} style={styles.label}>
								{item.label}
							</Text>
						</Pressable>
					))}
				</ScrollView>
			</Animated.View>
		</Overlay>
	);
}

const useStyles = createThemedStyles(({ scheme, colors }) => ({
	menu: {
		position: "absolute",
		width: MENU_WIDTH,
		paddingVertical: 6,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: scheme === "dark" ? colors.card : colors.background,
		boxShadow: SHADOWS.floating,
	},
	title: { paddingHorizontal: 18, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: CONTROL_HEIGHT,
		paddingHorizontal: 18,
		paddingVertical: SPACING.sm,
	},
	label: { flex: 1 },
}));
