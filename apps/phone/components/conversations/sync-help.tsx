import { selectProvider } from "@amble/core/providers/provider-settings";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { HostUnreachableNotice } from "../pairing/host-unreachable-notice";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

interface SyncHelpProps {
	status: "paused" | "unreachable" | "storageFailed";
	hostName: string;
}

/** Says why sync is not running, and offers the way to resume it. */
export function SyncHelp({ status, hostName }: SyncHelpProps): ReactElement {
	const { database, hostConnection } = useClient();
	const isConnecting = useObservable(hostConnection.state).status === "connecting";

	switch (status) {
		case "paused":
			return (
				<Notice
					title="Sync is paused"
					detail={`Conversations sync while ${hostName} is your provider. Until then, everything is saved on this phone.`}
				>
					<Button
						label="Switch to Desktop"
						size="small"
						onPress={() => selectProvider(database.store, "desktopHost")}
					/>
				</Notice>
			);
		case "unreachable":
			return <HostUnreachableNotice />;
		case "storageFailed":
			return (
				<Notice
					tone="error"
					title="A device may be out of space"
					detail={`Free some up on this phone or on ${hostName}, then try again. Nothing is lost.`}
				>
					<Button
						label="Try again"
						size="small"
						isBusy={isConnecting}
						onPress={() => hostConnection.reconnect()}
					/>
				</Notice>
			);
	}
}
