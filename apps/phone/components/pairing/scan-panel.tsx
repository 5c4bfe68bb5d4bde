import type { PairingFailure } from "@amble/core/connection/pair-with-host";
import { parsePairingPayload } from "@amble/core/connection/pairing-payload";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactElement, useRef, useState } from "react";
import { useServices } from "../../hooks/use-services";
import { Button } from "../ui/button";
import { HeroIcon } from "../ui/hero-icon";
import { Notice } from "../ui/notice";
import { StatusMessage } from "../ui/status-message";
import { PairingInstructions } from "./pairing-instructions";
import { PAIRING_FAILURE_MESSAGES } from "./pairing-messages";
import { useCameraPermission } from "./use-camera-permission";
import { usePairHost } from "./use-pair-host";
import { Viewfinder } from "./viewfinder";

type ScanState =
	{ status: "scanning" | "pairing" | "unknownCode" } | { status: "failed"; reason: PairingFailure };

export function ScanPanel(): ReactElement {
	const { QrScanner, openSystemSettings } = useServices();
	const permission = useCameraPermission();
	const pairHost = usePairHost();
	const [state, setState] = useState<ScanState>({ status: "scanning" });
	// The camera reports a code many times a second, and five failed attempts lock pairing.
	const lastScannedTextRef = useRef("");

	async function handleScan(text: string): Promise<void> {
		if (state.status === "pairing" || text === lastScannedTextRef.current) return;
		lastScannedTextRef.current = text;
		const payload = parsePairingPayload(text);
		setState({ status: payload ? "pairing" : "unknownCode" });
		const reason = payload && (await pairHost(payload));
		if (reason) setState({ status: "failed", reason });
	}

	function restartScan(): void {
		lastScannedTextRef.current = "";
		setState({ status: "scanning" });
	}

	if (permission === "denied") {
		return (
			<StatusMessage
				illustration={<HeroIcon icon={CameraOff} tone="neutral" />}
				title="Amble can’t use the camera"
				detail="Allow the camera to scan your desktop’s code, or enter the code manually. No picture is kept."
			>
				<Button label="Open Settings" onPress={() => openSystemSettings()} />
			</StatusMessage>
		);
	}

	return (
		<>
			{state.status === "failed" && (
				<Notice tone="error" title="Couldn’t pair" detail={PAIRING_FAILURE_MESSAGES[state.reason]}>
					<Button label="Scan again" size="small" onPress={restartScan} />
				</Notice>
			)}
			{state.status === "unknownCode" && (
				<Notice
					tone="warning"
					title="That isn’t an Amble code"
					detail="Scan the one under Host on your desktop."
				/>
			)}
			{(state.status === "scanning" || state.status === "pairing") && (
				<PairingInstructions nextStep="Then point this phone at the code." />
			)}
			<Viewfinder isPairing={state.status === "pairing"}>
				{permission === "granted" && <QrScanner onScan={handleScan} />}
			</Viewfinder>
		</>
	);
}
