import { once } from "node:events";
import { startControlServer } from "../../../dev/control/control-server";
import { startDevDesktop } from "../../../dev/desktop/start-dev-desktop";

/** Runs in a process of its own, because Playwright's loader cannot run the desktop's import() calls. */
async function serveDesktop(dataDirectory: string, previewUrl: string) {
	const desktop = await startDevDesktop({
		port: 0,
		dataDirectory,
		forceFakeRunner: true,
		isHeadless: true,
		hostName: "Studio",
	});
	const controlServer = await startControlServer(desktop, Number(new URL(previewUrl).port));
	process.stdout.write(`${controlServer.url}\n`);
	await once(process, "SIGINT");
	await controlServer.close();
	await desktop.close();
}

void serveDesktop(process.argv[2], process.argv[3]);
