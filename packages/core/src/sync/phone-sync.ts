import type { HostConnection } from "../connection/host-connection";
import { getHostPairing } from "../connection/host-pairing";
import type { SecureChannel } from "../connection/secure-channel";
import type { HostReplies } from "../providers/host-replies";
import { getCurrentProviderId } from "../providers/provider-settings";
import type { Database } from "../store/database";
import type { Unsubscribe } from "../utilities/emitter";
import { createObservable, type Observable } from "../utilities/observable";
import { type OutboxCounts, watchOutboxCounts } from "./outbox-counter";
import { type SyncProgress, startSyncSession } from "./sync-session";
import { getSyncStatus, type SyncStatus } from "./sync-status";

interface PhoneSync {
	status: Observable<SyncStatus>;
	close(): void;
}

/** Runs a sync session on each connection, while the desktop host is the current provider. */
export function startPhoneSync(
	database: Database,
	hostConnection: HostConnection,
	hostReplies: HostReplies,
): PhoneSync {
	const { store } = database;
	const status = createObservable<SyncStatus>({ status: "notPaired" });
	let progress: Observable<SyncProgress> | undefined;
	let outboxCounts: OutboxCounts = { changeCount: 0, messageCount: 0 };
	let stopWatchingOutbox: Unsubscribe | undefined;

	function isHostCurrent(): boolean {
		return getCurrentProviderId(store) === "desktopHost";
	}

	function updateStatus(): void {
		const newStatus = getSyncStatus({
			connectionStatus: hostConnection.state.getValue().status,
			isHostCurrent: isHostCurrent(),
			progress: progress?.getValue(),
			outboxCounts,
		});
		if (JSON.stringify(newStatus) !== JSON.stringify(status.getValue())) status.setValue(newStatus);
	}

	function watchOutbox(): void {
		stopWatchingOutbox?.();
		const hostId = getHostPairing(store)?.hostId;
		stopWatchingOutbox =
			hostId === undefined ? undefined : watchOutboxCounts(database, hostId, handleOutboxCounts);
	}

	function handleOutboxCounts(counts: OutboxCounts): void {
		outboxCounts = counts;
		updateStatus();
	}

	function startSessionIfHostIsCurrent(channel: SecureChannel): void {
		const peerId = getHostPairing(store)?.hostId;
		if (peerId === undefined || !isHostCurrent()) return;
		progress = startSyncSession({ database, channel, peerId, role: "phone" });
		progress.subscribe(updateStatus);
		channel.onClose(() => {
			progress = undefined;
		});
		hostReplies.attachChannel(channel);
	}

	function handleProviderChange(): void {
		const connection = hostConnection.state.getValue();
		if (!isHostCurrent()) hostReplies.stopAllReplies();
		// The host sends changes to a socket from its `sync:pull` on, so ending sync takes a new socket.
		if (progress) void hostConnection.reconnect();
		else if (connection.status === "connected") startSessionIfHostIsCurrent(connection.channel);
		updateStatus();
	}

	watchOutbox();
	const listenerIds = [
		store.addRowIdsListener("hostPairings", watchOutbox),
		// A mutator listener: TinyBase ignores the draft changes of any other kind.
		store.addValueListener("currentProviderId", handleProviderChange, true),
	];
	const subscriptions = [
		hostConnection.onConnect(startSessionIfHostIsCurrent),
		hostConnection.state.subscribe(updateStatus),
	];

	return {
		status,
		close() {
			stopWatchingOutbox?.();
			for (const listenerId of listenerIds) store.delListener(listenerId);
			for (const unsubscribe of subscriptions) unsubscribe();
		},
	};
}
