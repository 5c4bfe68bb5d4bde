import { type Stats, unwatchFile, watchFile } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Unsubscribe } from "@amble/core/utilities/emitter";
import { ClassicLevel } from "classic-level";
import { z } from "zod";

const LAUNCH_SIGNAL_FILE_NAME = "amble-second-launch";
const POLL_INTERVAL_MS = 500;

const lockedErrorSchema = z.object({ cause: z.object({ code: z.literal("LEVEL_LOCKED") }) });

interface InstanceLock {
	release(): Promise<void>;
}

/**
 * Returns undefined, and signals the holder, if another process has the lock. The lock is that of an empty LevelDB:
 * the system releases it when its process dies, and it stays held while the store's files are removed.
 */
export async function acquireInstanceLock(dataDirectory: string): Promise<InstanceLock | undefined> {
	const level = new ClassicLevel(join(dataDirectory, "amble-lock"));
	try {
		await level.open();
		return { release: () => level.close() };
	} catch (error) {
		if (!lockedErrorSchema.safeParse(error).success) throw error;
		await writeFile(join(dataDirectory, LAUNCH_SIGNAL_FILE_NAME), String(process.pid));
		return undefined;
	}
}

export function watchSecondLaunches(dataDirectory: string, listener: () => void): Unsubscribe {
	const signalPath = join(dataDirectory, LAUNCH_SIGNAL_FILE_NAME);

	function handleChange(current: Stats, previous: Stats): void {
		if (current.mtimeMs !== previous.mtimeMs) listener();
	}

	watchFile(signalPath, { interval: POLL_INTERVAL_MS }, handleChange);
	return () => unwatchFile(signalPath, handleChange);
}
