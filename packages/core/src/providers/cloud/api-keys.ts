import { ChatError, type ChatErrorCode, getChatErrorCode, mapStorageError } from "../../chat/chat-error";
import type { Database } from "../../store/database";
import { findRow } from "../../store/schema";
import { getApiKeySecretName } from "../../store/secret-names";
import { replaceSecret } from "../../utilities/replace-secret";
import type { CloudVendor } from "../provider-ids";
import { disableProvider, enableProvider, getSelectedModel } from "../provider-settings";
import type { CloudProvider } from "./cloud-provider";

export type KeyTestResult = "passed" | ChatErrorCode;

export async function readApiKey({ secretStorage }: Database, vendor: CloudVendor): Promise<string> {
	const apiKey = await secretStorage.getSecret(getApiKeySecretName(vendor));
	if (!apiKey) throw new ChatError("key_missing");
	return apiKey;
}

/** Adds or replaces a key, as returned by `parseApiKey`. The store receives only its last 4 characters. */
export async function saveApiKey(database: Database, vendor: CloudVendor, apiKey: string): Promise<void> {
	await replaceSecret(database.secretStorage, getApiKeySecretName(vendor), apiKey, () =>
		database.saveRow("apiKeyRefs", vendor, { last4: apiKey.slice(-4) }),
	);
	await enableProvider(database, vendor);
}

/** The reference is removed last, so that a failed removal stays visible and can be repeated. */
export async function removeApiKey(database: Database, vendor: CloudVendor): Promise<void> {
	await database.secretStorage.deleteSecret(getApiKeySecretName(vendor));
	await disableProvider(database, vendor);
	await database.deleteRow("apiKeyRefs", vendor);
}

function sendTestRequest(
	{ store }: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
	apiKey: string,
): Promise<KeyTestResult> {
	const model = getSelectedModel(store, vendor) ?? cloudProvider.defaultModel;
	return cloudProvider.testKey(apiKey, model).then(() => "passed", getChatErrorCode);
}

/** A refusal clears the time of the last passed test. Any other failure says nothing about the key. */
function saveTestResult(
	database: Database,
	vendor: CloudVendor,
	apiKey: string,
	result: KeyTestResult,
): Promise<void> {
	return database.updateTable("apiKeyRefs", (store) => {
		// The key can be replaced or removed while the request runs.
		if (findRow(store, "apiKeyRefs", vendor)?.last4 !== apiKey.slice(-4)) return;
		if (result === "passed") store.setCell("apiKeyRefs", vendor, "testedAt", database.getTimestamp());
		if (result === "key_refused") store.delCell("apiKeyRefs", vendor, "testedAt");
	});
}

/** Sends a minimal request with the stored key. Never rejects. */
export async function testStoredApiKey(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
): Promise<KeyTestResult> {
	try {
		const apiKey = await readApiKey(database, vendor);
		const result = await sendTestRequest(database, vendor, cloudProvider, apiKey);
		await mapStorageError(saveTestResult(database, vendor, apiKey, result));
		return result;
	} catch (error) {
		return getChatErrorCode(error);
	}
}

/** Saves `apiKey` unless the vendor refuses it, so that a wrong key cannot replace a valid one. Never rejects. */
export async function testAndSaveApiKey(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
	apiKey: string,
): Promise<{ isSaved: boolean; result: KeyTestResult }> {
	const result = await sendTestRequest(database, vendor, cloudProvider, apiKey);
	if (result === "key_refused") return { isSaved: false, result };
	try {
		await saveApiKey(database, vendor, apiKey);
		await saveTestResult(database, vendor, apiKey, result);
		return { isSaved: true, result };
	} catch {
		return { isSaved: false, result: "storage_failed" };
	}
}

export async function listVendorModels(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
): Promise<string[]> {
	return cloudProvider.listModels(await readApiKey(database, vendor));
}
