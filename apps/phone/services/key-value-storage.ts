import type { KeyValueStorage } from "@amble/core/services";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const keyValueStorage: KeyValueStorage = {
	async getItems(keys) {
		const entries = await AsyncStorage.multiGet(keys);
		return entries.map(([, value]) => value ?? null);
	},
	setItem: (key, value) => AsyncStorage.setItem(key, value),
	removeItem: (key) => AsyncStorage.removeItem(key),
	getKeys: () => AsyncStorage.getAllKeys(),
	clear: () => AsyncStorage.clear(),
};
