import { expect, test } from "./fixtures";
import { scanPairingCode, showPairingCode } from "./support/phone";
import { launchWithConversation } from "./support/steps";

test("leaving Host ends the pairing code", async ({ desktop, phone }) => {
	await desktop.launch();
	await showPairingCode(desktop);
	const payload = await scanPairingCode(desktop);

	await desktop.pressKeys("ctrl+n");
	await desktop.waitForLabel("What’s on your mind?");

	expect(await phone.pairHost(payload)).toEqual({ status: "failed", reason: "invalidCode" });
});

test("a port in use says what to do", async ({ desktop, runner }) => {
	await desktop.launch();
	await desktop.clickControl("Host");

	await desktop.fillField("Port", `${new URL(runner.url).port}\t`);
	await desktop.clickControl("Server");

	await desktop.waitForLabel("Quit the program that uses it, or choose another port.");
});

test("a saved token reaches LM Studio", async ({ desktop, runner }) => {
	runner.configure({ token: "lm-studio-token-k3Fz" });
	await desktop.launch();
	await desktop.clickControl("Host");
	await desktop.clickControl("LM Studio");
	await desktop.waitForLabel("LM Studio needs a valid access token");

	await desktop.fillField("Access token", "lm-studio-token-k3Fz\n");

	await desktop.waitForLabel("Running");
});

test("a saved token is shown masked", async ({ desktop }) => {
	await desktop.launch();
	await desktop.clickControl("Host");

	await desktop.fillField("Access token", "ollama-token-k3Fz\n");

	await desktop.waitForLabel("Remove token ••••••••k3Fz");
});

test("a typed port is saved when a click leaves Host", async ({ desktop }) => {
	await launchWithConversation(desktop, ["Lisbon", "Hi."]);
	await desktop.clickControl("Host");
	await desktop.fillField("Port", "9750");

	await desktop.clickElement("Lisbon");
	await desktop.waitForLabel("Copy reply");
	await desktop.quit();

	expect(await desktop.withDatabase(async ({ store }) => store.getValue("port"))).toBe(9750);
});

test("a typed token is saved when a shortcut leaves Host", async ({ desktop, runner }) => {
	runner.configure({ token: "ollama-token-k3Fz" });
	await desktop.launch();
	await desktop.clickControl("Host");
	await desktop.fillField("Access token", "ollama-token-k3Fz");

	await desktop.pressKeys("ctrl+n");

	await desktop.waitForLabel("Ollama · demo");
});

test("a typed token stays with its runner when the other is clicked", async ({ desktop, runner }) => {
	runner.configure({ token: "ollama-token-k3Fz" });
	await desktop.launch();
	await desktop.clickControl("Host");
	await desktop.fillField("Access token", "ollama-token-k3Fz");

	await desktop.clickElement("LM Studio");

	await desktop.waitForLabel("LM Studio needs a valid access token");
	await desktop.clickControl("Ollama");
	await desktop.waitForLabel("Running");
});

test("Tab reaches a field that is scrolled out of view", async ({ desktop }) => {
	await desktop.launch();
	await desktop.clickControl("Host");
	await desktop.waitForLabel("Runner URL");
	await desktop.resizeWindow(800, 600);
	await desktop.waitForNoLabel("Runner URL");
	await desktop.focusControl("Turn on the server");

	await desktop.pressKeys("Tab", "Tab", "Tab");

	await desktop.waitForFocus("Runner URL");
});
