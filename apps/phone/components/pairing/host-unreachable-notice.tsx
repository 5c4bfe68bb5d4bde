import { describeChatError } from "@amble/core/chat/error-descriptions";
import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Says what to check: this phone's network while it is offline, and otherwise the desktop. */
export function HostUnreachableNotice(): ReactElement {
	const client = useClient();
	const isOnline = useObservable(client.isOnline);
	const isConnecting = useObservable(client.hostConnection.state).status === "connecting";

	if (!isOnline) {
		return (
			<Notice
				tone="warning"
				icon={WifiOff}
				title="This phone is offline"
				detail="Everything is saved here. Amble reconnects to your desktop once you’re back online."
			/>
		);
	}

	return (
		<Notice
			tone="warning"
			title="Your desktop isn’t answering"
			detail={`${describeChatError("host_unreachable").detail} If its address changed, pair again.`}
		>
			<Button
				label="Try again"
				size="small"
				isBusy={isConnecting}
				onPress={() => client.hostConnection.reconnect()}
			/>
			<Button label="Pair again" variant="raised" size="small" onPress={() => router.navigate("/pairing")} />
		</Notice>
	);
}
