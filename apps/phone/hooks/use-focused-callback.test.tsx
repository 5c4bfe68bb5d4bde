import { router } from "expo-router";
import { act, renderRouter } from "expo-router/testing-library";
import { useFocusedCallback } from "./use-focused-callback";

it("ignores a call after the screen has lost focus", () => {
	let openNextScreen = () => undefined;
	const callback = jest.fn(() => router.push("/next"));
	function FirstScreen() {
		openNextScreen = useFocusedCallback(callback);
		return null;
	}
	renderRouter({ index: FirstScreen, next: () => null });

	act(() => openNextScreen());
	act(() => openNextScreen());

	expect(callback).toHaveBeenCalledTimes(1);
});
