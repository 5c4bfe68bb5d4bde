import type { TurnOptions } from "@amble/core/chat/chat-service";
import { describeChatError } from "@amble/core/chat/error-descriptions";
import { removeMarkdownMarks } from "@amble/core/store/conversation-summary";
import { type ReactElement, useRef, useState } from "react";
import { AccessibilityInfo, Keyboard, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useClient } from "../../hooks/use-client";
import { useStoreRow } from "../../hooks/use-store";
import { useTheme } from "../../theme/theme-provider";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { ProviderPicker } from "../providers/provider-picker";
import { DuskGradient } from "../ui/dusk-gradient";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { ChatBody } from "./chat-body";
import { ChatHeader } from "./chat-header";
import { Composer, type ComposerHandle } from "./composer";
import { DeletionStrip } from "./deletion-strip";
import type { MessageListHandle } from "./message-list";
import { OfflineStrip } from "./offline-strip";
import { TurnNotice } from "./turn-notice";
import { useMessageActions } from "./use-message-actions";
import { useTurnRequest } from "./use-turn-request";

const TURN_OPTIONS: TurnOptions = {
	// A screen reader gets the reply once it is whole, because each token would interrupt the previous one.
	onProgress(progress) {
		if (progress.status === "done")
			AccessibilityInfo.announceForAccessibility(removeMarkdownMarks(progress.text));
		if (progress.status === "error")
			AccessibilityInfo.announceForAccessibility(describeChatError(progress.errorCode).title);
	},
};

interface ChatScreenProps {
	conversationId: string;
	/** The message to open at, in place of the latest. */
	initialMessageId: string | undefined;
}

export function ChatScreen({ conversationId, initialMessageId }: ChatScreenProps): ReactElement {
	const styles = useStyles();
	const { scheme } = useTheme();
	const { chat } = useClient();
	const summary = useStoreRow("conversations", conversationId);
	const paddingBottom = useBottomPadding();
	const composerRef = useRef<ComposerHandle>(null);
	const listRef = useRef<MessageListHandle>(null);
	const [reloadCount, setReloadCount] = useState(0);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const openPicker = (): void => setIsPickerOpen(true);
	const { requestTurn, refusalCode, clearRefusal, consentDialog } = useTurnRequest(
		conversationId,
		openPicker,
	);
	const { dispatchAction, overlays } = useMessageActions(conversationId, {
		onEdit: (edit) => composerRef.current?.startEditing(edit),
		onRetry: (messageId) => requestTurn(() => chat.retryMessage(conversationId, messageId, TURN_OPTIONS)),
		onSwitchProvider: openPicker,
	});

	async function submitMessage(text: string, editedMessageId: string | undefined): Promise<boolean> {
		const isSent = await requestTurn(() =>
			editedMessageId
				? chat.editMessage(conversationId, editedMessageId, text, TURN_OPTIONS)
				: chat.sendMessage(conversationId, text, TURN_OPTIONS),
		);
		if (isSent) {
			Keyboard.dismiss();
			listRef.current?.scrollToLatest();
		}
		return isSent;
	}

	return (
		<View style={styles.screen}>
			{scheme === "dark" && !summary?.snippet && <DuskGradient />}
			<KeyboardAvoidingView
				behavior="padding"
				keyboardVerticalOffset={SPACING.sm - paddingBottom}
				style={styles.content}
			>
				<ChatHeader conversationId={conversationId} title={summary?.title} onSwitchProvider={openPicker} />
				<OfflineStrip />
				<DeletionStrip conversationId={conversationId} />
				<View style={styles.content}>
					<ChatBody
						key={reloadCount}
						ref={listRef}
						conversationId={conversationId}
						anchorMessageId={reloadCount === 0 ? initialMessageId : undefined}
						dispatchAction={dispatchAction}
						onReload={() => setReloadCount(reloadCount + 1)}
						onSelectPrompt={(prompt) => composerRef.current?.prefillText(prompt)}
					/>
				</View>
				<View style={[styles.footer, { paddingBottom }]}>
					<ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
						<TurnNotice refusalCode={refusalCode} onSwitchProvider={openPicker} onDismiss={clearRefusal} />
					</ScrollView>
					<Composer ref={composerRef} conversationId={conversationId} onSubmit={submitMessage} />
				</View>
			</KeyboardAvoidingView>
			<ProviderPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
			{consentDialog}
			{overlays}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	content: { flex: 1 },
	// Where the height runs out, the notice shrinks and scrolls, and the composer stays in view.
	footer: { flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
}));
