import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { hostname, networkInterfaces } from "node:os";
import { join } from "node:path";
import type { DesktopServices } from "../desktop-session";
import { acquireInstanceLock } from "./instance-lock";
import { createLevelStorage } from "./level-storage";
import type { SecretServices } from "./secret-location";
import { storageCipher } from "./storage-cipher";

/** Returns undefined, without opening the store or the secrets, if another process uses `dataDirectory`. */
export async function openDesktopServices(
	dataDirectory: string,
	openSecrets: (dataDirectory: string) => Promise<SecretServices>,
): Promise<DesktopServices | undefined> {
	await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
	const lock = await acquireInstanceLock(dataDirectory);
	if (!lock) return undefined;
	const keyValueStorage = createLevelStorage(join(dataDirectory, "amble-store"));
	return {
		...(await openSecrets(dataDirectory)),
		dataDirectory,
		keyValueStorage,
		storageCipher,
		getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
		getNowMs: Date.now,
		hostName: hostname().replace(/\.(local|localdomain|lan|home)$/, ""),
		fetch,
		getNetworkInterfaces: networkInterfaces,
		closeStorage: () => keyValueStorage.close().finally(lock.release),
	};
}
