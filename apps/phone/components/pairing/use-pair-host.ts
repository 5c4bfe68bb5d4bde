import type { PairingFailure } from "@amble/core/connection/pair-with-host";
import type { PairingPayload } from "@amble/core/connection/pairing-payload";
import { router } from "expo-router";
import { useClient } from "../../hooks/use-client";
import { useFocusedCallback } from "../../hooks/use-focused-callback";
import { playHaptic } from "../ui/haptics";
import { showToast } from "../ui/toast";

/** The returned function pairs and leads to Providers, or resolves with the reason for the failure. */
export function usePairHost(): (payload: PairingPayload) => Promise<PairingFailure | undefined> {
	const client = useClient();
	const openProviders = useFocusedCallback(() => router.dismissTo("/providers?addedProviderId=desktopHost"));

	return async (payload) => {
		const result = await client.pairHost(payload);
		if (result.status === "failed") return result.reason;
		playHaptic("success");
		showToast(`Paired with ${result.hostName}`, "success");
		openProviders();
		return undefined;
	};
}
