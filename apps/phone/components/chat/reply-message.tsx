import type { DisplayedMessage } from "@amble/core/chat/drafts";
import { getProviderName } from "@amble/core/providers/provider-ids";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsSustained } from "../../hooks/use-is-sustained";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Markdown } from "../markdown/markdown";
import { CopyButton } from "../ui/copy-button";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { ReadAloudButton } from "../voice/read-aloud-button";
import { useBubbleStyles } from "./bubble-styles";
import { ReplyError } from "./reply-error";
import { TypingDots } from "./typing-dots";
import type { DispatchMessageAction } from "./use-message-actions";

/** Every reply is `interrupted` for a moment: between its stored row and its stream, and during a reconnection. */
const INTERRUPTION_DELAY_MS = 800;
const ACTION_BUTTON_PROPS = { variant: "ghost", iconSize: 16, color: "mutedText" } as const;

function describeAuthor({ status, providerId, model }: DisplayedMessage): string {
	const author = model || getProviderName(providerId);
	return status === "stopped" ? `Stopped · ${author}` : author;
}

interface ReplyMessageProps {
	messageId: string;
	reply: DisplayedMessage;
	dispatchAction: DispatchMessageAction;
}

export function ReplyMessage({ messageId, reply, dispatchAction }: ReplyMessageProps): ReactElement {
	const bubbleStyles = useBubbleStyles();
	const { text, status } = reply;
	const isInterrupted = useIsSustained(status === "interrupted", INTERRUPTION_DELAY_MS);
	const isStreaming = status === "streaming" || (status === "interrupted" && !isInterrupted);
	const hasFailed = status === "error" || isInterrupted;
	const hasText = text !== "";
	const retryReply = (): void => dispatchAction({ type: "retry", messageId });

	return (
		<>
			<View style={[styles.bubbleArea, hasText && hasFailed && styles.aboveError]}>
				{hasText && <Markdown text={text} isStreaming={isStreaming} style={bubbleStyles.reply} />}
				{!hasText && isStreaming && <TypingDots />}
			</View>
			{hasFailed && (
				<ReplyError
					reply={reply}
					onRetry={retryReply}
					onSwitchProvider={() => dispatchAction({ type: "switchProvider" })}
				/>
			)}
			{/* The row keeps its height while empty, so that the list does not move when a reply ends. */}
			<View style={styles.actions}>
				{!isStreaming && (
					<>
						{hasText && <CopyButton label="Copy reply" text={text} />}
						{hasText && <ReadAloudButton messageId={messageId} text={text} />}
						{!hasFailed && (
							<IconButton icon={RotateCw} label="Retry reply" {...ACTION_BUTTON_PROPS} onPress={retryReply} />
						)}
						<IconButton
							icon={Trash}
							label="Delete reply"
							{...ACTION_BUTTON_PROPS}
							onPress={() => dispatchAction({ type: "delete", messageId })}
						/>
						<Text
							variant="caption"
							color="mutedText"
							numberOfLines={1}
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							style={styles.author}
						>
							{describeAuthor(reply)}
						</Text>
					</>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	bubbleArea: { marginEnd: SPACING.xl },
	aboveError: { marginBottom: SPACING.sm },
	actions: { height: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
	author: { flex: 1, marginStart: SPACING.sm },
});
