import { type DesktopRecoveryReason, type DesktopSession, startDesktopSession } from "./desktop-session";
import { type Flags, parseFlags, USAGE } from "./flags";
import type { VoiceServices } from "./services/audio/voice-services";
import { openDesktopServices } from "./services/desktop-services";
import { openSecretStorage } from "./services/secret-location";
import { printError, printLines } from "./terminal";
import { tryOpenWindow } from "./try-open-window";

const RECOVERY_MESSAGES: Record<DesktopRecoveryReason, string> = {
	keyringUnavailable:
		"The system keyring, which holds its key, is locked or not running. Unlock it and try again.",
	missingKey: "Its key is missing. Restore a backup, or start afresh with another --data-directory.",
	newerFormat: "A newer version of Amble wrote it. Update Amble.",
	unreadable:
		"It is damaged, or the disk is full. Restore a backup, or start afresh with another --data-directory.",
};

function waitForStopSignal(): Promise<void> {
	return new Promise((resolve) => {
		for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
	});
}

async function serveHeadless(session: DesktopSession, stopSignal: Promise<void>): Promise<void> {
	const state = session.state.getValue();
	if (state.status === "needsRecovery") {
		throw new Error(
			`Amble can’t open its data in ${session.dataDirectory}, and has left it unchanged. ${RECOVERY_MESSAGES[state.reason]}`,
		);
	}
	if (state.status !== "running") return;
	const { runHeadless } = await import("./run-headless");
	const stopPrinting = await runHeadless(state.app, { input: process.stdin, printLines });
	await stopSignal;
	stopPrinting();
}

async function runUntilQuit(flags: Flags, voice: VoiceServices): Promise<void> {
	const services = await openDesktopServices(flags.dataDirectory, openSecretStorage).catch((error: Error) => {
		throw new Error(`Amble can’t use the data directory ${flags.dataDirectory} (${error.cause ?? error})`);
	});
	if (!services) {
		const message = `Amble is already running with the data directory ${flags.dataDirectory}.`;
		if (flags.isHeadless) throw new Error(message);
		return printLines(message);
	}
	const session = await startDesktopSession(services, flags);
	const stopSignal = waitForStopSignal();
	try {
		const window = flags.isHeadless ? undefined : await tryOpenWindow(session, voice);
		void stopSignal.then(() => window?.quit());
		await (window ? window.closed : serveHeadless(session, stopSignal));
	} finally {
		await session.close();
	}
}

/** Runs the app with the flags of this process until the user quits, then exits the process. */
export async function runDesktop({ voice }: { voice: VoiceServices }): Promise<never> {
	try {
		const flags = parseFlags(process.argv.slice(2), process.env);
		if (flags.isHelpRequested) printLines(USAGE);
		else await runUntilQuit(flags, voice);
		process.exit(0);
	} catch (error) {
		printError(error instanceof Error ? error.message : String(error));
		process.exit(1);
	}
}
