import { formatListTime } from "@amble/core/utilities/time-format";
import { memo, type ReactElement, type RefObject, useCallback, useRef, useState } from "react";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useStoreRow } from "../../hooks/use-store";
import { getMenuAnchor } from "../ui/menu";
import { ConversationCard } from "./conversation-card";
import { openChat } from "./navigation";
import { SwipeActions } from "./swipe-actions";
import type { OpenConversationOverlay } from "./use-conversation-actions";

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Rename, share or delete" }];

interface ConversationRowProps {
	conversationId: string;
	nowMs: number;
	/** Shared by the rows of a list, so that opening one closes the previous one. */
	closeSwipedRowRef: RefObject<(() => void) | undefined>;
	openOverlay: OpenConversationOverlay;
}

export const ConversationRow = memo(function ConversationRow({
	conversationId,
	nowMs,
	closeSwipedRowRef,
	openOverlay,
}: ConversationRowProps): ReactElement | null {
	const storedSummary = useStoreRow("conversations", conversationId);
	// The last summary outlives a deletion, so that the row can fade out.
	const [summary, setSummary] = useState(storedSummary);
	const swipeableRef = useRef<SwipeableMethods>(null);
	const [isSwiped, setIsSwiped] = useState(false);
	const closeRow = useCallback(() => swipeableRef.current?.close(), []);

	if (storedSummary && storedSummary !== summary) setSummary(storedSummary);
	if (!summary) return null;

	function handleSwipeStart(): void {
		if (closeSwipedRowRef.current !== closeRow) closeSwipedRowRef.current?.();
		closeSwipedRowRef.current = closeRow;
		setIsSwiped(true);
	}

	function selectSwipeAction(action: "rename" | "delete"): void {
		closeRow();
		openOverlay(action, conversationId);
	}

	return (
		<Swipeable
			ref={swipeableRef}
			overshootFriction={8}
			renderRightActions={(progress) => (
				<SwipeActions progress={progress} isRevealed={isSwiped} onSelect={selectSwipeAction} />
			)}
			onSwipeableOpenStartDrag={handleSwipeStart}
			onSwipeableClose={() => setIsSwiped(false)}
		>
			<ConversationCard
				title={summary.title}
				snippet={summary.snippet || "No messages"}
				snippetLineCount={1}
				time={formatListTime(summary.lastMessageAt, nowMs)}
				providerId={summary.lastProviderId}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={() => openOverlay("menu", conversationId)}
				onPress={isSwiped ? undefined : () => openChat(conversationId)}
				onLongPress={
					isSwiped ? undefined : (event) => openOverlay("menu", conversationId, getMenuAnchor(event))
				}
			/>
		</Swipeable>
	);
});
