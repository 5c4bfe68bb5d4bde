import { exportData } from "@amble/core/conversations/export-data";
import type { ProgressListener } from "@amble/core/conversations/files";
import { importData } from "@amble/core/conversations/import-data";
import {
	describeExportResult,
	describeImportResult,
	type TransferDescription,
} from "@amble/core/conversations/transfer-descriptions";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";
import { showToast } from "../ui/toast";

type TransferKind = "export" | "import";

export type TransferState =
	| { kind: TransferKind; status: "running"; fraction: number }
	| { kind: TransferKind; status: "finished"; description: TransferDescription };

export interface DataTransfer {
	/** The running or most recent transfer. A cancelled transfer leaves none. */
	transfer: TransferState | undefined;
	runTransfer(kind: TransferKind): Promise<void>;
	dismissResult(): void;
}

const MIN_PROGRESS_STEP = 0.01;

export function useDataTransfer(): DataTransfer {
	const { database } = useClient();
	const { privacy } = useServices();
	const navigation = useNavigation();
	const [transfer, setTransfer] = useState<TransferState>();

	async function shareExport(onProgress: ProgressListener): Promise<TransferDescription | undefined> {
		return describeExportResult(await exportData(database, privacy.shareFile, onProgress));
	}

	async function importPickedFile(onProgress: ProgressListener): Promise<TransferDescription | undefined> {
		try {
			const file = await privacy.pickFile();
			return file && describeImportResult(await importData(database, file, onProgress));
		} catch {
			return describeImportResult({ status: "failed", errorCode: "file_unreadable" });
		} finally {
			privacy.deleteCachedFiles();
		}
	}

	async function runTransfer(kind: TransferKind): Promise<void> {
		let renderedFraction = 0;
		setTransfer({ kind, status: "running", fraction: 0 });
		const description = await (kind === "export" ? shareExport : importPickedFile)((fraction) => {
			if (fraction - renderedFraction < MIN_PROGRESS_STEP) return;
			renderedFraction = fraction;
			setTransfer({ kind, status: "running", fraction });
		});
		setTransfer(description && { kind, status: "finished", description });
		if (!description) return;
		// A transfer continues after the user has left the screen.
		if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(description.title);
		else showToast(description.title, description.tone === "error" ? "error" : "success");
	}

	return { transfer, runTransfer, dismissResult: () => setTransfer(undefined) };
}
