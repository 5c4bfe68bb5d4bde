export function waitForTimeout(durationMs: number): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves with the first defined result, or with undefined when every promise has resolved with undefined. */
export function findFirstResult<Result>(
	promises: Promise<Result | undefined>[],
): Promise<Result | undefined> {
	return new Promise((resolve, reject) => {
		const checks = promises.map(async (promise) => {
			const result = await promise;
			if (result !== undefined) resolve(result);
		});
		Promise.all(checks).then(() => resolve(undefined), reject);
	});
}
