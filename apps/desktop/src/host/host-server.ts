import type { Observable } from "@amble/core/utilities/observable";
import type { LabelledAddress } from "./network-addresses";
import type { ServerSettings, ServerState } from "./server-state";

export interface HostServer {
	state: Observable<ServerState>;
	/** The stored settings, with the command-line overrides that the user has not changed since. */
	settings: Observable<ServerSettings>;
	fingerprint: string;
	connectedDeviceIds: Observable<readonly string[]>;
	/** Starts with "All networks", and always includes the current setting. */
	listListenAddresses(): LabelledAddress[];
	/** Stores `changes` and resolves once the server reflects them. Rejects if the write fails. */
	updateSettings(changes: Partial<ServerSettings>): Promise<void>;
	/** Closes the device's socket; its next connection receives a 401. Rejects if the write fails. */
	revokeDevice(deviceId: string): Promise<void>;
}
