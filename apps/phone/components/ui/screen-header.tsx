import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusedCallback } from "../../hooks/use-focused-callback";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** A screen that a link opened has no history, so it returns to Conversations. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

interface ScreenHeaderProps {
	title: string;
	onBack?: () => void;
	hasSeparator: boolean;
	/** One `IconButton`. */
	trailing?: ReactNode;
	/** Shown under the title. */
	children?: ReactNode;
}

export function ScreenHeader({
	title,
	onBack = navigateBack,
	hasSeparator,
	trailing,
	children,
}: ScreenHeaderProps): ReactElement {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const handleBack = useFocusedCallback(onBack);

	return (
		<View style={[styles.header, hasSeparator && styles.separated, { marginTop: insets.top }]}>
			<IconButton icon={ChevronLeft} label="Back" iconSize={22} onPress={() => handleBack()} />
			<View style={styles.center}>
				<Text
					role="heading"
					variant="headline"
					numberOfLines={1}
					maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
				>
					{title}
				</Text>
				{children}
			</View>
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: GUTTER,
		paddingVertical: SPACING.sm,
		borderBottomWidth: 1,
		borderBottomColor: "transparent",
	},
	separated: { borderBottomColor: colors.hairline },
	center: { flex: 1, alignItems: "center", gap: 2 },
	trailing: { minWidth: MIN_TOUCH_SIZE },
}));
