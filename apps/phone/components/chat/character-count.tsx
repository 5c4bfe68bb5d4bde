import { checkMessageLength } from "@amble/core/chat/message-text";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Text } from "../ui/text";

/** Renders nothing until `text` is near the limit. */
export function CharacterCount({ text }: { text: string }): ReactElement | null {
	const { isTooLong, hint } = checkMessageLength(text);
	if (hint === "") return null;

	return (
		<Text
			aria-live="polite"
			variant="caption"
			weight="medium"
			color={isTooLong ? "error" : "mutedText"}
			maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
			style={styles.count}
		>
			{hint}
		</Text>
	);
}

const styles = StyleSheet.create({ count: { paddingHorizontal: 20, fontVariant: ["tabular-nums"] } });
