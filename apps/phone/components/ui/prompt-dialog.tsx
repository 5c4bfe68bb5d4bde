import { type ReactElement, useState } from "react";
import { Dialog } from "./dialog";
import { TextField } from "./text-field";
import type { TextInputProps } from "./text-input";

interface PromptDialogProps {
	isOpen: boolean;
	title: string;
	message?: string;
	label: string;
	initialValue?: string;
	confirmLabel: string;
	/** Returns the error to show, or undefined for a valid value. It applies from the first submission on. */
	validate?: (value: string) => string | undefined;
	/** The reason why the submitted value could not be saved. */
	submitError?: string;
	inputProps?: TextInputProps;
	onSubmit: (value: string) => void;
	onCancel: () => void;
}

/** The dialog with one text field, which returns to `initialValue` each time that it opens. */
export function PromptDialog({
	isOpen,
	label,
	initialValue = "",
	validate,
	submitError,
	inputProps,
	onSubmit,
	...dialogProps
}: PromptDialogProps): ReactElement {
	const [value, setValue] = useState(initialValue);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const [wasOpen, setWasOpen] = useState(isOpen);

	if (isOpen !== wasOpen) {
		setWasOpen(isOpen);
		setHasSubmitted(false);
		if (isOpen) setValue(initialValue);
	}

	function submitValue(): void {
		setHasSubmitted(true);
		if (validate?.(value) === undefined) onSubmit(value);
	}

	return (
		<Dialog
			isOpen={isOpen}
			isBackdropDisabled={value !== initialValue}
			onConfirm={submitValue}
			{...dialogProps}
		>
			<TextField
				label={label}
				value={value}
				error={hasSubmitted ? (validate?.(value) ?? submitError) : undefined}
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
