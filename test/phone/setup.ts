import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// React Native's mock has a fontScale of 2, which selects the layouts for large text.
const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// The library's mock lacks these members, and its useSharedValue returns a new value on each render.
jest.mock("react-native-reanimated/mock", () => {
	const { useState } = require("react");
	const { useSharedValue: createSharedValue, ...libraryMock } = jest.requireActual(
		"react-native-reanimated/mock",
	);
	const frameCallback = { setActive: () => undefined };
	return {
		...libraryMock,
		useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
		useFrameCallback: () => frameCallback,
		useReducedMotion: () => false,
		LayoutAnimationConfig: ({ children }) => children,
	};
});

// The real component logs an error under the worklets mock. The end-to-end tests cover swiping.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
	__esModule: true,
	default: ({ children }) => children,
}));
