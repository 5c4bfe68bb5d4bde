import { computeAvatarFrame } from "./frame";
import { AVATAR_PARTS } from "./parts";
import { POSE_RIGS } from "./poses";

function computeFrame(overrides) {
	return computeAvatarFrame({ ...POSE_RIGS.idle, ...overrides });
}

it("supplies an outline for exactly the parts that have none of their own", () => {
	const frame = computeFrame({});

	expect(AVATAR_PARTS.filter(({ name, path }) => Boolean(path) === Boolean(frame[name].path))).toEqual([]);
});

it("makes the open mouth more than three times as tall as the closed one", () => {
	expect(computeFrame({ mouthOpenRatio: 1 }).mouth.height / computeFrame({}).mouth.height).toBeGreaterThan(3);
});

it("flattens the eyes during a blink", () => {
	expect(computeFrame({ blinkRatio: 1 }).leftEye.height).toBeCloseTo(0.035);
});

it("foreshortens the eye that turns away from the viewer", () => {
	const { leftEye, rightEye } = computeFrame({ yaw: 0.4 });

	expect(rightEye.width / leftEye.width).toBeCloseTo(0.76, 1);
});

it.each([
	[0, 0.01],
	[0.05, 0.25],
	[0.1, 0.5],
	[0.4, 1],
])("at yaw %d, covers the head with %d of the nearer ear cup's width", (yaw, expectedRatio) => {
	const { leftEarCup, leftEarCupBase } = computeFrame({ yaw });

	expect(leftEarCupBase.width / leftEarCup.width).toBeCloseTo(expectedRatio);
});

it("draws nothing of the farther ear cup in front of the head", () => {
	expect(computeFrame({ yaw: 0.1 })).toMatchObject({
		rightEarCupBase: { opacity: 0 },
		rightEarCupDome: { opacity: 0 },
	});
});
