import type { Database } from "../store/database";
import { type AppStore, findRow, type TableRow } from "../store/schema";
import { parseModelName } from "./model-name";
import { getProviderKind, PROVIDER_IDS, PROVIDER_NAMES, type ProviderId } from "./provider-ids";

function updateProvider(
	store: AppStore,
	providerId: ProviderId,
	changes: Partial<TableRow<"providers">>,
): void {
	const identity = { kind: getProviderKind(providerId), vendor: PROVIDER_NAMES[providerId] };
	store.setRow("providers", providerId, {
		...findRow(store, "providers", providerId),
		...changes,
		...identity,
	});
}

export function getDefaultProviderId(store: AppStore): ProviderId | undefined {
	return PROVIDER_IDS.find((providerId) => findRow(store, "providers", providerId)?.isDefault);
}

export function getCurrentProviderId(store: AppStore): ProviderId | undefined {
	return store.getValue("currentProviderId") || undefined;
}

/** The choice lasts until the next launch, which starts with the default provider. */
export function selectProvider(store: AppStore, providerId: ProviderId | undefined): void {
	store.setValue("currentProviderId", providerId ?? "");
}

/** Also selects the provider. */
export async function setDefaultProvider(database: Database, providerId: ProviderId): Promise<void> {
	await database.updateTable("providers", (store) => {
		const previousDefaultId = getDefaultProviderId(store);
		if (previousDefaultId) updateProvider(store, previousDefaultId, { isDefault: false });
		updateProvider(store, providerId, { isDefault: true, enabled: true });
	});
	selectProvider(database.store, providerId);
}

/** Records that the user has set the provider up. The first such provider becomes the default. */
export async function enableProvider(database: Database, providerId: ProviderId): Promise<void> {
	await database.updateTable("providers", (store) => {
		const isDefault = (getDefaultProviderId(store) ?? providerId) === providerId;
		updateProvider(store, providerId, { enabled: true, isDefault });
	});
	if (!getCurrentProviderId(database.store)) selectProvider(database.store, providerId);
}

/** Selects no replacement: only the user decides where prompts go. */
export async function disableProvider(database: Database, providerId: ProviderId): Promise<void> {
	await database.updateTable("providers", (store) =>
		updateProvider(store, providerId, { enabled: false, isDefault: false }),
	);
	if (getCurrentProviderId(database.store) === providerId) selectProvider(database.store, undefined);
}

/** Returns undefined if the provider's own default applies. */
export function getSelectedModel(store: AppStore, providerId: ProviderId): string | undefined {
	return findRow(store, "providers", providerId)?.model || undefined;
}

/** A blank `input` selects the provider's own default. */
export async function setProviderModel(
	database: Database,
	providerId: ProviderId,
	input: string,
): Promise<void> {
	const model = parseModelName(input);
	await database.updateTable("providers", (store) => updateProvider(store, providerId, { model }));
}
