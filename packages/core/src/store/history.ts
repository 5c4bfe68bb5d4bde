import { createEmitter, type Unsubscribe } from "../utilities/emitter";
import type { EnqueueTask } from "../utilities/task-queue";
import {
	type ConversationPages,
	getPageKey,
	mergeIntoPages,
	readPages,
	type StoredRow,
} from "./conversation-pages";
import type { EncryptedStorage } from "./encrypted-storage";
import { type Conversation, getConversationId, type Message, type Row } from "./entities";
import { loadEpochs, type SyncPosition } from "./epochs";
import { getLastSeq, loadHistoryIndex } from "./history-index";
import { createPageStore } from "./page-store";
import type { AppStore } from "./schema";

export interface ConversationSnapshot {
	/** Undefined if the row has not been stored or has not arrived. It can be a tombstone. */
	conversation: Conversation | undefined;
	/** The messages that are not deleted, in display order. */
	messages: readonly Message[];
	hasDamagedPage: boolean;
	/** Returns true for a stored row, also if it is a tombstone. */
	hasRow(rowId: string): boolean;
}

export interface HistoryChange {
	conversationId: string;
	acceptedRows: readonly StoredRow[];
	snapshot: ConversationSnapshot;
}

interface ChangedPage {
	pageKey: string;
	firstSeq: number;
}

/** Every conversation and message of this device, in encrypted pages. */
export interface History {
	epochId: string;
	getLocalSeq(): number;
	/** Returns true for a stored conversation, also if it is deleted. */
	hasConversation(conversationId: string): boolean;
	loadConversation(conversationId: string): Promise<ConversationSnapshot>;
	/** Like `loadConversation`, but leaves the cache unchanged. For a pass over many conversations. */
	scanConversation(conversationId: string): Promise<ConversationSnapshot>;
	/** Stores each row that wins its merge. Resolves when the rows are durable. */
	mergeRows(rows: readonly Row[], source: "local" | "peer"): Promise<void>;
	subscribe(listener: (change: HistoryChange) => void): Unsubscribe;
	getResumeSeq(cursor: SyncPosition | null): Promise<number>;
	/** Lists the pages that can hold a row with a seq above `afterSeq`, by ascending `firstSeq`. */
	listChangedPages(afterSeq: number): Promise<{ changedPages: ChangedPage[]; endSeq: number }>;
	readPage(pageKey: string): Promise<StoredRow[]>;
	purgeTombstones(limits: { storedBeforeMs: number; maxSeq: number }): Promise<void>;
}

interface HistoryDependencies {
	storage: EncryptedStorage;
	store: AppStore;
	enqueueTask: EnqueueTask;
	createId(): string;
	getNowMs(): number;
}

function createSnapshot(source: ConversationPages): ConversationSnapshot {
	return {
		conversation: source.conversation,
		messages: source.messages,
		hasDamagedPage: source.pages.some((page) => page.isDamaged),
		hasRow: (rowId) => source.pageIndexByRowId.has(rowId),
	};
}

function groupByConversation(rows: readonly Row[]): Map<string, Row[]> {
	const groups = new Map<string, Row[]>();
	for (const row of rows) {
		const group = groups.get(getConversationId(row));
		if (group) group.push(row);
		else groups.set(getConversationId(row), [row]);
	}
	return groups;
}

/** Reads the index and the pages of the conversation that was written last. Writes nothing. */
export async function loadHistory(dependencies: HistoryDependencies): Promise<History> {
	const { storage, store, enqueueTask, createId, getNowMs } = dependencies;
	const index = await loadHistoryIndex(storage);
	const pageStore = createPageStore(storage, index);
	const changes = createEmitter<HistoryChange>();

	const entries = index.listEntries();
	let localSeq = entries.reduce((maxSeq, [, entry]) => Math.max(maxSeq, getLastSeq(entry)), 0);
	const epochs = await loadEpochs(storage, { id: createId(), startSeq: localSeq });
	const lastWrittenId = entries.find(([, entry]) => getLastSeq(entry) === localSeq)?.[0];
	if (lastWrittenId) await pageStore.repairSummary(lastWrittenId);
	store.transaction(() => {
		for (const [conversationId] of entries) publishSummary(conversationId);
	});

	function publishSummary(conversationId: string): void {
		const summary = index.getEntry(conversationId)?.summary;
		if (summary) store.setRow("conversations", conversationId, summary);
		else store.delRow("conversations", conversationId);
	}

	function publishChange(conversationId: string, source: ConversationPages, acceptedRows: StoredRow[]): void {
		store.transaction(() => {
			publishSummary(conversationId);
			changes.emit({ conversationId, acceptedRows, snapshot: createSnapshot(source) });
		});
	}

	async function mergeConversationRows(conversationId: string, rows: Row[], isLocal: boolean): Promise<void> {
		await epochs.saveCurrentEpoch();
		const target = await pageStore.loadConversation(conversationId);
		const storedAtMs = getNowMs();
		const acceptedRows = mergeIntoPages(target, rows, (row) => ({
			seq: ++localSeq,
			storedAtMs,
			isLocal,
			row,
		}));
		if (acceptedRows.length === 0) return;
		const isFirstWrite = index.getEntry(conversationId) === undefined;
		try {
			await pageStore.saveRows(conversationId, target, acceptedRows);
		} catch (error) {
			await pageStore.repairSummary(conversationId);
			const storedPages = await pageStore.readConversation(conversationId);
			if (isFirstWrite && storedPages.pageIndexByRowId.size === 0) index.setEntry(conversationId, undefined);
			publishChange(conversationId, storedPages, []);
			throw error;
		}
		publishChange(conversationId, target, acceptedRows);
	}

	async function removeEntryIfEmpty(conversationId: string): Promise<void> {
		const entry = index.getEntry(conversationId);
		const { pages } = await pageStore.readConversation(conversationId);
		const isEmpty = pages.every((page) => page.storedRows.length === 0 && !page.isDamaged);
		// The entry with the highest seq stays, because the next launch reads `localSeq` from it.
		if (!entry || !isEmpty || getLastSeq(entry) === localSeq) return;
		index.setEntry(conversationId, undefined);
		await index.saveChangedShards();
	}

	return {
		epochId: epochs.currentEpochId,
		getLocalSeq: () => localSeq,
		hasConversation: (conversationId) => index.getEntry(conversationId) !== undefined,
		loadConversation: (conversationId) =>
			enqueueTask(async () => createSnapshot(await pageStore.loadConversation(conversationId))),
		scanConversation: (conversationId) =>
			enqueueTask(async () => createSnapshot(await pageStore.readConversation(conversationId))),
		async mergeRows(rows, source) {
			for (const [conversationId, group] of groupByConversation(rows)) {
				await enqueueTask(() => mergeConversationRows(conversationId, group, source === "local"));
			}
		},
		subscribe: changes.subscribe,
		getResumeSeq: (cursor) =>
			enqueueTask(async () => {
				await epochs.saveCurrentEpoch();
				return Math.min(epochs.getResumeSeq(cursor), localSeq);
			}),
		listChangedPages: (afterSeq) =>
			enqueueTask(async () => {
				const changedPages: ChangedPage[] = [];
				for (const [conversationId, { pageRanges }] of index.listEntries()) {
					pageRanges.forEach(({ firstSeq, lastSeq }, pageIndex) => {
						if (lastSeq > afterSeq)
							changedPages.push({ pageKey: getPageKey(conversationId, pageIndex), firstSeq });
					});
				}
				changedPages.sort((left, right) => left.firstSeq - right.firstSeq);
				return { changedPages, endSeq: localSeq };
			}),
		readPage: (pageKey) =>
			enqueueTask(async () => (await readPages(storage, [pageKey])).flatMap((page) => page.storedRows)),
		async purgeTombstones({ storedBeforeMs, maxSeq }) {
			const isPurgeable = ({ row, storedAtMs, seq }: StoredRow): boolean =>
				row.deleted && storedAtMs <= storedBeforeMs && seq <= maxSeq;
			for (const [conversationId, { oldestTombstoneAtMs }] of index.listEntries()) {
				if (oldestTombstoneAtMs === undefined || oldestTombstoneAtMs > storedBeforeMs) continue;
				await enqueueTask(async () => {
					await pageStore.removeRows(conversationId, isPurgeable);
					await removeEntryIfEmpty(conversationId);
				});
			}
		},
	};
}
