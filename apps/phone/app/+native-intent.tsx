/**
 * Discards the path of every incoming link. Otherwise a web page or another app could open Walk & Talk, which
 * starts the microphone. Null leaves a running app on its current screen.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
	return initial ? "/" : null;
}
