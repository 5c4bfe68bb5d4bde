import { generateKeyPair, type KeyPair } from "@amble/core/connection/noise";
import type { Database } from "@amble/core/store/database";
import { HOST_KEY_SECRET_NAME } from "@amble/core/store/secret-names";

/** Creates the key on the first run. A phone pins the public key when it pairs. */
export async function loadHostKeyPair({ secretStorage, getRandomBytes }: Database): Promise<KeyPair> {
	const storedKey = await secretStorage.getSecret(HOST_KEY_SECRET_NAME);
	if (storedKey !== null) return generateKeyPair(new Uint8Array(Buffer.from(storedKey, "hex")));
	const secretKey = getRandomBytes(32);
	await secretStorage.setSecret(HOST_KEY_SECRET_NAME, Buffer.from(secretKey).toString("hex"));
	return generateKeyPair(secretKey);
}
