import {
	buildConversationPages,
	type ConversationPages,
	getPageKey,
	readPages,
	type StoredRow,
} from "./conversation-pages";
import { summarizeConversation } from "./conversation-summary";
import type { EncryptedStorage } from "./encrypted-storage";
import type { HistoryIndex, IndexEntry } from "./history-index";

const MAX_CACHED_CONVERSATION_COUNT = 8;

/** Reads and writes pages and keeps the index consistent with them. Callers run one operation at a time. */
export interface PageStore {
	/** Reads through the cache without adding to it. */
	readConversation(conversationId: string): Promise<ConversationPages>;
	loadConversation(conversationId: string): Promise<ConversationPages>;
	/** Writes the pages of `target` that hold `acceptedRows`. */
	saveRows(conversationId: string, target: ConversationPages, acceptedRows: StoredRow[]): Promise<void>;
	/** Derives the summary from the stored pages again, after a write that may have been interrupted. */
	repairSummary(conversationId: string): Promise<void>;
	removeRows(conversationId: string, shouldRemove: (storedRow: StoredRow) => boolean): Promise<void>;
}

function findOldestTombstoneAtMs(storedRows: StoredRow[]): number | undefined {
	const timesMs = storedRows.filter(({ row }) => row.deleted).map(({ storedAtMs }) => storedAtMs);
	return timesMs.length > 0 ? timesMs.reduce((left, right) => Math.min(left, right)) : undefined;
}

export function createPageStore(storage: EncryptedStorage, index: HistoryIndex): PageStore {
	const cache = new Map<string, ConversationPages>();

	function getEntry(conversationId: string): IndexEntry {
		return index.getEntry(conversationId) ?? { pageRanges: [] };
	}

	async function readConversation(conversationId: string): Promise<ConversationPages> {
		const cachedPages = cache.get(conversationId);
		if (cachedPages) return cachedPages;
		const { pageRanges } = getEntry(conversationId);
		const pageKeys = pageRanges.map((_, pageIndex) => getPageKey(conversationId, pageIndex));
		return buildConversationPages(await readPages(storage, pageKeys));
	}

	async function loadConversation(conversationId: string): Promise<ConversationPages> {
		const conversationPages = await readConversation(conversationId);
		// A Map iterates in insertion order, so its first key is the least recently used.
		cache.delete(conversationId);
		cache.set(conversationId, conversationPages);
		const [oldestId] = cache.keys();
		if (oldestId && cache.size > MAX_CACHED_CONVERSATION_COUNT) cache.delete(oldestId);
		return conversationPages;
	}

	async function repairSummary(conversationId: string): Promise<void> {
		cache.delete(conversationId);
		const { pages, conversation, messages } = await readConversation(conversationId);
		if (pages.some((page) => page.isDamaged)) return;
		const summary = summarizeConversation(conversation, messages);
		index.setEntry(conversationId, { ...getEntry(conversationId), summary });
	}

	async function saveRows(
		conversationId: string,
		target: ConversationPages,
		acceptedRows: StoredRow[],
	): Promise<void> {
		const entry = getEntry(conversationId);
		const pageRanges = [...entry.pageRanges];
		const changedPageIndexes = new Set<number>();
		for (const { row, seq } of acceptedRows) {
			const pageIndex = target.pageIndexByRowId.get(row.id);
			if (pageIndex === undefined) throw new RangeError(`target has no row with id ${row.id}`);
			pageRanges[pageIndex] = { firstSeq: pageRanges[pageIndex]?.firstSeq ?? seq, lastSeq: seq };
			changedPageIndexes.add(pageIndex);
		}
		index.setEntry(conversationId, {
			summary: summarizeConversation(target.conversation, target.messages),
			pageRanges,
			oldestTombstoneAtMs: entry.oldestTombstoneAtMs ?? findOldestTombstoneAtMs(acceptedRows),
		});

		// The index is written first: after a crash it then overstates, which costs one read. In the other
		// order, a stored row would never sync.
		await index.saveChangedShards();
		for (const pageIndex of [...changedPageIndexes].sort((left, right) => left - right)) {
			await storage.writeValue(getPageKey(conversationId, pageIndex), target.pages[pageIndex]?.storedRows);
		}
	}

	async function removeRows(
		conversationId: string,
		shouldRemove: (storedRow: StoredRow) => boolean,
	): Promise<void> {
		const { pages } = await readConversation(conversationId);
		cache.delete(conversationId);
		for (const [pageIndex, page] of pages.entries()) {
			if (!page.storedRows.some(shouldRemove)) continue;
			page.storedRows = page.storedRows.filter((storedRow) => !shouldRemove(storedRow));
			const pageKey = getPageKey(conversationId, pageIndex);
			if (page.storedRows.length > 0) await storage.writeValue(pageKey, page.storedRows);
			else await storage.removeValue(pageKey);
		}
		const oldestTombstoneAtMs = findOldestTombstoneAtMs(pages.flatMap((page) => page.storedRows));
		index.setEntry(conversationId, { ...getEntry(conversationId), oldestTombstoneAtMs });
		await index.saveChangedShards();
	}

	return { readConversation, loadConversation, saveRows, repairSummary, removeRows };
}
