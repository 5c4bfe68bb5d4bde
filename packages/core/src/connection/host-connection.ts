import type { Database } from "../store/database";
import { DEVICE_TOKEN_SECRET_NAME } from "../store/secret-names";
import { createEmitter, type Unsubscribe } from "../utilities/emitter";
import { createObservable, type Observable } from "../utilities/observable";
import { createTaskQueue } from "../utilities/task-queue";
import { type ConnectResult, connectToHost, type EstablishedConnection, pingHost } from "./connect-to-host";
import type { HostStatus } from "./events";
import { deleteHostPairing, getHostPairing, type HostPairing, updateHostPairing } from "./host-pairing";
import { type PairingResult, pairWithHost } from "./pair-with-host";
import type { PairingPayload } from "./pairing-payload";
import type { SecureChannel } from "./secure-channel";

const PING_INTERVAL_MS = 10_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_FAILURE_COUNT_AFTER_CONNECT = 3;

export type HostConnectionState =
	{ status: "notPaired" } | { status: "connecting" } | EstablishedConnection | { status: "unreachable" };

/** The phone's connection to its paired host. It reconnects with exponential backoff. */
export interface HostConnection {
	state: Observable<HostConnectionState>;
	/** Calls `listener` once for each new channel. */
	onConnect(listener: (channel: SecureChannel) => void): Unsubscribe;
	/** Pings an open connection, joins a running attempt, or starts an attempt without waiting for the backoff. */
	checkConnection(): Promise<void>;
	/** Discards the open connection or running attempt and connects with the stored pairing. */
	reconnect(): Promise<void>;
	/** On success, replaces any earlier pairing and starts to connect. */
	pairHost(payload: PairingPayload, deviceName: string): Promise<PairingResult>;
	unpairHost(): Promise<void>;
	close(): void;
}

export function createHostConnection(database: Database, isOnline: Observable<boolean>): HostConnection {
	const state = createObservable<HostConnectionState>({ status: "notPaired" });
	const connections = createEmitter<SecureChannel>();
	/** Pairing again invalidates the old token, whose 401 must not delete the new pairing. */
	const enqueuePairingChange = createTaskQueue();
	/** Identifies the latest attempt. A callback of an earlier attempt does nothing. */
	let latestAttemptId = 0;
	/** Undefined during the backoff. */
	let latestAttempt: Promise<void> | undefined;
	let failureCount = 0;
	let isClosed = false;
	/** Schedules the next ping or the next attempt. */
	let timer: ReturnType<typeof setTimeout> | undefined;

	function cancelAttempt(): void {
		latestAttemptId += 1;
		clearTimeout(timer);
		const currentState = state.getValue();
		if (currentState.status === "connected") currentState.channel.close();
	}

	function scheduleRetry(status: "connecting" | "unreachable"): void {
		clearTimeout(timer);
		const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
		failureCount += 1;
		latestAttempt = undefined;
		timer = setTimeout(() => startAttempt(status), delayMs);
		state.setValue({ status });
	}

	function schedulePing(channel: SecureChannel): void {
		timer = setTimeout(async () => {
			if (!(await pingHost(channel)) || channel.isClosed()) return;
			failureCount = 0;
			schedulePing(channel);
		}, PING_INTERVAL_MS);
	}

	/** After a failed write the stored addresses stay usable, and the next connection writes them again. */
	function updateLastSeen(changes: Partial<HostPairing>): void {
		const lastSeenAt = database.getTimestamp();
		updateHostPairing(database, () => ({ ...changes, lastSeenAt })).catch(() => undefined);
	}

	function activateConnection(connection: EstablishedConnection, attemptId: number): void {
		const { channel, address } = connection;
		function handleHostStatus(hostStatus: HostStatus): void {
			state.setValue({ ...connection, hostStatus });
			updateLastSeen({ hostName: hostStatus.hostName, addresses: hostStatus.addresses, address });
		}
		// Only a connection that lasts until its next ping resets the backoff completely.
		failureCount = Math.min(failureCount, MAX_FAILURE_COUNT_AFTER_CONNECT);
		channel.onEvent("host:status", handleHostStatus);
		channel.onClose(() => {
			if (attemptId !== latestAttemptId) return;
			updateLastSeen({});
			scheduleRetry("connecting");
		});
		schedulePing(channel);
		connections.emit(channel);
		handleHostStatus(connection.hostStatus);
	}

	async function connectWithStoredToken(pairing: HostPairing): Promise<ConnectResult> {
		const deviceToken = await database.secretStorage.getSecret(DEVICE_TOKEN_SECRET_NAME).catch(() => null);
		if (!deviceToken || !isOnline.getValue()) return { status: "unreachable" };
		return connectToHost(pairing, deviceToken, database.getRandomBytes);
	}

	async function handleRefusedToken(attemptId: number): Promise<void> {
		if (attemptId !== latestAttemptId) return;
		// After a failed write the next attempt receives the same 401.
		await deleteHostPairing(database).catch(() => undefined);
		if (attemptId === latestAttemptId) state.setValue({ status: "notPaired" });
	}

	async function runAttempt(pairing: HostPairing, attemptId: number): Promise<void> {
		const result = await connectWithStoredToken(pairing);
		if (attemptId !== latestAttemptId) {
			if (result.status === "connected") result.channel.close();
		} else if (result.status === "connected" && !result.channel.isClosed()) {
			activateConnection(result, attemptId);
		} else if (result.status === "unauthorized") {
			await enqueuePairingChange(() => handleRefusedToken(attemptId));
		} else {
			scheduleRetry("unreachable");
		}
	}

	/** An automatic retry keeps the status `unreachable`, so that the screen does not alternate. */
	function startAttempt(statusDuringAttempt: "connecting" | "unreachable"): Promise<void> {
		cancelAttempt();
		const pairing = isClosed ? undefined : getHostPairing(database.store);
		latestAttempt = pairing ? runAttempt(pairing, latestAttemptId) : Promise.resolve();
		state.setValue({ status: pairing ? statusDuringAttempt : "notPaired" });
		return latestAttempt;
	}

	function reconnect(): Promise<void> {
		failureCount = 0;
		return startAttempt("connecting");
	}

	return {
		state,
		onConnect: connections.subscribe,
		reconnect,
		async checkConnection() {
			const currentState = state.getValue();
			if (currentState.status === "connected") await pingHost(currentState.channel);
			else if (currentState.status === "connecting" && latestAttempt) await latestAttempt;
			else await reconnect();
		},
		pairHost: (payload, deviceName) =>
			enqueuePairingChange(async () => {
				const result = await pairWithHost(database, payload, deviceName);
				if (result.status === "paired") void reconnect();
				return result;
			}),
		unpairHost: () => enqueuePairingChange(() => deleteHostPairing(database)).finally(reconnect),
		close() {
			isClosed = true;
			cancelAttempt();
		},
	};
}
