import { MAX_MESSAGE_LENGTH } from "@amble/core/limits";
import { formatCount } from "@amble/core/utilities/count-format";
import { countCharacters } from "@amble/core/utilities/text";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Text } from "../ui/text";

const MAX_SHOWN_REMAINING_COUNT = 800;

/** Renders nothing until `text` is near the limit. */
export function CharacterCount({ text }: { text: string }): ReactElement | null {
	const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text.trim());
	if (remainingCount > MAX_SHOWN_REMAINING_COUNT) return null;
	const isOverLimit = remainingCount < 0;

	return (
		<Text
			aria-live="polite"
			variant="caption"
			weight="medium"
			color={isOverLimit ? "error" : "mutedText"}
			maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
			style={styles.count}
		>
			{`${formatCount(Math.abs(remainingCount), "character")} ${isOverLimit ? "over the limit" : "left"}`}
		</Text>
	);
}

const styles = StyleSheet.create({ count: { paddingHorizontal: 20, fontVariant: ["tabular-nums"] } });
