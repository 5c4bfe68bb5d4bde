import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Socket as TcpSocket } from "node:net";
import {
	type HandshakeRequest,
	type HandshakeResponse,
	openHandshakeRequest,
} from "@amble/core/connection/handshake";
import type { KeyPair } from "@amble/core/connection/noise";
import { createSecureChannel, type SecureChannel } from "@amble/core/connection/secure-channel";
import { MAX_WIRE_PAYLOAD_BYTES } from "@amble/core/limits";
import type { GetRandomBytes } from "@amble/core/services";
import { Server, type Socket } from "socket.io";
import { limitSendBuffer, limitUnauthenticatedConnections } from "./connection-limits";
import { onFirstSealedEvent } from "./first-sealed-event";

export interface HandshakeAnswer {
	response: HandshakeResponse;
	/** Present if the socket is accepted. */
	serveChannel?(channel: SecureChannel): void;
}

export interface SocketListenerOptions {
	listenAddress: string;
	port: number;
	keyPair: KeyPair;
	getRandomBytes: GetRandomBytes;
	answerHandshake(request: HandshakeRequest): Promise<HandshakeAnswer>;
}

export interface SocketListener {
	port: number;
	close(): Promise<void>;
}

/** Socket.IO delivers `data` to the client as the `data` of a `connect_error`. */
function createRefusal(data: string): Error {
	return Object.assign(new Error("Connection refused"), { data });
}

/** Serves encrypted channels over Socket.IO. Rejects with the system's error if it cannot listen. */
export async function startSocketListener(options: SocketListenerOptions): Promise<SocketListener> {
	const { keyPair, getRandomBytes } = options;
	const httpServer = createServer((_request, response) =>
		response.writeHead(404, { Connection: "close" }).end(),
	);
	const markAuthenticated = limitUnauthenticatedConnections(httpServer);
	const io = new Server(httpServer, {
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_WIRE_PAYLOAD_BYTES,
	});
	const connectionsWithHandshake = new WeakSet<Socket["conn"]>();
	const connectCallbacks = new WeakMap<Socket, () => void>();
	const tcpSockets = new Set<TcpSocket>();

	/** Resolves with undefined to accept `socket`. Rejects for an invalid or repeated handshake. */
	async function authenticateSocket(socket: Socket): Promise<Error | undefined> {
		if (connectionsWithHandshake.has(socket.conn)) throw new Error("The connection sent a second handshake");
		connectionsWithHandshake.add(socket.conn);
		const { requestHostKey, handshake } = socket.handshake.auth;
		if (requestHostKey === true) return createRefusal(Buffer.from(keyPair.publicKey).toString("hex"));

		const { request, sealResponse } = openHandshakeRequest(handshake, keyPair, getRandomBytes);
		const { response, serveChannel } = await options.answerHandshake(request);
		const { message, session } = sealResponse(response);
		if (!serveChannel) return createRefusal(message);
		connectCallbacks.set(socket, () => {
			const channel = createSecureChannel(socket, session, "host");
			onFirstSealedEvent(channel, () => markAuthenticated(socket.request.socket));
			serveChannel(channel);
			socket.emit("connection:accept", message);
		});
		return undefined;
	}

	io.engine.on("connection", limitSendBuffer);
	io.use((socket, next) => {
		authenticateSocket(socket).then(next, (error: Error) => {
			socket.request.socket.destroy();
			next(error);
		});
	});
	io.on("connection", (socket) => {
		// Socket.IO would leave it to the peer to close the connection.
		socket.on("disconnect", () => socket.request.socket.destroy());
		connectCallbacks.get(socket)?.();
	});
	httpServer.on("connection", (tcpSocket) => {
		tcpSockets.add(tcpSocket);
		tcpSocket.on("close", () => tcpSockets.delete(tcpSocket));
	});

	await once(httpServer.listen(options.port, options.listenAddress), "listening");
	return {
		port: (httpServer.address() as AddressInfo).port,
		async close() {
			for (const tcpSocket of tcpSockets) tcpSocket.destroy();
			await io.close();
		},
	};
}
