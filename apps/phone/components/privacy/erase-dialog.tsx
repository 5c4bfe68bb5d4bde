import { ERASE_CONFIRMATION } from "@amble/core/store/recovery-descriptions";
import type { ReactElement } from "react";
import { Dialog } from "../ui/dialog";
import { showToast } from "../ui/toast";

interface EraseDialogProps {
	isOpen: boolean;
	onErase: () => Promise<void>;
	onClose: () => void;
}

export function EraseDialog({ isOpen, onErase, onClose }: EraseDialogProps): ReactElement {
	function confirmErase(): void {
		onClose();
		onErase().catch(() =>
			showToast("Some data couldn’t be deleted. Restart your phone and try again.", "error"),
		);
	}

	return (
		<Dialog
			isOpen={isOpen}
			title={ERASE_CONFIRMATION.title}
			message={ERASE_CONFIRMATION.detail}
			confirmLabel="Delete all"
			isDestructive
			onConfirm={confirmErase}
			onCancel={onClose}
		/>
	);
}
