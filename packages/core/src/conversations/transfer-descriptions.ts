import { MAX_IMPORT_FILE_BYTES } from "../limits";
import { formatCount } from "../utilities/count-format";
import type { ExportResult } from "./export-data";
import type { ImportResult } from "./import-data";
import type { ImportErrorCode } from "./import-error";

export interface TransferDescription {
	tone: "success" | "warning" | "error";
	title: string;
	detail: string;
}

export const EXPORT_CONFIRMATION = {
	title: "Export all data?",
	detail:
		"The file holds every conversation as readable text, so anyone who gets it can read them. Your keys and tokens stay out of it.",
};

const IMPORT_ERROR_DESCRIPTIONS: Record<ImportErrorCode, Omit<TransferDescription, "tone">> = {
	file_empty: {
		title: "That file is empty",
		detail: "Export again, and wait until the file has finished copying.",
	},
	file_too_large: {
		title: "That file is too large",
		detail: `An Amble export is at most ${MAX_IMPORT_FILE_BYTES / 1_000_000} MB. Check that you chose the right file.`,
	},
	file_unreadable: { title: "That file didn’t open", detail: "Save it to this device, then try again." },
	not_an_export: {
		title: "That isn’t an Amble export",
		detail: "Choose a .json file made by Export all data. If you edited it, save it as UTF-8.",
	},
	newer_version: { title: "That export is from a newer Amble", detail: "Update this app, then try again." },
	file_truncated: {
		title: "That file is incomplete",
		detail: "It ends too early, as if a copy or download stopped. Copy or export it again.",
	},
	invalid_json: {
		title: "That export is damaged",
		detail: "It’s no longer valid JSON in UTF-8. Use the original file, or export again.",
	},
	invalid_value: { title: "That export is damaged", detail: "Use the original file, or export again." },
	storage_failed: {
		title: "The import didn’t finish",
		detail: "This device may be out of space. Free some up, then import the same file to add the rest.",
	},
};

function formatHistoryCounts(counts: { conversationCount: number; messageCount: number }): string {
	return `${formatCount(counts.conversationCount, "conversation")} and ${formatCount(counts.messageCount, "message")}`;
}

function joinSentences(...sentences: (string | false | undefined)[]): string {
	return sentences.filter(Boolean).join(" ");
}

/** Returns undefined for a cancelled export. */
export function describeExportResult(result: ExportResult): TransferDescription | undefined {
	if (result.status === "cancelled") return undefined;
	if (result.status !== "exported") {
		const detail = "The file couldn’t be saved. Check that there’s free space, then try again.";
		return { tone: "error", title: "The export didn’t finish", detail };
	}
	const { fileCount, damagedConversationCount } = result;
	return {
		tone: damagedConversationCount > 0 ? "warning" : "success",
		title: "Export created",
		detail: joinSentences(
			`It holds ${formatHistoryCounts(result)}.`,
			fileCount > 1 && `Keep all ${fileCount} files, and import each one.`,
			damagedConversationCount > 0 &&
				`Some messages in ${formatCount(damagedConversationCount, "conversation")} couldn’t be read and are missing.`,
		),
	};
}

export function describeImportResult(result: ImportResult): TransferDescription {
	if (result.status === "failed") {
		const { title, detail } = IMPORT_ERROR_DESCRIPTIONS[result.errorCode];
		return {
			tone: "error",
			title,
			detail: joinSentences(
				result.valuePath && `The value at ${result.valuePath} is missing, repeated or not valid.`,
				detail,
				result.errorCode !== "storage_failed" && "Nothing was changed.",
			),
		};
	}
	const hasAddedHistory = result.conversationCount + result.messageCount > 0;
	return {
		tone: "success",
		title: hasAddedHistory || result.hasChangedSettings ? "Import complete" : "Nothing new to import",
		detail: joinSentences(
			hasAddedHistory
				? `Added ${formatHistoryCounts(result)}.`
				: "Every conversation in that file is already here.",
			result.hasChangedSettings &&
				"Settings that you hadn’t changed here, such as instructions, now match the file.",
		),
	};
}
