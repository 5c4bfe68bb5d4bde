import type { Unsubscribe } from "./utilities/emitter";

/** Durable string storage. Each `setItem` must be atomic; nothing relies on atomicity across keys. */
export interface KeyValueStorage {
	/** Returns one value for each key, in the order of `keys`, with null for a missing key. */
	getItems(keys: readonly string[]): Promise<(string | null)[]>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	getKeys(): Promise<readonly string[]>;
	clear(): Promise<void>;
}

/** The platform's secure storage. Names match `/^[\w.-]+$/`. */
export interface SecretStorage {
	getSecret(name: string): Promise<string | null>;
	setSecret(name: string, value: string): Promise<void>;
	deleteSecret(name: string): Promise<void>;
}

/** An AES-256-GCM key. A ciphertext is the base64 of a 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface StorageKey {
	encryptText(plaintext: string, associatedData: string): Promise<string>;
	/** Rejects if authentication fails. */
	decryptText(ciphertext: string, associatedData: string): Promise<string>;
}

export interface StorageCipher {
	importKey(keyBytes: Uint8Array): Promise<StorageKey>;
}

/** Returns cryptographically secure random bytes. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

export interface NetworkMonitor {
	/** Calls `listener` with the current state, and again after each network change. */
	subscribe(listener: (network: { isOnline: boolean }) => void): Unsubscribe;
}

export interface ForegroundMonitor {
	/** Calls `listener` when the app enters or leaves the foreground. */
	subscribe(listener: (app: { isForeground: boolean }) => void): Unsubscribe;
}

export interface StorageServices {
	keyValueStorage: KeyValueStorage;
	secretStorage: SecretStorage;
	storageCipher: StorageCipher;
	getRandomBytes: GetRandomBytes;
	getNowMs(): number;
}
