import { UNTITLED_CONVERSATION_TITLE } from "@amble/core/store/conversation-summary";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useConversationActions } from "../conversations/use-conversation-actions";
import { ProviderChip } from "../providers/provider-chip";
import { IconButton } from "../ui/icon-button";
import { getMenuAnchor } from "../ui/menu";
import { navigateBack, ScreenHeader } from "../ui/screen-header";

interface ChatHeaderProps {
	conversationId: string;
	/** Undefined for a conversation that is not stored yet. */
	title: string | undefined;
	onSwitchProvider: () => void;
}

export function ChatHeader({
	conversationId,
	title = UNTITLED_CONVERSATION_TITLE,
	onSwitchProvider,
}: ChatHeaderProps): ReactElement {
	const { openOverlay, overlays } = useConversationActions(navigateBack);

	return (
		<>
			<ScreenHeader
				title={title}
				hasSeparator
				trailing={
					<IconButton
						icon={Ellipsis}
						label="More"
						onPress={(event) => openOverlay("menu", conversationId, getMenuAnchor(event))}
					/>
				}
			>
				<ProviderChip onPress={onSwitchProvider} />
			</ScreenHeader>
			{overlays}
		</>
	);
}
