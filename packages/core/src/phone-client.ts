import { type ChatService, createChatService } from "./chat/chat-service";
import { createReplyGenerator } from "./chat/reply-generator";
import { createHostConnection, type HostConnection } from "./connection/host-connection";
import type { PairingResult } from "./connection/pair-with-host";
import type { PairingPayload } from "./connection/pairing-payload";
import type { CloudProviders } from "./providers/cloud/cloud-provider";
import { createHostReplies } from "./providers/host-replies";
import type { OnDeviceAvailability, OnDeviceModel } from "./providers/on-device/on-device-model";
import { createPhoneChatBackend } from "./providers/phone-chat-backend";
import {
	disableProvider,
	enableProvider,
	getDefaultProviderId,
	selectProvider,
} from "./providers/provider-settings";
import type { ForegroundMonitor, NetworkMonitor } from "./services";
import type { Database } from "./store/database";
import { startPhoneSync } from "./sync/phone-sync";
import type { SyncStatus } from "./sync/sync-status";
import { scheduleTombstonePurge } from "./sync/tombstone-purge";
import { createObservable, type Observable } from "./utilities/observable";

export interface PhoneClientServices {
	/** The name that the desktop lists this phone under. */
	deviceName: string;
	networkMonitor: NetworkMonitor;
	foregroundMonitor: ForegroundMonitor;
	onDeviceModel: OnDeviceModel;
	cloudProviders: CloudProviders;
}

/** The phone app without its screens. */
export interface PhoneClient {
	database: Database;
	chat: ChatService;
	hostConnection: HostConnection;
	syncStatus: Observable<SyncStatus>;
	isOnline: Observable<boolean>;
	/** Refreshed on each return to the foreground. */
	onDeviceAvailability: Observable<OnDeviceAvailability | "checking">;
	/** Rejects if the download fails. */
	downloadOnDeviceModel(): Promise<void>;
	/** On success, the desktop host becomes the current provider. */
	pairHost(payload: PairingPayload): Promise<PairingResult>;
	unpairHost(): Promise<void>;
	/** Ends all activity and closes the database. */
	close(): Promise<void>;
}

export function startPhoneClient(database: Database, services: PhoneClientServices): PhoneClient {
	const { onDeviceModel, cloudProviders } = services;
	selectProvider(database.store, getDefaultProviderId(database.store));

	const isOnline = createObservable(true);
	const onDeviceAvailability = createObservable<OnDeviceAvailability | "checking">("checking");
	const hostConnection = createHostConnection(database, isOnline);
	const hostReplies = createHostReplies(database, hostConnection);
	const replyGenerator = createReplyGenerator(database);
	const phoneSync = startPhoneSync(database, hostConnection, hostReplies);
	const backend = createPhoneChatBackend({
		database,
		hostConnection,
		hostReplies,
		replyGenerator,
		cloudProviders,
		onDeviceModel,
		isOnline,
		onDeviceAvailability,
	});

	async function refreshOnDeviceAvailability(): Promise<void> {
		onDeviceAvailability.setValue(await onDeviceModel.getAvailability().catch(() => "unsupported" as const));
	}

	const subscriptions = [
		scheduleTombstonePurge(database),
		services.networkMonitor.subscribe((network) => {
			isOnline.setValue(network.isOnline);
			// A running attempt uses the previous network. An open connection may have survived the change.
			const isConnected = hostConnection.state.getValue().status === "connected";
			void (isConnected && network.isOnline ? hostConnection.checkConnection() : hostConnection.reconnect());
		}),
		services.foregroundMonitor.subscribe(({ isForeground }) => {
			if (!isForeground) return;
			void refreshOnDeviceAvailability();
			void hostConnection.checkConnection();
		}),
	];
	void refreshOnDeviceAvailability();
	void hostConnection.checkConnection();

	return {
		database,
		chat: createChatService(database, backend),
		hostConnection,
		syncStatus: phoneSync.status,
		isOnline,
		onDeviceAvailability,
		downloadOnDeviceModel() {
			onDeviceAvailability.setValue("downloading");
			return onDeviceModel.downloadModel().finally(refreshOnDeviceAvailability);
		},
		async pairHost(payload) {
			const result = await hostConnection.pairHost(payload, services.deviceName);
			if (result.status === "failed") return result;
			// The pairing is stored. A failed write here only leaves the default provider unset.
			await enableProvider(database, "desktopHost").catch(() => undefined);
			selectProvider(database.store, "desktopHost");
			await hostConnection.checkConnection();
			return result;
		},
		async unpairHost() {
			await disableProvider(database, "desktopHost");
			await hostConnection.unpairHost();
		},
		async close() {
			for (const unsubscribe of subscriptions) unsubscribe();
			phoneSync.close();
			hostReplies.close();
			hostConnection.close();
			await replyGenerator.close();
			await database.close();
		},
	};
}
