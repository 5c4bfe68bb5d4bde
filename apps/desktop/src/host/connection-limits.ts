import type { Server } from "node:http";
import type { Socket as TcpSocket } from "node:net";
import type { Socket } from "socket.io";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_UNAUTHENTICATED_CONNECTION_COUNT = 32;
const MAX_UNAUTHENTICATED_INPUT_BYTES = 64_000;
const MAX_SEND_BUFFER_BYTES = 4_000_000;

/**
 * Destroys a connection that takes too long or sends too much before it authenticates, and the oldest one when
 * there are too many, so that they cannot lock a phone out. Returns a function that marks one as authenticated.
 */
export function limitUnauthenticatedConnections(server: Server): (connection: TcpSocket) => void {
	const timers = new Map<TcpSocket, ReturnType<typeof setTimeout>>();

	function untrackConnection(connection: TcpSocket): void {
		clearTimeout(timers.get(connection));
		timers.delete(connection);
	}

	function destroyConnection(connection: TcpSocket): void {
		untrackConnection(connection);
		connection.destroy();
	}

	server.on("connection", (connection) => {
		const [oldestConnection] = timers.keys();
		if (oldestConnection && timers.size >= MAX_UNAUTHENTICATED_CONNECTION_COUNT)
			destroyConnection(oldestConnection);
		timers.set(connection, setTimeout(destroyConnection, AUTHENTICATION_TIMEOUT_MS, connection));
		connection.on("close", () => untrackConnection(connection));
	});
	server.on("upgrade", ({ socket: connection }) => {
		connection.on("data", () => {
			if (timers.has(connection) && connection.bytesRead > MAX_UNAUTHENTICATED_INPUT_BYTES) {
				destroyConnection(connection);
			}
		});
	});
	return untrackConnection;
}

/** Destroys the connection of a peer that has stopped reading. */
export function limitSendBuffer(engineSocket: Socket["conn"]): void {
	let bufferedByteCount = 0;
	engineSocket.on("packetCreate", ({ data }: { data?: string | Uint8Array }) => {
		bufferedByteCount += data?.length ?? 0;
		if (bufferedByteCount > MAX_SEND_BUFFER_BYTES) engineSocket.request.socket.destroy();
	});
	engineSocket.on("drain", () => {
		bufferedByteCount = 0;
	});
}
