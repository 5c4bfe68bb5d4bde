import type { HostStatus } from "@amble/core/connection/events";
import type { HandshakeRequest, HandshakeResponse } from "@amble/core/connection/handshake";
import type { Database } from "@amble/core/store/database";
import type { Observable } from "@amble/core/utilities/observable";
import type { DeviceConnections } from "./device-connections";
import { addPairedDevice, findDeviceIdByToken, normalizeDeviceName } from "./paired-devices";
import type { PairingService } from "./pairing-service";
import type { HandshakeAnswer } from "./socket-listener";

interface HandshakeDependencies {
	database: Database;
	pairing: PairingService;
	connections: DeviceConnections;
	hostStatus: Observable<HostStatus>;
}

async function pairDevice(
	{ database, pairing, connections, hostStatus }: HandshakeDependencies,
	request: Extract<HandshakeRequest, { type: "pair" }>,
): Promise<HandshakeResponse> {
	const status = pairing.redeemCode(request.pairingCode);
	if (status !== "accepted") return { status };
	const deviceName = normalizeDeviceName(request.deviceName);
	const deviceToken = await addPairedDevice(database, request.deviceId, deviceName).catch(() => undefined);
	if (deviceToken === undefined) {
		pairing.finishPairing(undefined);
		return { status: "hostStorageFailed" };
	}
	connections.disconnectDevice(request.deviceId);
	pairing.finishPairing(deviceName);
	const { hostName, addresses } = hostStatus.getValue();
	return { status: "paired", hostId: database.deviceId, hostName, deviceToken, addresses };
}

export async function answerHandshake(
	dependencies: HandshakeDependencies,
	request: HandshakeRequest,
): Promise<HandshakeAnswer> {
	if (request.type === "probe") return { response: { status: "reachable" } };
	if (request.type === "pair") return { response: await pairDevice(dependencies, request) };
	const deviceId = findDeviceIdByToken(dependencies.database.store, request.deviceToken);
	if (deviceId === undefined) return { response: { status: 401 } };
	return {
		response: { status: 200 },
		serveChannel: (channel) => dependencies.connections.addChannel(deviceId, channel),
	};
}
