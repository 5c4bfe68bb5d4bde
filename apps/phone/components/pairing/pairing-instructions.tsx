import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../ui/text";

export function PairingInstructions({ nextStep }: { nextStep: string }): ReactElement {
	return (
		<Text color="mutedText" style={styles.instructions}>
			On your computer, open Amble and choose Host. {nextStep}
		</Text>
	);
}

const styles = StyleSheet.create({ instructions: { paddingHorizontal: 6 } });
