import { getNewConversationId } from "@amble/core/conversations/actions";
import { LinearGradient } from "expo-linear-gradient";
import AudioLines from "lucide-react-native/icons/audio-lines";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { SHADOWS } from "../../theme/colors";
import { useTheme } from "../../theme/theme-provider";
import { GUTTER, SPACING } from "../../theme/tokens";
import { Button } from "../ui/button";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { openChat, openWalk } from "./navigation";

/** The bar's height above the bottom padding, at the largest text size. */
export const START_BAR_HEIGHT = 80;

/** Floats over the end of the list, which fades out behind it. */
export function StartBar(): ReactElement {
	const { database } = useClient();
	const { edgeFade } = useTheme().colors;
	const paddingBottom = useBottomPadding();

	return (
		<View style={[styles.bar, { paddingBottom }]}>
			<LinearGradient
				colors={[`${edgeFade}00`, `${edgeFade}E6`, `${edgeFade}F2`, edgeFade]}
				style={styles.fade}
			/>
			<Button
				label="New"
				icon={SquarePen}
				variant="secondary"
				size="large"
				style={styles.newButton}
				onPress={() => openChat(getNewConversationId(database))}
			/>
			<Button
				label="Walk"
				icon={AudioLines}
				variant="accent"
				size="large"
				onPress={() => openWalk(getNewConversationId(database))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		position: "absolute",
		bottom: 0,
		width: "100%",
		flexDirection: "row",
		gap: SPACING.md,
		paddingHorizontal: GUTTER,
		paddingTop: SPACING.xxl,
		pointerEvents: "box-none",
	},
	fade: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	newButton: { flex: 1, justifyContent: "flex-start", paddingHorizontal: 18, boxShadow: SHADOWS.accentGlow },
});
