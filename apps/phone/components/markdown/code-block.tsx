import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { CopyButton } from "../ui/copy-button";
import { Text } from "../ui/text";
import { splitIntoChunks } from "./arrays";
import { HorizontalScrollView } from "./horizontal-scroll-view";

/** While a block streams, only its last chunk is laid out again. */
const CHUNK_LINE_COUNT = 40;

const CodeChunk = memo(function CodeChunk({ text }: { text: string }): ReactElement {
	return (
		<Text variant="code" selectable>
			{text}
		</Text>
	);
});

/** An empty last line has no height, so it becomes a space. */
function joinLines(lines: string[]): string {
	return lines.at(-1) === "" ? `${lines.join("\n")} ` : lines.join("\n");
}

export function CodeBlock({ code, language }: { code: string; language?: string }): ReactElement {
	const styles = useStyles();

	return (
		<View style={styles.block}>
			<View style={styles.header}>
				<Text variant="caption" color="mutedText" numberOfLines={1} style={styles.language}>
					{language || "text"}
				</Text>
				<CopyButton label="Copy code" text={code} />
			</View>
			<HorizontalScrollView style={styles.scrollView}>
				<View style={styles.lines}>
					{splitIntoChunks(code.split("\n"), CHUNK_LINE_COUNT).map((chunk) => (
						<CodeChunk key={chunk.startIndex} text={joinLines(chunk.items)} />
					))}
				</View>
			</HorizontalScrollView>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	block: {
		marginVertical: 2,
		borderRadius: RADIUS.block,
		backgroundColor: colors.raised,
		overflow: "hidden",
	},
	header: { flexDirection: "row", alignItems: "center", paddingStart: 14 },
	language: { flex: 1 },
	scrollView: { marginTop: -6 },
	lines: { paddingHorizontal: 14, paddingBottom: SPACING.md },
}));
