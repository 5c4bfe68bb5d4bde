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

export interface Composer {
	getText(): string;
	/** Also moves the focus to the end of the text. */
	setText(text: string): void;
	requestFocus(): void;
	/** Sets the unsent text aside until the edit is sent or cancelled. */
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
	let edit: { questionId: string; unsentText: string } | undefined;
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
		composer.is_editing = edit !== undefined;
		composer.is_too_long = isTooLong;
		composer.length_hint = hint;
		composer.error = NO_NOTICE;
	}

	function changeText(text: string): void {
		showText(text);
		if (!edit) scheduleSave(conversationId.getValue(), text);
	}

	function setText(text: string): void {
		changeText(text);
		requestFocus();
	}

	function endEdit(): void {
		const unsentText = edit?.unsentText ?? "";
		edit = undefined;
		setText(unsentText);
	}

	async function loadUnsentText(openedConversationId: string): Promise<void> {
		scheduleSave.flush();
		edit = undefined;
		showText("");
		const unsentText = await readUnsentText(database, openedConversationId).catch(() => "");
		if (unsentText !== "" && conversationId.getValue() === openedConversationId)
			setText(unsentText + composer.text);
	}

	/** Keeps whatever was typed while the message was being stored. */
	function removeSentText(sentText: string): void {
		if (edit) endEdit();
		else
			changeText(composer.text.startsWith(sentText) ? composer.text.slice(sentText.length) : composer.text);
		scheduleSave.flush();
		sentMessages.emit();
	}

	async function sendMessage(): Promise<void> {
		if (isSending || composer.is_streaming || !composer.can_send) return;
		const targetConversationId = conversationId.getValue();
		const { text } = composer;
		const remainingText = edit?.unsentText ?? "";
		isSending = true;
		try {
			await (edit
				? chat.editMessage(targetConversationId, edit.questionId, text)
				: chat.sendMessage(targetConversationId, text));
			if (conversationId.getValue() === targetConversationId) removeSentText(text);
			else storeUnsentText(targetConversationId, remainingText);
		} catch (error) {
			const runnerName = RUNNER_NAMES[database.store.getValue("runner")];
			composer.error = describeDesktopError(getChatErrorCode(error), runnerName, "desktopHost");
		} finally {
			isSending = false;
		}
	}

	context.observeValue(conversationId, loadUnsentText);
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
			edit = { questionId, unsentText: edit?.unsentText ?? composer.text };
			setText(text);
		},
	};
}
