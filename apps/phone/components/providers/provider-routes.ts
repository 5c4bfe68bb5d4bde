import type { ProviderId } from "@amble/core/providers/provider-ids";

/** Returns the screen that configures `providerId`. An unpaired desktop host starts at Pairing. */
export function getProviderRoute(providerId: ProviderId, isSelectable: boolean): string {
	if (providerId === "desktopHost") return isSelectable ? "/providers/desktop" : "/pairing";
	return providerId === "onDevice" ? "/providers/on-device" : `/providers/${providerId}`;
}
