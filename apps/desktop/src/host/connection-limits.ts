import type { Server, Socket as TcpSocket } from "node:net";
import type { Socket } from "socket.io";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_UNAUTHENTICATED_CONNECTION_COUNT = 32;
const MAX_SEND_BUFFER_BYTES = 4_000_000;

/**
 * Destroys a connection that does not authenticate in time, and the oldest such connection when there are too
 * many, so that idle connections cannot lock a phone out. Returns a function that marks one as authenticated.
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
	return untrackConnection;
}

/** Destroys the connection of a peer that has stopped reading. */
export function limitSendBuffer({ conn, request }: Socket): void {
	let bufferedByteCount = 0;
	conn.on("packetCreate", ({ data }: { data?: string | Uint8Array }) => {
		bufferedByteCount += data?.length ?? 0;
		if (bufferedByteCount > MAX_SEND_BUFFER_BYTES) request.socket.destroy();
	});
	conn.on("drain", () => {
		bufferedByteCount = 0;
	});
}
