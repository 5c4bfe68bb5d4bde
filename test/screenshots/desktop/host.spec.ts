import { pairPhone, scanPairingCode } from "../../e2e/desktop/support/phone";
import { launchWithSamples, test } from "./fixtures";

test("pairing", async ({ desktop, phone, capture }) => {
	await launchWithSamples(desktop);
	await desktop.clickControl("Host");
	await capture("host-off");
	await pairPhone(desktop, phone);
	await capture("host-paired");
	await desktop.clickControl("Pair another phone");
	await capture("host");
	const payload = { ...(await scanPairingCode(desktop)), code: "000000" };
	for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await phone.pairHost(payload);
	await capture("host-locked");
	await desktop.clickControl("Revoke Pixel");
	await capture("host-revoke");
});

test("faults", async ({ desktop, runner, capture }) => {
	runner.configure({ token: "the-right-token" });
	await launchWithSamples(desktop);
	await desktop.clickControl("Host");
	await desktop.clickControl("LM Studio");
	await desktop.waitForLabel("LM Studio needs a valid access token");
	await desktop.fillField("Access token", "a-wrong-token-k3Fz\n");
	await desktop.fillField("Port", `${new URL(runner.url).port}\n`);
	await desktop.clickControl("Server");
	await capture("host-port-in-use");
	await runner.stop();
	await desktop.fillField("Port", "70000\n");
	await desktop.fillField("Runner URL", "not a url\n");
	await desktop.waitForLabel("lms server start");
	await capture("host-guidance");
});
