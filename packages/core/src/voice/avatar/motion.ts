import { getBlinkRatio, getFloatOffsets, getGestureOffsets } from "./gestures";
import { type AvatarPose, type AvatarRig, POSE_RIGS } from "./poses";

export interface AvatarMotion {
	timeMs: number;
	rig: AvatarRig;
	/** Per second. A missing channel is at rest. */
	velocities: Partial<AvatarRig>;
}

export interface AvatarInput {
	pose: AvatarPose;
	/** From 0 to 1. It opens the mouth in the speaking pose only. */
	mouthAmplitude: number;
	isMotionReduced: boolean;
}

interface Spring {
	/** In radians per second. */
	frequency: number;
	dampingRatio: number;
}

// The eyes lead a change of pose, the head follows them, and the body and hands settle last.
const INSTANT_SPRING: Spring = { frequency: 70, dampingRatio: 0.9 };
const FACE_SPRING: Spring = { frequency: 24, dampingRatio: 0.9 };
const HEAD_SPRING: Spring = { frequency: 10, dampingRatio: 0.55 };
const HAND_SPRING: Spring = { frequency: 8, dampingRatio: 0.5 };
const BODY_SPRING: Spring = { frequency: 6, dampingRatio: 0.8 };
const SLOW_SPRING: Spring = { frequency: 3.5, dampingRatio: 0.9 };

const CHANNEL_SPRINGS: Record<keyof AvatarRig, Spring> = {
	yaw: HEAD_SPRING,
	pitch: HEAD_SPRING,
	roll: HEAD_SPRING,
	bodyYaw: BODY_SPRING,
	leanDistance: BODY_SPRING,
	altitude: BODY_SPRING,
	handAltitude: SLOW_SPRING,
	gazeX: FACE_SPRING,
	gazeY: FACE_SPRING,
	eyeOpenRatio: HEAD_SPRING,
	blinkRatio: INSTANT_SPRING,
	mouthOpenRatio: INSTANT_SPRING,
	mouthWidth: FACE_SPRING,
	mouthCurvature: FACE_SPRING,
	leftHandLift: HAND_SPRING,
	rightHandLift: HAND_SPRING,
	rightHandSwing: FACE_SPRING,
	glowOpacity: BODY_SPRING,
};
const CHANNELS = Object.keys(CHANNEL_SPRINGS) as (keyof AvatarRig)[];

/** Limits the step after a stall, so that the animation resumes where it stopped. */
const MAX_STEP_MS = 100;

export function createAvatarMotion(pose: AvatarPose): AvatarMotion {
	return { timeMs: 0, rig: POSE_RIGS[pose], velocities: {} };
}

function getTargetOffsets(input: AvatarInput, timeMs: number): Partial<AvatarRig> {
	"worklet";
	const mouthOpenRatio = input.pose === "speaking" ? Math.min(1, Math.max(0, input.mouthAmplitude)) : 0;
	if (input.isMotionReduced) return { mouthOpenRatio };
	return {
		...getFloatOffsets(timeMs),
		...getGestureOffsets(input.pose, timeMs, mouthOpenRatio),
		blinkRatio: getBlinkRatio(timeMs),
		mouthOpenRatio,
	};
}

/** Returns `motion` after `elapsedMs`, in which a spring moves each channel toward its target. */
export function advanceAvatarMotion(
	motion: AvatarMotion,
	input: AvatarInput,
	elapsedMs: number,
): AvatarMotion {
	"worklet";
	const stepMs = Math.min(elapsedMs, MAX_STEP_MS);
	const stepSeconds = stepMs / 1_000;
	const timeMs = motion.timeMs + stepMs;
	const offsets = getTargetOffsets(input, timeMs);
	const rig = { ...POSE_RIGS[input.pose] };
	const velocities: Partial<AvatarRig> = {};

	for (const channel of CHANNELS) {
		if (input.isMotionReduced && channel !== "mouthOpenRatio") continue;
		const { frequency, dampingRatio } = CHANNEL_SPRINGS[channel];
		const displacement = rig[channel] + (offsets[channel] ?? 0) - motion.rig[channel];
		// Implicit Euler integration, which is stable at every step size.
		const velocity =
			((motion.velocities[channel] ?? 0) + frequency ** 2 * stepSeconds * displacement) /
			(1 + 2 * dampingRatio * frequency * stepSeconds + (frequency * stepSeconds) ** 2);
		velocities[channel] = velocity;
		rig[channel] = motion.rig[channel] + velocity * stepSeconds;
	}
	return { timeMs, rig, velocities };
}
