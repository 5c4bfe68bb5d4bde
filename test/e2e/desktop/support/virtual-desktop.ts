import type { ChildProcess } from "node:child_process";
import { copyFile, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { type Environment, readFirstLine, startProcess, stopProcess } from "./processes";

const ACCESSIBILITY_SERVICE_PATH = "/usr/share/dbus-1/services/org.a11y.Bus.service";

export type VirtualDesktop = Awaited<ReturnType<typeof startVirtualDesktop>>;

/** The bus can start only the accessibility service, so the machine's keyring and portals play no part. */
async function writeBusConfiguration(directory: string) {
	const configurationPath = path.join(directory, "session.conf");
	await copyFile(ACCESSIBILITY_SERVICE_PATH, path.join(directory, path.basename(ACCESSIBILITY_SERVICE_PATH)));
	await writeFile(
		configurationPath,
		`<busconfig>
			<type>session</type>
			<listen>unix:path=${directory}/bus</listen>
			<servicedir>${directory}</servicedir>
			<policy context="default"><allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/></policy>
		</busconfig>`,
	);
	return configurationPath;
}

/** Starts a private X server, session bus and window manager, with a temporary home directory. */
export async function startVirtualDesktop(xvfbFlags: string[] = []) {
	const homeDirectory = await mkdtemp(path.join(tmpdir(), "amble-desktop-"));
	const children: ChildProcess[] = [];
	const environment: Environment = {
		PATH: process.env.PATH,
		LANG: "C.UTF-8",
		HOME: homeDirectory,
		XDG_RUNTIME_DIR: homeDirectory,
		GSETTINGS_BACKEND: "memory",
	};

	function startService(program: string, parameters: string[]) {
		const child = startProcess(program, parameters, environment);
		children.unshift(child);
		return readFirstLine(child);
	}

	async function stopServices() {
		for (const child of children) await stopProcess(child);
		await rm(homeDirectory, { recursive: true, force: true, maxRetries: 3 });
	}

	try {
		const displayNumber = await startService("Xvfb", [
			..."-displayfd 1 -screen 0 1600x1000x24 -nolisten tcp -noreset".split(" "),
			...xvfbFlags,
		]);
		environment.DISPLAY = `:${displayNumber}`;
		environment.DBUS_SESSION_BUS_ADDRESS = await startService("dbus-daemon", [
			`--config-file=${await writeBusConfiguration(homeDirectory)}`,
			"--print-address",
		]);
		await startService("openbox", ["--sm-disable", "--startup", "echo ready"]);
		return { environment, close: stopServices };
	} catch (error) {
		await stopServices();
		throw error;
	}
}
