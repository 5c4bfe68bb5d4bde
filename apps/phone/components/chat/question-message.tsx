import { truncateText } from "@amble/core/utilities/text";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { getDirectionStyle } from "../markdown/text-direction";
import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { getMenuAnchor } from "../ui/menu";
import { Pressable } from "../ui/pressable";
import { Text } from "../ui/text";
import { useBubbleStyles } from "./bubble-styles";
import type { DispatchMessageAction } from "./use-message-actions";

const MAX_UNCOLLAPSED_LENGTH = 700;
const COLLAPSED_LENGTH = 360;

interface QuestionMessageProps {
	messageId: string;
	text: string;
	isEditable: boolean;
	isInitiallyExpanded: boolean;
	dispatchAction: DispatchMessageAction;
}

export function QuestionMessage({
	messageId,
	text,
	isEditable,
	isInitiallyExpanded,
	dispatchAction,
}: QuestionMessageProps): ReactElement {
	const bubbleStyles = useBubbleStyles();
	const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || text.length <= MAX_UNCOLLAPSED_LENGTH);

	function openMenu(event: GestureResponderEvent): void {
		dispatchAction({ type: "openMenu", messageId, text, isEditable, anchor: getMenuAnchor(event) });
	}

	return (
		<View style={styles.question}>
			<View style={styles.row}>
				<View style={styles.margin}>
					{isEditable && (
						<IconButton
							icon={Pencil}
							label="Edit"
							variant="ghost"
							iconSize={16}
							color="mutedText"
							onPress={() => dispatchAction({ type: "edit", messageId, text })}
						/>
					)}
				</View>
				<Pressable
					aria-label={`You said: ${text}`}
					accessibilityHint="Shows the actions for this message"
					pressedScale={0.99}
					style={[bubbleStyles.question, styles.bubble]}
					onPress={openMenu}
					onLongPress={openMenu}
				>
					<Text color="onPrimary" style={getDirectionStyle(text)}>
						{isExpanded ? text : truncateText(text, COLLAPSED_LENGTH)}
					</Text>
				</Pressable>
			</View>
			{!isExpanded && (
				<Button
					label="Show all"
					variant="ghost"
					size="small"
					style={styles.expandButton}
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	question: { paddingBottom: SPACING.md },
	row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end" },
	expandButton: { alignSelf: "flex-end", marginBottom: -SPACING.md },
	margin: { width: MIN_TOUCH_SIZE },
	bubble: { flexShrink: 1 },
});
