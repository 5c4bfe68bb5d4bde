import { randomBytes } from "node:crypto";
import { bytesToHex } from "@noble/hashes/utils.js";
import { createTestMessage } from "../../../../test/support/test-rows";
import { openHandshakeRequest, sealHandshakeRequest } from "./handshake";
import { generateKeyPair } from "./noise";
import { createSecureChannel } from "./secure-channel";

const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));
const hostKeyPair = generateKeyPair();

function sealRequest() {
	return sealHandshakeRequest(
		{ type: "connect", deviceToken: "token" },
		bytesToHex(hostKeyPair.publicKey),
		getRandomBytes,
	);
}

function createSocket() {
	return { emit: jest.fn(), onAny: jest.fn(), on: jest.fn(), disconnect: jest.fn() };
}

function createChannels() {
	const request = sealRequest();
	const response = openHandshakeRequest(request.message, hostKeyPair, getRandomBytes).sealResponse({
		status: 200,
	});
	const [hostSocket, phoneSocket] = [createSocket(), createSocket()];
	const host = createSecureChannel(hostSocket, response.session, "host");
	const phone = createSecureChannel(phoneSocket, request.openResponse(response.message).session, "phone");
	function sealFrame(eventName, payload) {
		host.sendEvent(eventName, payload);
		return hostSocket.emit.mock.lastCall[1];
	}
	return { phone, sealFrame, deliverFrame: phoneSocket.onAny.mock.lastCall[0] };
}

it("cannot open a handshake request without the host key", () => {
	expect(() => openHandshakeRequest(sealRequest().message, generateKeyPair(), getRandomBytes)).toThrow(
		"invalid tag",
	);
});

it("rejects a recorded 401 as the response to a new request", () => {
	const recorded = openHandshakeRequest(sealRequest().message, hostKeyPair, getRandomBytes).sealResponse({
		status: 401,
	});

	expect(() => sealRequest().openResponse(recorded.message)).toThrow("invalid tag");
});

it.each([
	["a Buffer", (frame) => Buffer.from(frame)],
	["an ArrayBuffer", (frame) => frame.buffer],
])("delivers a payload longer than one Noise message that arrives as %s", (_, convertFrame) => {
	const { phone, sealFrame, deliverFrame } = createChannels();
	const message = createTestMessage({ text: "語".repeat(100_000) });
	const listener = jest.fn();
	phone.onEvent("chat:done", listener);

	deliverFrame("chat:done", convertFrame(sealFrame("chat:done", { message })));

	expect(listener).toHaveBeenCalledWith({ message });
});

it.each([
	[
		"duplicated",
		([first]) => [
			["sync:ack", first],
			["sync:ack", first],
		],
	],
	["dropped", ([, second]) => [["sync:ack", second]]],
	["renamed", ([first]) => [["sync:pull", first]]],
	["truncated", ([first]) => [["sync:ack", first.subarray(1)]]],
	["empty", () => [["sync:ack", new Uint8Array(0)]]],
	["unencrypted", () => [["sync:ack", null]]],
])("closes on a frame that is %s", (_, alterFrames) => {
	const { phone, sealFrame, deliverFrame } = createChannels();
	const frames = [sealFrame("sync:ack", null), sealFrame("sync:ack", null)];

	for (const [eventName, frame] of alterFrames(frames)) deliverFrame(eventName, frame);

	expect(phone.isClosed()).toBe(true);
});

it.each([
	["a payload that fails validation", "chat:done", { message: {} }],
	["an event of the other direction", "connection:ping", null],
])("closes on %s", (_, eventName, payload) => {
	const { phone, sealFrame, deliverFrame } = createChannels();

	deliverFrame(eventName, sealFrame(eventName, payload));

	expect(phone.isClosed()).toBe(true);
});
