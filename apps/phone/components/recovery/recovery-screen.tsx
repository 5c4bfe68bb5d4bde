import type { RecoveryReason } from "@amble/core/store/database";
import { RECOVERY_DESCRIPTIONS } from "@amble/core/store/recovery-descriptions";
import type { LucideIcon } from "lucide-react-native";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import KeyRound from "lucide-react-native/icons/key-round";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { EraseDialog } from "../privacy/erase-dialog";
import { Button } from "../ui/button";
import { HeroIcon } from "../ui/hero-icon";
import { StatusScreen } from "../ui/status-screen";
import { Text } from "../ui/text";

const REASON_ICONS: Record<RecoveryReason, LucideIcon> = {
	missingKey: KeyRound,
	newerFormat: CircleArrowUp,
	unreadable: TriangleAlert,
};

interface RecoveryScreenProps {
	reason: RecoveryReason;
	/** The screen unmounts if the database opens. */
	onRetry: () => Promise<void>;
	onErase: () => Promise<void>;
}

export function RecoveryScreen({ reason, onRetry, onErase }: RecoveryScreenProps): ReactElement {
	const [retryStatus, setRetryStatus] = useState<"idle" | "running" | "failed">("idle");
	const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);

	async function retryOpening(): Promise<void> {
		setRetryStatus("running");
		await onRetry();
		setRetryStatus("failed");
	}

	return (
		<>
			<StatusScreen
				illustration={<HeroIcon icon={REASON_ICONS[reason]} tone="warning" />}
				{...RECOVERY_DESCRIPTIONS[reason]}
				actions={
					<>
						<Button
							label="Try again"
							size="large"
							isBusy={retryStatus === "running"}
							onPress={retryOpening}
						/>
						<Button label="Delete all data" variant="ghost" onPress={() => setIsEraseDialogOpen(true)} />
					</>
				}
			>
				{retryStatus === "failed" && (
					<Text role="alert" variant="secondary" color="error" isCentered>
						Your data still didn’t open.
					</Text>
				)}
			</StatusScreen>
			<EraseDialog isOpen={isEraseDialogOpen} onErase={onErase} onClose={() => setIsEraseDialogOpen(false)} />
		</>
	);
}
