import { SUGGESTIONS } from "@amble/core/chat/suggestions";
import Languages from "lucide-react-native/icons/languages";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MapIcon from "lucide-react-native/icons/map";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useHasLargeText } from "../../hooks/use-has-large-text";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SHORT_WINDOW_HEIGHT, SPACING } from "../../theme/tokens";
import { Avatar } from "../avatar/avatar";
import { Icon } from "../ui/icon";
import { Pressable } from "../ui/pressable";
import { Text } from "../ui/text";

const SUGGESTION_ICONS = {
	lightbulb: Lightbulb,
	map: MapIcon,
	languages: Languages,
	"pencil-line": PencilLine,
};

export function EmptyChat({ onSelectPrompt }: { onSelectPrompt: (prompt: string) => void }): ReactElement {
	const styles = useStyles();
	const { height } = useWindowDimensions();
	const hasLargeText = useHasLargeText();

	return (
		<ScrollView
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		>
			<View style={styles.greeting}>
				<Avatar size={height < SHORT_WINDOW_HEIGHT ? 92 : 150} pose="idle" />
				<Text role="heading" variant="title" isCentered>
					What’s on your mind?
				</Text>
			</View>
			<View style={styles.grid}>
				{SUGGESTIONS.map(({ icon, title, detail, prompt }) => (
					<Pressable
						key={title}
						aria-label={`${title}, ${detail}`}
						style={[styles.card, hasLargeText && styles.fullWidthCard]}
						onPress={() => onSelectPrompt(prompt)}
					>
						<Icon icon={SUGGESTION_ICONS[icon]} size={18} color="accent" />
						<Text variant="secondary" weight="medium" style={styles.cardTitle}>
							{title}
						</Text>
						<Text variant="caption" color="mutedText">
							{detail}
						</Text>
					</Pressable>
				))}
			</View>
		</ScrollView>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingBottom: 6 },
	greeting: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.md },
	grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	card: {
		flexGrow: 1,
		flexBasis: "40%",
		paddingHorizontal: SPACING.lg,
		paddingVertical: 14,
		borderRadius: RADIUS.bubble,
		backgroundColor: colors.card,
	},
	fullWidthCard: { flexBasis: "100%" },
	cardTitle: { marginTop: SPACING.xs },
}));
