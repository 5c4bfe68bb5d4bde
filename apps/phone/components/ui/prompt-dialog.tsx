import { type ReactElement, useState } from "react";
import { Dialog } from "./dialog";
import { TextField } from "./text-field";
import type { TextInputProps } from "./text-input";
import { getStorageErrorMessage } from "./toast";

interface PromptDialogProps {
	isOpen: boolean;
	title: string;
	message?: string;
	label: string;
	initialValue?: string;
	confirmLabel: string;
	/** Returns the error to show, or undefined for a valid value. It applies from the first submission on. */
	validate: (value: string) => string | undefined;
	inputProps?: TextInputProps;
	/** The dialog closes once this resolves. A rejection is shown as a failed write, and the text is kept. */
	onSave: (value: string) => Promise<void>;
	onClose: () => void;
}

/** The dialog with one text field, which returns to `initialValue` each time that it opens. */
export function PromptDialog({
	isOpen,
	label,
	initialValue = "",
	validate,
	inputProps,
	onSave,
	onClose,
	...dialogProps
}: PromptDialogProps): ReactElement {
	const [value, setValue] = useState(initialValue);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const [saveError, setSaveError] = useState<string>();
	const [wasOpen, setWasOpen] = useState(isOpen);

	if (isOpen !== wasOpen) {
		setWasOpen(isOpen);
		setHasSubmitted(false);
		if (isOpen) setValue(initialValue);
	}

	function submitValue(): void {
		setHasSubmitted(true);
		setSaveError(undefined);
		if (validate(value) === undefined)
			onSave(value).then(onClose, () => setSaveError(getStorageErrorMessage()));
	}

	return (
		<Dialog
			isOpen={isOpen}
			isBackdropDisabled={value !== initialValue}
			onConfirm={submitValue}
			onCancel={onClose}
			{...dialogProps}
		>
			<TextField
				label={label}
				value={value}
				error={hasSubmitted ? (validate(value) ?? saveError) : undefined}
				autoFocus
				selectTextOnFocus
				enterKeyHint="done"
				submitBehavior="submit"
				onChangeText={setValue}
				onSubmitEditing={submitValue}
				{...inputProps}
			/>
		</Dialog>
	);
}
