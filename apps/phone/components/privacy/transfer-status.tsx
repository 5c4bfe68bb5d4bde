import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { ProgressBar } from "../ui/progress-bar";
import { Text } from "../ui/text";
import type { TransferState } from "./use-data-transfer";

interface TransferStatusProps {
	transfer: TransferState;
	onDismiss: () => void;
}

export function TransferStatus({ transfer, onDismiss }: TransferStatusProps): ReactElement {
	// With large text, a result would otherwise extend beyond the window.
	const maxHeight = useWindowDimensions().height / 2;

	if (transfer.status === "finished") {
		return (
			<ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
				<Notice {...transfer.description}>
					<Button label="OK" size="small" onPress={onDismiss} />
				</Notice>
			</ScrollView>
		);
	}

	const label = transfer.kind === "export" ? "Exporting" : "Importing";
	return (
		<Card>
			<Text weight="medium">{`${label}… ${Math.round(transfer.fraction * 100)}%`}</Text>
			<ProgressBar label={label} fraction={transfer.fraction} />
		</Card>
	);
}
