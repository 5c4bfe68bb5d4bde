import type { Database } from "../store/database";
import { createAppStore, type Settings } from "../store/schema";
import { createEventLoopYielder } from "../utilities/time-slicing";
import type { InputFile, ProgressListener } from "./files";
import { ImportError, type ImportErrorCode } from "./import-error";
import { assignImportIds } from "./import-ids";
import { parseImportFile } from "./import-parsing";
import { type ExportContent, type ExportedConversation, validateImportDocument } from "./import-validation";

const BATCH_ROW_COUNT = 500;
const PARSING_END_PERCENT = 55;
const VALIDATION_END_PERCENT = 70;

/** Counts only what the device did not have. */
interface ImportCounts {
	conversationCount: number;
	messageCount: number;
}

export type ImportResult =
	| ({ status: "imported"; hasChangedSettings: boolean } & ImportCounts)
	| { status: "failed"; errorCode: ImportErrorCode; valuePath?: string };

/** Maps the progress of one phase into its range of the whole import, and reports each percent once. */
function createPhaseListener(
	onProgress: ProgressListener,
	startPercent: number,
	endPercent: number,
): ProgressListener {
	let reportedPercent = startPercent;
	return (fraction) => {
		const percent = Math.floor(startPercent + fraction * (endPercent - startPercent));
		if (percent > reportedPercent) onProgress(percent / 100);
		reportedPercent = percent;
	};
}

async function readContent(file: InputFile, onProgress: ProgressListener): Promise<ExportContent> {
	try {
		const document = await parseImportFile(file, createPhaseListener(onProgress, 0, PARSING_END_PERCENT));
		const onValidationProgress = createPhaseListener(onProgress, PARSING_END_PERCENT, VALIDATION_END_PERCENT);
		return await validateImportDocument(document, onValidationProgress);
	} catch (error) {
		throw error instanceof ImportError ? error : new ImportError("file_unreadable");
	}
}

async function storeConversations(
	database: Database,
	conversations: readonly ExportedConversation[],
	onProgress: ProgressListener,
): Promise<ImportCounts> {
	const counts = { conversationCount: 0, messageCount: 0 };
	const yieldToEventLoop = createEventLoopYielder();
	const totalRowCount = conversations.reduce((rowCount, { messages }) => rowCount + 1 + messages.length, 0);
	let mergedRowCount = 0;
	for (const exported of conversations) {
		const { conversation, messages } = await assignImportIds(database, exported);
		const { hasRow } = await database.history.loadConversation(conversation.id);
		if (!database.store.hasRow("conversations", conversation.id)) counts.conversationCount += 1;
		counts.messageCount += messages.filter((message) => !hasRow(message.id)).length;

		const rows = [conversation, ...messages];
		for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
			const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
			await database.history.mergeRows(batch, "local");
			mergedRowCount += batch.length;
			onProgress(mergedRowCount / totalRowCount);
			await yieldToEventLoop();
		}
	}
	return counts;
}

/** Applies a setting only if it still has its default on this device. Returns true if any setting changed. */
async function storeSettings(database: Database, settings: Partial<Settings>): Promise<boolean> {
	const defaultStore = createAppStore();
	const changes = defaultStore
		.getValueIds()
		.filter((settingId) => database.store.getValue(settingId) === defaultStore.getValue(settingId))
		.filter((settingId) => settingId in settings && settings[settingId] !== defaultStore.getValue(settingId))
		.map((settingId) => [settingId, settings[settingId]]);
	if (changes.length > 0) await database.saveSettings(Object.fromEntries(changes));
	return changes.length > 0;
}

/** Validates the whole file before the first write, then merges it into `database`. Never rejects. */
export async function importData(
	database: Database,
	file: InputFile,
	onProgress: ProgressListener,
): Promise<ImportResult> {
	try {
		const { conversations, settings } = await readContent(file, onProgress);
		const onStorageProgress = createPhaseListener(onProgress, VALIDATION_END_PERCENT, 100);
		const counts = await storeConversations(database, conversations, onStorageProgress);
		return { status: "imported", ...counts, hasChangedSettings: await storeSettings(database, settings) };
	} catch (error) {
		if (!(error instanceof ImportError)) return { status: "failed", errorCode: "storage_failed" };
		return { status: "failed", errorCode: error.code, valuePath: error.valuePath };
	}
}
