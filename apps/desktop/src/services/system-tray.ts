import { execFile } from "node:child_process";

const WATCHER_QUERY_PARAMETERS = [
	"--session",
	"--print-reply",
	"--dest=org.freedesktop.DBus",
	"/org/freedesktop/DBus",
	"org.freedesktop.DBus.NameHasOwner",
	"string:org.kde.StatusNotifierWatcher",
];

/** macOS and Windows always have a tray. A Linux desktop has one while a watcher is on its session bus. */
export async function hasSystemTray(): Promise<boolean> {
	if (process.platform !== "linux") return true;
	return new Promise((resolve) => {
		execFile("dbus-send", WATCHER_QUERY_PARAMETERS, (_error, output) =>
			resolve(output.includes("boolean true")),
		);
	});
}
