import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useIsSustained } from "../../hooks/use-is-sustained";
import { useStoreRow } from "../../hooks/use-store";
import { WarningStrip } from "./warning-strip";

/** After a deletion from the chat's own menu, the screen closes within this time. */
const SCREEN_TRANSITION_MS = 600;

/** Explains why the messages are gone after another device has deleted the open conversation. */
export function DeletionStrip({ conversationId }: { conversationId: string }): ReactElement | null {
	const { history } = useClient().database;
	const summary = useStoreRow("conversations", conversationId);
	const hasOnlyTombstones = !summary && history.hasConversation(conversationId);
	if (!useIsSustained(hasOnlyTombstones, SCREEN_TRANSITION_MS)) return null;
	return <WarningStrip icon={Trash} message="This conversation was deleted." />;
}
