import type { Database } from "../store/database";
import { findRow } from "../store/schema";
import { createEventLoopYielder } from "../utilities/time-slicing";
import { listConversationIds } from "./actions";
import { createTextMatcher, type TextMatcher, type TextSegment } from "./search-matching";

const MAX_RESULT_COUNT = 500;

export interface SearchResult {
	/** Unique among the results of one search. */
	id: string;
	conversationId: string;
	/** Undefined if the title matched. */
	messageId: string | undefined;
	title: TextSegment[];
	snippet: TextSegment[];
	timestamp: string;
	providerId: string;
}

export interface SearchUpdate {
	/** Every result so far. A later update only appends, and keeps the identity of each result. */
	results: readonly SearchResult[];
	/** `limitReached` ends a search that has more matches than it lists. */
	status: "searching" | "complete" | "limitReached" | "failed";
}

function findTitleResults({ store }: Database, matcher: TextMatcher): SearchResult[] {
	return listConversationIds(store)
		.filter((conversationId) => matcher.isMatch(store.getCell("conversations", conversationId, "title")))
		.map((conversationId) => {
			const summary = store.getRow("conversations", conversationId);
			return {
				id: conversationId,
				conversationId,
				messageId: undefined,
				title: matcher.highlightText(summary.title),
				snippet: matcher.highlightText(summary.snippet),
				timestamp: summary.lastMessageAt,
				providerId: summary.lastProviderId,
			};
		});
}

async function findMessageResults(
	{ store, history }: Database,
	matcher: TextMatcher,
	conversationId: string,
): Promise<SearchResult[]> {
	const { messages } = await history.scanConversation(conversationId);
	// One match above the limit shows that the limit was exceeded.
	const matchingMessages = messages
		.filter(({ text }) => matcher.isMatch(text))
		.slice(-(MAX_RESULT_COUNT + 1));
	if (matchingMessages.length === 0) return [];
	const title = matcher.highlightText(findRow(store, "conversations", conversationId)?.title ?? "");
	return matchingMessages.reverse().map((message) => ({
		id: message.id,
		conversationId,
		messageId: message.id,
		title,
		snippet: matcher.createSnippet(message.text),
		timestamp: message.createdAt,
		providerId: message.providerId,
	}));
}

/**
 * Lists the matching titles, then the matching messages of each conversation, all with the newest first.
 * Returns a function that cancels the search, after which `onUpdate` is not called again.
 */
export function searchConversations(
	database: Database,
	query: string,
	onUpdate: (update: SearchUpdate) => void,
): () => void {
	const results: SearchResult[] = [];
	let isCancelled = false;

	function publishUpdate(status: SearchUpdate["status"]): void {
		if (!isCancelled) onUpdate({ results: results.slice(0, MAX_RESULT_COUNT), status });
	}

	function appendResults(newResults: SearchResult[]): void {
		results.push(...newResults);
		if (newResults.length > 0) publishUpdate("searching");
	}

	async function runSearch(): Promise<SearchUpdate["status"]> {
		const matcher = createTextMatcher(query);
		if (!matcher) return "complete";
		const yieldToEventLoop = createEventLoopYielder();
		appendResults(findTitleResults(database, matcher));
		for (const conversationId of listConversationIds(database.store)) {
			if (isCancelled || results.length > MAX_RESULT_COUNT) break;
			appendResults(await findMessageResults(database, matcher, conversationId));
			await yieldToEventLoop();
		}
		return results.length > MAX_RESULT_COUNT ? "limitReached" : "complete";
	}

	runSearch().then(publishUpdate, () => publishUpdate("failed"));
	return () => {
		isCancelled = true;
	};
}
