import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { Tokens } from "marked";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { getDirectionStyle } from "./text-direction";

interface ListMarkerProps {
	item: Tokens.ListItem;
	/** Undefined in a bulleted list. */
	ordinal: number | undefined;
}

export function ListMarker({ item, ordinal }: ListMarkerProps): ReactElement {
	if (item.task) {
		return (
			<View accessible role="img" aria-label={item.checked ? "Done" : "Not done"} style={styles.checkbox}>
				<Icon icon={item.checked ? SquareCheck : Square} size={17} color="mutedText" />
			</View>
		);
	}

	return (
		<Text color="mutedText" isCentered style={[styles.marker, getDirectionStyle(item.text)]}>
			{ordinal === undefined ? "•" : `${ordinal}.`}
		</Text>
	);
}

const styles = StyleSheet.create({
	checkbox: { paddingTop: 3 },
	marker: { flexShrink: 0, minWidth: 16, fontVariant: ["tabular-nums"] },
});
