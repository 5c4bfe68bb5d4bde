import { type ReactElement, useState } from "react";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { SegmentedControl } from "../ui/segmented-control";
import { ManualPairingForm } from "./manual-pairing-form";
import { ScanPanel } from "./scan-panel";
import { useManualPairing } from "./use-manual-pairing";

const METHOD_OPTIONS = [
	{ value: "scan", label: "Scan code" },
	{ value: "manual", label: "Enter manually" },
] as const;

export function PairingScreen(): ReactElement {
	const [method, setMethod] = useState<"scan" | "manual">("scan");
	const manualPairing = useManualPairing();

	const pairButton = (
		<Button
			label="Pair"
			size="large"
			isBusy={manualPairing.status === "connecting"}
			onPress={manualPairing.submitForm}
		/>
	);

	return (
		<Screen title="Pair your desktop" footer={method === "manual" && pairButton}>
			<SegmentedControl label="Pairing method" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
			{method === "scan" ? <ScanPanel /> : <ManualPairingForm pairing={manualPairing} />}
		</Screen>
	);
}
