import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Notice } from "../ui/notice";
import { ProgressBar } from "../ui/progress-bar";
import { Text } from "../ui/text";
import type { TransferState } from "./use-data-transfer";

export function TransferStatus({ transfer }: { transfer: TransferState }): ReactElement {
	if (transfer.status === "finished") {
		return <Notice {...transfer.description} style={[styles.status, styles.notice]} />;
	}

	const label = transfer.kind === "export" ? "Exporting" : "Importing";
	return (
		<View style={styles.status}>
			<ProgressBar label={label} fraction={transfer.fraction} />
			<Text variant="secondary" color="mutedText">
				{`${label}… ${Math.round(transfer.fraction * 100)}%`}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	status: { gap: SPACING.sm, marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
	notice: { borderRadius: RADIUS.block },
});
