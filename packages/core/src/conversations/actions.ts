import { MAX_TITLE_LENGTH } from "../limits";
import type { Database } from "../store/database";
import { type Conversation, createMessageTombstone } from "../store/entities";
import type { AppStore } from "../store/schema";
import { collapseWhitespace, countCharacters } from "../utilities/text";
import { saveUnsentText } from "./unsent-text";

/** Lists the conversations with the most recent first. */
export function listConversationIds(store: AppStore): string[] {
	return store.getSortedRowIds("conversations", "lastMessageAt", true);
}

/**
 * Returns the id of an empty conversation, which is stored with its first message or title. The id stays the
 * same until then, so that text typed into a new conversation is there the next time.
 */
export function getNewConversationId(database: Database): string {
	const { store, history } = database;
	const unusedId = store.getValue("newConversationId");
	if (unusedId !== "" && !history.hasConversation(unusedId)) return unusedId;
	const newConversationId = database.createId();
	store.setValue("newConversationId", newConversationId);
	// A failed write is reported when the user sends the first message.
	database.saveSettings({ newConversationId }).catch(() => undefined);
	return newConversationId;
}

export function createConversationRow(database: Database, conversationId: string): Conversation {
	const createdAt = database.getTimestamp();
	return {
		id: conversationId,
		title: "",
		createdAt,
		updatedAt: createdAt,
		lastProviderId: "",
		deleted: false,
		version: 1,
	};
}

function reviseConversation(
	database: Database,
	conversation: Conversation,
	changes: Pick<Conversation, "title" | "deleted">,
): Conversation {
	return {
		...conversation,
		...changes,
		updatedAt: database.getTimestamp(),
		version: conversation.version + 1,
	};
}

function isTitleTooLong(input: string): boolean {
	return countCharacters(collapseWhitespace(input)) > MAX_TITLE_LENGTH;
}

/** Returns the error to show under the field, or undefined for a valid title. */
export function validateTitle(input: string): string | undefined {
	return isTitleTooLong(input) ? `Use ${MAX_TITLE_LENGTH} characters or fewer.` : undefined;
}

/** A blank `input` restores the automatic title. */
export async function renameConversation(
	database: Database,
	conversationId: string,
	input: string,
): Promise<void> {
	const title = collapseWhitespace(input);
	if (isTitleTooLong(title)) {
		throw new RangeError(
			`title must have at most ${MAX_TITLE_LENGTH} characters, received ${countCharacters(title)}`,
		);
	}
	const snapshot = await database.history.loadConversation(conversationId);
	const conversation = snapshot.conversation ?? createConversationRow(database, conversationId);
	await database.history.mergeRows(
		[reviseConversation(database, conversation, { title, deleted: false })],
		"local",
	);
}

/** Deletes the messages that this device holds. Messages that another device added meanwhile survive. */
export async function deleteConversation(database: Database, conversationId: string): Promise<void> {
	const snapshot = await database.history.loadConversation(conversationId);
	const conversation = snapshot.conversation ?? createConversationRow(database, conversationId);
	const tombstone = reviseConversation(database, conversation, { title: "", deleted: true });
	await database.history.mergeRows([tombstone, ...snapshot.messages.map(createMessageTombstone)], "local");
	await saveUnsentText(database, conversationId, "");
}

export async function deleteMessage(
	{ history }: Database,
	conversationId: string,
	messageId: string,
): Promise<void> {
	const { messages } = await history.loadConversation(conversationId);
	const tombstones = messages.filter((message) => message.id === messageId).map(createMessageTombstone);
	await history.mergeRows(tombstones, "local");
}
