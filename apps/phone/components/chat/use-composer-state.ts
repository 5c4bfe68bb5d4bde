import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useUnsentText } from "./use-unsent-text";

export interface MessageEdit {
	messageId: string;
	text: string;
}

/** Resolves with false if the message was refused or could not be stored. */
export type SubmitMessage = (text: string, editedMessageId: string | undefined) => Promise<boolean>;

interface ComposerState {
	text: string;
	isEditing: boolean;
	/** An edit is not stored, so leaving the screen would discard its changes. */
	hasChangedEdit: boolean;
	setText(text: string): void;
	/** Keeps the typed text if that message is being edited already. */
	startEditing(message: MessageEdit): void;
	endEditing(): void;
	submitText(): Promise<void>;
}

/** An edit is held apart from the unsent text, which returns when the edit ends. */
export function useComposerState(conversationId: string, submitMessage: SubmitMessage): ComposerState {
	const [unsentText, setUnsentText] = useUnsentText(conversationId);
	const [editedMessage, setEditedMessage] = useState<MessageEdit>();
	const [editText, setEditText] = useState("");
	const isEditing = editedMessage !== undefined;
	const text = isEditing ? editText : unsentText;
	const endEditing = (): void => setEditedMessage(undefined);

	// Keeps whatever was typed while the message was being stored.
	const removeSentText = useLatestCallback((sentText: string) => {
		if (unsentText.startsWith(sentText)) setUnsentText(unsentText.slice(sentText.length));
	});

	function startEditing(message: MessageEdit): void {
		if (message.messageId === editedMessage?.messageId) return;
		setEditedMessage(message);
		setEditText(message.text);
	}

	async function submitText(): Promise<void> {
		if (!(await submitMessage(text, editedMessage?.messageId))) return;
		if (isEditing) endEditing();
		else removeSentText(text);
	}

	return {
		text,
		isEditing,
		hasChangedEdit: isEditing && editText !== editedMessage.text,
		setText: isEditing ? setEditText : setUnsentText,
		startEditing,
		endEditing,
		submitText,
	};
}
