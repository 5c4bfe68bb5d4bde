import type { SecretStorage } from "../services";

/**
 * Writes `value`, or deletes the secret for an empty one, and then calls `saveReference`. If that rejects, the
 * previous value is restored, so that a secret is never used with the stored row of another.
 */
export async function replaceSecret(
	secretStorage: SecretStorage,
	name: string,
	value: string,
	saveReference: () => Promise<void>,
): Promise<void> {
	function writeSecret(secret: string | null): Promise<void> {
		return secret ? secretStorage.setSecret(name, secret) : secretStorage.deleteSecret(name);
	}

	const previousValue = await secretStorage.getSecret(name).catch(() => null);
	await writeSecret(value);
	try {
		await saveReference();
	} catch (error) {
		await writeSecret(previousValue);
		throw error;
	}
}
