import { flushPromises } from "../../../../test/support/flush-promises";
import { bindCallbacks } from "./bind-callbacks";

function bindHandler(handler) {
	const target = { open_item: (_index: number) => undefined };
	const reportError = jest.fn();
	bindCallbacks(target, { open_item: handler }, reportError);
	return { target, reportError };
}

afterEach(() => jest.useRealTimers());

it("calls the handler synchronously with Slint's parameters", () => {
	const handler = jest.fn();

	bindHandler(handler).target.open_item(3);

	expect(handler).toHaveBeenCalledWith(3);
});

it("schedules a task that wakes the event loop", () => {
	jest.useFakeTimers();

	bindHandler(jest.fn()).target.open_item(0);

	expect(jest.getTimerCount()).toBe(1);
});

it.each([
	["an exception", () => JSON.parse("{")],
	["a rejection", async () => JSON.parse("{")],
])("reports %s of the handler", async (_name, handler) => {
	const { target, reportError } = bindHandler(handler);

	target.open_item(0);
	await flushPromises();

	expect(reportError).toHaveBeenCalledWith(expect.any(SyntaxError));
});
