import { getChatErrorCode } from "@amble/core/chat/chat-error";
import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import { checkMessageLength } from "@amble/core/chat/message-text";
import { applySuggestion } from "@amble/core/chat/suggestions";
import { readUnsentText, saveUnsentText } from "@amble/core/conversations/unsent-text";
import { RUNNER_NAMES } from "@amble/core/providers/provider-ids";
import { createEmitter, type Emitter } from "@amble/core/utilities/emitter";
import type { Observable } from "@amble/core/utilities/observable";
import { debounce } from "es-toolkit/function";
import { NO_NOTICE } from "../structs";
import type { BindingContext } from "../window-context";
import { describeDesktopError } from "./message-description";

const SAVE_DELAY_MS = 400;

interface ComposerGlobal {
	text: string;
	can_send: boolean;
	is_editing: boolean;
	is_streaming: boolean;
	is_too_long: boolean;
	length_hint: string;
	error: ErrorDescription;
	focus_request_count: number;
	text_edited(): void;
	apply_suggestion(prompt: string): void;
	send_message(): void;
	stop_reply(): void;
	cancel_edit(): void;
}

interface MessageEdit {
	questionId: string;
	text: string;
	/** Returns to the composer when the edit is sent or cancelled. */
	unsentText: string;
}

export interface Composer {
	getText(): string;
	/** Also moves the focus to the end of the text. */
	setText(text: string): void;
	requestFocus(): void;
	startEdit(questionId: string, text: string): void;
	sentMessages: Pick<Emitter<void>, "subscribe">;
}

export function bindComposer(
	context: BindingContext,
	conversationId: Observable<string>,
	isStreaming: Observable<boolean>,
): Composer {
	const { database, chat } = context.app;
	const composer = context.getGlobal<ComposerGlobal>("ComposerState");
	const sentMessages = createEmitter();
	const editsByConversationId = new Map<string, MessageEdit>();
	const getEdit = (): MessageEdit | undefined => editsByConversationId.get(conversationId.getValue());
	let isSending = false;

	// A failed write is reported when the user sends the message.
	function storeUnsentText(targetConversationId: string, text: string): void {
		saveUnsentText(database, targetConversationId, text).catch(() => undefined);
	}
	const scheduleSave = debounce(storeUnsentText, SAVE_DELAY_MS);

	function requestFocus(): void {
		composer.focus_request_count += 1;
	}

	function showText(text: string): void {
		const { isTooLong, hint } = checkMessageLength(text);
		composer.text = text;
		composer.can_send = text.trim() !== "" && !isTooLong;
		composer.is_editing = getEdit() !== undefined;
		composer.is_too_long = isTooLong;
		composer.length_hint = hint;
		composer.error = NO_NOTICE;
	}

	function changeText(text: string): void {
		showText(text);
		const edit = getEdit();
		if (edit) edit.text = text;
		else scheduleSave(conversationId.getValue(), text);
	}

	function setText(text: string): void {
		changeText(text);
		requestFocus();
	}

	function endEdit(): void {
		const unsentText = getEdit()?.unsentText ?? "";
		editsByConversationId.delete(conversationId.getValue());
		setText(unsentText);
	}

	async function restoreText(openedConversationId: string): Promise<void> {
		scheduleSave.flush();
		const edit = getEdit();
		showText(edit?.text ?? "");
		if (edit) return;
		const unsentText = await readUnsentText(database, openedConversationId).catch(() => "");
		if (unsentText !== "" && conversationId.getValue() === openedConversationId)
			setText(unsentText + composer.text);
	}

	/** Keeps whatever was typed while the message was being stored. */
	function removeSentText(sentText: string): void {
		if (getEdit()) endEdit();
		else
			changeText(composer.text.startsWith(sentText) ? composer.text.slice(sentText.length) : composer.text);
		scheduleSave.flush();
		sentMessages.emit();
	}

	async function sendMessage(): Promise<void> {
		if (isSending || composer.is_streaming || !composer.can_send) return;
		const targetConversationId = conversationId.getValue();
		const { text } = composer;
		const edit = getEdit();
		isSending = true;
		try {
			await (edit
				? chat.editMessage(targetConversationId, edit.questionId, text)
				: chat.sendMessage(targetConversationId, text));
			if (conversationId.getValue() === targetConversationId) removeSentText(text);
			else storeUnsentText(targetConversationId, edit?.unsentText ?? "");
			editsByConversationId.delete(targetConversationId);
		} catch (error) {
			const runnerName = RUNNER_NAMES[database.store.getValue("runner")];
			composer.error = describeDesktopError(getChatErrorCode(error), runnerName, "desktopHost");
		} finally {
			isSending = false;
		}
	}

	context.observeValue(conversationId, restoreText);
	context.observeValue(isStreaming, (value) => {
		composer.is_streaming = value;
	});
	context.addCleanup(scheduleSave.flush);
	context.bindCallbacks(composer, {
		text_edited: () => changeText(composer.text),
		apply_suggestion: (prompt) => setText(applySuggestion(composer.text, prompt)),
		send_message: sendMessage,
		stop_reply: () => chat.stopReplies(conversationId.getValue()),
		cancel_edit: endEdit,
	});

	return {
		getText: () => composer.text,
		setText,
		requestFocus,
		sentMessages,
		startEdit(questionId, text) {
			const unsentText = getEdit()?.unsentText ?? composer.text;
			editsByConversationId.set(conversationId.getValue(), { questionId, text, unsentText });
			setText(text);
		},
	};
}
