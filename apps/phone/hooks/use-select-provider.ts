import type { ProviderId } from "@amble/core/providers/provider-ids";
import { enableProvider, selectProvider } from "@amble/core/providers/provider-settings";
import { useClient } from "./use-client";

/** Returns a function that makes a provider current, and also the default if there is none. */
export function useSelectProvider(): (providerId: ProviderId) => void {
	const { database } = useClient();
	return (providerId) => {
		selectProvider(database.store, providerId);
		// A failed write only leaves the default provider unset.
		enableProvider(database, providerId).catch(() => undefined);
	};
}
