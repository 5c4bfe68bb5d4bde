import type { Database } from "../store/database";
import type { AppStore, TableRow } from "../store/schema";
import { DEVICE_TOKEN_SECRET_NAME } from "../store/secret-names";
import { replaceSecret } from "../utilities/replace-secret";

export interface HostPairing extends Omit<TableRow<"hostPairings">, "addresses" | "customAddresses"> {
	hostId: string;
	/** The addresses that the host reported. Each connection replaces them. */
	addresses: string[];
	/** The addresses that the user entered. */
	customAddresses: string[];
}

export function getHostPairing(store: AppStore): HostPairing | undefined {
	const [hostId] = store.getRowIds("hostPairings");
	if (hostId === undefined) return undefined;
	const row = store.getRow("hostPairings", hostId);
	return {
		...row,
		hostId,
		addresses: row.addresses.map(String),
		customAddresses: row.customAddresses.map(String),
	};
}

/** Lists each address once, starting with the one that answered last. */
export function listHostAddresses({ address, addresses, customAddresses }: HostPairing): string[] {
	return [...new Set([address, ...customAddresses, ...addresses])];
}

/** Replaces any earlier pairing. */
export function saveHostPairing(
	database: Database,
	{ hostId, ...row }: HostPairing,
	deviceToken: string,
): Promise<void> {
	return replaceSecret(database.secretStorage, DEVICE_TOKEN_SECRET_NAME, deviceToken, () =>
		database.updateTable("hostPairings", (store) => store.setTable("hostPairings", { [hostId]: row })),
	);
}

/** Does nothing if the phone is not paired. */
export function updateHostPairing(
	database: Database,
	getChanges: (pairing: HostPairing) => Partial<Omit<HostPairing, "hostId">>,
): Promise<void> {
	return database.updateTable("hostPairings", (store) => {
		const pairing = getHostPairing(store);
		if (pairing) store.setPartialRow("hostPairings", pairing.hostId, getChanges(pairing));
	});
}

export async function deleteHostPairing(database: Database): Promise<void> {
	await database.updateTable("hostPairings", (store) => store.delTable("hostPairings"));
	await database.secretStorage.deleteSecret(DEVICE_TOKEN_SECRET_NAME);
}

export function addCustomAddress(database: Database, address: string): Promise<void> {
	return updateHostPairing(database, ({ customAddresses }) => ({
		customAddresses: [...new Set([...customAddresses, address])],
	}));
}

export function removeCustomAddress(database: Database, address: string): Promise<void> {
	return updateHostPairing(database, (pairing) => ({
		customAddresses: pairing.customAddresses.filter((customAddress) => customAddress !== address),
		address: pairing.address === address ? (pairing.addresses[0] ?? address) : pairing.address,
	}));
}
