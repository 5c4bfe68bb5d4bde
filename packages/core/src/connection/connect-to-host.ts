import { PING_TIMEOUT_MS } from "../limits";
import type { GetRandomBytes } from "../services";
import { findFirstResult } from "../utilities/promises";
import type { HostStatus } from "./events";
import { type HostPairing, listHostAddresses } from "./host-pairing";
import { sendHandshake } from "./host-socket";
import type { SecureChannel } from "./secure-channel";

export interface EstablishedConnection {
	status: "connected";
	address: string;
	channel: SecureChannel;
	hostStatus: HostStatus;
}

export type ConnectResult = EstablishedConnection | { status: "unauthorized" } | { status: "unreachable" };

/** Resolves with the host's status. Closes `channel` and resolves with undefined after 3 s with no answer. */
export function pingHost(channel: SecureChannel): Promise<HostStatus | undefined> {
	return new Promise((resolve) => {
		if (channel.isClosed()) return resolve(undefined);
		const timer = setTimeout(channel.close, PING_TIMEOUT_MS);
		const subscriptions = [channel.onEvent("connection:pong", finishPing), channel.onClose(finishPing)];
		function finishPing(hostStatus?: HostStatus): void {
			clearTimeout(timer);
			for (const unsubscribe of subscriptions) unsubscribe();
			resolve(hostStatus);
		}
		channel.sendEvent("connection:ping", null);
	});
}

/** Tries every address of `pairing` at once, and keeps the first that completes the handshake. */
export async function connectToHost(
	pairing: HostPairing,
	deviceToken: string,
	getRandomBytes: GetRandomBytes,
): Promise<ConnectResult> {
	let hasChosenAddress = false;

	async function connectToAddress(address: string): Promise<ConnectResult | undefined> {
		const endpoint = { address, port: pairing.port };
		const request = { type: "connect", deviceToken } as const;
		const result = await sendHandshake(endpoint, pairing.hostPublicKey, request, getRandomBytes);
		if (result.status === "answered" && result.response.status === 401) return { status: "unauthorized" };
		if (result.status !== "connected") return undefined;
		// The host replaces a device's socket at the first event of a newer one, so only one socket may ping.
		if (hasChosenAddress) {
			result.channel.close();
			return undefined;
		}
		hasChosenAddress = true;
		const hostStatus = await pingHost(result.channel);
		return hostStatus && { status: "connected", address, channel: result.channel, hostStatus };
	}

	return (
		(await findFirstResult(listHostAddresses(pairing).map(connectToAddress))) ?? { status: "unreachable" }
	);
}
