import type { HostStatus } from "@amble/core/connection/events";
import type { SecureChannel } from "@amble/core/connection/secure-channel";
import type { Database } from "@amble/core/store/database";
import { startSyncSession } from "@amble/core/sync/sync-session";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { publishIfChanged } from "../publish-if-changed";
import type { ReplyService } from "../replies/reply-service";
import { onFirstSealedEvent } from "./first-sealed-event";
import { updatePairedDevice } from "./paired-devices";
import { serveReplies } from "./serve-replies";

export interface DeviceConnections {
	connectedDeviceIds: Observable<readonly string[]>;
	/** Serves `channel`. At its first sealed event, it replaces the device's earlier channel. */
	addChannel(deviceId: string, channel: SecureChannel): void;
	disconnectDevice(deviceId: string): void;
}

export function createDeviceConnections(
	database: Database,
	replies: ReplyService,
	hostStatus: Observable<HostStatus>,
): DeviceConnections {
	const connectedDeviceIds = createObservable<readonly string[]>([]);
	/** Includes the channels that have sent no event yet. */
	const deviceIdsByChannel = new Map<SecureChannel, string>();
	const activeChannels = new Map<string, SecureChannel>();

	function publishConnectionChange(deviceId: string): void {
		publishIfChanged(connectedDeviceIds, [...activeChannels.keys()]);
		// After a failed write, the device list shows an earlier time.
		updatePairedDevice(database, deviceId, { lastSeenAt: database.getTimestamp() }).catch(() => undefined);
	}

	function activateChannel(deviceId: string, channel: SecureChannel): void {
		const previousChannel = activeChannels.get(deviceId);
		activeChannels.set(deviceId, channel);
		previousChannel?.close();
		channel.onClose(hostStatus.subscribe((status) => channel.sendEvent("host:status", status)));
		publishConnectionChange(deviceId);
	}

	function removeChannel(deviceId: string, channel: SecureChannel): void {
		deviceIdsByChannel.delete(channel);
		if (activeChannels.get(deviceId) !== channel) return;
		activeChannels.delete(deviceId);
		publishConnectionChange(deviceId);
	}

	return {
		connectedDeviceIds,
		addChannel(deviceId, channel) {
			deviceIdsByChannel.set(channel, deviceId);
			onFirstSealedEvent(channel, () => activateChannel(deviceId, channel));
			channel.onClose(() => removeChannel(deviceId, channel));
			channel.onEvent("connection:ping", () => channel.sendEvent("connection:pong", hostStatus.getValue()));
			startSyncSession({ database, channel, peerId: deviceId, role: "host" });
			serveReplies(channel, deviceId, replies);
		},
		disconnectDevice(deviceId) {
			for (const [channel, channelDeviceId] of deviceIdsByChannel) {
				if (channelDeviceId === deviceId) channel.close();
			}
		},
	};
}
