import type { SecretStorage } from "@amble/core/services";
import { AsyncEntry } from "@napi-rs/keyring";

const KEYRING_SERVICE = "Amble";

/** `keyringId` separates the entries of different data directories. */
export function createKeyringSecretStorage(keyringId: string): SecretStorage {
	function createEntry(name: string): AsyncEntry {
		// Without this option, Linux silently falls back to the kernel keyring, which is lost at reboot.
		return new AsyncEntry(KEYRING_SERVICE, `${keyringId}.${name}`, { linux: { store: "secret-service" } });
	}

	return {
		getSecret: async (name) => createEntry(name).getPassword(),
		setSecret: async (name, value) => createEntry(name).setPassword(value),
		async deleteSecret(name) {
			await createEntry(name).deleteCredential();
		},
	};
}
