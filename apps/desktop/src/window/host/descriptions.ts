import { RUNNER_NAMES } from "@amble/core/providers/provider-ids";
import { DEFAULT_HOST_PORT, type TableRow } from "@amble/core/store/schema";
import { formatCount } from "@amble/core/utilities/count-format";
import { formatTimeAgo } from "@amble/core/utilities/time-format";
import type { LabelledAddress } from "../../host/network-addresses";
import type { PairingState } from "../../host/pairing-service";
import type { ServerState } from "../../host/server-state";
import type { RunnerState } from "../../runners/runner-state";
import type { NoticeText, Status } from "../structs";

export const SERVER_STATUSES: Record<ServerState["status"], Status> = {
	off: { text: "Off", tone: "neutral" },
	starting: { text: "Starting…", tone: "neutral" },
	listening: { text: "On · encrypted", tone: "success" },
	failed: { text: "Can’t start", tone: "error" },
};

export const RUNNER_STATUSES: Record<RunnerState["status"], Status> = {
	checking: { text: "Checking…", tone: "neutral" },
	ready: { text: "Running", tone: "success" },
	unavailable: { text: "Not running", tone: "warning" },
	unauthorized: { text: "Token refused", tone: "warning" },
	noModel: { text: "No chat model", tone: "warning" },
};

export function getServerSummary({ status }: ServerState, connectedDeviceCount: number): Status {
	if (status !== "listening") return SERVER_STATUSES[status];
	return {
		text: connectedDeviceCount === 0 ? "On" : formatCount(connectedDeviceCount, "phone"),
		tone: "success",
	};
}

export function getRunnerChipText({ runner, status, defaultModel }: RunnerState): string {
	return `${RUNNER_NAMES[runner]} · ${status === "ready" ? defaultModel : RUNNER_STATUSES[status].text}`;
}

export function getDeviceStatus(
	device: TableRow<"pairedDevices">,
	isConnected: boolean,
	nowMs: number,
): Status {
	if (isConnected) return { text: "Connected", tone: "success" };
	return { text: `Last seen ${formatTimeAgo(device.lastSeenAt ?? device.pairedAt, nowMs)}`, tone: "neutral" };
}

export function formatCountdown(remainingMs: number): string {
	const secondCount = Math.max(0, Math.ceil(remainingMs / 1_000));
	return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

/** Names the port only if the phone's form would need it changed. A line never breaks inside an entry. */
export function formatAddresses(addresses: readonly LabelledAddress[], port: number): string {
	const entries = addresses.map(({ label, address }) => `${label} ${address}`);
	if (port !== DEFAULT_HOST_PORT) entries.push(`Port ${port}`);
	return entries.map((entry) => entry.replaceAll(" ", "\u00A0")).join(" · ");
}

/** Returns what the pairing card shows in place of a code. */
export function describePairing(state: PairingState, nowMs: number): NoticeText {
	switch (state.status) {
		case "expired":
			return { title: "That code has expired", detail: "A code works once, for 5 minutes." };
		case "locked":
			return {
				title: "Pairing is locked",
				detail: `A wrong code was entered five times. You can try again in ${formatCountdown(state.unlocksAtMs - nowMs)}.`,
			};
		case "paired":
			return { title: "Paired", detail: `${state.deviceName} can now use this computer’s models.` };
		default:
			return { title: "The server isn’t running", detail: "Once it is, a code for your phone appears here." };
	}
}
