import { createChannelPair } from "../../../../test/fakes/channel-pair";
import { openTestDatabase } from "../../../../test/support/test-database";
import { createObservable } from "../utilities/observable";
import { createHostConnection } from "./host-connection";
import { saveHostPairing } from "./host-pairing";
import { sendHandshake } from "./host-socket";

jest.mock("./host-socket");

const PAIRING = {
	hostId: "host",
	hostName: "Studio",
	hostPublicKey: "ab".repeat(32),
	address: "127.0.0.1",
	addresses: ["127.0.0.1"],
	customAddresses: [],
	port: 8765,
	pairedAt: "2026-01-01T00:00:00.000Z",
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function createConnection() {
	const database = await openTestDatabase();
	await saveHostPairing(database, PAIRING, "token");
	return createHostConnection(database, createObservable(true));
}

describe("with a host that refuses connections", () => {
	async function startFailingConnection() {
		const attemptTimesMs = [];
		jest.mocked(sendHandshake).mockImplementation(async () => {
			attemptTimesMs.push(Date.now());
			return { status: "unreachable" };
		});
		const connection = await createConnection();
		await connection.reconnect();
		return { connection, attemptTimesMs };
	}

	it("doubles the retry delay from 0.25 s to at most 30 s", async () => {
		const { attemptTimesMs } = await startFailingConnection();

		await jest.advanceTimersByTimeAsync(100_000);

		expect(attemptTimesMs).toEqual([0, 250, 750, 1_750, 3_750, 7_750, 15_750, 31_750, 61_750, 91_750]);
	});

	it("stays unreachable during an automatic retry", async () => {
		const { connection } = await startFailingConnection();
		const statuses = new Set();
		connection.state.subscribe(({ status }) => statuses.add(status));

		await jest.advanceTimersByTimeAsync(1_000);

		expect([...statuses]).toEqual(["unreachable"]);
	});

	it("makes one immediate attempt for two simultaneous checks", async () => {
		const { connection, attemptTimesMs } = await startFailingConnection();

		await Promise.all([connection.checkConnection(), connection.checkConnection()]);

		expect(attemptTimesMs).toEqual([0, 0]);
	});

	it("makes no attempt after it is closed", async () => {
		const { connection, attemptTimesMs } = await startFailingConnection();

		connection.close();
		await jest.advanceTimersByTimeAsync(100_000);

		expect(attemptTimesMs).toEqual([0]);
	});
});

describe("with a host that completes the handshake", () => {
	async function startPingedConnection() {
		const channels = createChannelPair();
		jest.mocked(sendHandshake).mockResolvedValue({ status: "connected", channel: channels.phone });
		const connection = await createConnection();
		void connection.reconnect();
		await jest.advanceTimersByTimeAsync(0);
		channels.host.sendEvent("connection:pong", { hostName: "Studio", addresses: ["127.0.0.1"] });
		return { connection, deliverPong: () => channels.deliverFrame("phone") };
	}

	it.each([
		["connected", 2_999],
		["unreachable", 3_000],
	])("is %s if the first ping is answered after %i ms", async (expectedStatus, delayMs) => {
		const { connection, deliverPong } = await startPingedConnection();

		await jest.advanceTimersByTimeAsync(delayMs);
		await deliverPong();

		expect(connection.state.getValue().status).toBe(expectedStatus);
	});

	it("starts to reconnect if the ping after 10 s gets no answer", async () => {
		const { connection, deliverPong } = await startPingedConnection();
		await deliverPong();

		await jest.advanceTimersByTimeAsync(13_000);

		expect(connection.state.getValue().status).toBe("connecting");
	});
});
