import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: { message: string }): ReactElement {
	return (
		<View accessible role="alert" aria-live="polite" style={styles.row}>
			<Icon icon={CircleAlert} color="error" />
			<Text variant="secondary" color="error" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
	message: { flex: 1 },
});
