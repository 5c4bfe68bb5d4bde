import type { ProviderId } from "@amble/core/providers/provider-ids";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { SHORT_WINDOW_HEIGHT, SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";
import { Tile } from "../ui/tile";
import { ProviderIcon } from "./provider-icon";

interface ProviderHeroProps {
	providerId: ProviderId;
	title: string;
	detail: string;
}

/** The icon and introduction at the top of a provider's screen. */
export function ProviderHero({ providerId, title, detail }: ProviderHeroProps): ReactElement {
	const styles = useStyles();
	const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

	return (
		<View style={styles.hero}>
			{!isShortWindow && (
				<Tile style={styles.tile}>
					<ProviderIcon providerId={providerId} size={36} color="onPrimary" />
				</Tile>
			)}
			<Text role="heading" variant="title" isCentered>
				{title}
			</Text>
			<Text variant="secondary" color="mutedText" isCentered>
				{detail}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	hero: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
	tile: {
		width: 72,
		height: 72,
		marginBottom: SPACING.sm,
		borderRadius: 24,
		backgroundColor: colors.primary,
	},
}));
