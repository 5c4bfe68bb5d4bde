import { computeAvatarFrame } from "./frame";
import { advanceAvatarMotion, createAvatarMotion } from "./motion";
import { AVATAR_BOUNDS } from "./parts";
import { POSE_RIGS } from "./poses";

const POSES = ["idle", "listening", "thinking", "speaking", "paused"];
const TRANSITIONS = POSES.flatMap((fromPose) => POSES.map((toPose) => [fromPose, toPose]));

function recordRigs(fromPose, input, durationMs, stepMs = 16) {
	let motion = createAvatarMotion(fromPose);
	const rigs = [motion.rig];
	while (motion.timeMs < durationMs) {
		motion = advanceAvatarMotion(
			motion,
			{ pose: fromPose, mouthAmplitude: 0, isMotionReduced: false, ...input },
			stepMs,
		);
		rigs.push(motion.rig);
	}
	return rigs;
}

function getRange(values) {
	return Math.max(...values) - Math.min(...values);
}

function getLargestStep(values) {
	return Math.max(...values.slice(1).map((value, index) => Math.abs(value - values[index])));
}

function isOutOfBounds({ centerX, centerY, width, height }) {
	const { left, top } = AVATAR_BOUNDS;
	return (
		centerX - width / 2 < left ||
		centerX + width / 2 > left + AVATAR_BOUNDS.width ||
		centerY - height / 2 < top ||
		centerY + height / 2 > top + AVATAR_BOUNDS.height
	);
}

describe("the mouth", () => {
	it("follows the amplitude within 100 ms while speaking", () => {
		expect(recordRigs("speaking", { mouthAmplitude: 0.8 }, 96).at(-1).mouthOpenRatio).toBeCloseTo(0.8, 1);
	});

	it("opens no further for an amplitude above 1", () => {
		expect(recordRigs("speaking", { mouthAmplitude: 7 }, 500).at(-1).mouthOpenRatio).toBeCloseTo(1);
	});

	it.each(["idle", "listening", "thinking", "paused"])("stays closed in the %s pose", (pose) => {
		expect(recordRigs(pose, { mouthAmplitude: 1 }, 500).at(-1).mouthOpenRatio).toBe(0);
	});
});

describe("at rest", () => {
	it("floats", () => {
		expect(getRange(recordRigs("idle", {}, 4_000).map((rig) => rig.altitude))).toBeGreaterThan(0.06);
	});

	it("blinks", () => {
		expect(getRange(recordRigs("idle", {}, 4_000).map((rig) => rig.blinkRatio))).toBeGreaterThan(0.9);
	});
});

describe("a change of pose", () => {
	it("moves no part by more than 2% of the avatar's width in a frame", () => {
		const steps = TRANSITIONS.flatMap(([fromPose, pose]) => {
			const frames = recordRigs(fromPose, { pose }, 500).map(computeAvatarFrame);
			return Object.keys(frames[0]).map((name) => getLargestStep(frames.map((frame) => frame[name].centerX)));
		});

		expect(Math.max(...steps)).toBeLessThan(0.064);
	});

	it("settles at the new pose when each frame takes a second", () => {
		expect(recordRigs("thinking", { pose: "paused" }, 3_000, 1_000).at(-1).yaw).toBeCloseTo(0);
	});
});

it.each(POSES)("keeps every part inside AVATAR_BOUNDS in the %s pose", (pose) => {
	const frames = recordRigs("idle", { pose, mouthAmplitude: 1 }, 21_000, 100).map(computeAvatarFrame);

	expect(frames.flatMap(Object.values).filter(isOutOfBounds)).toEqual([]);
});

it("moves only the mouth with reduced motion", () => {
	const rig = recordRigs("idle", { pose: "speaking", mouthAmplitude: 1, isMotionReduced: true }, 500).at(-1);

	expect(rig).toEqual({ ...POSE_RIGS.speaking, mouthOpenRatio: expect.closeTo(1) });
});
