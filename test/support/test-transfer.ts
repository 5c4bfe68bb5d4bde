import { listConversationIds } from "@amble/core/conversations/actions";
import { exportData } from "@amble/core/conversations/export-data";
import { importData } from "@amble/core/conversations/import-data";
import type { Database } from "@amble/core/store/database";
import { createInputFile, readOutputFile, type TextFile } from "../fakes/memory-files";
import { openTestDatabase } from "./test-database";
import { readMessageTexts, storeTestConversation } from "./test-rows";

export function ignoreProgress() {}

export async function exportToFiles(database: Database, maxFileBytes?: number) {
	const files: TextFile[] = [];
	async function saveFile(file) {
		files.push(await readOutputFile(file));
		return "saved" as const;
	}
	return { result: await exportData(database, saveFile, ignoreProgress, maxFileBytes), files };
}

export async function exportToText(database: Database) {
	return (await exportToFiles(database)).files[0].text;
}

/** Returns an export from another device, with one conversation of `texts`. */
export async function createExportText(texts = ["Where to?", "Alfama"]) {
	const database = await openTestDatabase();
	await storeTestConversation(database, texts);
	return exportToText(database);
}

export function importContent(database: Database, content: string | Uint8Array, chunkBytes?: number) {
	return importData(database, createInputFile(content, chunkBytes), ignoreProgress);
}

/** Returns the message texts of each listed conversation, with the most recent conversation first. */
export function readAllMessageTexts(database: Database) {
	return Promise.all(listConversationIds(database.store).map((id) => readMessageTexts(database, id)));
}
