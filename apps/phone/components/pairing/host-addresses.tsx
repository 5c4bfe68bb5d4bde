import { parseHostAddress } from "@amble/core/connection/host-address";
import {
	addCustomAddress,
	type HostPairing,
	listHostAddresses,
	removeCustomAddress,
} from "@amble/core/connection/host-pairing";
import Network from "lucide-react-native/icons/network";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { IconButton } from "../ui/icon-button";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { PromptDialog } from "../ui/prompt-dialog";
import { showStorageError } from "../ui/toast";
import { ADDRESS_INPUT_PROPS } from "./address-input-props";
import { INVALID_ADDRESS_MESSAGE } from "./pairing-messages";

export function HostAddresses({ pairing }: { pairing: HostPairing }): ReactElement {
	const { database, hostConnection } = useClient();
	const connection = useObservable(hostConnection.state);
	const connectedAddress = connection.status === "connected" ? connection.address : undefined;
	const [isPromptOpen, setIsPromptOpen] = useState(false);

	function validateAddress(input: string): string | undefined {
		const { address, port = pairing.port } = parseHostAddress(input) ?? {};
		if (!address) return INVALID_ADDRESS_MESSAGE;
		return port === pairing.port ? undefined : `Leave out the port. Every address uses ${pairing.port}.`;
	}

	async function addAddress(input: string): Promise<void> {
		const address = parseHostAddress(input)?.address;
		if (address) await addCustomAddress(database, address);
		void hostConnection.checkConnection();
	}

	function removeAddress(address: string): void {
		removeCustomAddress(database, address).then(hostConnection.reconnect, showStorageError);
	}

	return (
		<>
			<ListSection
				title="Addresses"
				footer={`Amble uses whichever answers on port ${pairing.port}. To reach your desktop away from home, join both devices to the same VPN.`}
			>
				{listHostAddresses(pairing).map((address) => (
					<ListRow
						key={address}
						icon={Network}
						title={address}
						badge={address === connectedAddress ? "In use" : undefined}
						trailing={
							pairing.customAddresses.includes(address) && (
								<IconButton icon={X} label={`Remove ${address}`} onPress={() => removeAddress(address)} />
							)
						}
					/>
				))}
				<ListRow icon={Plus} title="Add an address" onPress={() => setIsPromptOpen(true)} />
			</ListSection>
			<PromptDialog
				isOpen={isPromptOpen}
				title="Add an address"
				message="For example, your desktop’s name on your VPN."
				label="Address"
				confirmLabel="Add"
				inputProps={ADDRESS_INPUT_PROPS}
				validate={validateAddress}
				onSave={addAddress}
				onClose={() => setIsPromptOpen(false)}
			/>
		</>
	);
}
