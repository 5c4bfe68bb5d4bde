import { ChatError, mapStorageError } from "@amble/core/chat/chat-error";
import { describeChatError, type ErrorDescription } from "@amble/core/chat/error-descriptions";
import type { Settings, TableId } from "@amble/core/store/schema";
import { createObservable, type Observable, type WritableObservable } from "@amble/core/utilities/observable";
import type { DesktopApp } from "../desktop-app";
import { FileDialogError } from "../services/file-dialogs";
import { FileWriteError } from "../services/files";
import { bindCallbacks, type CallbackHandlers } from "./bind-callbacks";
import { bindDialogs, type Dialogs } from "./dialogs";
import { type AppWindow, getGlobal } from "./load-ui";
import { bindToast, type ShowToast } from "./toast";

type Screen =
	| "chat"
	| "host"
	| "settings"
	| "instructions"
	| "appearance"
	| "voice"
	| "privacy"
	| "about"
	| "recovery"
	| "stopped";

interface Navigation {
	screen: Screen;
	open_screen(screen: Screen): void;
	open_url(url: string): void;
}

/** What every binding shares for the lifetime of the window. */
export interface WindowContext {
	screen: WritableObservable<Screen>;
	/** False while the window is closed or minimized. */
	isWindowVisible: Observable<boolean>;
	/** Changes once a minute, for texts such as "3 minutes ago". */
	currentMinute: Observable<number>;
	dialogs: Dialogs;
	showToast: ShowToast;
	openUrl(url: string): void;
	getGlobal<Global>(globalName: string): Global;
	/** Shows a toast, with the wording of the code if `error` is a ChatError. */
	reportError(error: unknown): void;
	/** An exception or a rejection of a handler goes to `reportError`. */
	bindCallbacks<Target extends object>(target: Target, handlers: CallbackHandlers<Target>): void;
}

/** Adds one running app. Every subscription made here ends when that app stops. */
export interface BindingContext extends WindowContext {
	app: DesktopApp;
	addCleanup(cleanup: () => void): void;
	/** The three `observe` functions call `listener` now and after each change. */
	observeValue<Value>(observable: Observable<Value>, listener: (value: Value) => void): void;
	observeSettings(listener: (settings: Settings) => void): void;
	observeTable(tableId: TableId, listener: () => void): void;
	/** Rejects with the ChatError `storage_failed`. */
	saveSettings(settings: Partial<Settings>): Promise<void>;
}

function describeError(error: unknown): ErrorDescription {
	if (error instanceof ChatError) return describeChatError(error.code);
	if (error instanceof FileDialogError) {
		const detail = process.platform === "linux" ? "Install zenity, then try again." : "Try again.";
		return { title: "The file chooser didn’t open", detail };
	}
	if (error instanceof FileWriteError) {
		return { title: "The file wasn’t saved", detail: "Choose another folder, or free up some space." };
	}
	process.stderr.write(`${error instanceof Error ? error.stack : error}\n`);
	return { title: "Something went wrong", detail: "Try again. If it keeps happening, restart Amble." };
}

export function createWindowContext(
	appWindow: AppWindow,
	polledValues: Pick<WindowContext, "isWindowVisible" | "currentMinute">,
): WindowContext {
	const showToast = bindToast(appWindow);
	const reportError = (error: unknown): void => showToast({ tone: "error", ...describeError(error) });
	const navigation = getGlobal<Navigation>(appWindow, "Navigation");
	const screen = createObservable<Screen>("stopped");
	screen.subscribe((currentScreen) => {
		navigation.screen = currentScreen;
	});
	function openUrl(url: string): void {
		if (appWindow.open_url(url)) return;
		showToast({
			tone: "error",
			title: "The link didn’t open",
			detail: "Check that a default browser is set.",
		});
	}
	bindCallbacks(navigation, { open_screen: screen.setValue, open_url: openUrl }, reportError);
	return {
		screen,
		...polledValues,
		dialogs: bindDialogs(appWindow, reportError),
		showToast,
		openUrl,
		reportError,
		getGlobal: (globalName) => getGlobal(appWindow, globalName),
		bindCallbacks: (target, handlers) => bindCallbacks(target, handlers, reportError),
	};
}

export function createBindingContext(
	windowContext: WindowContext,
	app: DesktopApp,
	addCleanup: BindingContext["addCleanup"],
): BindingContext {
	const { store } = app.database;
	return {
		...windowContext,
		app,
		addCleanup,
		observeValue(observable, listener) {
			addCleanup(observable.subscribe(listener));
			listener(observable.getValue());
		},
		observeSettings(listener) {
			const listenerId = store.addValuesListener(() => listener(store.getValues()));
			addCleanup(() => store.delListener(listenerId));
			listener(store.getValues());
		},
		observeTable(tableId, listener) {
			const listenerId = store.addTableListener(tableId, () => listener());
			addCleanup(() => store.delListener(listenerId));
			listener();
		},
		saveSettings: (settings) => mapStorageError(app.database.saveSettings(settings)),
	};
}
