import type { Row, Table } from "tinybase/store/with-schemas";
import type { EnqueueTask } from "../utilities/task-queue";
import type { EncryptedStorage } from "./encrypted-storage";
import {
	type AppSchemas,
	type AppStore,
	createAppStore,
	PERSISTED_TABLE_IDS,
	type PersistedTableId,
	type Settings,
} from "./schema";

const SETTINGS_KEY = "settings";

type StoredTable = Table<AppSchemas[0], PersistedTableId, true>;

/** Each function changes the TinyBase store only after its write has succeeded, and rejects otherwise. */
export interface TablePersistence {
	saveSettings(settings: Partial<Settings>): Promise<void>;
	saveRow<Id extends PersistedTableId>(
		tableId: Id,
		rowId: string,
		row: Row<AppSchemas[0], Id, true>,
	): Promise<void>;
	deleteRow(tableId: PersistedTableId, rowId: string): Promise<void>;
	/** Applies `update` to a staging store that holds the current table, then saves that table in one write. */
	updateTable(tableId: PersistedTableId, update: (stagingStore: AppStore) => void): Promise<void>;
}

function getTableKey(tableId: PersistedTableId): string {
	return `table/${tableId}`;
}

export async function loadTables(storage: EncryptedStorage, store: AppStore): Promise<void> {
	const settings = await storage.readValue<Settings>(SETTINGS_KEY);
	if (settings) store.setValues(settings);
	await Promise.all(
		PERSISTED_TABLE_IDS.map(async (tableId) => {
			const table = await storage.readValue<StoredTable>(getTableKey(tableId));
			if (table) store.setTable(tableId, table);
		}),
	);
}

export function createTablePersistence(
	storage: EncryptedStorage,
	store: AppStore,
	enqueueTask: EnqueueTask,
): TablePersistence {
	const stagingStore = createAppStore();

	function copyTable(source: AppStore, destination: AppStore, tableId: PersistedTableId): void {
		if (source.hasTable(tableId)) destination.setTable(tableId, source.getTable(tableId));
		else destination.delTable(tableId);
	}

	function updateTable(tableId: PersistedTableId, update: (stagingStore: AppStore) => void): Promise<void> {
		return enqueueTask(async () => {
			copyTable(store, stagingStore, tableId);
			update(stagingStore);
			await storage.writeValue(getTableKey(tableId), stagingStore.getTable(tableId));
			copyTable(stagingStore, store, tableId);
		});
	}

	return {
		updateTable,
		saveRow: (tableId, rowId, row) => updateTable(tableId, (staging) => staging.setRow(tableId, rowId, row)),
		deleteRow: (tableId, rowId) => updateTable(tableId, (staging) => staging.delRow(tableId, rowId)),
		saveSettings: (settings) =>
			enqueueTask(async () => {
				await storage.writeValue(SETTINGS_KEY, { ...store.getValues(), ...settings });
				store.setPartialValues(settings);
			}),
	};
}
