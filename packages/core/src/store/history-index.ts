import type { ConversationSummary } from "./conversation-summary";
import type { EncryptedStorage } from "./encrypted-storage";

const SHARD_NAMES = [..."0123456789abcdef"];

interface PageRange {
	firstSeq: number;
	lastSeq: number;
}

export interface IndexEntry {
	/** Absent if every row of the conversation is deleted. */
	summary?: ConversationSummary;
	pageRanges: PageRange[];
	oldestTombstoneAtMs?: number;
}

type Shard = Record<string, IndexEntry>;

/** What start-up and sync need to know about each conversation without reading its pages. */
export interface HistoryIndex {
	getEntry(conversationId: string): IndexEntry | undefined;
	listEntries(): [conversationId: string, entry: IndexEntry][];
	/** Changes the entry in memory only. Undefined removes it. */
	setEntry(conversationId: string, entry: IndexEntry | undefined): void;
	saveChangedShards(): Promise<void>;
}

export function getLastSeq(entry: IndexEntry): number {
	return entry.pageRanges.reduce((lastSeq, range) => Math.max(lastSeq, range.lastSeq), 0);
}

function getShardName(conversationId: string): string {
	return conversationId.charAt(0).toLowerCase();
}

export async function loadHistoryIndex(storage: EncryptedStorage): Promise<HistoryIndex> {
	const shards = new Map<string, Shard>();
	const changedShardNames = new Set<string>();
	await Promise.all(
		SHARD_NAMES.map(async (name) =>
			shards.set(name, (await storage.readValue<Shard>(`index/${name}`)) ?? {}),
		),
	);

	return {
		getEntry: (conversationId) => shards.get(getShardName(conversationId))?.[conversationId],
		listEntries: () => [...shards.values()].flatMap((shard) => Object.entries(shard)),
		setEntry(conversationId, entry) {
			const shardName = getShardName(conversationId);
			const shard = shards.get(shardName);
			if (!shard) throw new RangeError(`conversationId must be a UUID, received "${conversationId}"`);
			if (entry) shard[conversationId] = entry;
			else delete shard[conversationId];
			changedShardNames.add(shardName);
		},
		async saveChangedShards() {
			for (const shardName of [...changedShardNames]) {
				await storage.writeValue(`index/${shardName}`, shards.get(shardName));
				changedShardNames.delete(shardName);
			}
		},
	};
}
