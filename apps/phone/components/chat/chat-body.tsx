import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useIsSustained } from "../../hooks/use-is-sustained";
import { useTheme } from "../../theme/theme-provider";
import { Button } from "../ui/button";
import { HeroIcon } from "../ui/hero-icon";
import { StatusMessage } from "../ui/status-message";
import { EmptyChat } from "./empty-chat";
import { MessageList, type MessageListProps } from "./message-list";
import { useConversationView } from "./use-conversation-view";
import { WarningStrip } from "./warning-strip";

const SPINNER_DELAY_MS = 300;

interface ChatBodyProps extends Omit<MessageListProps, "view" | "state"> {
	conversationId: string;
	onSelectPrompt: (prompt: string) => void;
}

export function ChatBody({ conversationId, onSelectPrompt, ...listProps }: ChatBodyProps): ReactElement {
	const { colors } = useTheme();
	const { view, state } = useConversationView(conversationId, listProps.anchorMessageId);
	const hasSpinner = useIsSustained(state.status === "loading", SPINNER_DELAY_MS);

	if (!view || state.status === "loading") {
		return (
			<View style={styles.loading}>
				{hasSpinner && <ActivityIndicator aria-label="Loading the conversation" color={colors.mutedText} />}
			</View>
		);
	}

	if (state.status === "failed") {
		return (
			<StatusMessage
				illustration={<HeroIcon icon={TriangleAlert} tone="error" />}
				title="Couldn’t open this conversation"
				detail="This phone’s storage didn’t respond. Nothing was changed."
			>
				<Button label="Try again" onPress={listProps.onReload} />
			</StatusMessage>
		);
	}

	return (
		<>
			{state.hasDamagedPage && (
				<WarningStrip icon={TriangleAlert} message="Some messages here are damaged. The rest are safe." />
			)}
			{state.items.length === 0 ? (
				<EmptyChat onSelectPrompt={onSelectPrompt} />
			) : (
				<MessageList view={view} state={state} {...listProps} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: "center" } });
