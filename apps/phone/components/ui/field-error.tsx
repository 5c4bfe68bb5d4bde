import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { LineMarker } from "./line-marker";
import { Text } from "./text";

export function FieldError({ message }: { message: string }): ReactElement {
	// iOS announces nothing for `aria-live` or the alert role.
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);

	return (
		<View accessible role="alert" style={styles.row}>
			<LineMarker textVariant="secondary">
				<Icon icon={CircleAlert} size={16} color="error" />
			</LineMarker>
			<Text variant="secondary" color="error" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: 6 },
	message: { flex: 1 },
});
