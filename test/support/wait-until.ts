import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Polls with real timers, also while Jest's timers are fake. */
export async function waitUntil(isConditionMet: () => unknown, timeoutMs = 20_000): Promise<void> {
	for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
		if (await isConditionMet()) return;
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`Condition not met within timeoutMs ${timeoutMs}: ${isConditionMet}`);
}
