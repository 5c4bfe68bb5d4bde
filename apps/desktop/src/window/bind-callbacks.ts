type Callback = (...parameters: never[]) => unknown;

/** The members of a Slint global or component that are callbacks. A handler may be asynchronous. */
export type CallbackHandlers<Target> = {
	[Name in keyof Target as Target[Name] extends Callback ? Name : never]?: Target[Name];
};

/**
 * Assigns `handlers` to the callbacks of `target`. Every Slint callback is registered here, for two reasons:
 * Slint calls it outside a Node task, so its promises stall until something wakes the event loop, and Slint
 * discards its exceptions.
 */
export function bindCallbacks<Target extends object>(
	target: Target,
	handlers: CallbackHandlers<Target>,
	reportError: (error: unknown) => void,
): void {
	for (const [name, handler] of Object.entries(handlers) as [string, Callback][]) {
		const runHandler = async (parameters: never[]): Promise<unknown> => handler(...parameters);
		Object.assign(target, {
			[name](...parameters: never[]): void {
				runHandler(parameters).catch(reportError);
				setImmediate(() => undefined);
			},
		});
	}
}
