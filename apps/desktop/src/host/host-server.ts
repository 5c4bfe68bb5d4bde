import type { KeyPair } from "@amble/core/connection/noise";
import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import type { Database } from "@amble/core/store/database";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { publishIfChanged } from "../publish-if-changed";
import type { ReplyService } from "../replies/reply-service";
import type { RunnerState } from "../runners/runner-state";
import { answerHandshake } from "./answer-handshake";
import { createDeviceConnections } from "./device-connections";
import { createHostStatus } from "./host-status";
import { createListenerSupervisor } from "./listener-supervisor";
import { type LabelledAddress, listListenAddresses, type NetworkInterfaces } from "./network-addresses";
import { updatePairedDevice } from "./paired-devices";
import { createPairingService, type PairingService } from "./pairing-service";
import type { ServerSettings, ServerState } from "./server-state";

export interface HostServer {
	state: Observable<ServerState>;
	/** The stored settings, with the overrides that the user has not changed since. */
	settings: Observable<ServerSettings>;
	fingerprint: string;
	connectedDeviceIds: Observable<readonly string[]>;
	/** Starts with "All networks", and always includes the current setting. */
	listListenAddresses(): LabelledAddress[];
	/** Stores `changes` and resolves once the server reflects them. Rejects if the write fails. */
	updateSettings(changes: Partial<ServerSettings>): Promise<void>;
	/** Applies `overrides` without storing them, and resolves once the server reflects them. */
	overrideSettings(overrides: Partial<ServerSettings>): Promise<void>;
	/** Closes the device's socket; its next connection receives a 401. Rejects if the write fails. */
	revokeDevice(deviceId: string): Promise<void>;
	close(): Promise<void>;
}

interface HostServerDependencies {
	database: Database;
	keyPair: KeyPair;
	hostName: string;
	replies: ReplyService;
	runnerState: Observable<RunnerState>;
	overrides: Partial<ServerSettings>;
	getNetworkInterfaces(): NetworkInterfaces;
}

export function startHostServer(dependencies: HostServerDependencies): {
	server: HostServer;
	pairing: PairingService;
} {
	const { database, keyPair, hostName, replies, runnerState, overrides, getNetworkInterfaces } = dependencies;
	const { store, getRandomBytes, getNowMs } = database;
	const hostPublicKey = Buffer.from(keyPair.publicKey).toString("hex");
	const settings = createObservable<ServerSettings>({
		isServerEnabled: overrides.isServerEnabled ?? store.getValue("isServerEnabled"),
		listenAddress: overrides.listenAddress ?? store.getValue("listenAddress"),
		port: overrides.port ?? store.getValue("port"),
	});
	const state = createObservable<ServerState>({
		status: settings.getValue().isServerEnabled ? "starting" : "off",
	});
	const hostStatus = createHostStatus(hostName, state, runnerState);
	const pairing = createPairingService({ serverState: state, hostPublicKey, getNowMs });
	const connections = createDeviceConnections(database, replies, hostStatus);
	const supervisor = createListenerSupervisor({
		state,
		keyPair,
		getRandomBytes,
		getNetworkInterfaces,
		getSettings: settings.getValue,
		answerHandshake: (request) => answerHandshake({ database, pairing, connections, hostStatus }, request),
	});

	function overrideSettings(changes: Partial<ServerSettings>): Promise<void> {
		publishIfChanged(settings, { ...settings.getValue(), ...changes });
		return supervisor.applySettings();
	}

	void supervisor.applySettings();

	const server: HostServer = {
		state,
		settings,
		fingerprint: formatFingerprint(hostPublicKey),
		connectedDeviceIds: connections.connectedDeviceIds,
		listListenAddresses: () => listListenAddresses(getNetworkInterfaces(), settings.getValue().listenAddress),
		async updateSettings(changes) {
			await database.saveSettings(changes);
			await overrideSettings(changes);
		},
		overrideSettings,
		async revokeDevice(deviceId) {
			await updatePairedDevice(database, deviceId, { revoked: true });
			connections.disconnectDevice(deviceId);
		},
		close: supervisor.close,
	};
	return { server, pairing };
}
