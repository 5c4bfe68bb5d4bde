import type { WalkSession } from "@amble/core/voice/walk-session";
import type { WalkStatus } from "@amble/core/voice/walk-state";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions } from "react-native";
import { useSetting } from "../../hooks/use-store";
import { SPACING } from "../../theme/tokens";
import { Avatar } from "../avatar/avatar";
import { useSharedLevel } from "../voice/use-shared-level";
import { LevelMeter } from "./level-meter";

/** The height of the bars, the controls and a short transcript. HEIGHT_FRACTION applies to the rest. */
const RESERVED_HEIGHT = 250;
const COMPACT_RESERVED_HEIGHT = 410;
const HEIGHT_FRACTION = 0.51;
const WIDTH_FRACTION = 0.8;
const MIN_SIZE = 72;

const TAP_LABELS: Record<WalkStatus, string | undefined> = {
	listening: undefined,
	thinking: "Interrupt",
	speaking: "Interrupt",
	paused: "Continue",
};

interface WalkFigureProps {
	session: WalkSession;
	status: WalkStatus;
	/** Reserves more height for the text below. */
	isCompact: boolean;
	onPress: () => void;
}

/** The avatar or the level meter. It does not render again for a change of the transcript. */
export const WalkFigure = memo(function WalkFigure({
	session,
	status,
	isCompact,
	onPress,
}: WalkFigureProps): ReactElement {
	const { width, height } = useWindowDimensions();
	const isAvatarEnabled = useSetting("avatarEnabled");
	const mouthAmplitude = useSharedLevel(session.mouthAmplitude);
	const freeHeight = height - (isCompact ? COMPACT_RESERVED_HEIGHT : RESERVED_HEIGHT);
	const size = Math.max(MIN_SIZE, Math.min(width * WIDTH_FRACTION, freeHeight * HEIGHT_FRACTION));
	const label = TAP_LABELS[status];

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-hidden={!label}
			style={styles.figure}
			onPress={() => onPress()}
		>
			{isAvatarEnabled ? (
				<Avatar size={size} pose={status} mouthAmplitude={mouthAmplitude} />
			) : (
				<LevelMeter
					size={size}
					level={status === "speaking" ? session.mouthAmplitude : session.microphoneLevel}
					isDimmed={status === "paused"}
				/>
			)}
		</Pressable>
	);
});

const styles = StyleSheet.create({
	figure: { alignItems: "center", paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
