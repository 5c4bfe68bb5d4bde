import type { DesktopSession } from "./desktop-session";
import type { VoiceServices } from "./services/audio/voice-services";
import { watchSecondLaunches } from "./services/instance-lock";
import { printLines } from "./terminal";
import type { DesktopWindow } from "./window/open-window";

export function hasDisplay(): boolean {
	return process.platform !== "linux" || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
}

function describeWindowError(error: unknown): string {
	const [firstLine = ""] = (error instanceof Error ? error.message : String(error)).split("\n");
	if (firstLine.includes("native binding")) return "Slint or its system libraries are missing";
	// Slint puts a location in its Rust source before the reason.
	return firstLine.replace(/^.*\.rs:\d+: /, "");
}

/** Returns undefined, after printing the reason in one line, if this computer cannot show the window. */
export async function tryOpenWindow(
	session: DesktopSession,
	voice: VoiceServices,
): Promise<DesktopWindow | undefined> {
	try {
		if (!hasDisplay()) throw new Error("there is no display");
		// Importing Slint fails on a computer without its system libraries.
		const { openWindow } = await import("./window/open-window");
		const window = await openWindow(session, voice);
		const stopWatching = watchSecondLaunches(session.dataDirectory, () => window.show());
		window.closed.then(stopWatching, stopWatching);
		return window;
	} catch (error) {
		printLines(`Amble is running headless, because its window can’t open: ${describeWindowError(error)}`);
		return undefined;
	}
}
