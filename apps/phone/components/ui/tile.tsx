import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS } from "../../theme/tokens";

/** The rounded square behind a row's icon or initial. */
export function Tile({
	children,
	style,
}: {
	children: ReactNode;
	style?: StyleProp<ViewStyle>;
}): ReactElement {
	const styles = useStyles();

	return (
		<View aria-hidden style={[styles.tile, style]}>
			{children}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	tile: {
		width: 38,
		height: 38,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.tile,
		backgroundColor: colors.raised,
	},
}));
