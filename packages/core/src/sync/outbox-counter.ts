import type { StoredRow } from "../store/conversation-pages";
import type { Database } from "../store/database";
import { isMessage } from "../store/entities";
import type { Unsubscribe } from "../utilities/emitter";
import { getAcknowledgedSeq } from "./sync-session";

export interface OutboxCounts {
	/** Includes renames and deletions. */
	changeCount: number;
	messageCount: number;
}

/** Reports how many local changes `peerId` has not acknowledged, now and after each change. */
export function watchOutboxCounts(
	database: Database,
	peerId: string,
	listener: (counts: OutboxCounts) => void,
): Unsubscribe {
	const { history, store } = database;
	const changesByRowId = new Map<string, { seq: number; isLiveMessage: boolean }>();
	let isWatching = true;

	function addRows(storedRows: readonly StoredRow[]): void {
		for (const { row, seq, isLocal } of storedRows) {
			if (!isLocal || seq < (changesByRowId.get(row.id)?.seq ?? 0)) continue;
			changesByRowId.set(row.id, { seq, isLiveMessage: isMessage(row) && !row.deleted });
		}
	}

	function reportCounts(): void {
		const acknowledgedSeq = getAcknowledgedSeq(database, peerId);
		let messageCount = 0;
		changesByRowId.forEach(({ seq, isLiveMessage }, rowId) => {
			if (seq <= acknowledgedSeq) changesByRowId.delete(rowId);
			else if (isLiveMessage) messageCount += 1;
		});
		if (isWatching) listener({ changeCount: changesByRowId.size, messageCount });
	}

	async function addStoredChanges(): Promise<void> {
		const { changedPages } = await history.listChangedPages(getAcknowledgedSeq(database, peerId));
		for (const { pageKey } of changedPages) {
			if (isWatching) addRows(await history.readPage(pageKey));
		}
	}

	// After a failed read, the counts cover the pages that were read and every later change.
	addStoredChanges().then(reportCounts, reportCounts);
	const unsubscribeFromHistory = history.subscribe(({ acceptedRows }) => {
		addRows(acceptedRows);
		reportCounts();
	});
	const listenerId = store.addRowListener("syncAcknowledgements", peerId, reportCounts);
	return () => {
		isWatching = false;
		unsubscribeFromHistory();
		store.delListener(listenerId);
	};
}
