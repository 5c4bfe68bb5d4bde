import { describeSearch } from "@amble/core/conversations/describe-search";
import { formatListTime } from "@amble/core/utilities/time-format";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../theme/tokens";
import { HeroIcon } from "../ui/hero-icon";
import { StatusMessage } from "../ui/status-message";
import { Text } from "../ui/text";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { ConversationCard } from "./conversation-card";
import { HighlightedText } from "./highlighted-text";
import { openChat } from "./navigation";
import { useNowMs } from "./use-now-ms";
import { useSearch } from "./use-search";

export function SearchResults({ query }: { query: string }): ReactElement {
	const search = useSearch(query);
	const nowMs = useNowMs();
	const paddingBottom = useBottomPadding();

	if (search.status === "complete" && search.results.length === 0) {
		return (
			<StatusMessage
				illustration={<HeroIcon icon={SearchX} tone="neutral" />}
				title="No results"
				detail="No title or message matches. Check the spelling, or try fewer words."
			/>
		);
	}

	return (
		<FlatList
			key={search.query}
			data={search.results}
			extraData={nowMs}
			keyExtractor={(result) => result.id}
			renderItem={({ item }) => (
				<ConversationCard
					title={<HighlightedText segments={item.title} />}
					snippet={<HighlightedText segments={item.snippet} />}
					snippetLineCount={3}
					time={formatListTime(item.timestamp, nowMs)}
					providerId={item.providerId}
					onPress={() => openChat(item.conversationId, item.messageId)}
				/>
			)}
			ListHeaderComponent={
				<Text aria-live="polite" variant="secondary" color="mutedText" style={styles.summary}>
					{describeSearch(search)}
				</Text>
			}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			style={styles.list}
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	summary: { paddingHorizontal: 34, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
