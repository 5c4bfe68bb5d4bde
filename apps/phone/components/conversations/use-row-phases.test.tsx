import { act, renderHook } from "@testing-library/react-native";
import { useRowPhases } from "./use-row-phases";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderChange(previousIds: string[], ids: string[]) {
	const { result, rerender } = renderHook(useRowPhases, { initialProps: previousIds });
	rerender(ids);
	return () => result.current.map(({ id, phase }) => `${id} ${phase}`);
}

it("marks only an added row as entering", () => {
	const getRows = renderChange(["b"], ["a", "b"]);

	expect(getRows()).toEqual(["a entering", "b present"]);
});

it("retains a removed row at its index", () => {
	const getRows = renderChange(["a", "b", "c"], ["a", "c"]);

	expect(getRows()).toEqual(["a present", "b exiting", "c present"]);
});

it("ends both phases after the animation", () => {
	const getRows = renderChange(["a"], ["b"]);

	act(() => jest.advanceTimersByTime(180));

	expect(getRows()).toEqual(["b present"]);
});
