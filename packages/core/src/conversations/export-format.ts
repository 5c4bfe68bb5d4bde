import { z } from "zod";
import { isInstructionsTooLong } from "../chat/instructions";
import type { Database } from "../store/database";
import type { AppStore, PersistedTableId, TableRow } from "../store/schema";

export const EXPORT_FORMAT = "amble-export";
export const EXPORT_VERSION = 1;

/** The settings that mean the same on every device. An import reads no other. */
export const portableSettingsSchema = z.object({
	settings: z
		.object({
			instructions: z.string().refine((text) => !isInstructionsTooLong(text)),
			appearance: z.enum(["system", "light", "dark"]),
		})
		.partial()
		.optional(),
	voiceSettings: z
		.object({ speechRate: z.number().min(0.5).max(2), avatarEnabled: z.boolean() })
		.partial()
		.optional(),
});

function listRows<Id extends PersistedTableId>(
	store: AppStore,
	tableId: Id,
	idField: string,
	cellIds: readonly (keyof TableRow<Id>)[],
): object[] {
	return store.getRowIds(tableId).map((rowId) => {
		const row: TableRow<Id> = store.getRow(tableId, rowId);
		return Object.fromEntries([[idField, rowId], ...cellIds.map((cellId) => [cellId, row[cellId]])]);
	});
}

/** Returns everything except the history. Each field is listed, so that a new cell is never exported by accident. */
export function createExportHeader({ store, getTimestamp }: Database): object {
	const { instructions, appearance, voiceId, speechRate, avatarEnabled } = store.getValues();
	return {
		format: EXPORT_FORMAT,
		version: EXPORT_VERSION,
		exportedAt: getTimestamp(),
		settings: { instructions, appearance },
		voiceSettings: { voiceId, speechRate, avatarEnabled },
		providers: listRows(store, "providers", "id", ["kind", "vendor", "model", "isDefault", "enabled"]),
		apiKeyRefs: listRows(store, "apiKeyRefs", "providerId", ["last4", "testedAt"]),
		vendorUsages: listRows(store, "vendorUsages", "providerId", ["promptCount", "lastPromptAt"]),
		hostPairings: listRows(store, "hostPairings", "hostId", [
			"hostName",
			"address",
			"port",
			"pairedAt",
			"lastSeenAt",
		]),
		pairedDevices: listRows(store, "pairedDevices", "deviceId", ["name", "pairedAt", "revoked"]),
		localRunnerConfigs: listRows(store, "localRunnerConfigs", "runner", ["baseUrl", "defaultModel"]),
		syncCursors: listRows(store, "syncCursors", "peerId", ["lastSeq"]),
	};
}
