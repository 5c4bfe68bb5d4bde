import { exportData } from "@amble/core/conversations/export-data";
import type { ProgressListener, SaveFile } from "@amble/core/conversations/files";
import { importData } from "@amble/core/conversations/import-data";
import {
	describeExportResult,
	describeImportResult,
	EXPORT_CONFIRMATION,
} from "@amble/core/conversations/transfer-descriptions";
import { FileDialogError } from "../../services/file-dialogs";
import { chooseInputFile, saveFile } from "../../services/files";
import { NO_NOTICE, type ToastContent } from "../structs";
import type { BindingContext } from "../window-context";

const NO_RESULT: ToastContent = { ...NO_NOTICE, tone: "neutral" };

interface TransfersGlobal {
	progress_label: string;
	progress_fraction: number;
	result: ToastContent;
	export_data(): void;
	import_data(): void;
}

/** Binds Export and Import of the Privacy screen. */
export function bindTransfers(context: BindingContext): void {
	const { database } = context.app;
	const transfers = context.getGlobal<TransfersGlobal>("Transfers");

	const showProgress: ProgressListener = (fraction) => {
		// Whole percentages bound the number of redraws.
		transfers.progress_fraction = Math.floor(fraction * 100) / 100;
	};

	async function runTransfer(
		label: string,
		transfer: () => Promise<ToastContent | undefined>,
	): Promise<void> {
		transfers.result = NO_RESULT;
		transfers.progress_label = label;
		showProgress(0);
		try {
			const result = await transfer();
			if (context.screen.getValue() === "privacy") transfers.result = result ?? NO_RESULT;
			else if (result) context.showToast(result);
		} finally {
			transfers.progress_label = "";
		}
	}

	async function exportToFile(): Promise<ToastContent | undefined> {
		// exportData reports every rejection as a failed write, which would hide a missing dialog program.
		let saveError: unknown;
		const saveAndRecordError: SaveFile = (file) =>
			saveFile(file).catch((error: unknown) => {
				saveError = error;
				throw error;
			});
		const result = await exportData(database, saveAndRecordError, showProgress);
		if (saveError instanceof FileDialogError) throw saveError;
		return describeExportResult(result);
	}

	context.observeValue(context.screen, () => {
		transfers.result = NO_RESULT;
	});
	context.bindCallbacks(transfers, {
		async export_data() {
			if (await context.dialogs.confirmAction({ ...EXPORT_CONFIRMATION, action: "Export" }, "confirmation")) {
				await runTransfer("Exporting…", exportToFile);
			}
		},
		async import_data() {
			const file = await chooseInputFile();
			if (!file) return;
			await runTransfer("Importing…", () =>
				importData(database, file, showProgress).then(describeImportResult),
			);
		},
	});
}
