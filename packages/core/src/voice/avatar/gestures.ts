// A worklet captures the functions that it calls when it is defined, so callees precede their callers.
import type { AvatarPose, AvatarRig } from "./poses";

/** Values that are added to the rig of a pose. */
type RigOffsets = Partial<AvatarRig>;

interface PulseTiming {
	delayMs: number;
	durationMs: number;
	periodMs: number;
}

function getSineWave(timeMs: number, periodMs: number): number {
	"worklet";
	return Math.sin((2 * Math.PI * timeMs) / periodMs);
}

/** Rises from 0 to 1 and returns to 0 within `durationMs`, once every `periodMs`, first at `delayMs`. */
function getPulse(timeMs: number, timing: PulseTiming): number {
	"worklet";
	const progress = ((timeMs - timing.delayMs) % timing.periodMs) / timing.durationMs;
	return progress > 0 && progress < 1 ? Math.sin(Math.PI * progress) : 0;
}

/** A pulse that stays at 1 for the middle two thirds of its duration. */
function getHeldPulse(timeMs: number, timing: PulseTiming): number {
	"worklet";
	return Math.min(1, 2 * getPulse(timeMs, timing));
}

function getIdleOffsets(timeMs: number): RigOffsets {
	"worklet";
	const greeting = getHeldPulse(timeMs, { delayMs: 400, durationMs: 2_200, periodMs: 21_000 });
	const glance =
		getHeldPulse(timeMs, { delayMs: 12_500, durationMs: 2_600, periodMs: 21_000 }) -
		getHeldPulse(timeMs, { delayMs: 6_000, durationMs: 2_200, periodMs: 21_000 });
	return {
		yaw: 0.04 * getSineWave(timeMs, 7_300) + 0.26 * glance + 0.14 * greeting,
		bodyYaw: 0.13 * glance + 0.07 * greeting,
		roll: 0.02 * getSineWave(timeMs, 5_900) - 0.08 * greeting,
		gazeX: 0.06 * glance,
		mouthWidth: 0.03 * greeting,
		mouthCurvature: 0.4 * greeting,
		rightHandLift: 1.25 * greeting,
		rightHandSwing: 0.12 * greeting * getSineWave(timeMs, 480),
	};
}

function getListeningOffsets(timeMs: number): RigOffsets {
	"worklet";
	const nod =
		getPulse(timeMs, { delayMs: 2_000, durationMs: 380, periodMs: 5_200 }) +
		0.6 * getPulse(timeMs, { delayMs: 2_520, durationMs: 340, periodMs: 5_200 });
	return {
		yaw: 0.03 * getSineWave(timeMs, 6_100),
		pitch: 0.13 * nod,
		roll: 0.025 * getSineWave(timeMs, 4_700),
	};
}

function getThinkingOffsets(timeMs: number): RigOffsets {
	"worklet";
	const glance = getHeldPulse(timeMs, { delayMs: 900, durationMs: 1_100, periodMs: 2_900 });
	return {
		yaw: -0.07 * glance,
		roll: 0.03 * getSineWave(timeMs, 3_700),
		gazeX: -0.11 * glance,
		leftHandLift: 0.16 * getSineWave(timeMs, 760),
	};
}

function getSpeakingOffsets(timeMs: number, amplitude: number): RigOffsets {
	"worklet";
	const turn = getSineWave(timeMs, 5_300);
	return {
		yaw: 0.1 * turn,
		bodyYaw: 0.05 * turn,
		pitch: 0.1 * amplitude - 0.03,
		roll: 0.04 * getSineWave(timeMs, 3_100),
		eyeOpenRatio: 0.12 * amplitude,
		// Alternates between spread and rounded lips, so that syllables of equal amplitude differ.
		mouthWidth: amplitude * (0.025 * getSineWave(timeMs, 610) - 0.01),
		rightHandLift: 0.3 * turn + 0.55 * amplitude,
		rightHandSwing: 0.07 * amplitude,
		leftHandLift: Math.max(0, -turn) * (0.3 + 0.7 * amplitude),
	};
}

function getPausedOffsets(timeMs: number): RigOffsets {
	"worklet";
	const breath = getSineWave(timeMs, 5_600);
	return { pitch: -0.03 * breath, glowOpacity: 0.1 * breath };
}

/** Returns the movement that plays on top of `pose` at `timeMs`. */
export function getGestureOffsets(pose: AvatarPose, timeMs: number, amplitude: number): RigOffsets {
	"worklet";
	switch (pose) {
		case "idle":
			return getIdleOffsets(timeMs);
		case "listening":
			return getListeningOffsets(timeMs);
		case "thinking":
			return getThinkingOffsets(timeMs);
		case "speaking":
			return getSpeakingOffsets(timeMs, amplitude);
		case "paused":
			return getPausedOffsets(timeMs);
	}
}

export function getFloatOffsets(timeMs: number): RigOffsets {
	"worklet";
	const wave = getSineWave(timeMs, 3_600);
	return { altitude: 0.045 * wave, handAltitude: 0.06 * wave };
}

/** Returns 1 while the eyes are shut. Two coprime periods make the interval between blinks irregular. */
export function getBlinkRatio(timeMs: number): number {
	"worklet";
	return Math.max(
		getHeldPulse(timeMs, { delayMs: 2_900, durationMs: 150, periodMs: 6_100 }),
		getHeldPulse(timeMs, { delayMs: 6_000, durationMs: 150, periodMs: 9_700 }),
	);
}
