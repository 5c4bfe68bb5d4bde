import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, SPACING } from "../../theme/tokens";
import { ScreenHeader } from "./screen-header";
import { useBottomPadding } from "./use-bottom-padding";
import { useContentOverflow } from "./use-content-overflow";

/** Space between the caret and the keyboard, for the rest of the field and its error. */
const CARET_CLEARANCE = 72;

interface ScreenProps {
	title: string;
	onBack?: () => void;
	/** Stays at the bottom of the screen, and above the keyboard. */
	footer?: ReactNode;
	children: ReactNode;
}

export function Screen({ title, onBack, footer, children }: ScreenProps): ReactElement {
	const styles = useStyles();
	const bottomPadding = useBottomPadding();
	const [footerHeight, setFooterHeight] = useState(0);
	const [isScrolled, setIsScrolled] = useState(false);
	const { hasOverflow, measurementProps } = useContentOverflow();

	return (
		<View style={styles.screen}>
			<ScreenHeader title={title} onBack={onBack} hasSeparator={isScrolled} />
			<KeyboardAwareScrollView
				bottomOffset={CARET_CLEARANCE + (footer ? footerHeight - bottomPadding : 0)}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, { paddingBottom: footer ? GUTTER : bottomPadding }]}
				onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm)}
				{...measurementProps}
			>
				{children}
			</KeyboardAwareScrollView>
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottomPadding - SPACING.sm }}>
					<View
						style={[styles.footer, hasOverflow && styles.separatedFooter, { paddingBottom: bottomPadding }]}
						onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
					>
						{footer}
					</View>
				</KeyboardStickyView>
			) : null}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	content: { flexGrow: 1, gap: 20, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: GUTTER,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
		borderTopColor: "transparent",
		backgroundColor: colors.background,
	},
	separatedFooter: { borderTopColor: colors.hairline },
}));
