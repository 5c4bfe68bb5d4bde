import { closeAfterTest } from "../../support/close-after-test";

/** Fakes only timeouts and intervals, so that sockets keep working. */
export function enableFakeTimers() {
	jest.useFakeTimers({
		doNotFake: [
			"Date",
			"hrtime",
			"performance",
			"nextTick",
			"queueMicrotask",
			"setImmediate",
			"clearImmediate",
		],
	});
	closeAfterTest({ close: () => jest.useRealTimers() });
}
