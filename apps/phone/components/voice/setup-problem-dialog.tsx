import type { ReactElement } from "react";
import { Dialog } from "../ui/dialog";
import { useSetupAction } from "./use-setup-action";
import { describeVoiceProblem, type SetupProblem } from "./voice-problems";

interface SetupProblemDialogProps {
	isOpen: boolean;
	problem: SetupProblem;
	onClose: () => void;
}

/** Renders nothing for a `problem` that has no next step. */
export function SetupProblemDialog({
	isOpen,
	problem,
	onClose,
}: SetupProblemDialogProps): ReactElement | null {
	const setupAction = useSetupAction(problem, onClose);
	if (!setupAction) return null;
	const { title, detail } = describeVoiceProblem(problem);
	const { label, isDownload, isBusy, runAction } = setupAction;

	function confirmAction(): void {
		// The dialog shows the progress of a download.
		if (!isDownload) onClose();
		runAction();
	}

	return (
		<Dialog
			isOpen={isOpen}
			title={title}
			message={detail}
			confirmLabel={label}
			cancelLabel="Not now"
			isBusy={isBusy}
			onConfirm={confirmAction}
			onCancel={onClose}
		/>
	);
}
