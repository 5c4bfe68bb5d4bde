import type { Settings } from "@amble/core/store/schema";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, type ColorScheme } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AccentGradient } from "../ui/accent-gradient";

function ChatThumbnail({ scheme }: { scheme: ColorScheme }): ReactElement {
	const colors = COLORS[scheme];
	const questionStyle = [styles.question, { backgroundColor: colors.primary }];
	const fillStyle = { backgroundColor: colors.fill };

	return (
		<View style={[styles.chat, { backgroundColor: colors.background }]}>
			<View style={questionStyle} />
			<View style={[styles.reply, fillStyle]} />
			<View style={questionStyle} />
			<View style={styles.composer}>
				<View style={[styles.field, fillStyle]} />
				<View style={styles.walkButton}>
					<AccentGradient />
				</View>
			</View>
		</View>
	);
}

/** Fills its parent. The preview of "system" is light on the left and dark on the right. */
export function AppearancePreview({ appearance }: { appearance: Settings["appearance"] }): ReactElement {
	if (appearance !== "system") return <ChatThumbnail scheme={appearance} />;
	return (
		<>
			<ChatThumbnail scheme="dark" />
			<View style={styles.leftHalf}>
				<View style={styles.fullWidth}>
					<ChatThumbnail scheme="light" />
				</View>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	chat: { flex: 1, gap: 6, padding: SPACING.sm, paddingTop: SPACING.md },
	question: { alignSelf: "flex-end", width: "62%", height: "11%", borderRadius: 8 },
	reply: { width: "80%", height: "28%", borderRadius: 8 },
	composer: { flexDirection: "row", gap: SPACING.xs, marginTop: "auto" },
	field: { flex: 1, borderRadius: RADIUS.pill },
	walkButton: { width: 16, height: 16, borderRadius: RADIUS.pill, overflow: "hidden" },
	leftHalf: { position: "absolute", width: "50%", height: "100%", overflow: "hidden" },
	fullWidth: { flex: 1, width: "200%" },
});
