import { setImmediate } from "node:timers/promises";

/** Resolves after every promise chain that waits for no timer or I/O has completed. */
export function flushPromises(): Promise<void> {
	return setImmediate();
}
