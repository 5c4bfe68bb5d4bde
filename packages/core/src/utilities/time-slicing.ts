import { waitForTimeout } from "./promises";

const TIME_SLICE_MS = 30;

/**
 * Returns a function to await between the steps of a long task. Once in each time slice it waits for a timer,
 * because a chain of resolved promises would block input and rendering until the task ends.
 */
export function createEventLoopYielder(): () => Promise<void> {
	let sliceStartMs = Date.now();
	return async () => {
		if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
		await waitForTimeout(0);
		sliceStartMs = Date.now();
	};
}
