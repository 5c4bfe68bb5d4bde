import { runInNewContext } from "node:vm";
import { computeAvatarFrame } from "@amble/core/voice/avatar/frame";
import { advanceAvatarMotion, createAvatarMotion } from "@amble/core/voice/avatar/motion";
import { act, render } from "@testing-library/react-native";
import { NavigationContext } from "expo-router/react-navigation";
import { AppState } from "react-native";
import { Avatar } from "./avatar";

const reanimated = jest.requireMock("react-native-reanimated");
const frameCallback = { setActive: jest.fn() };

function setAppState(appState) {
	AppState.currentState = appState;
	act(() => AppState.addEventListener.mock.lastCall[1](appState));
}

/** Rebuilds a worklet from its serialized source and captured values alone, as the UI runtime does. */
function copyToIsolatedRuntime(value) {
	if (typeof value !== "function") return value;
	const capturedEntries = Object.entries(value.__closure).map(([name, captured]) => [
		name,
		copyToIsolatedRuntime(captured),
	]);
	return runInNewContext(`(${value.__initData.code})`).bind({
		__closure: Object.fromEntries(capturedEntries),
	});
}

beforeEach(() => {
	AppState.currentState = "active";
	jest.spyOn(reanimated, "useFrameCallback").mockReturnValue(frameCallback);
	jest.spyOn(reanimated, "useReducedMotion").mockReturnValue(false);
});

it("animates outside a navigator", () => {
	render(<Avatar size={160} pose="idle" />);

	expect(frameCallback.setActive).toHaveBeenLastCalledWith(true);
});

it("stops drawing when the app enters the background", () => {
	render(<Avatar size={160} pose="idle" />);

	setAppState("background");

	expect(frameCallback.setActive).toHaveBeenLastCalledWith(false);
});

it("resumes when the app returns to the foreground", () => {
	render(<Avatar size={160} pose="idle" />);
	setAppState("background");

	setAppState("active");

	expect(frameCallback.setActive).toHaveBeenLastCalledWith(true);
});

it("does not draw on an unfocused screen", () => {
	render(
		<NavigationContext value={{ isFocused: () => false, addListener: () => () => undefined }}>
			<Avatar size={160} pose="idle" />
		</NavigationContext>,
	);

	expect(frameCallback.setActive).toHaveBeenLastCalledWith(false);
});

it.each([
	["listening", false],
	["speaking", true],
])(
	"with reduced motion in the %s pose, sets the frame callback's activity to %s",
	(pose, expectedActivity) => {
		reanimated.useReducedMotion.mockReturnValue(true);

		render(<Avatar size={160} pose={pose} />);

		expect(frameCallback.setActive).toHaveBeenLastCalledWith(expectedActivity);
	},
);

it.each(["idle", "listening", "thinking", "speaking", "paused"])(
	"computes the same %s frame in an isolated worklet runtime",
	(pose) => {
		const parameters = [createAvatarMotion("idle"), { pose, mouthAmplitude: 1, isMotionReduced: false }, 50];

		const motion = copyToIsolatedRuntime(advanceAvatarMotion)(...parameters);
		const frame = copyToIsolatedRuntime(computeAvatarFrame)(motion.rig);

		expect(frame).toEqual(computeAvatarFrame(advanceAvatarMotion(...parameters).rig));
	},
);
