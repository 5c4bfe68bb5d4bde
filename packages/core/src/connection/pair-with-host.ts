import type { Database } from "../store/database";
import { findFirstResult, waitForTimeout } from "../utilities/promises";
import { truncateText } from "../utilities/text";
import {
	type HandshakeRequest,
	MAX_DEVICE_NAME_LENGTH,
	type PairingRefusal,
	pairingRefusalSchema,
} from "./handshake";
import { type HostEndpoint, isLoopbackAddress } from "./host-address";
import { saveHostPairing } from "./host-pairing";
import { fetchHostPublicKey, type HandshakeResult, sendHandshake } from "./host-socket";
import type { PairingPayload } from "./pairing-payload";

const ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 700;

/** `loopbackAddress` is an unreachable host whose address names the phone itself. */
export type PairingFailure = PairingRefusal | "unreachable" | "loopbackAddress" | "storageFailed";

export type PairingResult =
	{ status: "paired"; hostName: string } | { status: "failed"; reason: PairingFailure };

export type HostIdentityResult =
	{ status: "found"; hostPublicKey: string } | { status: "failed"; reason: PairingFailure };

/** On iOS, connections fail while the local network permission prompt is open. */
async function retryUntilDefined<Result>(
	attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
	let result = await attempt();
	for (let attemptCount = 1; result === undefined && attemptCount < ATTEMPT_COUNT; attemptCount += 1) {
		await waitForTimeout(RETRY_DELAY_MS);
		result = await attempt();
	}
	return result;
}

function getUnreachableReason(addresses: string[]): PairingFailure {
	return addresses.every(isLoopbackAddress) ? "loopbackAddress" : "unreachable";
}

/** The first step of manual pairing. The user compares the key's fingerprint before the code is sent. */
export async function fetchHostIdentity(endpoint: HostEndpoint): Promise<HostIdentityResult> {
	const hostPublicKey = await retryUntilDefined(() => fetchHostPublicKey(endpoint));
	if (!hostPublicKey) return { status: "failed", reason: getUnreachableReason([endpoint.address]) };
	return { status: "found", hostPublicKey };
}

/** Sends the single-use code to the first address that proves to hold the host key, and stores the pairing. */
export async function pairWithHost(
	database: Database,
	{ addresses, port, hostPublicKey, code }: PairingPayload,
	deviceName: string,
): Promise<PairingResult> {
	function sendRequest(address: string, request: HandshakeRequest): Promise<HandshakeResult> {
		return sendHandshake({ address, port }, hostPublicKey, request, database.getRandomBytes);
	}
	async function probeAddress(address: string): Promise<string | undefined> {
		return (await sendRequest(address, { type: "probe" })).status === "answered" ? address : undefined;
	}

	const address = await retryUntilDefined(() => findFirstResult(addresses.map(probeAddress)));
	if (!address) return { status: "failed", reason: getUnreachableReason(addresses) };

	const result = await sendRequest(address, {
		type: "pair",
		pairingCode: code,
		deviceId: database.deviceId,
		deviceName: truncateText(deviceName, MAX_DEVICE_NAME_LENGTH),
	});
	const response = result.status === "answered" ? result.response : undefined;
	const refusal = pairingRefusalSchema.safeParse(response?.status).data;
	if (response?.status !== "paired") return { status: "failed", reason: refusal ?? "unreachable" };

	const pairing = {
		hostId: response.hostId,
		hostName: response.hostName,
		hostPublicKey,
		address,
		addresses: response.addresses,
		customAddresses: addresses.filter((enteredAddress) => !response.addresses.includes(enteredAddress)),
		port,
		pairedAt: database.getTimestamp(),
	};
	try {
		await saveHostPairing(database, pairing, response.deviceToken);
	} catch {
		return { status: "failed", reason: "storageFailed" };
	}
	return { status: "paired", hostName: response.hostName };
}
