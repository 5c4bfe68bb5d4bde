import { ChatError, getChatErrorCode, mapStorageError } from "../../chat/chat-error";
import type { Database } from "../../store/database";
import { findRow } from "../../store/schema";
import { getApiKeySecretName } from "../../store/secret-names";
import type { CloudVendor } from "../provider-ids";
import { disableProvider, enableProvider, getSelectedModel } from "../provider-settings";
import type { CloudProvider } from "./cloud-provider";

export async function readApiKey({ secretStorage }: Database, vendor: CloudVendor): Promise<string> {
	const apiKey = await secretStorage.getSecret(getApiKeySecretName(vendor));
	if (!apiKey) throw new ChatError("key_missing");
	return apiKey;
}

/** Adds or replaces a key, as returned by `parseApiKey`. The store receives only its last 4 characters. */
export async function saveApiKey(database: Database, vendor: CloudVendor, apiKey: string): Promise<void> {
	const { secretStorage } = database;
	const secretName = getApiKeySecretName(vendor);
	const previousKey = await secretStorage.getSecret(secretName).catch(() => null);
	await secretStorage.setSecret(secretName, apiKey);
	try {
		await database.saveRow("apiKeyRefs", vendor, { last4: apiKey.slice(-4) });
	} catch (error) {
		// Requests must use the key that the screens show.
		await (previousKey
			? secretStorage.setSecret(secretName, previousKey)
			: secretStorage.deleteSecret(secretName));
		throw error;
	}
	await enableProvider(database, vendor);
}

/** The reference is removed last, so that a failed removal stays visible and can be repeated. */
export async function removeApiKey(database: Database, vendor: CloudVendor): Promise<void> {
	await database.secretStorage.deleteSecret(getApiKeySecretName(vendor));
	await disableProvider(database, vendor);
	await database.deleteRow("apiKeyRefs", vendor);
}

/** Sends a minimal request with the stored key and the selected model. Rejects with a ChatError. */
export async function testApiKey(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
): Promise<void> {
	const apiKey = await readApiKey(database, vendor);

	function saveTestTime(testedAt: string | undefined): Promise<void> {
		return database.updateTable("apiKeyRefs", (store) => {
			const last4 = apiKey.slice(-4);
			// The key can be replaced or removed while the request runs.
			if (findRow(store, "apiKeyRefs", vendor)?.last4 !== last4) return;
			store.setRow("apiKeyRefs", vendor, testedAt ? { last4, testedAt } : { last4 });
		});
	}

	try {
		await cloudProvider.testKey(
			apiKey,
			getSelectedModel(database.store, vendor) ?? cloudProvider.defaultModel,
		);
	} catch (error) {
		if (getChatErrorCode(error) === "key_refused") await mapStorageError(saveTestTime(undefined));
		throw error;
	}
	await mapStorageError(saveTestTime(database.getTimestamp()));
}

export async function listVendorModels(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
): Promise<string[]> {
	return cloudProvider.listModels(await readApiKey(database, vendor));
}
