import { getNewConversationId } from "@amble/core/conversations/actions";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useHasLargeText } from "../../hooks/use-has-large-text";
import { useHostPairing } from "../../hooks/use-store";
import { SPACING } from "../../theme/tokens";
import { Avatar } from "../avatar/avatar";
import { Button } from "../ui/button";
import { StatusMessage } from "../ui/status-message";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { openChat, openWalk } from "./navigation";
import { SyncStatusLine } from "./sync-status-line";

export function EmptyConversations(): ReactElement {
	const { database } = useClient();
	const hasLargeText = useHasLargeText();
	const isPaired = useHostPairing() !== undefined;
	const paddingBottom = useBottomPadding() + SPACING.xxl;

	return (
		<StatusMessage
			illustration={!hasLargeText && <Avatar size={150} pose="idle" />}
			title="No conversations yet"
			detail="Type a message, or put your earbuds in and talk."
		>
			<View style={[styles.footer, { paddingBottom }]}>
				<View style={styles.buttons}>
					<Button label="New" icon={Plus} onPress={() => openChat(getNewConversationId(database))} />
					<Button
						label="Walk"
						icon={AudioLines}
						variant="accent"
						onPress={() => openWalk(getNewConversationId(database))}
					/>
				</View>
				{isPaired && <SyncStatusLine />}
			</View>
		</StatusMessage>
	);
}

const styles = StyleSheet.create({
	footer: { alignSelf: "stretch", gap: SPACING.xl, paddingTop: SPACING.sm },
	buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.md },
});
