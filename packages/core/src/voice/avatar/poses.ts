export type AvatarPose = "idle" | "listening" | "thinking" | "speaking" | "paused";

/** Every animated value of the model. Angles are in radians, and lengths are in head depth radii. */
export interface AvatarRig {
	yaw: number;
	/** Positive looks down. */
	pitch: number;
	roll: number;
	bodyYaw: number;
	/** The displacement of the head toward the viewer. */
	leanDistance: number;
	/** The height above the rest position. */
	altitude: number;
	/** The same for the hands, which lag behind the body. */
	handAltitude: number;
	gazeX: number;
	gazeY: number;
	eyeOpenRatio: number;
	/** 1 shuts the eyes, whatever `eyeOpenRatio` is. */
	blinkRatio: number;
	mouthOpenRatio: number;
	mouthWidth: number;
	/** 0 is a straight line, and 1 is a full smile. */
	mouthCurvature: number;
	leftHandLift: number;
	rightHandLift: number;
	/** The outward displacement of the right hand. */
	rightHandSwing: number;
	glowOpacity: number;
}

const NEUTRAL_RIG: AvatarRig = {
	yaw: 0,
	pitch: 0,
	roll: 0,
	bodyYaw: 0,
	leanDistance: 0,
	altitude: 0,
	handAltitude: 0,
	gazeX: 0,
	gazeY: 0,
	eyeOpenRatio: 1,
	blinkRatio: 0,
	mouthOpenRatio: 0,
	mouthWidth: 0.14,
	mouthCurvature: 1,
	leftHandLift: 0,
	rightHandLift: 0,
	rightHandSwing: 0,
	glowOpacity: 1,
};

export const POSE_RIGS: Record<AvatarPose, AvatarRig> = {
	idle: NEUTRAL_RIG,
	listening: {
		...NEUTRAL_RIG,
		yaw: -0.2,
		pitch: 0.03,
		roll: -0.13,
		bodyYaw: -0.1,
		leanDistance: 0.4,
		eyeOpenRatio: 1.15,
		mouthWidth: 0.11,
	},
	thinking: {
		...NEUTRAL_RIG,
		yaw: 0.36,
		pitch: -0.2,
		roll: 0.08,
		bodyYaw: 0.18,
		leanDistance: -0.15,
		gazeX: 0.07,
		gazeY: -0.07,
		eyeOpenRatio: 0.8,
		mouthWidth: 0.07,
		mouthCurvature: 0,
		leftHandLift: 0.5,
	},
	speaking: {
		...NEUTRAL_RIG,
		yaw: 0.14,
		pitch: -0.03,
		roll: 0.05,
		bodyYaw: 0.07,
		mouthWidth: 0.16,
		rightHandLift: 0.6,
	},
	paused: {
		...NEUTRAL_RIG,
		pitch: 0.18,
		roll: 0.04,
		altitude: -0.06,
		handAltitude: -0.1,
		eyeOpenRatio: 0,
		mouthWidth: 0.07,
		mouthCurvature: 0.3,
		glowOpacity: 0.25,
	},
};
