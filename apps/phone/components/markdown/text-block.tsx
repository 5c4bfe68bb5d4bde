import type { Tokens } from "marked";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ACCENT_GRADIENT_COLORS } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";
import { InlineTokens } from "./inline-tokens";
import { getDirectionStyle } from "./text-direction";

const HEADING_VARIANTS = ["title", "headline"] as const;

interface TextBlockProps {
	token: Tokens.Heading | Tokens.Paragraph | Tokens.Text;
	hasCursor: boolean;
}

export function TextBlock({ token, hasCursor }: TextBlockProps): ReactElement {
	const isHeading = token.type === "heading";

	return (
		<Text
			role={isHeading ? "heading" : undefined}
			variant={isHeading ? HEADING_VARIANTS[token.depth - 1] : undefined}
			weight={isHeading ? "semibold" : undefined}
			selectable
			style={[isHeading && styles.heading, getDirectionStyle(token.text)]}
		>
			{token.tokens ? <InlineTokens tokens={token.tokens} isBold={isHeading} /> : token.text}
			{hasCursor && (
				<View style={styles.cursorFrame}>
					<View style={styles.cursor} />
				</View>
			)}
		</Text>
	);
}

const styles = StyleSheet.create({
	heading: { marginTop: SPACING.xs },
	// A view inside text ignores its margins, so a wider frame makes the gap.
	cursorFrame: { width: 15, height: 10, alignItems: "flex-end" },
	cursor: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: ACCENT_GRADIENT_COLORS[1] },
});
