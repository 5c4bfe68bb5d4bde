import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
	/** The accessibility label, and the default placeholder. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
	style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactElement {
	const styles = useStyles();

	return (
		<View style={[styles.frame, style]}>
			<Icon icon={Search} size={18} color="mutedText" />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				style={styles.input}
				{...props}
			/>
			{props.value !== "" && (
				<IconButton
					icon={X}
					label="Clear search"
					variant="ghost"
					iconSize={18}
					color="mutedText"
					onPress={() => props.onChangeText("")}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		paddingStart: 18,
		paddingEnd: SPACING.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
	input: { flex: 1, minHeight: CONTROL_HEIGHT, paddingHorizontal: 10 },
}));
