import type { KeyValueStorage, StorageKey } from "../services";

type ReadResult<Value> = { status: "found"; value: Value } | { status: "missing" } | { status: "damaged" };

/** JSON values, each encrypted with its key as associated data. Authentication makes validation unnecessary. */
export interface EncryptedStorage {
	readValues<Value>(keys: readonly string[]): Promise<ReadResult<Value>[]>;
	/** Returns undefined for a missing value, and rejects for a damaged value. */
	readValue<Value>(key: string): Promise<Value | undefined>;
	writeValue(key: string, value: unknown): Promise<void>;
	removeValue(key: string): Promise<void>;
}

export function createEncryptedStorage(
	keyValueStorage: KeyValueStorage,
	storageKey: StorageKey,
): EncryptedStorage {
	async function decryptValue<Value>(key: string, ciphertext: string | null): Promise<ReadResult<Value>> {
		if (ciphertext === null) return { status: "missing" };
		try {
			return { status: "found", value: JSON.parse(await storageKey.decryptText(ciphertext, key)) };
		} catch {
			return { status: "damaged" };
		}
	}

	async function readValues<Value>(keys: readonly string[]): Promise<ReadResult<Value>[]> {
		if (keys.length === 0) return [];
		const ciphertexts = await keyValueStorage.getItems(keys);
		return Promise.all(keys.map((key, index) => decryptValue<Value>(key, ciphertexts[index] ?? null)));
	}

	async function readValue<Value>(key: string): Promise<Value | undefined> {
		const [result] = await readValues<Value>([key]);
		if (result?.status === "damaged") throw new Error(`Decryption failed for storage key "${key}"`);
		return result?.status === "found" ? result.value : undefined;
	}

	return {
		readValues,
		readValue,
		async writeValue(key, value) {
			await keyValueStorage.setItem(key, await storageKey.encryptText(JSON.stringify(value), key));
		},
		removeValue: (key) => keyValueStorage.removeItem(key),
	};
}
