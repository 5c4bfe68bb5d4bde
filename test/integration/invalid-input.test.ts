import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { pingHost } from "@amble/core/connection/connect-to-host";
import { sendHandshake } from "@amble/core/connection/host-socket";
import { WebSocket } from "ws";
import { waitUntil } from "../support/wait-until";
import { enableFakeTimers } from "./support/fake-timers";
import { completeTurn, startDesktop, startPairedPhone, waitForAssertion } from "./support/fixtures";
import {
	connectProtocolClient,
	createConnectRequest,
	createReplyRequest,
	openSocket,
	openWebSocket,
} from "./support/protocol-client";
import { startRelay } from "./support/relay";

const EMPTY_BATCH = { epochId: randomUUID(), lastSeq: 0, endSeq: 0, events: [] };
const PULL = ["sync:pull", null];
const HOST_KEY_REQUEST = '40{"requestHostKey":true}';

// With fake timers, no timeout can close a socket instead of the check under test.
beforeEach(enableFakeTimers);

describe("the host closes the socket and keeps serving a phone", () => {
	it.each([
		["a packet that is not Socket.IO", ["4hello"]],
		["no handshake", ["40{}"]],
		["a handshake that is not a string", ['40{"handshake":{"length":1}}']],
		["a handshake for another key", [`40{"handshake":"${"ab".repeat(100)}"}`]],
		["an event before the handshake", ['42["sync:pull",null]']],
		["a second handshake", [HOST_KEY_REQUEST, HOST_KEY_REQUEST]],
		["more than 64 KB", [`40{"requestHostKey":true,"padding":"${"x".repeat(64_000)}"}`]],
	])("after an unauthenticated client sends %s", async (_description, messages) => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		const webSocket = await openWebSocket(desktop.port);

		for (const message of messages) webSocket.send(message);

		await waitForAssertion(() => expect(webSocket.readyState).toBe(WebSocket.CLOSED));
		expect(await completeTurn(phone)).toMatchObject({ status: "done" });
	});

	it.each([
		["an unknown event", [["chat:unknown", null]]],
		["an event that only the host sends", [["chat:done", { message: createReplyRequest().reply }]]],
		["a payload that fails validation", [["sync:pull", { lastSeq: -1 }]]],
		["chat:send before sync:pull", [["chat:send", createReplyRequest()]]],
		["chat:stop before sync:pull", [["chat:stop", { messageId: randomUUID() }]]],
		["chat:prepare before sync:pull", [["chat:prepare", { type: "cancel" }]]],
		["sync:push before sync:pull", [["sync:push", EMPTY_BATCH]]],
		["sync:ack with no batch in flight", [["sync:ack", null]]],
		["a second sync:pull", [PULL, PULL]],
		["a reply that is not pending", [PULL, ["chat:send", createReplyRequest({ status: "done" })]]],
		[
			"rows of another conversation",
			[PULL, ["chat:send", createReplyRequest({ conversationId: randomUUID() })]],
		],
	])("after a paired client sends %s", async (_description, events) => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		const { channel } = await connectProtocolClient(desktop);

		for (const [eventName, payload] of events) channel.sendEvent(eventName, payload);

		await waitForAssertion(() => expect(channel.isClosed()).toBe(true));
		expect(await completeTurn(phone)).toMatchObject({ status: "done" });
	});
});

describe("the host closes a paired client's socket", () => {
	it.each([
		["plaintext", null],
		["random bytes", Buffer.alloc(64, 7)],
		["empty", Buffer.alloc(0)],
	])("when a frame is %s", async (_description, frame) => {
		const { socket, channel } = await connectProtocolClient(await startDesktop());
		await pingHost(channel);

		socket.emit("connection:ping", frame);

		await waitForAssertion(() => expect(socket.connected).toBe(false));
	});

	it("when a valid event exceeds 1 MB", async () => {
		const { channel } = await connectProtocolClient(await startDesktop());
		await pingHost(channel);

		channel.sendEvent("sync:pull", { epochId: randomUUID(), lastSeq: 0, padding: "x".repeat(1_000_000) });

		await waitForAssertion(() => expect(channel.isClosed()).toBe(true));
	});

	it("when more than 32 requests wait for storage", async () => {
		const desktop = await startDesktop();
		const { channel } = await connectProtocolClient(desktop);
		const { setItem } = desktop.storage.keyValueStorage;
		desktop.storage.keyValueStorage.setItem = (key, value) =>
			waitUntil(channel.isClosed).then(() => setItem(key, value));

		channel.sendEvent("sync:pull", null);
		for (let count = 0; count < 33; count += 1) channel.sendEvent("chat:send", createReplyRequest());

		await waitForAssertion(() => expect(channel.isClosed()).toBe(true));
	});

	it("when it stops reading and its send buffer is full", async () => {
		const desktop = await startDesktop({ reply: ["語".repeat(100_000)] });
		const relay = await startRelay(desktop.port);
		await startPairedPhone(desktop, relay.port);

		relay.pauseReadingFromHost();
		// Each turn sends 600 KB. The system's own buffers take the first few megabytes.
		for (let turnCount = 0; turnCount < 30; turnCount += 1) await completeTurn(desktop.app);

		expect(desktop.app.server.connectedDeviceIds.getValue()).toEqual([]);
	});

	it("when it sends no sealed event for 10 s", async () => {
		const desktop = await startDesktop();
		const { socket } = await openSocket(desktop.port, (await createConnectRequest(desktop)).message);

		jest.advanceTimersByTime(10_000);

		await waitForAssertion(() => expect(socket.connected).toBe(false));
	});
});

describe("unauthenticated connections", () => {
	it("receive a 401 for an unknown device token", async () => {
		const { port, hostPublicKey } = (await startDesktop()).issuePairingPayload();
		const request = { type: "connect", deviceToken: "" };

		const result = await sendHandshake({ address: "127.0.0.1", port }, hostPublicKey, request, randomBytes);

		expect(result).toEqual({ status: "answered", response: { status: 401 } });
	});

	it("are limited to 32, without locking a phone out", async () => {
		const desktop = await startDesktop();
		const idleSockets = Array.from({ length: 50 }, () => connect(desktop.port, "127.0.0.1").resume());
		await Promise.all(idleSockets.map((socket) => once(socket, "connect")));
		await waitForAssertion(() => expect(idleSockets.filter((socket) => !socket.destroyed)).toHaveLength(32));

		expect(await completeTurn(await startPairedPhone(desktop))).toMatchObject({ status: "done" });
	});

	it("do not include one that has sent a sealed event", async () => {
		const { channel } = await connectProtocolClient(await startDesktop());
		await pingHost(channel);

		jest.advanceTimersByTime(10_000);

		expect(await pingHost(channel)).toMatchObject({ hostName: "Studio" });
	});
});
