import type { SecretStorage } from "@amble/core/services";
import * as SecureStore from "expo-secure-store";

/** A walk reads secrets while the phone is locked, and no secret may move to another device in a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
	getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
	setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
