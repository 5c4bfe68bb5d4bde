import type { Database } from "../store/database";
import { findRow, toCellText } from "../store/schema";

/** Far above the message limit, and below the 2 MB that Android can read as one value. */
const MAX_UNSENT_TEXT_LENGTH = 200_000;

export async function readUnsentText(database: Database, conversationId: string): Promise<string> {
	const row = findRow(database.store, "unsentTexts", conversationId);
	return row?.text ?? database.readText(`unsent/${conversationId}`);
}

/** The store also holds the text, so that it outlives a failed write and an open composer can observe it. */
export function saveUnsentText(database: Database, conversationId: string, text: string): Promise<void> {
	database.store.setRow("unsentTexts", conversationId, { text: toCellText(text) });
	return database.saveText(`unsent/${conversationId}`, text.slice(0, MAX_UNSENT_TEXT_LENGTH));
}
