import path from "node:path";
import { type ComponentHandle, loadFile } from "slint-ui";

export interface AppWindow extends ComponentHandle {
	open_url(url: string): boolean;
	/** The globals that ui/app.slint exports. Each binding declares the type of its own. */
	[globalName: string]: unknown;
}

interface AppTray {
	open_window(): void;
	quit(): void;
}

interface UiModule {
	AppWindow: new () => AppWindow;
	AppTray: new () => AppTray;
}

function getPackageDirectory(packageName: string): string {
	return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Compiles the .slint files. This needs no display. */
export function loadUi(): UiModule {
	return loadFile(path.join(getPackageDirectory("@amble/desktop"), "ui/app.slint"), {
		style: "fluent",
		libraryPaths: {
			inter: getPackageDirectory("@expo-google-fonts/inter"),
			"jetbrains-mono": getPackageDirectory("@expo-google-fonts/jetbrains-mono"),
			lucide: getPackageDirectory("lucide-static"),
		},
	}) as UiModule;
}

/** Slint generates no typings. It throws at run time on an assignment of a wrong name or type. */
export function getGlobal<Global>(appWindow: AppWindow, globalName: string): Global {
	return appWindow[globalName] as Global;
}
