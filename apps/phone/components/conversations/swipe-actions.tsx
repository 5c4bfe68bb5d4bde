import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { GUTTER, SPACING } from "../../theme/tokens";
import { IconButton } from "../ui/icon-button";

const BUTTON_SIZE = 52;

interface SwipeActionsProps {
	/** 0 while the row is closed, and 1 when it is fully open. */
	progress: SharedValue<number>;
	/** The buttons are mounted only from the start of a swipe. Their space is always reserved. */
	isRevealed: boolean;
	onSelect: (action: "rename" | "delete") => void;
}

export function SwipeActions({ progress, isRevealed, onSelect }: SwipeActionsProps): ReactElement {
	const revealStyle = useAnimatedStyle(() => {
		const fraction = Math.min(1, progress.get());
		return { opacity: fraction, transform: [{ scale: 0.7 + 0.3 * fraction }] };
	});

	return (
		<Animated.View style={[styles.actions, revealStyle]}>
			{isRevealed && (
				<>
					<IconButton
						icon={Pencil}
						label="Rename conversation"
						size={BUTTON_SIZE}
						onPress={() => onSelect("rename")}
					/>
					<IconButton
						icon={Trash}
						label="Delete conversation"
						variant="destructive"
						size={BUTTON_SIZE}
						onPress={() => onSelect("delete")}
					/>
				</>
			)}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	actions: {
		width: 2 * BUTTON_SIZE + SPACING.sm + GUTTER,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
	},
});
