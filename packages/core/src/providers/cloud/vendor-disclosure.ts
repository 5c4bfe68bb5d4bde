import type { Database } from "../../store/database";
import type { Message } from "../../store/entities";
import { type AppStore, findRow } from "../../store/schema";
import type { CloudVendor } from "../provider-ids";

/** Consent is needed once for each conversation and vendor, before messages from another provider go to it. */
export function isVendorConsentRequired(
	store: AppStore,
	conversationId: string,
	vendor: CloudVendor,
	earlierMessages: readonly Message[],
): boolean {
	if (store.hasRow("vendorConsents", `${conversationId}/${vendor}`)) return false;
	return earlierMessages.some((message) => message.providerId !== vendor);
}

export function grantVendorConsent(
	database: Database,
	conversationId: string,
	vendor: CloudVendor,
): Promise<void> {
	return database.saveRow("vendorConsents", `${conversationId}/${vendor}`, {
		grantedAt: database.getTimestamp(),
	});
}

export function recordVendorPrompt(database: Database, vendor: CloudVendor): Promise<void> {
	return database.updateTable("vendorUsages", (store) => {
		const promptCount = (findRow(store, "vendorUsages", vendor)?.promptCount ?? 0) + 1;
		store.setRow("vendorUsages", vendor, { promptCount, lastPromptAt: database.getTimestamp() });
	});
}
