import type { Tokens } from "marked";
import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";
import { areItemsIdentical } from "./arrays";
import { HorizontalScrollView } from "./horizontal-scroll-view";
import { InlineTokens } from "./inline-tokens";

const MEASURED_ROW_COUNT = 20;
const CHARACTER_WIDTH = 8;
/** Keeps a short word of wide letters on one line. */
const EXTRA_COLUMN_LENGTH = 1.5;
const MAX_COLUMN_LENGTH = 22;
/** Kana, Hangul and Han characters, each about as wide as two Latin letters. */
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uD7A3]/g;
const UPPERCASE_PATTERN = /\p{Lu}/gu;

/** Returns the width of `text` in lowercase Latin letters. */
function getCellLength(text = ""): number {
	const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
	const uppercaseCount = text.match(UPPERCASE_PATTERN)?.length ?? 0;
	return text.length + wideCount + uppercaseCount / 2;
}

/** React Native has no table layout, so each column's width is estimated from the text of the first rows. */
function getColumnWidths({ header, rows }: Tokens.Table, fontScale: number): number[] {
	const measuredRows = [header, ...rows.slice(0, MEASURED_ROW_COUNT)];
	return header.map((_, columnIndex) => {
		const lengths = measuredRows.map((cells) => getCellLength(cells[columnIndex]?.text));
		const length = Math.min(MAX_COLUMN_LENGTH, Math.max(...lengths) + EXTRA_COLUMN_LENGTH);
		return Math.ceil(length * CHARACTER_WIDTH * fontScale) + 2 * SPACING.sm;
	});
}

interface TableRowProps {
	cells: Tokens.TableCell[];
	columnWidths: number[];
	isHeader?: boolean;
}

const TableRow = memo(
	function TableRow({ cells, columnWidths, isHeader }: TableRowProps): ReactElement {
		const styles = useStyles();

		return (
			<View role="row" style={[styles.row, !isHeader && styles.bodyRow]}>
				{cells.map((cell, index) => (
					<Text
						key={index}
						role={isHeader ? "columnheader" : "cell"}
						variant="secondary"
						weight={isHeader ? "semibold" : "regular"}
						selectable
						style={[styles.cell, { width: columnWidths[index], textAlign: cell.align ?? undefined }]}
					>
						<InlineTokens tokens={cell.tokens} isBold={isHeader} />
					</Text>
				))}
			</View>
		);
	},
	(previous, next) =>
		previous.cells === next.cells && areItemsIdentical(previous.columnWidths, next.columnWidths),
);

export function TableBlock({ table }: { table: Tokens.Table }): ReactElement {
	const styles = useStyles();
	const columnWidths = getColumnWidths(table, useWindowDimensions().fontScale);

	return (
		<HorizontalScrollView style={styles.frame}>
			<View role="table" style={styles.table}>
				<TableRow cells={table.header} columnWidths={columnWidths} isHeader />
				{table.rows.map((cells, index) => (
					<TableRow key={index} cells={cells} columnWidths={columnWidths} />
				))}
			</View>
		</HorizontalScrollView>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		overflow: "hidden",
		marginVertical: 2,
		borderRadius: RADIUS.block,
		backgroundColor: colors.raised,
	},
	table: { flexGrow: 1 },
	row: { flexDirection: "row", paddingHorizontal: 6 },
	bodyRow: { borderTopWidth: 1, borderTopColor: colors.hairline },
	cell: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: 9 },
}));
