import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Text } from "./text";

interface ListSectionProps {
	title?: string;
	footer?: string;
	/** A separator is drawn between direct children. */
	children: ReactNode;
}

export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
	const styles = useStyles();
	const rows = Children.toArray(children).filter(isValidElement);

	return (
		<View style={styles.section}>
			{title ? (
				<Text role="heading" variant="caption" weight="medium" color="mutedText" style={styles.title}>
					{title}
				</Text>
			) : null}
			<View style={styles.card}>
				{rows.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <View style={styles.separator} />}
						{row}
					</Fragment>
				))}
			</View>
			{footer ? (
				<Text variant="secondary" color="mutedText" style={styles.footer}>
					{footer}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	section: { gap: SPACING.sm },
	title: { paddingHorizontal: 18, letterSpacing: 0.5, textTransform: "uppercase" },
	card: { borderRadius: RADIUS.card, backgroundColor: colors.card, overflow: "hidden" },
	separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.hairline },
	footer: { paddingHorizontal: 18, paddingTop: SPACING.xs },
}));
