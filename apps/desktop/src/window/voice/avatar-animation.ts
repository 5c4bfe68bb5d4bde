import { computeAvatarFrame } from "@amble/core/voice/avatar/frame";
import { DUSK_STOPS, type GradientStop } from "@amble/core/voice/avatar/gradients";
import { advanceAvatarMotion, createAvatarMotion } from "@amble/core/voice/avatar/motion";
import { OUTLINE_SIZE } from "@amble/core/voice/avatar/outlines";
import { AVATAR_BOUNDS, AVATAR_PARTS } from "@amble/core/voice/avatar/parts";
import type { AvatarRig } from "@amble/core/voice/avatar/poses";
import type { WalkSession } from "@amble/core/voice/walk-session";

interface Placement {
	center_x: number;
	center_y: number;
	width: number;
	height: number;
	rotation: number;
	opacity: number;
	path: string;
}

export interface AvatarModelGlobal {
	bounds: typeof AVATAR_BOUNDS;
	outline_size: number;
	dusk_stops: GradientStop[];
	fills: { center_x: number; center_y: number; radius: number; stops: GradientStop[] }[];
	placements: Placement[];
}

const FRAME_INTERVAL_MS = 16;
/** A paused view may stay open for hours, so its animation stops after this time. */
const PAUSED_ANIMATION_DURATION_MS = 15_000;

export function loadAvatarModel(avatarModel: AvatarModelGlobal): void {
	avatarModel.bounds = AVATAR_BOUNDS;
	avatarModel.outline_size = OUTLINE_SIZE;
	avatarModel.dusk_stops = DUSK_STOPS;
	avatarModel.fills = AVATAR_PARTS.map(({ gradient: { centerX, centerY, ...gradient } }) => ({
		...gradient,
		center_x: centerX,
		center_y: centerY,
	}));
}

function listPlacements(rig: AvatarRig): Placement[] {
	const frame = computeAvatarFrame(rig);
	return AVATAR_PARTS.map((part) => {
		const { centerX, centerY, path = part.path ?? "", ...placement } = frame[part.name];
		return { ...placement, center_x: centerX, center_y: centerY, path };
	});
}

/** Makes the avatar follow `session`, and returns the function that stops the animation. */
export function startAvatarAnimation(
	avatarModel: AvatarModelGlobal,
	session: Pick<WalkSession, "state" | "mouthAmplitude">,
): () => void {
	let motion = createAvatarMotion("idle");
	let previousFrameAtMs = performance.now();
	let lastActiveAtMs = previousFrameAtMs;

	function drawFrame(): void {
		const nowMs = performance.now();
		const pose = session.state.getValue().status;
		if (pose !== "paused") lastActiveAtMs = nowMs;
		if (nowMs - lastActiveAtMs > PAUSED_ANIMATION_DURATION_MS) return;
		const input = { pose, mouthAmplitude: session.mouthAmplitude.getValue(), isMotionReduced: false };
		motion = advanceAvatarMotion(motion, input, nowMs - previousFrameAtMs);
		previousFrameAtMs = nowMs;
		avatarModel.placements = listPlacements(motion.rig);
	}

	drawFrame();
	const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
	return () => clearInterval(timer);
}
