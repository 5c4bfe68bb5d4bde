import type { WritableObservable } from "@amble/core/utilities/observable";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import { publishIfChanged } from "../publish-if-changed";
import { listServerAddresses, type NetworkInterfaces } from "./network-addresses";
import type { ServerFailure, ServerSettings, ServerState } from "./server-state";
import type { SocketListener, SocketListenerOptions } from "./socket-listener";

const CHECK_INTERVAL_MS = 3_000;

const FAILURES_BY_ERROR_CODE: Record<string, ServerFailure> = {
	EADDRINUSE: "portInUse",
	EACCES: "portForbidden",
	EADDRNOTAVAIL: "addressUnavailable",
};

interface SupervisorDependencies extends Omit<SocketListenerOptions, "listenAddress" | "port"> {
	state: WritableObservable<ServerState>;
	getSettings(): ServerSettings;
	getNetworkInterfaces(): NetworkInterfaces;
}

interface ListenerSupervisor {
	applySettings(): Promise<void>;
	close(): Promise<void>;
}

/** Keeps the listener and `state` consistent with the settings and with this computer's addresses. */
export function createListenerSupervisor(dependencies: SupervisorDependencies): ListenerSupervisor {
	const { state, getSettings, getNetworkInterfaces, ...listenerOptions } = dependencies;
	const enqueueTask = createTaskQueue();
	let running: { listener: SocketListener; settings: ServerSettings } | undefined;
	let checkTimer: ReturnType<typeof setTimeout> | undefined;
	let isClosed = false;

	async function stopListener(): Promise<void> {
		await running?.listener.close();
		running = undefined;
	}

	async function startListener({ listenAddress, port }: ServerSettings): Promise<SocketListener> {
		if (state.getValue().status !== "failed") state.setValue({ status: "starting" });
		// Socket.IO is slow to load, and the server is often off.
		const { startSocketListener } = await import("./socket-listener");
		return startSocketListener({ ...listenerOptions, listenAddress, port });
	}

	async function ensureListener(settings: ServerSettings): Promise<ServerState> {
		const addresses = listServerAddresses(getNetworkInterfaces(), settings.listenAddress);
		const hasSameEndpoint =
			running?.settings.listenAddress === settings.listenAddress && running.settings.port === settings.port;
		if (!hasSameEndpoint || addresses.length === 0) await stopListener();
		if (addresses.length === 0) return { status: "failed", reason: "addressUnavailable" };
		running ??= { listener: await startListener(settings), settings };
		return { status: "listening", addresses, port: running.listener.port };
	}

	async function reconcileListener(): Promise<void> {
		clearTimeout(checkTimer);
		const settings = getSettings();
		if (isClosed || !settings.isServerEnabled) {
			await stopListener();
			return publishIfChanged(state, { status: "off" });
		}
		const newState = await ensureListener(settings).catch(
			({ code = "" }: NodeJS.ErrnoException): ServerState => ({
				status: "failed",
				reason: FAILURES_BY_ERROR_CODE[code] ?? "unknown",
			}),
		);
		checkTimer = setTimeout(applySettings, CHECK_INTERVAL_MS);
		publishIfChanged(state, newState);
	}

	function applySettings(): Promise<void> {
		return enqueueTask(reconcileListener);
	}

	return {
		applySettings,
		close() {
			isClosed = true;
			return applySettings();
		},
	};
}
