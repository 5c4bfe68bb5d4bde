import { compareMessages, findSortedIndex } from "../conversations/ordering";
import { shouldReplaceRow } from "../sync/merge-rules";
import type { EncryptedStorage } from "./encrypted-storage";
import { type Conversation, isMessage, type Message, type Row } from "./entities";

const TARGET_PAGE_LENGTH = 32_000;
const ROW_OVERHEAD_LENGTH = 400;
/** A pending reply grows in place, and Android cannot read a value over 2 MB. */
const MAX_PENDING_REPLIES_PER_PAGE = 3;

export interface StoredRow {
	/** The position of the row's latest change among all changes on this device. */
	seq: number;
	storedAtMs: number;
	/** False if the latest change was received from a peer. */
	isLocal: boolean;
	row: Row;
}

/** A damaged page has no rows and is never written. */
interface Page {
	storedRows: StoredRow[];
	isDamaged: boolean;
}

/** One conversation in memory. Rows stay in arrival order and never change page. */
export interface ConversationPages {
	pages: Page[];
	pageIndexByRowId: Map<string, number>;
	conversation: Conversation | undefined;
	/** The messages that are not deleted, in display order. */
	messages: readonly Message[];
}

export function getPageKey(conversationId: string, pageIndex: number): string {
	return `page/${conversationId}/${pageIndex}`;
}

export function estimateRowLength(row: Row): number {
	return ROW_OVERHEAD_LENGTH + (isMessage(row) ? row.text.length : 0);
}

export async function readPages(storage: EncryptedStorage, pageKeys: readonly string[]): Promise<Page[]> {
	const results = await storage.readValues<StoredRow[]>(pageKeys);
	return results.map((result) => ({
		storedRows: result.status === "found" ? result.value : [],
		isDamaged: result.status === "damaged",
	}));
}

export function buildConversationPages(pages: Page[]): ConversationPages {
	const pageIndexByRowId = new Map<string, number>();
	const messages: Message[] = [];
	let conversation: Conversation | undefined;
	for (const [pageIndex, page] of pages.entries()) {
		for (const { row } of page.storedRows) {
			pageIndexByRowId.set(row.id, pageIndex);
			if (!isMessage(row)) conversation = row;
			else if (!row.deleted) messages.push(row);
		}
	}
	return { pages, pageIndexByRowId, conversation, messages: messages.sort(compareMessages) };
}

function canAppendToPage({ storedRows, isDamaged }: Page): boolean {
	let pageLength = 0;
	let pendingReplyCount = 0;
	for (const { row } of storedRows) {
		pageLength += estimateRowLength(row);
		if (isMessage(row) && row.status === "pending" && !row.deleted) pendingReplyCount += 1;
	}
	return !isDamaged && pageLength < TARGET_PAGE_LENGTH && pendingReplyCount < MAX_PENDING_REPLIES_PER_PAGE;
}

function getPageIndexForNewRow(pages: Page[]): number {
	const lastPage = pages.at(-1);
	return lastPage && canAppendToPage(lastPage) ? pages.length - 1 : pages.length;
}

/** Merges `rows` into `target`, and returns the stored form of each row that won its merge. */
export function mergeIntoPages(
	target: ConversationPages,
	rows: readonly Row[],
	createStoredRow: (row: Row) => StoredRow,
): StoredRow[] {
	const acceptedRows: StoredRow[] = [];
	// Readers keep the previous array, so it is copied and never mutated.
	const messages = [...target.messages];
	for (const row of rows) {
		const pageIndex = target.pageIndexByRowId.get(row.id) ?? getPageIndexForNewRow(target.pages);
		const page = target.pages[pageIndex] ?? { storedRows: [], isDamaged: false };
		const rowIndex = target.pageIndexByRowId.has(row.id)
			? page.storedRows.findIndex((storedRow) => storedRow.row.id === row.id)
			: page.storedRows.length;
		const previousRow = page.storedRows[rowIndex]?.row;
		if (previousRow && !shouldReplaceRow(previousRow, row)) continue;

		const storedRow = createStoredRow(row);
		page.storedRows[rowIndex] = storedRow;
		target.pages[pageIndex] = page;
		target.pageIndexByRowId.set(row.id, pageIndex);
		acceptedRows.push(storedRow);

		if (previousRow && isMessage(previousRow) && !previousRow.deleted) {
			messages.splice(findSortedIndex(messages, previousRow), 1);
		}
		if (!isMessage(row)) target.conversation = row;
		else if (!row.deleted) messages.splice(findSortedIndex(messages, row), 0, row);
	}
	target.messages = messages;
	return acceptedRows;
}
