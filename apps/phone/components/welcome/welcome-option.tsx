import type { ComponentProps, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS } from "../../theme/tokens";
import { ListRow } from "../ui/list-row";

/** In a narrower window, the labels need the width of the chevron to stay on one line. */
const MIN_CHEVRON_WINDOW_WIDTH = 350;

export function WelcomeOption(props: ComponentProps<typeof ListRow>): ReactElement {
	const styles = useStyles();
	const { width, fontScale } = useWindowDimensions();
	const hasChevron = width / fontScale >= MIN_CHEVRON_WINDOW_WIDTH;

	return (
		<View style={styles.card}>
			<ListRow accessory={hasChevron ? "chevron" : "none"} tileStyle={styles.tile} {...props} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: {
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.translucent,
	},
	tile: { backgroundColor: colors.fill },
}));
