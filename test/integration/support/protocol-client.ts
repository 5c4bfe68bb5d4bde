import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { type HandshakeRequest, sealHandshakeRequest } from "@amble/core/connection/handshake";
import { sendHandshake } from "@amble/core/connection/host-socket";
import { createSecureChannel, type SecureChannel } from "@amble/core/connection/secure-channel";
import { io } from "socket.io-client";
import { WebSocket } from "ws";
import { closeAfterTest } from "../../support/close-after-test";
import type { TestDesktop } from "../../support/test-desktop";
import { createTestConversation, createTestMessages } from "../../support/test-rows";
import { CONVERSATION_ID } from "./fixtures";

/** Pairs a new device, and returns its sealed connection request. */
export async function createConnectRequest(desktop: TestDesktop) {
	const { port, hostPublicKey, code } = desktop.issuePairingPayload();
	const request: HandshakeRequest = {
		type: "pair",
		pairingCode: code,
		deviceId: randomUUID(),
		deviceName: "Client",
	};
	const { response } = await sendHandshake(
		{ address: "127.0.0.1", port },
		hostPublicKey,
		request,
		randomBytes,
	);
	return sealHandshakeRequest(
		{ type: "connect", deviceToken: response.deviceToken },
		hostPublicKey,
		randomBytes,
	);
}

export async function openSocket(port: number, handshake: string) {
	const options = { auth: { handshake }, transports: ["websocket"], reconnection: false, forceNew: true };
	const socket = closeAfterTest(io(`ws://127.0.0.1:${port}`, options));
	const answer = await new Promise((resolve) => socket.once("connection:accept", resolve));
	return { socket, answer };
}

/** Connects a newly paired device that has sent no event yet. */
export async function connectProtocolClient(desktop: TestDesktop) {
	const { message, openResponse } = await createConnectRequest(desktop);
	const { socket, answer } = await openSocket(desktop.port, message);
	return {
		socket,
		handshake: message,
		channel: createSecureChannel(socket, openResponse(answer).session, "phone"),
	};
}

/** Opens a WebSocket that has not joined Socket.IO. */
export async function openWebSocket(port: number) {
	const webSocket = new WebSocket(`ws://127.0.0.1:${port}/socket.io/?EIO=4&transport=websocket`);
	closeAfterTest({ close: () => webSocket.terminate() });
	await once(webSocket, "open");
	return webSocket.on("error", () => undefined);
}

export function receiveEvent(channel: SecureChannel, eventName) {
	return new Promise((resolve) => channel.onEvent(eventName, resolve));
}

export function createReplyRequest(replyOverrides = {}) {
	const [question, reply] = createTestMessages(CONVERSATION_ID, ["Hello", ""]);
	return {
		rows: [createTestConversation({ id: CONVERSATION_ID }), question],
		reply: { ...reply, status: "pending", ...replyOverrides },
		context: { system: "", messages: [{ role: "user", text: "Hello" }] },
	};
}
