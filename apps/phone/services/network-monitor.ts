import type { NetworkMonitor } from "@amble/core/services";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { foregroundMonitor } from "./foreground-monitor";

/** Equal for two states that differ only in properties such as the signal strength. */
function getNetworkId({ type, isConnected, details }: NetInfoState): string {
	const ipAddress = details && "ipAddress" in details ? details.ipAddress : null;
	return `${type}/${isConnected}/${ipAddress}`;
}

export function createNetworkMonitor(): NetworkMonitor {
	// By default, NetInfo polls a Google server on iOS. `configure` removes all listeners, so it comes first.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	// iOS sends no network event to a suspended app.
	foregroundMonitor.subscribe(({ isForeground }) => {
		if (isForeground) void NetInfo.refresh();
	});
	return {
		subscribe(listener) {
			let lastNetworkId: string | undefined;
			return NetInfo.addEventListener((state) => {
				const networkId = getNetworkId(state);
				if (networkId === lastNetworkId) return;
				lastNetworkId = networkId;
				// A network without internet access counts as online, because it can reach the desktop host.
				listener({ isOnline: state.isConnected !== false });
			});
		},
	};
}
