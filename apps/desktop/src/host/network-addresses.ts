import type { NetworkInterfaceInfo } from "node:os";
import { isLoopbackAddress, MAX_HOST_ADDRESS_COUNT } from "@amble/core/connection/host-address";

const ALL_NETWORKS: LabelledAddress = { address: "0.0.0.0", label: "All networks" };
const LOOPBACK: LabelledAddress = { address: "127.0.0.1", label: "This computer" };
const VPN_INTERFACE_PATTERN = /^(u?tun|tap|wg|zt|feth|ppp|ipsec|nebula)|tailscale|vpn|wireguard|zerotier/i;
/** 100.64.0.0/10, from which Tailscale and similar mesh VPNs assign addresses. */
const MESH_VPN_ADDRESS_PATTERN = /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\./;
/** The private networks of containers and virtual machines, which no phone can reach. */
const VIRTUAL_INTERFACE_PATTERN =
	/^(docker|br-[0-9a-f]{12}|virbr|vmnet|vboxnet|podman|lxdbr)|\((WSL|Default Switch)/i;

export interface LabelledAddress {
	address: string;
	/** The user's name for the network, such as "Home" or "VPN". */
	label: string;
}

/** The result of `os.networkInterfaces()`. */
export type NetworkInterfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, "address" | "family" | "internal">[]>;

function labelAddress(interfaceName: string, address: string): LabelledAddress {
	const isVpn = VPN_INTERFACE_PATTERN.test(interfaceName) || MESH_VPN_ADDRESS_PATTERN.test(address);
	return { address, label: isVpn ? "VPN" : "Home" };
}

function listExternalAddresses(interfaces: NetworkInterfaces): LabelledAddress[] {
	return Object.entries(interfaces)
		.filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
		.flatMap(([interfaceName, entries = []]) =>
			entries
				.filter(
					({ address, family, internal }) =>
						family === "IPv4" && !internal && !address.startsWith("169.254."),
				)
				.map(({ address }) => labelAddress(interfaceName, address)),
		)
		.sort((left, right) => left.label.localeCompare(right.label))
		.slice(0, MAX_HOST_ADDRESS_COUNT);
}

/** Lists the addresses of a server on `listenAddress`. The list is empty if this computer lacks that address. */
export function listServerAddresses(interfaces: NetworkInterfaces, listenAddress: string): LabelledAddress[] {
	if (isLoopbackAddress(listenAddress)) return [{ ...LOOPBACK, address: listenAddress }];
	if (listenAddress === ALL_NETWORKS.address || listenAddress === "::") {
		const externalAddresses = listExternalAddresses(interfaces);
		return externalAddresses.length > 0 ? externalAddresses : [LOOPBACK];
	}
	const interfaceName = Object.keys(interfaces).find((name) =>
		interfaces[name]?.some(({ address }) => address === listenAddress),
	);
	return interfaceName === undefined ? [] : [labelAddress(interfaceName, listenAddress)];
}

export function listListenAddresses(
	interfaces: NetworkInterfaces,
	currentAddress: string,
): LabelledAddress[] {
	const choices = [ALL_NETWORKS, ...listExternalAddresses(interfaces), LOOPBACK];
	if (choices.some(({ address }) => address === currentAddress)) return choices;
	const [currentChoice] = listServerAddresses(interfaces, currentAddress);
	return [...choices, { address: currentAddress, label: currentChoice?.label ?? "Unavailable" }];
}
