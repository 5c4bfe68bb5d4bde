import { estimateRowLength, type StoredRow } from "../store/conversation-pages";
import type { Database } from "../store/database";
import { createSyncEvent, type SyncBatch } from "./sync-events";

/** Small enough that encrypting one batch on a phone does not delay input noticeably. */
const TARGET_BATCH_LENGTH = 64_000;

/**
 * Yields the rows that changed after `afterSeq`, in batches of bounded size. The outbox is this query, so no
 * log can disagree with the rows. The last batch can be empty: it advances the receiver's cursor.
 */
export async function* readSyncBatches(
	{ history, deviceId }: Database,
	afterSeq: number,
	shouldSendRow: (storedRow: StoredRow) => boolean,
): AsyncGenerator<SyncBatch> {
	const { changedPages, endSeq } = await history.listChangedPages(afterSeq);
	let batchRows: StoredRow[] = [];
	let batchLength = 0;

	function takeBatch(lastSeq: number): SyncBatch {
		const events = batchRows
			.sort((left, right) => left.seq - right.seq)
			.map((storedRow) => createSyncEvent(storedRow, deviceId));
		batchRows = [];
		batchLength = 0;
		return { epochId: history.epochId, lastSeq, endSeq, events };
	}

	for (const { pageKey, firstSeq } of changedPages) {
		for (const storedRow of await history.readPage(pageKey)) {
			if (storedRow.seq <= afterSeq || storedRow.seq > endSeq || !shouldSendRow(storedRow)) continue;
			const rowLength = estimateRowLength(storedRow.row);
			// Pages ascend by `firstSeq`, so every row below this page's `firstSeq` is in this batch or an earlier one.
			if (batchRows.length > 0 && batchLength + rowLength > TARGET_BATCH_LENGTH) {
				yield takeBatch(Math.max(afterSeq, firstSeq - 1));
			}
			batchRows.push(storedRow);
			batchLength += rowLength;
		}
	}
	yield takeBatch(endSeq);
}
