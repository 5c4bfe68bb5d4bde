import { once } from "node:events";
import type { AddressInfo, Server, Socket } from "node:net";

export interface LoopbackServer {
	port: number;
	/** Destroys the open connections and keeps listening. */
	dropConnections(): void;
	close(): Promise<void>;
}

/** A `port` of 0 selects a free port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<LoopbackServer> {
	const sockets = new Set<Socket>();
	server.on("connection", (socket) => {
		sockets.add(socket);
		socket.on("close", () => sockets.delete(socket));
	});

	function dropConnections(): void {
		for (const socket of sockets) socket.destroy();
	}

	await once(server.listen(port, "127.0.0.1"), "listening");
	return {
		port: (server.address() as AddressInfo).port,
		dropConnections,
		close: () =>
			new Promise((resolve) => {
				server.close(() => resolve());
				dropConnections();
			}),
	};
}
