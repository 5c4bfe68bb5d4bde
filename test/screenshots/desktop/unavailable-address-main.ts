// Shows the window with the state of a server that has lost its VPN address. The real server stays off.
import { createObservable } from "@amble/core/utilities/observable";
import { type DesktopState, startDesktopSession } from "../../../apps/desktop/src/desktop-session";
import { parseFlags } from "../../../apps/desktop/src/flags";
import type { HostServer } from "../../../apps/desktop/src/host/host-server";
import { listListenAddresses } from "../../../apps/desktop/src/host/network-addresses";
import { createVoiceServices } from "../../../apps/desktop/src/services/audio/voice-services";
import { openDesktopServices } from "../../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../../apps/desktop/src/services/secret-location";
import { openWindow } from "../../../apps/desktop/src/window/open-window";

const VPN_ADDRESS = "192.0.2.7";
const FAILED_SERVER: Partial<HostServer> = {
	state: createObservable({ status: "failed", reason: "addressUnavailable" }),
	settings: createObservable({ isServerEnabled: true, listenAddress: VPN_ADDRESS, port: 8765 }),
	listListenAddresses: () => listListenAddresses({}, VPN_ADDRESS),
};

async function showFailedServer() {
	const flags = parseFlags(process.argv.slice(2), process.env);
	const services = await openDesktopServices(flags.dataDirectory, openSecretFile);
	const session = services && (await startDesktopSession(services, flags));
	const state = session?.state.getValue();
	if (!session || state?.status !== "running") throw new Error(`The session has the status ${state?.status}`);
	const app = { ...state.app, server: { ...state.app.server, ...FAILED_SERVER } };
	await openWindow(
		{ ...session, state: createObservable<DesktopState>({ ...state, app }) },
		createVoiceServices(),
	);
}

void showFailedServer();
