import type { TextSegment } from "@amble/core/conversations/search-matching";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { FONT_FAMILIES } from "../../theme/typography";

/** Renders inside a `Text`, whose style the segments inherit. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
	const styles = useStyles();

	return segments.map((segment, index) => (
		<Text key={index} style={segment.isMatch && styles.match}>
			{segment.text}
		</Text>
	));
}

const useStyles = createThemedStyles(({ colors }) => ({
	match: { fontFamily: FONT_FAMILIES.semibold, color: colors.text, backgroundColor: colors.highlight },
}));
