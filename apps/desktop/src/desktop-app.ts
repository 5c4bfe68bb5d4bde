import { type ChatService, createChatService } from "@amble/core/chat/chat-service";
import type { Database } from "@amble/core/store/database";
import { scheduleTombstonePurge } from "@amble/core/sync/tombstone-purge";
import { loadHostKeyPair } from "./host/host-key";
import { type HostServer, startHostServer } from "./host/host-server";
import type { NetworkInterfaces } from "./host/network-addresses";
import type { PairingService } from "./host/pairing-service";
import type { ServerSettings } from "./host/server-state";
import { createDesktopChatBackend } from "./replies/desktop-chat-backend";
import { createReplyService } from "./replies/reply-service";
import { type RunnerChanges, saveRunnerChanges } from "./runners/runner-config";
import { type RunnerService, startRunnerService } from "./runners/runner-service";

export interface NetworkServices {
	/** The name that a phone shows for this computer. */
	hostName: string;
	fetch: typeof fetch;
	getNetworkInterfaces(): NetworkInterfaces;
}

export interface LaunchSettings {
	/** Apply to this run only. */
	serverOverrides: Partial<ServerSettings>;
	/** Stored before the first request to the runner. */
	runnerChanges: RunnerChanges;
}

/** The desktop app without its window. */
export interface DesktopApp {
	database: Database;
	chat: ChatService;
	server: HostServer;
	pairing: PairingService;
	runner: RunnerService;
	/** Stores the partial text of running replies, ends all activity and closes the database. */
	close(): Promise<void>;
}

/** Resolves before the server listens and the runner answers. Rejects if storage fails. */
export async function startDesktopApp(
	database: Database,
	{ hostName, fetch, getNetworkInterfaces }: NetworkServices,
	{ serverOverrides, runnerChanges }: LaunchSettings,
): Promise<DesktopApp> {
	const keyPair = await loadHostKeyPair(database);
	await saveRunnerChanges(database, runnerChanges);
	const runner = startRunnerService(database, fetch);
	const replies = createReplyService(database, runner);
	const { server, pairing } = startHostServer({
		database,
		keyPair,
		hostName,
		replies,
		runnerState: runner.state,
		overrides: serverOverrides,
		getNetworkInterfaces,
	});
	const stopTombstonePurge = scheduleTombstonePurge(database);

	return {
		database,
		chat: createChatService(database, createDesktopChatBackend(database, runner, replies)),
		server,
		pairing,
		runner,
		async close() {
			stopTombstonePurge();
			await replies.close();
			await server.close();
			await runner.close();
			await database.close();
		},
	};
}
