import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { v4 as createUuid } from "uuid";
import type { GetRandomBytes, SecretStorage, StorageServices } from "../services";
import { createTaskQueue, type EnqueueTask } from "../utilities/task-queue";
import { createEncryptedStorage } from "./encrypted-storage";
import { type History, loadHistory } from "./history";
import { type AppStore, createAppStore } from "./schema";
import { SECRET_NAMES, STORAGE_KEY_SECRET_NAME } from "./secret-names";
import { createTablePersistence, loadTables, type TablePersistence } from "./table-persistence";

const FORMAT_VERSION_KEY = "format-version";
const FORMAT_VERSION = 1;

/** Everything that one device stores. Screens read `store`; actions write through the other members. */
export interface Database extends TablePersistence {
	store: AppStore;
	history: History;
	secretStorage: SecretStorage;
	deviceId: string;
	createId(): string;
	getRandomBytes: GetRandomBytes;
	getNowMs(): number;
	getTimestamp(): string;
	/** Reads an encrypted text that is not part of a table. A missing text is empty. */
	readText(key: string): Promise<string>;
	/** An empty `text` removes the key. */
	saveText(key: string, text: string): Promise<void>;
	/** Completes the queued operations. Every later operation rejects. */
	close(): Promise<void>;
}

export type RecoveryReason = "missingKey" | "newerFormat" | "unreadable";

export type OpenDatabaseResult =
	{ status: "opened"; database: Database } | { status: "needsRecovery"; reason: RecoveryReason };

/** Removes all data and secrets of this device, and emits no tombstones. Close the database first. */
export async function eraseDatabase({ keyValueStorage, secretStorage }: StorageServices): Promise<void> {
	await keyValueStorage.clear();
	for (const name of SECRET_NAMES) await secretStorage.deleteSecret(name);
}

async function initializeStorage(services: StorageServices): Promise<void> {
	// The iOS keychain survives an uninstall, so an empty storage can still have secrets.
	for (const name of SECRET_NAMES) await services.secretStorage.deleteSecret(name);
	await services.secretStorage.setSecret(STORAGE_KEY_SECRET_NAME, bytesToHex(services.getRandomBytes(32)));
	await services.keyValueStorage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
}

function hasUnindexedPage(storageKeys: readonly string[], history: History): boolean {
	return storageKeys.some((key) => {
		const [prefix, conversationId = ""] = key.split("/");
		return prefix === "page" && !history.hasConversation(conversationId);
	});
}

async function loadDatabase(services: StorageServices): Promise<OpenDatabaseResult> {
	const { keyValueStorage, secretStorage, storageCipher, getRandomBytes, getNowMs } = services;
	const storageKeys = await keyValueStorage.getKeys();
	if (storageKeys.length === 0) await initializeStorage(services);

	const [formatVersion] = await keyValueStorage.getItems([FORMAT_VERSION_KEY]);
	if (Number(formatVersion) > FORMAT_VERSION) return { status: "needsRecovery", reason: "newerFormat" };
	if (Number(formatVersion) !== FORMAT_VERSION) return { status: "needsRecovery", reason: "unreadable" };
	const keyHex = await secretStorage.getSecret(STORAGE_KEY_SECRET_NAME);
	if (keyHex === null) return { status: "needsRecovery", reason: "missingKey" };

	const storage = createEncryptedStorage(keyValueStorage, await storageCipher.importKey(hexToBytes(keyHex)));
	const store = createAppStore();
	const createId = (): string => createUuid({ random: getRandomBytes(16) });
	const enqueueAnyTask = createTaskQueue();
	let isClosed = false;
	const enqueueTask: EnqueueTask = (task) =>
		isClosed ? Promise.reject(new Error("The database is closed")) : enqueueAnyTask(task);

	await loadTables(storage, store);
	const history = await loadHistory({ storage, store, enqueueTask, createId, getNowMs });
	// With a lost index shard, the next write to one of its conversations would overwrite the first page.
	if (hasUnindexedPage(storageKeys, history)) return { status: "needsRecovery", reason: "unreadable" };

	const tablePersistence = createTablePersistence(storage, store, enqueueTask);
	if (store.getValue("deviceId") === "") await tablePersistence.saveSettings({ deviceId: createId() });

	const database: Database = {
		...tablePersistence,
		store,
		history,
		secretStorage,
		deviceId: store.getValue("deviceId"),
		createId,
		getRandomBytes,
		getNowMs,
		getTimestamp: () => new Date(getNowMs()).toISOString(),
		readText: (key) => enqueueTask(async () => (await storage.readValue<string>(key)) ?? ""),
		saveText: (key, text) =>
			enqueueTask(() => (text === "" ? storage.removeValue(key) : storage.writeValue(key, text))),
		close() {
			isClosed = true;
			return enqueueAnyTask(async () => undefined);
		},
	};
	return { status: "opened", database };
}

/** Opens the stored data, or initializes an empty storage. Data that cannot be read is left unchanged. */
export async function openDatabase(services: StorageServices): Promise<OpenDatabaseResult> {
	try {
		return await loadDatabase(services);
	} catch {
		return { status: "needsRecovery", reason: "unreadable" };
	}
}
