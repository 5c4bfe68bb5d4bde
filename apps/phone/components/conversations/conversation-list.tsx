import { getGreeting } from "@amble/core/utilities/time-format";
import { AnimatedLegendList } from "@legendapp/list/reanimated";
import { type ReactElement, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import { GUTTER, SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { ConversationRow } from "./conversation-row";
import { RowTransition } from "./row-transition";
import { START_BAR_HEIGHT, StartBar } from "./start-bar";
import { SyncStatusLine } from "./sync-status-line";
import type { OpenConversationOverlay } from "./use-conversation-actions";
import { useNowMs } from "./use-now-ms";
import { useRowPhases } from "./use-row-phases";

const ESTIMATED_CARD_HEIGHT = 96;
const REORDER_TRANSITION = LinearTransition.duration(220);

interface ConversationListProps {
	conversationIds: string[];
	openOverlay: OpenConversationOverlay;
}

export function ConversationList({ conversationIds, openOverlay }: ConversationListProps): ReactElement {
	const rows = useRowPhases(conversationIds);
	const nowMs = useNowMs();
	const paddingBottom = useBottomPadding() + START_BAR_HEIGHT;
	const closeSwipedRowRef = useRef<() => void>(undefined);

	return (
		<>
			<AnimatedLegendList
				aria-label="Conversations"
				data={rows}
				extraData={nowMs}
				keyExtractor={(row) => row.id}
				renderItem={({ item }) => (
					<RowTransition phase={item.phase}>
						<ConversationRow
							conversationId={item.id}
							nowMs={nowMs}
							closeSwipedRowRef={closeSwipedRowRef}
							openOverlay={openOverlay}
						/>
					</RowTransition>
				)}
				ListHeaderComponent={
					<View style={styles.header}>
						<Text role="heading" variant="title" isCentered>
							{getGreeting(nowMs)}
						</Text>
						<SyncStatusLine />
					</View>
				}
				estimatedItemSize={ESTIMATED_CARD_HEIGHT}
				itemLayoutAnimation={REORDER_TRANSITION}
				recycleItems={false}
				showImmediately
				onScrollBeginDrag={Keyboard.dismiss}
				style={styles.list}
				contentContainerStyle={{ paddingBottom }}
			/>
			<StartBar />
		</>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	header: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: 22, paddingBottom: SPACING.md },
});
