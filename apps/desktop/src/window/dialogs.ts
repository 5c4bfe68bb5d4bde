import { bindCallbacks } from "./bind-callbacks";
import { type AppWindow, getGlobal } from "./load-ui";

interface DialogText {
	title: string;
	/** The message of a confirmation, or the field label of a prompt. */
	detail: string;
	/** The label of the confirming button. */
	action: string;
}

interface DialogState {
	is_open: boolean;
	content: DialogText & { kind: "confirmation" | "destructive" | "prompt" | "viewer" };
	error: string;
	text: string;
	validate_text(): void;
	close(isConfirmed: boolean): void;
}

/** Returns an error to show, or undefined for a valid `text`. */
type ValidateText = (text: string) => string | undefined;

export interface Dialogs {
	confirmAction(text: DialogText, kind: "confirmation" | "destructive"): Promise<boolean>;
	/** Resolves with undefined if the user cancels. */
	promptForText(
		text: DialogText,
		initialText: string,
		validateText: ValidateText,
	): Promise<string | undefined>;
	showSelectableText(text: string): Promise<unknown>;
}

export function bindDialogs(appWindow: AppWindow, reportError: (error: unknown) => void): Dialogs {
	const dialogState = getGlobal<DialogState>(appWindow, "DialogState");

	function openDialog(
		content: DialogState["content"],
		text = "",
		validateText?: ValidateText,
	): Promise<boolean> {
		if (dialogState.is_open) return Promise.resolve(false);
		Object.assign(dialogState, { content, text, error: "", is_open: true });
		return new Promise((resolve) => {
			const handlers = {
				validate_text(): void {
					dialogState.error = validateText?.(dialogState.text) ?? "";
				},
				close(isConfirmed: boolean): void {
					dialogState.is_open = false;
					resolve(isConfirmed);
				},
			};
			bindCallbacks(dialogState, handlers, reportError);
		});
	}

	return {
		confirmAction: (text, kind) => openDialog({ ...text, kind }),
		async promptForText(text, initialText, validateText) {
			const isConfirmed = await openDialog({ ...text, kind: "prompt" }, initialText, validateText);
			return isConfirmed ? dialogState.text : undefined;
		},
		showSelectableText: (text) =>
			openDialog({ kind: "viewer", title: "Select text", detail: "", action: "Done" }, text),
	};
}
