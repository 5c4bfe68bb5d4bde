import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { HeroIcon } from "../ui/hero-icon";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { DataSection } from "./data-section";
import { DestinationSection } from "./destination-section";
import { TransferStatus } from "./transfer-status";
import { useDataTransfer } from "./use-data-transfer";

export function PrivacyScreen(): ReactElement {
	const { transfer, runTransfer, dismissResult } = useDataTransfer();

	return (
		<Screen
			title="Privacy"
			footer={transfer && <TransferStatus transfer={transfer} onDismiss={dismissResult} />}
		>
			<View style={styles.header}>
				<HeroIcon icon={ShieldCheck} />
				<Text role="heading" variant="title" isCentered style={styles.title}>
					{"No analytics.\nNo crash reporting."}
				</Text>
				<Text variant="secondary" color="mutedText" isCentered>
					Amble has no servers and no accounts.
				</Text>
			</View>
			<DestinationSection />
			<DataSection transfer={transfer} runTransfer={runTransfer} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm },
	title: { marginTop: SPACING.xs },
});
