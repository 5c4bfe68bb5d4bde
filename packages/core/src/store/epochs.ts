import type { EncryptedStorage } from "./encrypted-storage";

const EPOCHS_KEY = "epochs";
/** A cursor from a discarded epoch only causes a full resend. */
const MAX_EPOCH_COUNT = 500;

interface Epoch {
	id: string;
	startSeq: number;
}

export interface SyncPosition {
	epochId: string;
	lastSeq: number;
}

/**
 * Each launch starts an epoch. A device that is restored from a backup reuses seq values, and the epoch list
 * shows which part of a peer's cursor is still valid.
 */
export interface Epochs {
	currentEpochId: string;
	/** Must complete before the first seq of this launch is stored or sent. */
	saveCurrentEpoch(): Promise<void>;
	getResumeSeq(cursor: SyncPosition | null): number;
}

export async function loadEpochs(storage: EncryptedStorage, currentEpoch: Epoch): Promise<Epochs> {
	const storedEpochs = (await storage.readValue<Epoch[]>(EPOCHS_KEY)) ?? [];
	const epochs = [...storedEpochs, currentEpoch].slice(-MAX_EPOCH_COUNT);
	let isSaved = false;

	return {
		currentEpochId: currentEpoch.id,
		async saveCurrentEpoch() {
			if (!isSaved) await storage.writeValue(EPOCHS_KEY, epochs);
			isSaved = true;
		},
		getResumeSeq(cursor) {
			const epochIndex = epochs.findIndex((epoch) => epoch.id === cursor?.epochId);
			if (!cursor || epochIndex < 0) return 0;
			return Math.min(cursor.lastSeq, epochs[epochIndex + 1]?.startSeq ?? Number.POSITIVE_INFINITY);
		},
	};
}
