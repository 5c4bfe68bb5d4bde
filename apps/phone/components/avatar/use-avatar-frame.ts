import { type AvatarFrame, computeAvatarFrame } from "@amble/core/voice/avatar/frame";
import { advanceAvatarMotion, createAvatarMotion } from "@amble/core/voice/avatar/motion";
import type { AvatarPose } from "@amble/core/voice/avatar/poses";
import { useCallback, useEffect } from "react";
import {
	type DerivedValue,
	type FrameInfo,
	type SharedValue,
	useDerivedValue,
	useFrameCallback,
	useReducedMotion,
	useSharedValue,
} from "react-native-reanimated";

interface AvatarFrameOptions {
	pose: AvatarPose;
	mouthAmplitude: SharedValue<number> | undefined;
	isAnimated: boolean;
}

/** Advances and projects the model on the UI thread. While not animated, the frame is the still `pose`. */
export function useAvatarFrame({
	pose,
	mouthAmplitude,
	isAnimated,
}: AvatarFrameOptions): DerivedValue<AvatarFrame> {
	const isMotionReduced = useReducedMotion();
	const motion = useSharedValue(createAvatarMotion(pose));
	const isRunning = isAnimated && (!isMotionReduced || pose === "speaking");

	const advanceMotion = useCallback(
		({ timeSincePreviousFrame }: FrameInfo): void => {
			"worklet";
			const input = { pose, mouthAmplitude: mouthAmplitude?.get() ?? 0, isMotionReduced };
			motion.set(advanceAvatarMotion(motion.get(), input, timeSincePreviousFrame ?? 0));
		},
		[motion, pose, mouthAmplitude, isMotionReduced],
	);
	const frameCallback = useFrameCallback(advanceMotion, false);

	useEffect(() => {
		frameCallback.setActive(isRunning);
		if (!isRunning) motion.set(createAvatarMotion(pose));
	}, [frameCallback, isRunning, motion, pose]);

	return useDerivedValue(() => computeAvatarFrame(motion.get().rig));
}
