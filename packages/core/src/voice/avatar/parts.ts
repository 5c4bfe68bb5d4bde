import { AVATAR_GRADIENTS, type RadialGradientFill } from "./gradients";
import { CIRCLE_PATH, EYE_PATH, LEFT_SEMICIRCLE_PATH, RIGHT_SEMICIRCLE_PATH } from "./outlines";

interface Part<Name extends string> {
	name: Name;
	gradient: RadialGradientFill;
	/** The side of the square in which the part is rasterized, in model units: about its largest extent. */
	rasterSize: number;
	/** Undefined for a part that takes its outline from each frame. */
	path: string | undefined;
}

function definePart<Name extends string>(
	name: Name,
	gradientName: keyof typeof AVATAR_GRADIENTS,
	rasterSize: number,
	path?: string,
): Part<Name> {
	return { name, gradient: AVATAR_GRADIENTS[gradientName], rasterSize, path };
}

/** The area that contains the avatar in every pose, in model units. */
export const AVATAR_BOUNDS = { left: -1.6, top: -1.18, width: 3.2, height: 3.584 };

/** From back to front. The order is fixed, so a part never jumps in front of another. */
export const AVATAR_PARTS = [
	definePart("groundShadow", "shadow", 0.8, CIRCLE_PATH),
	definePart("torso", "shell", 1.24, CIRCLE_PATH),
	definePart("neckShadow", "shadow", 0.6, CIRCLE_PATH),
	definePart("chestLight", "accent", 0.28, CIRCLE_PATH),
	definePart("leftEarCup", "accent", 0.8, CIRCLE_PATH),
	definePart("rightEarCup", "accent", 0.8, CIRCLE_PATH),
	definePart("head", "shell", 2.36, CIRCLE_PATH),
	definePart("bezel", "bezel", 1.6),
	definePart("visor", "visor", 1.6),
	definePart("gloss", "gloss", 0.6, CIRCLE_PATH),
	definePart("leftHalo", "halo", 0.5, CIRCLE_PATH),
	definePart("rightHalo", "halo", 0.5, CIRCLE_PATH),
	definePart("leftBlush", "blush", 0.3, CIRCLE_PATH),
	definePart("rightBlush", "blush", 0.3, CIRCLE_PATH),
	definePart("leftEye", "emissive", 0.36, EYE_PATH),
	definePart("rightEye", "emissive", 0.36, EYE_PATH),
	definePart("mouth", "emissive", 0.36),
	definePart("leftEarCupBase", "accent", 0.8, CIRCLE_PATH),
	definePart("rightEarCupBase", "accent", 0.8, CIRCLE_PATH),
	definePart("leftEarCupDome", "accent", 0.8, LEFT_SEMICIRCLE_PATH),
	definePart("rightEarCupDome", "accent", 0.8, RIGHT_SEMICIRCLE_PATH),
	definePart("leftHand", "shell", 0.46, CIRCLE_PATH),
	definePart("rightHand", "shell", 0.46, CIRCLE_PATH),
];

export type AvatarPart = (typeof AVATAR_PARTS)[number];
