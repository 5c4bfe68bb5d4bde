import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBack } from "../../hooks/use-android-back";
import { useConversationIds } from "../../hooks/use-store";
import { useTheme } from "../../theme/theme-provider";
import { createThemedStyles } from "../../theme/themed-styles";
import { CONTROL_HEIGHT, GUTTER, SPACING } from "../../theme/tokens";
import { DuskGradient } from "../ui/dusk-gradient";
import { IconButton } from "../ui/icon-button";
import { SearchField } from "../ui/search-field";
import { ConversationList } from "./conversation-list";
import { EmptyConversations } from "./empty-conversations";
import { SearchResults } from "./search-results";
import { useConversationActions } from "./use-conversation-actions";

export function ConversationsScreen(): ReactElement {
	const styles = useStyles();
	const { scheme } = useTheme();
	const marginTop = useSafeAreaInsets().top;
	const conversationIds = useConversationIds();
	const { openOverlay, overlays } = useConversationActions();
	const [searchText, setSearchText] = useState("");
	const query = searchText.trim();
	const isEmpty = conversationIds.length === 0;

	useAndroidBack(searchText !== "", () => setSearchText(""));

	function renderContent(): ReactElement {
		if (query !== "") {
			return (
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>
					<SearchResults query={query} />
				</KeyboardAvoidingView>
			);
		}
		if (isEmpty) return <EmptyConversations />;
		return <ConversationList conversationIds={conversationIds} openOverlay={openOverlay} />;
	}

	return (
		<View style={styles.screen}>
			{(scheme === "dark" || isEmpty) && <DuskGradient />}
			<View style={[styles.header, { marginTop }]}>
				<SearchField label="Search" value={searchText} style={styles.fill} onChangeText={setSearchText} />
				<IconButton
					icon={Settings}
					label="Settings"
					size={CONTROL_HEIGHT}
					color="mutedText"
					onPress={() => router.navigate("/settings")}
				/>
			</View>
			{renderContent()}
			{overlays}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: GUTTER,
		paddingTop: SPACING.sm,
		paddingBottom: 14,
		borderBottomWidth: 1,
		borderBottomColor: colors.hairline,
	},
	fill: { flex: 1 },
}));
