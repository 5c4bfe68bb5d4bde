import { createServer } from "node:net";
import { addCustomAddress, getHostPairing, updateHostPairing } from "@amble/core/connection/host-pairing";
import { listenOnLoopback } from "../fakes/loopback-server";
import { closeAfterTest } from "../support/close-after-test";
import { enableFakeTimers } from "./support/fake-timers";
import {
	completeTurn,
	startDesktop,
	startPairedPhone,
	waitForAssertion,
	waitForConnectionStatus,
} from "./support/fixtures";
import { startRelay } from "./support/relay";

describe("a phone's connection", () => {
	it("returns by itself after the desktop restarts", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		await desktop.app.close();
		await waitForConnectionStatus(phone, "unreachable");

		await desktop.restart();

		await waitForAssertion(() => expect(desktop.app.server.connectedDeviceIds.getValue()).toHaveLength(1));
	});

	it("returns without any backoff when the network does", async () => {
		enableFakeTimers();
		const phone = await startPairedPhone(await startDesktop());
		phone.device.updateState({ isAirplaneModeOn: true });
		await waitForConnectionStatus(phone, "unreachable");

		phone.device.updateState({ isAirplaneModeOn: false });

		await waitForAssertion(() => expect(phone.hostConnection.state.getValue().status).toBe("connected"));
	});

	it("returns without any backoff when the app enters the foreground", async () => {
		enableFakeTimers();
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		await desktop.restart();
		await waitForConnectionStatus(phone, "connecting");

		phone.device.setIsForeground(true);

		await waitForAssertion(() => expect(phone.hostConnection.state.getValue().status).toBe("connected"));
	});

	it("fails a message with host_unreachable while the server is off", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		await desktop.app.server.updateSettings({ isServerEnabled: false });
		await waitForConnectionStatus(phone, "unreachable");

		expect(await completeTurn(phone)).toMatchObject({ status: "error", errorCode: "host_unreachable" });
	});

	it("leaves the desktop's list of connected devices when it closes", async () => {
		const desktop = await startDesktop();

		await (await startPairedPhone(desktop)).close();

		await waitForAssertion(() => expect(desktop.app.server.connectedDeviceIds.getValue()).toEqual([]));
	});

	it("receives a change of the runner's status", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		desktop.fakeRunner.configure({ models: [] });
		await desktop.app.runner.refreshStatus();

		await waitForAssertion(() =>
			expect(phone.hostConnection.state.getValue().hostStatus.runnerStatus).toBe("noModel"),
		);
	});
});

describe("a pairing with several addresses", () => {
	/** The timers are fake, so the attempt on the silent address never times out. */
	async function startPhoneWithSilentFirstAddress() {
		enableFakeTimers();
		const desktop = await startDesktop();
		const relay = await startRelay(desktop.port);
		const phone = await startPairedPhone(desktop, relay.port);
		await updateHostPairing(phone.database, () => ({ address: "localhost" }));
		relay.silenceAddress("localhost");
		return phone;
	}

	it("connects without waiting for one that does not answer", async () => {
		const phone = await startPhoneWithSilentFirstAddress();

		await phone.hostConnection.reconnect();

		expect(phone.hostConnection.state.getValue()).toMatchObject({
			status: "connected",
			address: "127.0.0.1",
		});
	});

	it("stores the one that answered", async () => {
		const phone = await startPhoneWithSilentFirstAddress();

		await phone.hostConnection.reconnect();

		await waitForAssertion(() => expect(getHostPairing(phone.database.store).address).toBe("127.0.0.1"));
	});

	it("keeps one working socket when all of them answer", async () => {
		const phone = await startPairedPhone(await startDesktop());
		await addCustomAddress(phone.database, "localhost");

		await phone.hostConnection.reconnect();
		const { channel } = phone.hostConnection.state.getValue();

		expect(await completeTurn(phone)).toMatchObject({ status: "done" });
		expect(channel.isClosed()).toBe(false);
	});

	it("replaces the host's addresses on each connection", async () => {
		const phone = await startPairedPhone(await startDesktop());
		await updateHostPairing(phone.database, () => ({ addresses: ["localhost"] }));

		await phone.hostConnection.reconnect();

		await waitForAssertion(() =>
			expect(getHostPairing(phone.database.store).addresses).toEqual(["127.0.0.1"]),
		);
	});
});

describe("a port that is in use", () => {
	async function startDesktopOnUsedPort() {
		const otherServer = closeAfterTest(await listenOnLoopback(createServer()));
		const { server } = (await startDesktop()).app;
		await server.updateSettings({ port: otherServer.port });
		return { otherServer, server };
	}

	it("is reported", async () => {
		const { server } = await startDesktopOnUsedPort();

		expect(server.state.getValue()).toEqual({ status: "failed", reason: "portInUse" });
	});

	it("is bound once it is free", async () => {
		enableFakeTimers();
		const { otherServer, server } = await startDesktopOnUsedPort();

		await otherServer.close();
		jest.advanceTimersByTime(3_000);

		await waitForAssertion(() =>
			expect(server.state.getValue()).toMatchObject({ status: "listening", port: otherServer.port }),
		);
	});
});
