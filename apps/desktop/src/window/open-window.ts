import { createObservable } from "@amble/core/utilities/observable";
import { quitEventLoop, runEventLoop, setXdgAppId } from "slint-ui";
import type { DesktopSession } from "../desktop-session";
import type { VoiceServices } from "../services/audio/voice-services";
import { hasSystemTray } from "../services/system-tray";
import { bindSession } from "./bind-session";
import { loadUi } from "./load-ui";
import { createWindowContext } from "./window-context";

/** This release of Slint reports neither closing nor minimizing to Node. */
const VISIBILITY_POLL_INTERVAL_MS = 1_000;
const MINUTE_MS = 60_000;

export interface DesktopWindow {
	show(): void;
	quit(): void;
	/** Resolves once the user has quit, or `quit` was called. */
	closed: Promise<void>;
}

/** Rejects if there is no display. */
export async function openWindow(session: DesktopSession, voice: VoiceServices): Promise<DesktopWindow> {
	// Where Linux has no GPU, OpenGL is emulated, at several times the CPU and memory of the software renderer.
	process.env.SLINT_BACKEND ??= process.platform === "linux" ? "winit-skia-software" : "winit";
	const ui = loadUi();
	const appWindow = new ui.AppWindow();
	setXdgAppId("amble");
	appWindow.show();
	const getCurrentMinute = (): number => Math.floor(Date.now() / MINUTE_MS);
	const isWindowVisible = createObservable(true);
	const currentMinute = createObservable(getCurrentMinute());
	const context = createWindowContext(appWindow, { isWindowVisible, currentMinute });
	const unbindSession = bindSession(context, session, voice);

	function show(): void {
		appWindow.show();
		appWindow.window.minimized = false;
		isWindowVisible.setValue(true);
	}

	const tray = (await hasSystemTray()) ? new ui.AppTray() : undefined;
	if (tray) context.bindCallbacks(tray, { open_window: show, quit: quitEventLoop });

	/** A tray can disappear, as when its panel is removed. */
	async function quitIfUnreachable(): Promise<void> {
		if (!appWindow.window.visible && !(tray && (await hasSystemTray()))) quitEventLoop();
	}
	isWindowVisible.subscribe(quitIfUnreachable);
	currentMinute.subscribe(quitIfUnreachable);

	const pollTimer = setInterval(() => {
		isWindowVisible.setValue(appWindow.window.visible && !appWindow.window.minimized);
		currentMinute.setValue(getCurrentMinute());
	}, VISIBILITY_POLL_INTERVAL_MS);

	const closed = runEventLoop({ quitOnLastWindowClosed: tray === undefined }).then(() => {
		clearInterval(pollTimer);
		unbindSession();
		appWindow.hide();
	});
	return { show, quit: quitEventLoop, closed };
}
