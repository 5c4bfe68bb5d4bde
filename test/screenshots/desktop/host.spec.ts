import path from "node:path";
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

test("an expired code", async ({ desktop, capture }) => {
	await desktop.launch({ entryPath: path.join(__dirname, "fast-clock-main.ts") });
	await desktop.clickControl("Host");
	await desktop.clickControl("Server");
	await desktop.waitForLabel("That code has expired");
	await capture("host-expired");
});

test("an unavailable address", async ({ desktop, capture }) => {
	await desktop.launch({ entryPath: path.join(__dirname, "unavailable-address-main.ts") });
	await desktop.clickControl("Host");
	await capture("host-address-unavailable");
});

test("port faults", async ({ desktop, runner, capture }) => {
	await launchWithSamples(desktop);
	await desktop.clickControl("Host");
	await desktop.fillField("Port", `${new URL(runner.url).port}\n`);
	await desktop.clickControl("Server");
	await capture("host-port-in-use");
	await desktop.fillField("Port", "70000\n");
	await capture("host-port-invalid");
});

test("runner faults", async ({ desktop, runner, capture }) => {
	runner.configure({ token: "a-valid-token-9Qx2", models: [] });
	await launchWithSamples(desktop);
	await desktop.clickControl("Host");
	await desktop.clickControl("LM Studio");
	await desktop.waitForLabel("LM Studio needs a valid access token");
	await desktop.fillField("Access token", "a-wrong-token-k3Fz\n");
	await capture("host-wrong-token", { isScrolled: true });
	await desktop.clickControl("Weekend in Lisbon");
	await capture("chat-wrong-token");
	await desktop.clickControl("Open Host");
	await desktop.fillField("Access token", "a-valid-token-9Qx2\n");
	await desktop.waitForLabel("No chat model");
	await capture("host-no-model", { isScrolled: true });
	await runner.stop();
	await desktop.fillField("Runner URL", "not a url\n");
	await desktop.waitForLabel("lms server start");
	await capture("host-guidance", { isScrolled: true });
});
