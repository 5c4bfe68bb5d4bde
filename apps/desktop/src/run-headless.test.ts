import { PassThrough } from "node:stream";
import { closeAfterTest } from "../../../test/support/close-after-test";
import { startTestDesktop } from "../../../test/support/test-desktop";
import { waitUntil } from "../../../test/support/wait-until";
import { runHeadless } from "./run-headless";

async function startHeadless() {
	const desktop = closeAfterTest(await startTestDesktop());
	await desktop.app.server.updateSettings({ isServerEnabled: false });
	const input = new PassThrough();
	const lines = [];
	const stopPrinting = await runHeadless(desktop.app, {
		input,
		printLines: (...newLines) => lines.push(...newLines),
	});
	closeAfterTest({ close: stopPrinting });
	const waitForCodeCount = (codeCount) =>
		waitUntil(() => lines.filter((line) => line.startsWith("Pairing code")).length === codeCount);
	await waitForCodeCount(1);
	return { ...desktop, input, lines, waitForCodeCount };
}

describe("headless mode", () => {
	it("prints the address, QR code, pairing code and fingerprint", async () => {
		const { app, lines } = await startHeadless();

		expect(lines).toEqual(
			expect.arrayContaining([
				`Amble is serving on port ${app.server.state.getValue().port} at:`,
				"  127.0.0.1 (This computer)",
				expect.stringContaining("█"),
				`Pairing code: ${app.pairing.state.getValue().code}`,
				`Fingerprint:  ${app.server.fingerprint}`,
			]),
		);
	});

	it("leaves the stored server setting off", async () => {
		const { app } = await startHeadless();

		expect(app.database.store.getValue("isServerEnabled")).toBe(false);
	});

	it("prints a new code after Enter", async () => {
		const { app, input, lines, waitForCodeCount } = await startHeadless();

		input.write("\n");
		await waitForCodeCount(2);

		expect(lines).toContain(`Pairing code: ${app.pairing.state.getValue().code}`);
	});

	it("prints startup guidance once while the runner is down", async () => {
		const { app, fakeRunner, lines } = await startHeadless();
		lines.length = 0;

		await fakeRunner.stop();
		await app.runner.refreshStatus();
		await app.runner.refreshStatus();

		expect(lines).toEqual([
			"",
			"Start Ollama",
			"  Open the Ollama app, or install it from ollama.com. Or run:",
			"    ollama serve",
			"  Amble reconnects as soon as it is up.",
		]);
	});
});
