import type { ConversationView, ConversationViewState } from "@amble/core/conversations/conversation-view";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useIsSustained } from "../../hooks/use-is-sustained";
import { SHADOWS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { IconButton } from "../ui/icon-button";
import { MessageRow } from "./message-row";
import type { DispatchMessageAction } from "./use-message-actions";

const ESTIMATED_ROW_HEIGHT = 120;
/** The list is away from its end for a frame whenever the last row grows. */
const JUMP_BUTTON_DELAY_MS = 250;

export interface MessageListHandle {
	scrollToLatest(): void;
}

export interface MessageListProps {
	ref: Ref<MessageListHandle>;
	view: ConversationView;
	state: Extract<ConversationViewState, { status: "ready" }>;
	anchorMessageId: string | undefined;
	dispatchAction: DispatchMessageAction;
	/** Opens a new view at the end of the conversation. */
	onReload: () => void;
}

export function MessageList({
	ref,
	view,
	state,
	anchorMessageId,
	dispatchAction,
	onReload,
}: MessageListProps): ReactElement {
	const styles = useStyles();
	const { items, hasEarlierMessages, hasLaterMessages, lastQuestionId } = state;
	const listRef = useRef<LegendListRef>(null);
	const isMotionReduced = useReducedMotion();
	const [anchorIndex] = useState(() => items.findIndex((item) => item.messageId === anchorMessageId));
	const [isAtEnd, setIsAtEnd] = useState(anchorIndex < 0);
	const hasJumpButton = useIsSustained(!isAtEnd || hasLaterMessages, JUMP_BUTTON_DELAY_MS);

	function scrollToLatest(): void {
		if (hasLaterMessages) onReload();
		else void listRef.current?.scrollToEnd({ animated: !isMotionReduced });
	}

	useImperativeHandle(ref, () => ({ scrollToLatest }));
	useEffect(() => listRef.current?.getState().listen("isWithinMaintainScrollAtEndThreshold", setIsAtEnd), []);

	return (
		<View style={styles.fill}>
			<LegendList
				ref={listRef}
				aria-label="Conversation"
				data={items}
				extraData={lastQuestionId}
				keyExtractor={(item) => item.messageId}
				renderItem={({ item }) => (
					<MessageRow
						{...item}
						isEditable={item.messageId === lastQuestionId}
						isHighlighted={item.messageId === anchorMessageId}
						dispatchAction={dispatchAction}
					/>
				)}
				estimatedItemSize={ESTIMATED_ROW_HEIGHT}
				recycleItems={false}
				alignItemsAtEnd
				initialScrollAtEnd={anchorIndex < 0}
				initialScrollIndex={
					anchorIndex < 0
						? undefined
						: { index: anchorIndex, viewPosition: 0.3, viewPositionFallback: "start" }
				}
				maintainScrollAtEnd={!hasLaterMessages}
				maintainVisibleContentPosition
				onScrollBeginDrag={Keyboard.dismiss}
				style={styles.fill}
				contentContainerStyle={styles.content}
				onStartReached={hasEarlierMessages ? view.showEarlierMessages : undefined}
				onEndReached={hasLaterMessages ? view.showLaterMessages : undefined}
			/>
			{hasJumpButton && (
				<IconButton
					icon={ArrowDown}
					label="Jump to latest"
					variant="raised"
					style={styles.jumpButton}
					onPress={scrollToLatest}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	fill: { flex: 1 },
	content: { paddingTop: SPACING.lg },
	jumpButton: {
		position: "absolute",
		bottom: SPACING.sm,
		alignSelf: "center",
		borderWidth: 1,
		borderColor: colors.hairline,
		boxShadow: SHADOWS.floating,
	},
}));
