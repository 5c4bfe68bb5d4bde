import type { KeyValueStorage, SecretStorage, StorageServices } from "@amble/core/services";
import { clear, createStore, del, get, getMany, keys, set } from "idb-keyval";
import { getRandomBytes } from "../../apps/phone/services/random-bytes";
import { storageCipher } from "../../apps/phone/services/storage-cipher";
import { ITEM_DATABASE_NAME, OBJECT_STORE_NAME, SECRET_DATABASE_NAME } from "./storage-names";

const itemStore = createStore(ITEM_DATABASE_NAME, OBJECT_STORE_NAME);
const secretStore = createStore(SECRET_DATABASE_NAME, OBJECT_STORE_NAME);

/** IndexedDB, because AsyncStorage's web implementation is limited to the 5 MB of localStorage. */
const keyValueStorage: KeyValueStorage = {
	async getItems(itemKeys) {
		const values = await getMany<string | undefined>([...itemKeys], itemStore);
		return values.map((value) => value ?? null);
	},
	setItem: (key, value) => set(key, value, itemStore),
	removeItem: (key) => del(key, itemStore),
	getKeys: () => keys<string>(itemStore),
	clear: () => clear(itemStore),
};

const secretStorage: SecretStorage = {
	getSecret: async (name) => (await get<string>(name, secretStore)) ?? null,
	setSecret: (name, value) => set(name, value, secretStore),
	deleteSecret: (name) => del(name, secretStore),
};

export const browserStorageServices: StorageServices = {
	keyValueStorage,
	secretStorage,
	storageCipher,
	getRandomBytes,
	getNowMs: () => Date.now(),
};
