import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS } from "../../theme/tokens";
import { ListRow } from "../ui/list-row";

export function WelcomeOption(props: ComponentProps<typeof ListRow>): ReactElement {
	const styles = useStyles();

	return (
		<View style={styles.card}>
			<ListRow accessory="chevron" tileStyle={styles.tile} {...props} />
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
