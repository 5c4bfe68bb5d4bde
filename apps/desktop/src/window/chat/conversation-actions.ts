import { mapStorageError } from "@amble/core/chat/chat-error";
import { deleteConversation, renameConversation, validateTitle } from "@amble/core/conversations/actions";
import { createMarkdownFile } from "@amble/core/conversations/markdown-file";
import { findRow } from "@amble/core/store/schema";
import { saveFile } from "../../services/files";
import type { BindingContext } from "../window-context";

type RunAction = (context: BindingContext, conversationId: string, title: string) => Promise<void>;

const promptForTitle: RunAction = async ({ app, dialogs }, conversationId, title) => {
	const input = await dialogs.promptForText(
		{ title: "Rename conversation", detail: "Title", action: "Save" },
		title,
		validateTitle,
	);
	if (input !== undefined) await mapStorageError(renameConversation(app.database, conversationId, input));
};

const saveAsMarkdown: RunAction = async ({ app, showToast }, conversationId) => {
	const result = await saveFile(await createMarkdownFile(app.database, conversationId));
	if (result === "saved") showToast({ tone: "success", title: "Saved as Markdown", detail: "" });
};

const confirmDeletion: RunAction = async ({ app, dialogs }, conversationId, title) => {
	const detail = `“${title}” and its messages are removed from this computer and your paired phones. This can’t be undone.`;
	if (
		!(await dialogs.confirmAction(
			{ title: "Delete this conversation?", detail, action: "Delete" },
			"destructive",
		))
	)
		return;
	app.chat.stopReplies(conversationId);
	await mapStorageError(deleteConversation(app.database, conversationId));
};

/** By the option values of ui/screens/sidebar/conversation-menu.slint. */
const ACTIONS = { rename: promptForTitle, saveAsMarkdown, delete: confirmDeletion };

export type ConversationAction = keyof typeof ACTIONS;

export async function runConversationAction(
	context: BindingContext,
	action: ConversationAction,
	conversationId: string,
): Promise<void> {
	const summary = findRow(context.app.database.store, "conversations", conversationId);
	if (summary) await ACTIONS[action](context, conversationId, summary.title);
}
