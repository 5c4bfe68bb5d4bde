import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Text } from "../ui/text";

const CORNERS_PATH =
	"M14 30v-9a7 7 0 0 1 7-7h9M70 14h9a7 7 0 0 1 7 7v9M86 70v9a7 7 0 0 1-7 7h-9M30 86h-9a7 7 0 0 1-7-7v-9";
/** These are drawn over the camera image, so they do not follow the theme. */
const FOREGROUND_COLOR = "#FFFFFF";
const BACKGROUND_COLOR = "#17171C";

/** The square that frames the camera view in `children`. */
export function Viewfinder({
	isPairing,
	children,
}: {
	isPairing: boolean;
	children: ReactNode;
}): ReactElement {
	return (
		<View style={styles.frame}>
			{children}
			<View style={styles.corners}>
				<Svg width="100%" height="100%" viewBox="0 0 100 100">
					<Path
						d={CORNERS_PATH}
						fill="none"
						stroke={FOREGROUND_COLOR}
						strokeWidth={1}
						strokeLinecap="round"
					/>
				</Svg>
			</View>
			{isPairing && (
				<View style={styles.progress}>
					<ActivityIndicator size="large" color={FOREGROUND_COLOR} />
					<Text aria-live="polite" weight="medium" style={styles.progressLabel}>
						Pairing…
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		alignSelf: "center",
		width: "100%",
		maxWidth: 420,
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius: RADIUS.sheet,
		backgroundColor: BACKGROUND_COLOR,
	},
	corners: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	progress: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		backgroundColor: BACKGROUND_COLOR,
	},
	progressLabel: { color: FOREGROUND_COLOR },
});
