import type { ChatService } from "@amble/core/chat/chat-service";
import type { Database } from "@amble/core/store/database";
import type { HostServer } from "./host/host-server";
import type { PairingService } from "./host/pairing-service";
import type { RunnerService } from "./runners/runner-service";

/** The desktop app without its window. */
export interface DesktopApp {
	database: Database;
	chat: ChatService;
	server: HostServer;
	pairing: PairingService;
	runner: RunnerService;
	/** Ends all activity and closes the database. */
	close(): Promise<void>;
}
