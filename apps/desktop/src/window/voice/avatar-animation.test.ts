import { createObservable } from "@amble/core/utilities/observable";
import { startAvatarAnimation } from "./avatar-animation";

function startAnimation(status) {
	const avatarModel = {};
	const state = createObservable({ status });
	const stopAnimation = startAvatarAnimation(avatarModel, { state, mouthAmplitude: createObservable(0) });
	function isDrawingAfter(durationMs) {
		jest.advanceTimersByTime(durationMs);
		const { placements } = avatarModel;
		jest.advanceTimersByTime(16);
		return avatarModel.placements !== placements;
	}
	return { state, stopAnimation, isDrawingAfter };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("stops drawing after 15 s of Paused", () => {
	expect(startAnimation("paused").isDrawingAfter(15_000)).toBe(false);
});

it("draws again when a long pause ends", () => {
	const { state, isDrawingAfter } = startAnimation("paused");
	jest.advanceTimersByTime(20_000);

	state.setValue({ status: "listening" });

	expect(isDrawingAfter(0)).toBe(true);
});

it("draws nothing after it is stopped", () => {
	const { stopAnimation, isDrawingAfter } = startAnimation("listening");

	stopAnimation();

	expect(isDrawingAfter(0)).toBe(false);
});
