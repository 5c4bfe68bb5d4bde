import { format } from "date-fns/format";
import { MAX_IMPORT_FILE_BYTES } from "../limits";
import type { Database } from "../store/database";
import { findRow } from "../store/schema";
import { createEventLoopYielder } from "../utilities/time-slicing";
import { createConversationRow, listConversationIds } from "./actions";
import { createExportHeader } from "./export-format";
import type { ProgressListener, SaveFile } from "./files";

/** A file exceeds its size limit by less than one batch, which is at most 30 MB. */
const BATCH_MESSAGE_COUNT = 50;
/** Below the import limit, with room for the indentation that an editor adds. */
const MAX_EXPORT_FILE_BYTES = 0.75 * MAX_IMPORT_FILE_BYTES;

interface ExportCounts {
	conversationCount: number;
	messageCount: number;
	/** The conversations with a damaged page, whose messages are missing from the export. */
	damagedConversationCount: number;
	fileCount: number;
}

export type ExportResult = ({ status: "exported" } & ExportCounts) | { status: "cancelled" | "failed" };

interface ExportBatch {
	conversationJson: string;
	/** Comma-separated JSON objects. Empty for a conversation without messages. */
	messageBytes: Uint8Array;
}

function encodeText(text: string): Uint8Array {
	return new TextEncoder().encode(text);
}

/** Adds what it reads to `counts`. */
async function* readBatches(
	database: Database,
	counts: ExportCounts,
	onProgress: ProgressListener,
): AsyncGenerator<ExportBatch, undefined> {
	const yieldToEventLoop = createEventLoopYielder();
	const conversationIds = listConversationIds(database.store);
	for (const [index, conversationId] of conversationIds.entries()) {
		const { conversation, messages, hasDamagedPage } =
			await database.history.scanConversation(conversationId);
		const summary = findRow(database.store, "conversations", conversationId);
		if (!summary) continue;
		// Messages from another device can arrive before their conversation row, or outlive it.
		const liveConversation =
			conversation?.deleted === false ? conversation : createConversationRow(database, conversationId);
		const conversationJson = JSON.stringify({ ...liveConversation, lastProviderId: summary.lastProviderId });
		counts.conversationCount += 1;
		counts.messageCount += messages.length;
		if (hasDamagedPage) counts.damagedConversationCount += 1;

		const batchCount = Math.max(1, Math.ceil(messages.length / BATCH_MESSAGE_COUNT));
		for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
			const lines = messages
				.slice(batchIndex * BATCH_MESSAGE_COUNT, (batchIndex + 1) * BATCH_MESSAGE_COUNT)
				.map((message) => JSON.stringify(message));
			yield { conversationJson, messageBytes: encodeText(lines.join(",\n")) };
			onProgress((index + (batchIndex + 1) / batchCount) / conversationIds.length);
			await yieldToEventLoop();
		}
	}
}

function getFileName(nowMs: number, fileNumber: number): string {
	return `amble-export-${format(nowMs, "yyyy-MM-dd")}${fileNumber > 1 ? `-part-${fileNumber}` : ""}.json`;
}

/** Calls `saveFile` once for each `maxFileBytes` of history. Each file can be imported on its own. Never rejects. */
export async function exportData(
	database: Database,
	saveFile: SaveFile,
	onProgress: ProgressListener,
	maxFileBytes = MAX_EXPORT_FILE_BYTES,
): Promise<ExportResult> {
	const counts = { conversationCount: 0, messageCount: 0, damagedConversationCount: 0, fileCount: 0 };
	const batches = readBatches(database, counts, onProgress);
	let batch: ExportBatch | undefined;

	async function* generateFileChunks(): AsyncGenerator<Uint8Array> {
		const headerWithoutClosingBrace = JSON.stringify(createExportHeader(database)).slice(0, -1);
		yield encodeText(`${headerWithoutClosingBrace},\n"messages":[`);
		const conversationLines = new Set<string>();
		let separator = "\n";
		let byteCount = 0;
		while (batch && byteCount < maxFileBytes) {
			if (batch.messageBytes.length > 0) {
				yield encodeText(separator);
				yield batch.messageBytes;
				separator = ",\n";
			}
			conversationLines.add(batch.conversationJson);
			byteCount += batch.messageBytes.length + batch.conversationJson.length;
			batch = (await batches.next()).value;
		}
		yield encodeText(`\n],\n"conversations":[\n${[...conversationLines].join(",\n")}\n]}\n`);
	}

	try {
		batch = (await batches.next()).value;
		do {
			counts.fileCount += 1;
			const name = getFileName(database.getNowMs(), counts.fileCount);
			const outcome = await saveFile({ name, mimeType: "application/json", chunks: generateFileChunks() });
			if (outcome === "cancelled") return { status: "cancelled" };
		} while (batch);
		return { status: "exported", ...counts };
	} catch {
		return { status: "failed" };
	}
}
