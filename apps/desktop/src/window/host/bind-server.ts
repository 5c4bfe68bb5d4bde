import { mapStorageError } from "@amble/core/chat/chat-error";
import { parsePort } from "@amble/core/connection/host-address";
import { getServerGuidance } from "../../guidance";
import type { LabelledAddress } from "../../host/network-addresses";
import type { ServerSettings } from "../../host/server-state";
import { NO_NOTICE, type NoticeText, type Option, type Status } from "../structs";
import type { BindingContext } from "../window-context";
import { getServerSummary, SERVER_STATUSES } from "./descriptions";

interface ServerGlobal {
	is_enabled: boolean;
	status: Status;
	summary: Status;
	guidance: NoticeText;
	addresses: Option[];
	address: Option;
	port: string;
	port_error: string;
	set_enabled(isEnabled: boolean): void;
	select_address(address: string): void;
	save_port(): void;
}

function createAddressOption({ address, label }: LabelledAddress): Option {
	return { value: address, label: address === "0.0.0.0" ? label : `${label} · ${address}` };
}

/** Port 0 lets the system choose, which the empty field's placeholder says. */
function formatPort({ port }: ServerSettings): string {
	return port === 0 ? "" : String(port);
}

export function bindServer(context: BindingContext): void {
	const { server } = context.app;
	const serverGlobal = context.getGlobal<ServerGlobal>("Server");

	function showServer(): void {
		const state = server.state.getValue();
		const settings = server.settings.getValue();
		const options = server.listListenAddresses().map(createAddressOption);
		serverGlobal.is_enabled = settings.isServerEnabled;
		serverGlobal.status = SERVER_STATUSES[state.status];
		serverGlobal.summary = getServerSummary(state, server.connectedDeviceIds.getValue().length);
		serverGlobal.guidance = state.status === "failed" ? getServerGuidance(state.reason, settings) : NO_NOTICE;
		serverGlobal.addresses = options;
		serverGlobal.address =
			options.find(({ value }) => value === settings.listenAddress) ?? serverGlobal.address;
	}

	function showPort(): void {
		serverGlobal.port = formatPort(server.settings.getValue());
		serverGlobal.port_error = "";
	}

	function updateSettings(changes: Partial<ServerSettings>): Promise<void> {
		return mapStorageError(server.updateSettings(changes));
	}

	async function saveEditedPort(): Promise<void> {
		if (serverGlobal.port === formatPort(server.settings.getValue())) return showPort();
		const port = parsePort(serverGlobal.port);
		if (port === undefined) serverGlobal.port_error = "Enter a port from 1 to 65535.";
		else await updateSettings({ port }).then(showPort);
	}

	// The list of addresses is read again whenever the screen opens.
	for (const source of [server.settings, server.connectedDeviceIds, context.screen]) {
		context.addCleanup(source.subscribe(showServer));
	}
	context.observeValue(server.state, showServer);
	context.observeValue(server.settings, showPort);
	context.addCleanup(context.screen.subscribe(() => saveEditedPort().catch(context.reportError)));
	context.bindCallbacks(serverGlobal, {
		set_enabled: (isServerEnabled) => updateSettings({ isServerEnabled }),
		select_address: (listenAddress) => updateSettings({ listenAddress }),
		save_port: saveEditedPort,
	});
}
