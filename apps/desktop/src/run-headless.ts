import { createInterface } from "node:readline";
import { RUNNER_NAMES } from "@amble/core/providers/provider-ids";
import type { Unsubscribe } from "@amble/core/utilities/emitter";
import { toString as renderQrCode } from "qrcode";
import type { DesktopApp } from "./desktop-app";
import { type Guidance, getRunnerGuidance, getServerGuidance } from "./guidance";
import type { HostServer } from "./host/host-server";
import type { PairingState } from "./host/pairing-service";
import type { RunnerState } from "./runners/runner-state";

interface Terminal {
	input: NodeJS.ReadableStream;
	printLines(...lines: string[]): void;
}

function formatGuidance({ title, detail, command, footnote }: Guidance): string[] {
	return [
		title,
		`  ${detail}`,
		...(command ? [`    ${command}`] : []),
		...(footnote ? [`  ${footnote}`] : []),
	];
}

function formatRunnerState(state: RunnerState): string[] {
	const { runner, status, baseUrl, defaultModel } = state;
	if (status === "checking") return [];
	const guidance = getRunnerGuidance(state);
	if (!guidance) return [`${RUNNER_NAMES[runner]} is ready at ${baseUrl}, with the model ${defaultModel}.`];
	const footnote =
		status === "unauthorized" ? "Without a window, set AMBLE_RUNNER_TOKEN." : guidance.footnote;
	return formatGuidance({ ...guidance, footnote });
}

function formatServerState(server: HostServer): string[] {
	const state = server.state.getValue();
	if (state.status === "failed") {
		const footnote = "Amble keeps trying. To change it, use --listen-address or --port.";
		return formatGuidance({ ...getServerGuidance(state.reason, server.settings.getValue()), footnote });
	}
	if (state.status !== "listening") return [];
	return [
		`Amble is serving on port ${state.port} at:`,
		...state.addresses.map(({ address, label }) => `  ${address} (${label})`),
	];
}

async function formatPairingState(state: PairingState, fingerprint: string): Promise<string[]> {
	switch (state.status) {
		case "active":
			return [
				"To pair a phone, scan this with Amble, or enter the code.",
				await renderQrCode(state.qrPayload, { type: "terminal", small: true, errorCorrectionLevel: "L" }),
				`Pairing code: ${state.code}`,
				`Fingerprint:  ${fingerprint}`,
				"The code works once, for 5 minutes. Press Enter for a new one.",
			];
		case "expired":
			return ["The pairing code has expired. Press Enter for a new one."];
		case "locked":
			return ["Too many wrong codes. Pairing is locked for 1 minute."];
		case "paired":
			return [`Paired with ${state.deviceName}. Press Enter to pair another phone.`];
		case "idle":
			return [];
	}
}

/** Turns the server on for this run, and prints each change of the server, the pairing and the runner. */
export async function runHeadless(
	{ server, pairing, runner }: DesktopApp,
	terminal: Terminal,
): Promise<Unsubscribe> {
	let printedRunnerText = "";

	function printParagraph(lines: string[]): void {
		if (lines.length > 0) terminal.printLines("", ...lines);
	}

	function handleServerChange(): void {
		printParagraph(formatServerState(server));
		if (pairing.state.getValue().status === "idle") pairing.issueCode();
	}

	function handleRunnerChange(): void {
		const lines = formatRunnerState(runner.state.getValue());
		if (lines.join() !== printedRunnerText) printParagraph(lines);
		printedRunnerText = lines.join();
	}

	await server.overrideSettings({ isServerEnabled: true });
	const lineReader = createInterface({ input: terminal.input }).on("line", pairing.issueCode);
	const subscriptions = [
		server.state.subscribe(handleServerChange),
		runner.state.subscribe(handleRunnerChange),
		pairing.state.subscribe((state) => formatPairingState(state, server.fingerprint).then(printParagraph)),
	];
	handleRunnerChange();
	handleServerChange();

	return () => {
		lineReader.close();
		for (const unsubscribe of subscriptions) unsubscribe();
	};
}
