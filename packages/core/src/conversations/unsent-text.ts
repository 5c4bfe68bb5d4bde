import type { Database } from "../store/database";

/** Far above the message limit, and below the 2 MB that Android can read as one value. */
const MAX_UNSENT_TEXT_LENGTH = 200_000;

export function readUnsentText(database: Database, conversationId: string): Promise<string> {
	return database.readText(`unsent/${conversationId}`);
}

export function saveUnsentText(database: Database, conversationId: string, text: string): Promise<void> {
	return database.saveText(`unsent/${conversationId}`, text.slice(0, MAX_UNSENT_TEXT_LENGTH));
}
