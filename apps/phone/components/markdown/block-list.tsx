import type { MarkedToken, Token, Tokens } from "marked";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";
import { areItemsIdentical } from "./arrays";
import { CodeBlock } from "./code-block";
import { ListMarker } from "./list-marker";
import { TableBlock } from "./table-block";
import { TextBlock } from "./text-block";
import { isRightToLeft } from "./text-direction";

/** Deeper indentation would leave no width for the text, so such a block shows its source. */
const MAX_NESTING_DEPTH = 6;

interface BlockContext {
	depth: number;
	/** Draws the streaming cursor after the last text. */
	hasCursor: boolean;
}

export const BlockList = memo(
	function BlockList({ tokens, depth, hasCursor }: BlockContext & { tokens: Token[] }): ReactNode {
		return tokens.map((token, index) => (
			// `Token` also covers the tokens of extensions, and the parser has none.
			<Block
				key={index}
				token={token as MarkedToken}
				depth={depth}
				hasCursor={hasCursor && index === tokens.length - 1}
			/>
		));
	},
	(previous, next) =>
		previous.hasCursor === next.hasCursor && areItemsIdentical(previous.tokens, next.tokens),
);

const Block = memo(function Block({
	token,
	depth,
	hasCursor,
}: BlockContext & { token: MarkedToken }): ReactNode {
	const styles = useStyles();
	if (depth > MAX_NESTING_DEPTH) return <Text selectable>{token.raw}</Text>;

	switch (token.type) {
		case "heading":
		case "paragraph":
		case "text":
			return <TextBlock token={token} hasCursor={hasCursor} />;
		case "code":
			return <CodeBlock code={token.text} language={token.lang} />;
		case "table":
			return <TableBlock table={token} />;
		case "hr":
			return <View style={styles.rule} />;
		case "blockquote":
			return (
				<View style={styles.quote}>
					<BlockList tokens={token.tokens} depth={depth + 1} hasCursor={hasCursor} />
				</View>
			);
		case "list":
			return (
				<View role="list" style={styles.list}>
					{token.items.map((item, index) => (
						<ListItem
							key={index}
							item={item}
							ordinal={token.ordered ? Number(token.start) + index : undefined}
							depth={depth + 1}
							hasCursor={hasCursor && index === token.items.length - 1}
						/>
					))}
				</View>
			);
		default:
			return null;
	}
});

interface ListItemProps extends BlockContext {
	item: Tokens.ListItem;
	ordinal: number | undefined;
}

const ListItem = memo(function ListItem({ item, ordinal, depth, hasCursor }: ListItemProps): ReactElement {
	const styles = useStyles();

	return (
		<View role="listitem" style={[styles.item, isRightToLeft(item.text) && styles.reversedItem]}>
			<ListMarker item={item} ordinal={ordinal} />
			<View style={styles.itemContent}>
				<BlockList tokens={item.tokens} depth={depth} hasCursor={hasCursor} />
			</View>
		</View>
	);
});

const useStyles = createThemedStyles(({ colors }) => ({
	rule: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.hairline },
	quote: {
		gap: SPACING.sm,
		paddingStart: SPACING.md,
		borderStartWidth: 3,
		borderStartColor: colors.mutedText,
	},
	list: { gap: SPACING.xs },
	item: { flexDirection: "row", gap: 6 },
	reversedItem: { flexDirection: "row-reverse" },
	itemContent: { flex: 1, gap: SPACING.xs },
}));
