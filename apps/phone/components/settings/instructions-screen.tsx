import {
	isInstructionsTooLong,
	normalizeInstructions,
	saveInstructions,
} from "@amble/core/chat/instructions";
import { MAX_INSTRUCTIONS_LENGTH } from "@amble/core/limits";
import { formatCount } from "@amble/core/utilities/count-format";
import { countCharacters } from "@amble/core/utilities/text";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useSetting } from "../../hooks/use-store";
import { SPACING } from "../../theme/tokens";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { showStorageError, showToast } from "../ui/toast";
import { UnsavedChangesDialog } from "../ui/unsaved-changes-dialog";

export function InstructionsScreen(): ReactElement {
	const { database } = useClient();
	const savedInstructions = useSetting("instructions");
	const [input, setInput] = useState(savedInstructions);
	const instructions = normalizeInstructions(input);
	const hasChanges = instructions !== normalizeInstructions(savedInstructions);
	const isTooLong = isInstructionsTooLong(input);
	const lengthDifference = formatCount(
		Math.abs(MAX_INSTRUCTIONS_LENGTH - countCharacters(instructions)),
		"character",
	);

	async function saveInput(): Promise<void> {
		await saveInstructions(database, input);
		Keyboard.dismiss();
		showToast("Instructions saved");
	}

	return (
		<Screen
			title="Instructions"
			footer={
				<Button
					label="Save"
					size="large"
					disabled={!hasChanges || isTooLong}
					onPress={() => saveInput().catch(showStorageError)}
				/>
			}
		>
			<Text color="mutedText" style={styles.introduction}>
				Tell Amble about you and how you like your answers. This goes to whoever answers, with every message
				from this phone.
			</Text>
			<TextField
				label="Your instructions"
				placeholder="For example: I’m vegetarian and use metric units. Keep answers short."
				multiline
				value={input}
				hint={`${lengthDifference} left`}
				error={isTooLong ? `Shorten this by ${lengthDifference}.` : undefined}
				style={styles.input}
				onChangeText={setInput}
			/>
			<UnsavedChangesDialog hasChanges={hasChanges} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	introduction: { paddingHorizontal: 6 },
	// A long text scrolls inside the field, which keeps the error in view.
	input: { minHeight: 138, maxHeight: 184, marginVertical: SPACING.md, paddingVertical: 0 },
});
