import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useSendBlocker } from "../../hooks/use-provider-status";
import { WarningStrip } from "./warning-strip";

/** Renders nothing while sending is blocked, which `TurnNotice` explains. */
export function OfflineStrip(): ReactElement | null {
	const isOnline = useObservable(useClient().isOnline);
	const isSendBlocked = useSendBlocker() !== undefined;
	if (isOnline || isSendBlocked) return null;
	return <WarningStrip icon={WifiOff} message="Offline. Only this phone’s model can answer." />;
}
