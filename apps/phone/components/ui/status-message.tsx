import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Text } from "./text";

export interface StatusMessageProps {
	/** An `Avatar` or a `HeroIcon`. */
	illustration?: ReactNode;
	title: string;
	detail?: string;
	children?: ReactNode;
}

/** Centred in the space that it is given, and scrollable when that is too small. */
export function StatusMessage({ illustration, title, detail, children }: StatusMessageProps): ReactElement {
	return (
		<ScrollView
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		>
			{illustration}
			<View style={styles.labels}>
				<Text role="heading" variant="title" isCentered>
					{title}
				</Text>
				{detail ? (
					<Text color="softText" isCentered>
						{detail}
					</Text>
				) : null}
			</View>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		padding: SPACING.xl,
	},
	labels: { width: "100%", maxWidth: 330, gap: SPACING.sm },
});
