import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { HeroIcon } from "../ui/hero-icon";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { DataSection } from "./data-section";
import { DestinationSection } from "./destination-section";

export function PrivacyScreen(): ReactElement {
	return (
		<Screen title="Privacy">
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
			<DataSection />
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm },
	title: { marginTop: SPACING.xs },
});
