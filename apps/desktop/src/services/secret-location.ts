import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { DesktopServices } from "../desktop-session";
import { createFileSecretStorage, writeOwnerOnlyFile } from "./file-secret-storage";
import { createKeyringSecretStorage } from "./keyring-secret-storage";

const SECRETS_FILE_NAME = "amble-secrets.json";
const KEYRING_ID_FILE_NAME = "amble-keyring-id";
const PROBE_SECRET_NAME = "probe";

export type SecretServices = Pick<DesktopServices, "secretStorage" | "secretLocation">;

async function isKeyringWritable(keyringId: string): Promise<boolean> {
	const keyring = createKeyringSecretStorage(keyringId);
	try {
		await keyring.setSecret(PROBE_SECRET_NAME, keyringId);
		await keyring.deleteSecret(PROBE_SECRET_NAME);
		return true;
	} catch {
		return false;
	}
}

export async function openSecretFile(dataDirectory: string): Promise<SecretServices> {
	return {
		secretLocation: "file",
		secretStorage: createFileSecretStorage(join(dataDirectory, SECRETS_FILE_NAME)),
	};
}

/**
 * The first run chooses the keyring if it can write to it, and an owner-only file otherwise. The keyring id file or
 * the secrets file records that choice, so it never changes by itself.
 */
export async function openSecretStorage(dataDirectory: string): Promise<SecretServices> {
	const keyringIdPath = join(dataDirectory, KEYRING_ID_FILE_NAME);
	if (!existsSync(keyringIdPath)) {
		const keyringId = randomUUID();
		const hasSecretsFile = existsSync(join(dataDirectory, SECRETS_FILE_NAME));
		if (hasSecretsFile || !(await isKeyringWritable(keyringId))) return openSecretFile(dataDirectory);
		await writeOwnerOnlyFile(keyringIdPath, keyringId);
	}
	return {
		secretLocation: "keyring",
		secretStorage: createKeyringSecretStorage(await readFile(keyringIdPath, "utf8")),
	};
}
