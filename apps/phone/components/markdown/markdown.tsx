import { createMarkdownParser } from "@amble/core/chat/markdown-blocks";
import { type ReactElement, useMemo, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "../../theme/tokens";
import { splitIntoChunks } from "./arrays";
import { BlockList } from "./block-list";

/** React skips a chunk of finished blocks as one element. */
const CHUNK_BLOCK_COUNT = 32;

interface MarkdownProps {
	text: string;
	isStreaming: boolean;
	style?: StyleProp<ViewStyle>;
}

/** As `text` grows, only its last block is parsed and rendered again. One paragraph takes only its own width. */
export function Markdown({ text, isStreaming, style }: MarkdownProps): ReactElement {
	const [parseMarkdown] = useState(createMarkdownParser);
	const blocks = useMemo(() => parseMarkdown(text), [parseMarkdown, text]);
	const isSingleParagraph = blocks.length === 1 && blocks[0]?.type === "paragraph";

	return (
		<View style={[styles.blocks, isSingleParagraph && styles.singleParagraph, style]}>
			{splitIntoChunks(blocks, CHUNK_BLOCK_COUNT).map((chunk) => (
				<BlockList
					key={chunk.startIndex}
					tokens={chunk.items}
					depth={0}
					hasCursor={isStreaming && chunk.isLast}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	blocks: { gap: SPACING.sm },
	singleParagraph: { alignSelf: "flex-start", maxWidth: "100%" },
});
