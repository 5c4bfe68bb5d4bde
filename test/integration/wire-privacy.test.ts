import { randomBytes } from "node:crypto";
import { createServer } from "node:http";
import { pingHost } from "@amble/core/connection/connect-to-host";
import { openHandshakeRequest } from "@amble/core/connection/handshake";
import { updateHostPairing } from "@amble/core/connection/host-pairing";
import { generateKeyPair } from "@amble/core/connection/noise";
import { Server } from "socket.io";
import { listenOnLoopback } from "../fakes/loopback-server";
import { closeAfterTest } from "../support/close-after-test";
import { completeTurn, startDesktop, startPairedPhone, startPhone } from "./support/fixtures";
import { connectProtocolClient, openSocket } from "./support/protocol-client";
import { startRelay } from "./support/relay";

/** Handshakes travel in hexadecimal, which would hide plaintext from a search. */
function decodeHexRuns(text) {
	return text.replace(/[0-9a-f]{96,}/g, (hex) => Buffer.from(hex, "hex").toString("latin1"));
}

describe("the wire", () => {
	it("holds no device token, pairing code, name or message text", async () => {
		const desktop = await startDesktop({ reply: ["Remembered"] });
		const relay = await startRelay(desktop.port);
		const phone = await startPhone();
		const payload = { ...desktop.issuePairingPayload(), port: relay.port };

		await phone.pairHost(payload);
		await completeTurn(phone, "My locker is 4471");

		const wireText = decodeHexRuns(relay.getRecordedText());
		const deviceToken = phone.storage.secretStorage.secrets.get("device-token");
		const searchedTexts = [
			"chat:token",
			deviceToken,
			payload.code,
			"Pixel",
			"Studio",
			"locker",
			"Remembered",
		];
		expect(searchedTexts.filter((text) => wireText.includes(text))).toEqual(["chat:token"]);
	});
});

describe("a server without the host key", () => {
	/** Makes a paired phone connect to a server that refuses it with `refusalData`. */
	async function connectToOtherServer(refusalData) {
		const handshakes = [];
		const httpServer = createServer();
		closeAfterTest(new Server(httpServer)).use((socket, next) => {
			handshakes.push(socket.handshake.auth.handshake);
			next(Object.assign(new Error("401"), { data: refusalData }));
		});
		const { port } = await listenOnLoopback(httpServer);
		const phone = await startPairedPhone(await startDesktop());
		await updateHostPairing(phone.database, () => ({ port }));
		await phone.hostConnection.reconnect();
		return { phone, handshake: handshakes[0] };
	}

	it("cannot read the device token", async () => {
		const { phone, handshake } = await connectToOtherServer(401);

		expect(decodeHexRuns(handshake)).not.toContain(phone.storage.secretStorage.secrets.get("device-token"));
		expect(() => openHandshakeRequest(handshake, generateKeyPair(randomBytes(32)), randomBytes)).toThrow(
			"invalid tag",
		);
	});

	it.each([401, { status: 401 }, "ab".repeat(62)])(
		"cannot unpair the phone with the answer %j",
		async (refusalData) => {
			const { phone } = await connectToOtherServer(refusalData);

			expect(phone.hostConnection.state.getValue()).toEqual({ status: "unreachable" });
			expect(phone.storage.secretStorage.secrets.has("device-token")).toBe(true);
		},
	);
});

describe("a handshake without a sealed event", () => {
	it("does not count as a connected device", async () => {
		const desktop = await startDesktop();

		await connectProtocolClient(desktop);

		expect(desktop.app.server.connectedDeviceIds.getValue()).toEqual([]);
	});

	it("does not replace the socket whose handshake it replays", async () => {
		const desktop = await startDesktop();
		const { channel, handshake } = await connectProtocolClient(desktop);
		await pingHost(channel);

		await openSocket(desktop.port, handshake);

		expect(await pingHost(channel)).toMatchObject({ hostName: "Studio" });
	});
});
