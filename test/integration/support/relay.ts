import { once } from "node:events";
import { createServer } from "node:http";
import { WebSocket, WebSocketServer } from "ws";
import { listenOnLoopback } from "../../fakes/loopback-server";
import { closeAfterTest } from "../../support/close-after-test";

/** The network between a phone and the host at `hostPort`. It records every WebSocket message, unmasked. */
export async function startRelay(hostPort: number) {
	const server = createServer();
	const messages: Buffer[] = [];
	const hostSockets: WebSocket[] = [];
	let isBlocked = false;
	let silentAddress: string | undefined;

	function verifyClient({ req }, answerUpgrade: (isAccepted: boolean) => void) {
		if (req.headers.host !== `${silentAddress}:${listener.port}`) answerUpgrade(!isBlocked);
	}

	function forwardMessages(source: WebSocket, destination: WebSocket, opening: Promise<unknown>) {
		source.on("message", (data: Buffer, isBinary: boolean) => {
			messages.push(data);
			void opening.then(() => destination.send(data, { binary: isBinary }));
		});
		source.on("error", () => destination.terminate());
		source.on("close", () => destination.terminate());
	}

	new WebSocketServer({ server, verifyClient }).on("connection", (phoneSocket, request) => {
		const hostSocket = new WebSocket(`ws://127.0.0.1:${hostPort}${request.url}`);
		hostSockets.push(hostSocket);
		const opening = once(hostSocket, "open").catch(() => undefined);
		forwardMessages(phoneSocket, hostSocket, opening);
		forwardMessages(hostSocket, phoneSocket, opening);
	});

	const listener = closeAfterTest(await listenOnLoopback(server));
	return {
		port: listener.port,
		getRecordedText: () => Buffer.concat(messages).toString("latin1"),
		pauseReadingFromHost() {
			for (const hostSocket of hostSockets) hostSocket.pause();
		},
		/** Never answers a connection that names `address` as its host. */
		silenceAddress(address: string) {
			silentAddress = address;
		},
		blockTraffic() {
			isBlocked = true;
			listener.dropConnections();
		},
		allowTraffic() {
			isBlocked = false;
		},
	};
}
