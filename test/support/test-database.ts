import { randomBytes } from "node:crypto";
import type { StorageServices } from "@amble/core/services";
import { type Database, openDatabase } from "@amble/core/store/database";
import { storageCipher } from "../../apps/desktop/src/services/storage-cipher";
import { createMemorySecretStorage, createMemoryStorage } from "../fakes/memory-storage";

export function createTestStorageServices() {
	return {
		keyValueStorage: createMemoryStorage(),
		secretStorage: createMemorySecretStorage(),
		storageCipher,
		getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
		getNowMs: () => Date.now(),
	};
}

/** Pass the same `services` again to simulate a restart. */
export async function openTestDatabase(
	services: StorageServices = createTestStorageServices(),
): Promise<Database> {
	const result = await openDatabase(services);
	if (result.status !== "opened") throw new Error(`openDatabase requires recovery, reason ${result.reason}`);
	return result.database;
}
