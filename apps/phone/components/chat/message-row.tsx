import { getDisplayedMessage } from "@amble/core/chat/drafts";
import type { MessageListItem } from "@amble/core/conversations/conversation-view";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStoreRow } from "../../hooks/use-store";
import { MatchHighlight } from "./match-highlight";
import { ProviderDivider } from "./provider-divider";
import { QuestionMessage } from "./question-message";
import { ReplyMessage } from "./reply-message";
import { useDraft } from "./use-draft";
import type { DispatchMessageAction } from "./use-message-actions";

interface MessageRowProps extends MessageListItem {
	isEditable: boolean;
	isHighlighted: boolean;
	dispatchAction: DispatchMessageAction;
}

/** Subscribes to its own message and draft, so that a token renders no other row. */
export const MessageRow = memo(function MessageRow({
	messageId,
	switchedToProviderId,
	isEditable,
	isHighlighted,
	dispatchAction,
}: MessageRowProps): ReactElement | null {
	const message = useStoreRow("messages", messageId);
	const draft = useDraft(messageId);
	if (!message) return null;

	return (
		<View style={styles.row}>
			{isHighlighted && <MatchHighlight />}
			{switchedToProviderId ? <ProviderDivider providerId={switchedToProviderId} /> : null}
			{message.role === "user" ? (
				<QuestionMessage
					messageId={messageId}
					text={message.text}
					isEditable={isEditable}
					isInitiallyExpanded={isHighlighted}
					dispatchAction={dispatchAction}
				/>
			) : (
				<ReplyMessage
					messageId={messageId}
					reply={getDisplayedMessage(message, draft)}
					dispatchAction={dispatchAction}
				/>
			)}
		</View>
	);
});

const styles = StyleSheet.create({ row: { paddingHorizontal: 14 } });
