import type { SecureChannel } from "../connection/secure-channel";
import type { StoredRow } from "../store/conversation-pages";
import type { Database } from "../store/database";
import type { Row } from "../store/entities";
import type { SyncPosition } from "../store/epochs";
import { findRow } from "../store/schema";
import { createObservable, type Observable } from "../utilities/observable";
import { readSyncBatches } from "./sync-batches";
import type { SyncBatch } from "./sync-events";

const STORAGE_RETRY_DELAY_MS = 15_000;

const BATCH_EVENTS = {
	phone: { outgoing: "sync:push", incoming: "sync:event" },
	host: { outgoing: "sync:event", incoming: "sync:push" },
} as const;

export interface SyncProgress {
	/** From 0 to 1. */
	sentFraction: number;
	/** From 0 to 1. */
	receivedFraction: number;
	hasStorageFailed: boolean;
}

interface SyncSessionOptions {
	database: Database;
	channel: SecureChannel;
	peerId: string;
	role: "phone" | "host";
}

function getProgressFraction(startSeq: number, { lastSeq, endSeq }: SyncBatch): number {
	return lastSeq >= endSeq ? 1 : Math.max(0, lastSeq - startSeq) / Math.max(1, endSeq - startSeq);
}

/**
 * Exchanges changes in both directions until `channel` closes. The phone sends the first `sync:pull`, and the
 * host sends nothing before it. An event that arrives out of order closes the channel.
 */
export function startSyncSession(options: SyncSessionOptions): Observable<SyncProgress> {
	const { database, channel, peerId, role } = options;
	const { history, store } = database;
	const progress = createObservable({ sentFraction: 0, receivedFraction: 0, hasStorageFailed: false });
	/** The local seq of each row that this peer sent, which is therefore not sent back. */
	const receivedSeqs = new Set<number>();
	let rowsBeingReceived: Set<Row> | undefined;
	let receiveStartSeq = findRow(store, "syncCursors", peerId)?.lastSeq ?? 0;
	let hasReceivedPull = false;
	let resolveAcknowledgement: (() => void) | undefined;
	let resolveChange: (() => void) | undefined;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	function updateProgress(update: Partial<SyncProgress>): void {
		progress.setValue({ ...progress.getValue(), ...update });
	}

	/** Chat keeps working in the meantime; the next connection resumes from the stored cursors. */
	function handleStorageFailure(): void {
		if (channel.isClosed()) return;
		updateProgress({ hasStorageFailed: true });
		retryTimer ??= setTimeout(channel.close, STORAGE_RETRY_DELAY_MS);
	}

	function sendPull(): void {
		channel.sendEvent("sync:pull", findRow(store, "syncCursors", peerId) ?? null);
	}

	function saveAcknowledgement(lastSeq: number): Promise<void> {
		return database.saveRow("syncAcknowledgements", peerId, {
			lastSeq,
			acknowledgedAt: database.getTimestamp(),
		});
	}

	function sendBatch(batch: SyncBatch): Promise<void> {
		return new Promise((resolve) => {
			resolveAcknowledgement = resolve;
			channel.sendEvent(BATCH_EVENTS[role].outgoing, batch);
		});
	}

	function waitForChangeAfter(seq: number): Promise<void> {
		return new Promise((resolve) => {
			if (history.getLocalSeq() > seq) resolve();
			else resolveChange = resolve;
		});
	}

	/** One loop sends the backlog and later changes, with one batch in flight. */
	async function sendChanges(cursor: SyncPosition | null): Promise<void> {
		const shouldSendRow = ({ seq }: StoredRow): boolean => !receivedSeqs.delete(seq);
		let sentSeq = await history.getResumeSeq(cursor);
		// A peer that was restored from a backup no longer has everything that it acknowledged.
		if (sentSeq < getAcknowledgedSeq(database, peerId)) await saveAcknowledgement(sentSeq);
		while (!channel.isClosed()) {
			const startSeq = sentSeq;
			for await (const batch of readSyncBatches(database, startSeq, shouldSendRow)) {
				await sendBatch(batch);
				sentSeq = batch.lastSeq;
				await saveAcknowledgement(sentSeq);
				updateProgress({ sentFraction: getProgressFraction(startSeq, batch) });
			}
			await waitForChangeAfter(sentSeq);
		}
	}

	/** The rows are durable before the cursor, and the cursor before the acknowledgement. */
	async function receiveBatch(batch: SyncBatch): Promise<void> {
		const rows = batch.events.map((event) => event.entity);
		rowsBeingReceived = new Set(rows);
		await history.mergeRows(rows, "peer");
		await database.saveRow("syncCursors", peerId, { epochId: batch.epochId, lastSeq: batch.lastSeq });
		rowsBeingReceived = undefined;
		channel.sendEvent("sync:ack", null);
		updateProgress({ receivedFraction: getProgressFraction(receiveStartSeq, batch) });
		if (batch.lastSeq >= batch.endSeq || batch.lastSeq < receiveStartSeq) receiveStartSeq = batch.lastSeq;
	}

	channel.onEvent("sync:pull", (cursor) => {
		if (hasReceivedPull) return channel.close();
		hasReceivedPull = true;
		if (role === "host") sendPull();
		sendChanges(cursor).catch(handleStorageFailure);
	});
	channel.onEvent(BATCH_EVENTS[role].incoming, (batch) => {
		if (!hasReceivedPull || rowsBeingReceived) return channel.close();
		receiveBatch(batch).catch(handleStorageFailure);
	});
	channel.onEvent("sync:ack", () => {
		if (!resolveAcknowledgement) return channel.close();
		resolveAcknowledgement();
		resolveAcknowledgement = undefined;
	});

	const unsubscribeFromHistory = history.subscribe(({ acceptedRows }) => {
		for (const { row, seq } of acceptedRows) {
			if (rowsBeingReceived?.has(row)) receivedSeqs.add(seq);
		}
		resolveChange?.();
	});
	channel.onClose(() => {
		unsubscribeFromHistory();
		clearTimeout(retryTimer);
	});

	if (role === "phone") sendPull();
	return progress;
}

export function getAcknowledgedSeq({ store }: Database, peerId: string): number {
	return findRow(store, "syncAcknowledgements", peerId)?.lastSeq ?? 0;
}
