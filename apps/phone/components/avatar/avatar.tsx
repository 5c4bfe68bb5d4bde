import { AVATAR_BOUNDS, AVATAR_PARTS } from "@amble/core/voice/avatar/parts";
import type { AvatarPose } from "@amble/core/voice/avatar/poses";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { AvatarLayer } from "./avatar-layer";
import { useAvatarFrame } from "./use-avatar-frame";
import { useIsScreenVisible } from "./use-is-screen-visible";

interface AvatarProps {
	/** The width. The height is 1.12 times this. */
	size: number;
	pose: AvatarPose;
	/** From 0 to 1. It opens the mouth in the speaking pose only. */
	mouthAmplitude?: SharedValue<number>;
}

export function Avatar({ size, pose, mouthAmplitude }: AvatarProps): ReactElement {
	const isScreenVisible = useIsScreenVisible();
	const frame = useAvatarFrame({ pose, mouthAmplitude, isAnimated: isScreenVisible });
	const pointsPerUnit = size / AVATAR_BOUNDS.width;

	return (
		<View
			aria-hidden
			testID="avatar"
			style={[styles.avatar, { width: size, height: AVATAR_BOUNDS.height * pointsPerUnit }]}
		>
			{AVATAR_PARTS.map((part) => (
				<AvatarLayer key={part.name} part={part} frame={frame} pointsPerUnit={pointsPerUnit} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	avatar: { pointerEvents: "none" },
});
