import type { Database } from "@amble/core/store/database";
import { startSyncSession } from "@amble/core/sync/sync-session";
import { createChannelPair } from "../fakes/channel-pair";

/** Starts the real sync session on both databases, over a channel whose frames the test delivers. */
export function createSyncLink(phone: Database, host: Database) {
	const channels = createChannelPair();
	startSyncSession({ database: host, channel: channels.host, peerId: phone.deviceId, role: "host" });
	const progress = startSyncSession({
		database: phone,
		channel: channels.phone,
		peerId: host.deviceId,
		role: "phone",
	});
	return { ...channels, progress };
}

export type SyncLink = ReturnType<typeof createSyncLink>;

/** Connects, exchanges every change, disconnects, and returns the frames. */
export async function syncDatabases(phone: Database, host: Database) {
	const link = createSyncLink(phone, host);
	const frames = await link.deliverAllFrames();
	link.close();
	return frames;
}
