import type { Database } from "../store/database";
import type { Unsubscribe } from "../utilities/emitter";
import { getAcknowledgedSeq } from "./sync-session";

const DAY_MS = 24 * 60 * 60_000;
const TOMBSTONE_TTL_MS = 30 * DAY_MS;

function listPeerIds({ store }: Database): string[] {
	const pairedDeviceIds = store
		.getRowIds("pairedDevices")
		.filter((deviceId) => !store.getCell("pairedDevices", deviceId, "revoked"));
	return [...store.getRowIds("hostPairings"), ...pairedDeviceIds];
}

/** A tombstone outlives its 30 days until every paired device has it; that device would otherwise keep the row. */
export function purgeExpiredTombstones(database: Database): Promise<void> {
	const acknowledgedSeqs = listPeerIds(database).map((peerId) => getAcknowledgedSeq(database, peerId));
	return database.history.purgeTombstones({
		storedBeforeMs: database.getNowMs() - TOMBSTONE_TTL_MS,
		maxSeq: Math.min(database.history.getLocalSeq(), ...acknowledgedSeqs),
	});
}

/** Purges now and once a day. A failed purge loses nothing, and the next one repeats it. */
export function scheduleTombstonePurge(database: Database): Unsubscribe {
	function runPurge(): void {
		purgeExpiredTombstones(database).catch(() => undefined);
	}
	runPurge();
	const timer = setInterval(runPurge, DAY_MS);
	return () => clearInterval(timer);
}
