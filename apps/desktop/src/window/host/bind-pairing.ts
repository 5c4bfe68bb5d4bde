import { createObservable } from "@amble/core/utilities/observable";
import type { PairingState } from "../../host/pairing-service";
import type { NoticeText } from "../structs";
import type { BindingContext } from "../window-context";
import { describePairing, formatAddresses, formatCountdown } from "./descriptions";
import { createQrPath } from "./qr-path";

const COUNTDOWN_INTERVAL_MS = 1_000;

interface PairingGlobal {
	status: PairingState["status"];
	message: NoticeText;
	code: string;
	countdown: string;
	addresses: string;
	fingerprint: string;
	qr_path: string;
	qr_module_count: number;
	issue_code(): void;
}

/** Timers pause while the computer sleeps, so `state` can stay active past its expiry. */
function applyExpiry(state: PairingState, nowMs: number): PairingState {
	return state.status === "active" && nowMs >= state.expiresAtMs ? { status: "expired" } : state;
}

/** A code exists only while it is on screen, so nobody can guess at one that the user has forgotten. */
export function bindPairing(context: BindingContext): void {
	const { screen, isWindowVisible } = context;
	const { database, server, pairing } = context.app;
	const pairingGlobal = context.getGlobal<PairingGlobal>("Pairing");
	const canShowCode = createObservable(false);
	let countdownTimer: ReturnType<typeof setInterval> | undefined;

	function showStatus(): void {
		const nowMs = database.getNowMs();
		const state = applyExpiry(pairing.state.getValue(), nowMs);
		pairingGlobal.status = state.status;
		pairingGlobal.message = describePairing(state, nowMs);
		if (state.status === "active")
			pairingGlobal.countdown = `Expires in ${formatCountdown(state.expiresAtMs - nowMs)}`;
	}

	function showPairing(state: PairingState): void {
		showStatus();
		clearInterval(countdownTimer);
		if (state.status === "active" || state.status === "locked") {
			countdownTimer = setInterval(showStatus, COUNTDOWN_INTERVAL_MS);
		}
		if (state.status !== "active") return;
		const { commands, moduleCount } = createQrPath(state.qrPayload);
		pairingGlobal.code = `${state.code.slice(0, 3)} ${state.code.slice(3)}`;
		pairingGlobal.qr_path = commands;
		pairingGlobal.qr_module_count = moduleCount;
	}

	function updateVisibility(): void {
		const isListening = server.state.getValue().status === "listening";
		canShowCode.setValue(isListening && screen.getValue() === "host" && isWindowVisible.getValue());
	}

	pairingGlobal.fingerprint = server.fingerprint;
	canShowCode.subscribe((isShown) => (isShown ? pairing.issueCode() : pairing.cancelCode()));
	context.observeValue(pairing.state, showPairing);
	context.observeValue(screen, updateVisibility);
	context.observeValue(isWindowVisible, updateVisibility);
	context.observeValue(server.state, (state) => {
		if (state.status === "listening") pairingGlobal.addresses = formatAddresses(state.addresses, state.port);
		updateVisibility();
	});
	context.addCleanup(() => clearInterval(countdownTimer));
	context.bindCallbacks(pairingGlobal, { issue_code: pairing.issueCode });
}
