import { parsePairingPayload } from "@amble/core/connection/pairing-payload";
import { completeTurn, startPairedPhone, waitForAssertion } from "../../test/integration/support/fixtures";
import { closeAfterTest } from "../../test/support/close-after-test";
import { createTemporaryDirectory } from "../../test/support/temporary-directory";
import { startDevDesktop } from "./start-dev-desktop";

async function startDevDesktopWithPhone() {
	const options = {
		port: 0,
		dataDirectory: createTemporaryDirectory(),
		forceFakeRunner: true,
		isHeadless: true,
	};
	const desktop = closeAfterTest(await startDevDesktop(options));
	const issuePairingPayload = () => parsePairingPayload(desktop.getPairing().qrPayload);
	return {
		desktop,
		issuePairingPayload,
		phone: await startPairedPhone({ port: desktop.port, issuePairingPayload }),
	};
}

describe("the dev desktop", () => {
	it("answers with the fake runner's model", async () => {
		const { phone } = await startDevDesktopWithPhone();

		expect(await completeTurn(phone)).toMatchObject({ status: "done", model: "demo" });
	});

	it("reports runner_unavailable after stopRunner", async () => {
		const { desktop, phone } = await startDevDesktopWithPhone();

		await desktop.stopRunner();

		expect(await completeTurn(phone)).toMatchObject({ errorCode: "runner_unavailable" });
	});

	it("unpairs the phone after revokeDevices", async () => {
		const { desktop, phone } = await startDevDesktopWithPhone();

		await desktop.revokeDevices();

		await waitForAssertion(() => expect(phone.hostConnection.state.getValue().status).toBe("notPaired"));
	});

	it("has a new host key after reset", async () => {
		const { desktop, issuePairingPayload } = await startDevDesktopWithPhone();
		const { hostPublicKey } = issuePairingPayload();

		await desktop.reset();

		expect(issuePairingPayload().hostPublicKey).not.toBe(hostPublicKey);
	});
});
