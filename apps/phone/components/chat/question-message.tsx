import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { getDirectionStyle } from "../markdown/text-direction";
import { IconButton } from "../ui/icon-button";
import { getMenuAnchor } from "../ui/menu";
import { Pressable } from "../ui/pressable";
import { Text } from "../ui/text";
import { useBubbleStyles } from "./bubble-styles";
import type { DispatchMessageAction } from "./use-message-actions";

interface QuestionMessageProps {
	messageId: string;
	text: string;
	isEditable: boolean;
	dispatchAction: DispatchMessageAction;
}

export function QuestionMessage({
	messageId,
	text,
	isEditable,
	dispatchAction,
}: QuestionMessageProps): ReactElement {
	const bubbleStyles = useBubbleStyles();

	function openMenu(event: GestureResponderEvent): void {
		dispatchAction({ type: "openMenu", messageId, text, isEditable, anchor: getMenuAnchor(event) });
	}

	return (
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
					{text}
				</Text>
			</Pressable>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end", paddingBottom: 12 },
	margin: { width: MIN_TOUCH_SIZE },
	bubble: { flexShrink: 1 },
});
