import { createHash } from "node:crypto";
import { fetchHostIdentity } from "@amble/core/connection/pair-with-host";
import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import { waitUntil } from "../support/wait-until";
import {
	completeTurn,
	startDesktop,
	startPairedPhone,
	startPhone,
	waitForAssertion,
	waitForConnectionStatus,
} from "./support/fixtures";
import { startRelay } from "./support/relay";

function getWrongCode(code) {
	return String((Number(code) + 1) % 1_000_000).padStart(6, "0");
}

describe("pairing", () => {
	it("connects the phone that scans the QR code", async () => {
		const desktop = await startDesktop();
		const phone = await startPhone();

		expect(await phone.pairHost(desktop.issuePairingPayload())).toEqual({
			status: "paired",
			hostName: "Studio",
		});

		await waitForConnectionStatus(phone, "connected");
		expect(desktop.app.server.connectedDeviceIds.getValue()).toEqual([phone.database.deviceId]);
		expect(desktop.app.pairing.state.getValue()).toEqual({ status: "paired", deviceName: "Pixel" });
	});

	it("stores only the hash of the device token", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		expect(desktop.app.database.store.getRow("pairedDevices", phone.database.deviceId)).toMatchObject({
			name: "Pixel",
			tokenHash: createHash("sha256")
				.update(phone.storage.secretStorage.secrets.get("device-token"))
				.digest("hex"),
			revoked: false,
		});
	});

	it("gives manual pairing the fingerprint that the desktop shows", async () => {
		const desktop = await startDesktop();

		const { hostPublicKey } = await fetchHostIdentity({ address: "127.0.0.1", port: desktop.port });

		expect(formatFingerprint(hostPublicKey)).toBe(desktop.app.server.fingerprint);
	});

	it("refuses a wrong code", async () => {
		const payload = (await startDesktop()).issuePairingPayload();
		const phone = await startPhone();

		const result = await phone.pairHost({ ...payload, code: getWrongCode(payload.code) });

		expect(result).toEqual({ status: "failed", reason: "invalidCode" });
	});

	it("pairs only one of two phones that send the same code at once", async () => {
		const payload = (await startDesktop()).issuePairingPayload();
		const phones = [await startPhone(), await startPhone()];

		const results = await Promise.all(phones.map((phone) => phone.pairHost(payload)));

		expect(results.map(({ status }) => status).sort()).toEqual(["failed", "paired"]);
	});

	it("refuses an expired code", async () => {
		const payload = (await startDesktop()).issuePairingPayload();
		const phone = await startPhone();
		const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 300_000);

		const result = await phone.pairHost(payload).finally(() => clock.mockRestore());

		expect(result).toEqual({ status: "failed", reason: "expiredCode" });
	});

	it("refuses the right code after five wrong ones", async () => {
		const payload = (await startDesktop()).issuePairingPayload();
		const phone = await startPhone();
		const wrongPayload = { ...payload, code: getWrongCode(payload.code) };
		await Promise.all(Array.from({ length: 5 }, () => phone.pairHost(wrongPayload)));

		expect(await phone.pairHost(payload)).toEqual({ status: "failed", reason: "locked" });
	});

	it("names the cause when the desktop cannot store the device", async () => {
		const desktop = await startDesktop();
		const phone = await startPhone();
		desktop.storage.keyValueStorage.failWritesAfter(0);

		expect(await phone.pairHost(desktop.issuePairingPayload())).toEqual({
			status: "failed",
			reason: "hostStorageFailed",
		});
		expect(desktop.app.pairing.state.getValue()).toEqual({ status: "expired" });
	});
});

describe("pairing again", () => {
	it("keeps the new pairing when the old token is refused before the new one is stored", async () => {
		const desktop = await startDesktop();
		const relay = await startRelay(desktop.port);
		const phone = await startPairedPhone(desktop, relay.port);
		const { setSecret } = phone.storage.secretStorage;
		jest.spyOn(phone.storage.secretStorage, "setSecret").mockImplementation(async (name, value) => {
			const countRefusals = () => relay.getRecordedText().split("Connection refused").length;
			const previousRefusalCount = countRefusals();
			void phone.hostConnection.reconnect();
			await setSecret(name, value);
			await waitUntil(() => countRefusals() > previousRefusalCount);
			// This round trip ends after the phone has read the refusal.
			await fetchHostIdentity({ address: "127.0.0.1", port: relay.port });
		});

		await phone.pairHost({ ...desktop.issuePairingPayload(), port: relay.port });

		expect(phone.hostConnection.state.getValue().status).toBe("connected");
	});

	it("keeps the first desktop's pairing when the phone cannot store the second", async () => {
		const phone = await startPairedPhone(await startDesktop());
		phone.storage.keyValueStorage.failWritesAfter(0);

		await phone.pairHost((await startDesktop()).issuePairingPayload());
		await phone.hostConnection.reconnect();

		expect(phone.hostConnection.state.getValue().status).toBe("connected");
	});
});

describe("unpairing", () => {
	it("deletes the device token", async () => {
		const phone = await startPairedPhone(await startDesktop());

		await phone.unpairHost();

		expect([...phone.storage.secretStorage.secrets.keys()]).toEqual(["storage-key"]);
	});

	it("disconnects although the device token cannot be deleted", async () => {
		const phone = await startPairedPhone(await startDesktop());
		jest
			.spyOn(phone.storage.secretStorage, "deleteSecret")
			.mockRejectedValue(new Error("Keychain is locked"));

		await phone.unpairHost().catch(() => undefined);

		expect(phone.hostConnection.state.getValue()).toEqual({ status: "notPaired" });
	});
});

describe("revoking", () => {
	it("unpairs a connected phone", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		await desktop.app.server.revokeDevice(phone.database.deviceId);

		expect(desktop.app.server.connectedDeviceIds.getValue()).toEqual([]);
		await waitForAssertion(() =>
			expect(phone.hostConnection.state.getValue()).toEqual({ status: "notPaired" }),
		);
	});

	it("fails the next message without calling the runner", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		await desktop.app.server.revokeDevice(phone.database.deviceId);

		expect(await completeTurn(phone)).toMatchObject({ status: "error", errorCode: "host_not_paired" });
		expect(desktop.fakeRunner.chatRequests).toEqual([]);
	});

	it("keeps serving another phone", async () => {
		const desktop = await startDesktop();
		const revokedPhone = await startPairedPhone(desktop);
		const otherPhone = await startPairedPhone(desktop);

		await desktop.app.server.revokeDevice(revokedPhone.database.deviceId);

		expect(await completeTurn(otherPhone)).toMatchObject({ status: "done", text: "Hello from the runner." });
	});

	it("lets the phone pair again with a new code", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		await desktop.app.server.revokeDevice(phone.database.deviceId);
		await waitForConnectionStatus(phone, "notPaired");

		await phone.pairHost(desktop.issuePairingPayload());

		expect(await completeTurn(phone)).toMatchObject({ status: "done" });
	});
});
