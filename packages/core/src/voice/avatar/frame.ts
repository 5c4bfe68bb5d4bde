import { type Point, SAMPLE_ANGLES, sampleSuperellipse } from "./outlines";
import type { AvatarPart } from "./parts";
import type { AvatarRig } from "./poses";
import {
	HEAD_RADII,
	type Joint,
	type PartPlacement,
	projectCurvedDecal,
	projectEllipsoid,
	projectFlatDecal,
} from "./projection";

export type AvatarFrame = Record<AvatarPart["name"], PartPlacement>;

/** The sign of the x axis on one side of the screen. */
type Side = -1 | 1;
const LEFT: Side = -1;
const RIGHT: Side = 1;

/** The yaw at which the whole base of the nearer ear cup is in front of the head. */
const EAR_CUP_FRONT_YAW = 0.2;

function createFaceOutline(longitudeRadius: number, latitudeRadius: number): Point[] {
	return sampleSuperellipse(0.68).map(([x, y]) => [longitudeRadius * x, 0.07 + latitudeRadius * y]);
}

const BEZEL_OUTLINE = createFaceOutline(0.865, 0.6);
const VISOR_OUTLINE = createFaceOutline(0.83, 0.565);

function createMouthOutline({ mouthOpenRatio, mouthWidth, mouthCurvature }: AvatarRig): Point[] {
	"worklet";
	return SAMPLE_ANGLES.map((angle) => {
		const verticalOffset = Math.sin(angle);
		const lipTravel = verticalOffset > 0 ? 0.15 : 0.075;
		const lipGap = 0.018 + lipTravel * mouthOpenRatio;
		return [
			mouthWidth * Math.cos(angle),
			0.27 + 0.06 * mouthCurvature * verticalOffset ** 2 + lipGap * verticalOffset,
		];
	});
}

function applyOpacity(placement: PartPlacement, opacity: number): PartPlacement {
	"worklet";
	return { ...placement, opacity: Math.min(1, Math.max(0, opacity)) };
}

/**
 * `whole` is always behind the head. As the cup turns toward the viewer, `base` widens from zero in front of
 * the head, and `dome` covers its outer half, so the visible edge moves continuously.
 */
function projectEarCup(side: Side, head: Joint): Record<"whole" | "base" | "dome", PartPlacement> {
	"worklet";
	const whole = projectEllipsoid([side * 1.14, 0.08, 0], [0.17, 0.38, 0.36], head);
	const frontRatio = Math.min(1, (-side * head.yaw) / EAR_CUP_FRONT_YAW);
	const dome = applyOpacity(whole, 10 * frontRatio);
	// The minimum width keeps the transform invertible.
	return { whole, dome, base: { ...dome, width: whole.width * Math.max(0.01, frontRatio) } };
}

function projectEye(
	side: Side,
	rig: AvatarRig,
	head: Joint,
): Record<"eye" | "halo" | "blush", PartPlacement> {
	"worklet";
	const center: Point = [side * 0.34 + rig.gazeX, -0.03 + rig.gazeY];
	const openRatio = Math.max(0, rig.eyeOpenRatio * (1 - rig.blinkRatio));
	const eyeRadii: Point = [0.088 + 0.03 * Math.max(0, 1 - openRatio), 0.018 + 0.15 * openRatio];
	return {
		eye: applyOpacity(projectFlatDecal(center, eyeRadii, head), 0.4 + 0.6 * rig.glowOpacity),
		halo: applyOpacity(projectFlatDecal(center, [0.27, 0.12 + 0.22 * openRatio], head), rig.glowOpacity),
		blush: applyOpacity(projectFlatDecal([side * 0.56, 0.24], [0.19, 0.13], head), rig.glowOpacity),
	};
}

function projectHand(side: Side, rig: AvatarRig, body: Joint): PartPlacement {
	"worklet";
	const lift = side === LEFT ? rig.leftHandLift : rig.rightHandLift;
	const swing = side === LEFT ? 0 : rig.rightHandSwing;
	const hand = projectEllipsoid(
		[side * (0.88 + 0.2 * lift + swing), 1.56 - 0.42 * lift + rig.altitude - rig.handAltitude, 0.3],
		[0.17, 0.21, 0.17],
		body,
	);
	return { ...hand, rotation: hand.rotation + side * (0.3 * lift + 3 * swing - 0.12) };
}

/** Projects the model. Each renderer draws `AVATAR_PARTS` in order, at these placements. */
export function computeAvatarFrame(rig: AvatarRig): AvatarFrame {
	"worklet";
	const head: Joint = {
		// The head pivots at the neck, so a roll also moves its centre sideways.
		origin: [0.45 * rig.roll, 0.15 * rig.pitch - rig.altitude, rig.leanDistance],
		yaw: rig.yaw,
		pitch: rig.pitch,
		roll: rig.roll,
	};
	const body: Joint = { origin: [0, -rig.altitude, 0], yaw: rig.bodyYaw, pitch: 0, roll: 0.1 * rig.roll };
	const lightOpacity = 0.4 + 0.6 * rig.glowOpacity;
	const lightRadius = 0.12 + 0.015 * rig.mouthOpenRatio;
	const shadowScale = 1 - 1.6 * rig.altitude;
	const leftEarCup = projectEarCup(LEFT, head);
	const rightEarCup = projectEarCup(RIGHT, head);
	const leftEye = projectEye(LEFT, rig, head);
	const rightEye = projectEye(RIGHT, rig, head);

	return {
		groundShadow: {
			centerX: 0,
			centerY: 2.26,
			width: 1.48 * shadowScale,
			height: 0.22 * shadowScale,
			rotation: 0,
			opacity: 0.6 * shadowScale,
		},
		torso: projectEllipsoid([0, 1.42, 0], [0.62, 0.58, 0.56], body),
		neckShadow: projectEllipsoid([0, 1.02, 0], [0.46, 0.2, 0.4], body),
		chestLight: applyOpacity(
			projectEllipsoid([0, 1.46, 0.56], [lightRadius, lightRadius, 0.03], body),
			lightOpacity,
		),
		leftEarCup: leftEarCup.whole,
		rightEarCup: rightEarCup.whole,
		head: projectEllipsoid([0, 0, 0], HEAD_RADII, head),
		bezel: projectCurvedDecal(BEZEL_OUTLINE, head),
		visor: projectCurvedDecal(VISOR_OUTLINE, head),
		gloss: projectFlatDecal([-0.15 - 0.4 * rig.yaw, -0.34], [0.44, 0.11], head),
		leftHalo: leftEye.halo,
		rightHalo: rightEye.halo,
		leftBlush: leftEye.blush,
		rightBlush: rightEye.blush,
		leftEye: leftEye.eye,
		rightEye: rightEye.eye,
		mouth: applyOpacity(projectCurvedDecal(createMouthOutline(rig), head), lightOpacity),
		leftEarCupBase: leftEarCup.base,
		rightEarCupBase: rightEarCup.base,
		leftEarCupDome: leftEarCup.dome,
		rightEarCupDome: rightEarCup.dome,
		leftHand: projectHand(LEFT, rig, body),
		rightHand: projectHand(RIGHT, rig, body),
	};
}
