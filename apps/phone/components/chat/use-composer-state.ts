import { useLayoutEffect, useRef, useState } from "react";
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
	setText(text: string): void;
	setEdit(edit: MessageEdit | undefined): void;
	submitText(): Promise<void>;
}

/** An edit is held apart from the unsent text, which returns when the edit ends. */
export function useComposerState(conversationId: string, submitMessage: SubmitMessage): ComposerState {
	const [unsentText, setUnsentText] = useUnsentText(conversationId);
	const [edit, setEdit] = useState<MessageEdit>();
	const isSubmittingRef = useRef(false);
	const latestUnsentTextRef = useRef(unsentText);
	const text = edit?.text ?? unsentText;

	useLayoutEffect(() => {
		latestUnsentTextRef.current = unsentText;
	}, [unsentText]);

	/** Keeps whatever was typed while the message was being stored. */
	function removeSubmittedText(): void {
		const latestText = latestUnsentTextRef.current;
		if (latestText.startsWith(text)) setUnsentText(latestText.slice(text.length));
	}

	async function submitText(): Promise<void> {
		if (isSubmittingRef.current) return;
		isSubmittingRef.current = true;
		const isSent = await submitMessage(text, edit?.messageId);
		isSubmittingRef.current = false;
		if (!isSent) return;
		if (edit) setEdit(undefined);
		else removeSubmittedText();
	}

	return {
		text,
		isEditing: edit !== undefined,
		setText: (nextText) => (edit ? setEdit({ ...edit, text: nextText }) : setUnsentText(nextText)),
		setEdit,
		submitText,
	};
}
