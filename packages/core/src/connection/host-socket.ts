import { io, type Socket } from "socket.io-client";
import { PING_TIMEOUT_MS } from "../limits";
import type { GetRandomBytes } from "../services";
import { type HandshakeRequest, type HandshakeResponse, sealHandshakeRequest } from "./handshake";
import { formatHostUrl, type HostEndpoint } from "./host-address";
import { hostPublicKeySchema } from "./pairing-payload";
import { createSecureChannel, type SecureChannel } from "./secure-channel";

export type HandshakeResult =
	| { status: "connected"; channel: SecureChannel }
	| { status: "answered"; response: HandshakeResponse }
	| { status: "unreachable" };

/**
 * Opens a socket and resolves with the host's first message, which is undefined after a failure or timeout.
 * Each attempt has its own socket: built-in reconnection would send frames of the previous session.
 */
function openSocket(endpoint: HostEndpoint, auth: object): Promise<{ socket: Socket; message: unknown }> {
	const socket = io(formatHostUrl(endpoint), {
		auth,
		transports: ["websocket"],
		reconnection: false,
		forceNew: true,
		timeout: PING_TIMEOUT_MS,
	});
	return new Promise((resolve) => {
		const timer = setTimeout(() => handleResponse(undefined), PING_TIMEOUT_MS);
		function handleResponse(message: unknown): void {
			clearTimeout(timer);
			socket.off();
			resolve({ socket, message });
		}
		socket.on("connection:accept", handleResponse);
		socket.on("connect_error", (error: Error & { data?: unknown }) => handleResponse(error.data));
		socket.on("disconnect", () => handleResponse(undefined));
	});
}

/** A response that the holder of `hostPublicKey` did not write counts as unreachable. */
export async function sendHandshake(
	endpoint: HostEndpoint,
	hostPublicKey: string,
	request: HandshakeRequest,
	getRandomBytes: GetRandomBytes,
): Promise<HandshakeResult> {
	let socket: Socket | undefined;
	try {
		const sealedRequest = sealHandshakeRequest(request, hostPublicKey, getRandomBytes);
		const openedSocket = await openSocket(endpoint, { handshake: sealedRequest.message });
		socket = openedSocket.socket;
		const { response, session } = sealedRequest.openResponse(openedSocket.message);
		if (response.status === 200 && request.type === "connect") {
			return { status: "connected", channel: createSecureChannel(socket, session, "phone") };
		}
		socket.disconnect();
		return { status: "answered", response };
	} catch {
		socket?.disconnect();
		return { status: "unreachable" };
	}
}

/** The key arrives unauthenticated: the user must compare its fingerprint before anything is sent to it. */
export async function fetchHostPublicKey(endpoint: HostEndpoint): Promise<string | undefined> {
	const { socket, message } = await openSocket(endpoint, { requestHostKey: true });
	socket.disconnect();
	return hostPublicKeySchema.safeParse(message).data;
}
