import type { KeyValueStorage, SecretStorage } from "@amble/core/services";

/** AsyncStorage on Android writes a larger value but cannot read it. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
	items: Map<string, string>;
	/** Lets `writeCount` more writes succeed and rejects every later write. Infinity ends the failure. */
	failWritesAfter(writeCount: number): void;
}

export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
	let remainingWriteCount = Number.POSITIVE_INFINITY;

	function countWrite(): void {
		if (remainingWriteCount <= 0) throw new Error("database or disk is full");
		remainingWriteCount -= 1;
	}

	function readItem(key: string): string | null {
		const value = items.get(key) ?? null;
		if (value && value.length > MAX_READABLE_VALUE_LENGTH)
			throw new Error("Row too big to fit into CursorWindow");
		return value;
	}

	return {
		items,
		failWritesAfter(writeCount) {
			remainingWriteCount = writeCount;
		},
		getItems: async (keys) => keys.map(readItem),
		async setItem(key, value) {
			countWrite();
			items.set(key, value);
		},
		async removeItem(key) {
			countWrite();
			items.delete(key);
		},
		getKeys: async () => [...items.keys()],
		clear: async () => items.clear(),
	};
}

export interface MemorySecretStorage extends SecretStorage {
	secrets: Map<string, string>;
}

export function createMemorySecretStorage(secrets = new Map<string, string>()): MemorySecretStorage {
	return {
		secrets,
		getSecret: async (name) => secrets.get(name) ?? null,
		async setSecret(name, value) {
			if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key provided to SecureStore: "${name}"`);
			secrets.set(name, value);
		},
		async deleteSecret(name) {
			secrets.delete(name);
		},
	};
}
