import { EXPORT_CONFIRMATION } from "@amble/core/conversations/transfer-descriptions";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useEraseAllData } from "../../hooks/use-erase-all-data";
import { Dialog } from "../ui/dialog";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { AppLockRow } from "./app-lock-row";
import { EraseDialog } from "./erase-dialog";
import type { DataTransfer } from "./use-data-transfer";

export function DataSection({
	transfer,
	runTransfer,
}: Pick<DataTransfer, "transfer" | "runTransfer">): ReactElement {
	const eraseAllData = useEraseAllData();
	const [exportDialogState, setExportDialogState] = useState<"closed" | "open" | "confirmed">("closed");
	const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
	const isRunning = transfer?.status === "running";

	// iOS cannot present the share sheet until the dialog has closed.
	function exportIfConfirmed(): void {
		if (exportDialogState === "confirmed") void runTransfer("export");
	}

	return (
		<>
			<ListSection title="Your data">
				<AppLockRow />
				<ListRow
					icon={Share}
					title="Export all data"
					accessory="chevron"
					disabled={isRunning}
					onPress={() => setExportDialogState("open")}
				/>
				<ListRow
					icon={Download}
					title="Import"
					accessory="chevron"
					disabled={isRunning}
					onPress={() => runTransfer("import")}
				/>
				<ListRow
					icon={Trash}
					title="Delete all data"
					isDestructive
					disabled={isRunning}
					onPress={() => setIsEraseDialogOpen(true)}
				/>
			</ListSection>
			<Dialog
				isOpen={exportDialogState === "open"}
				title={EXPORT_CONFIRMATION.title}
				message={EXPORT_CONFIRMATION.detail}
				confirmLabel="Export"
				onConfirm={() => setExportDialogState("confirmed")}
				onCancel={() => setExportDialogState("closed")}
				onClosed={exportIfConfirmed}
			/>
			<EraseDialog
				isOpen={isEraseDialogOpen}
				onErase={eraseAllData}
				onClose={() => setIsEraseDialogOpen(false)}
			/>
		</>
	);
}
