import { readdir } from "node:fs/promises";
import type { KeyValueStorage } from "@amble/core/services";
import { ClassicLevel } from "classic-level";

const DATA_FILE_PATTERN = /\.(ldb|log)$/;

interface LevelStorage extends KeyValueStorage {
	close(): Promise<void>;
}

async function openLevel(directory: string): Promise<ClassicLevel> {
	const fileNames = await readdir(directory).catch(() => []);
	// Creating a database beside data files that have lost their CURRENT file would delete them.
	const createIfMissing = !fileNames.some((fileName) => DATA_FILE_PATTERN.test(fileName));
	// The values are ciphertext, which does not compress.
	const level = new ClassicLevel(directory, { createIfMissing, compression: false });
	await level.open();
	return level;
}

/** Opens LevelDB at the first operation. After a failure to open, the next operation tries again. */
export function createLevelStorage(directory: string): LevelStorage {
	let openingLevel: Promise<ClassicLevel> | undefined;

	function getLevel(): Promise<ClassicLevel> {
		openingLevel ??= openLevel(directory).catch((error) => {
			openingLevel = undefined;
			throw error;
		});
		return openingLevel;
	}

	async function close(): Promise<void> {
		const level = await openingLevel?.catch(() => undefined);
		await level?.close();
		openingLevel = undefined;
	}

	return {
		getItems: async (keys) => (await (await getLevel()).getMany([...keys])).map((value) => value ?? null),
		setItem: async (key, value) => (await getLevel()).put(key, value, { sync: true }),
		removeItem: async (key) => (await getLevel()).del(key, { sync: true }),
		getKeys: async () => (await getLevel()).keys().all(),
		/** Removes the files, because LevelDB keeps deleted values in them. */
		async clear() {
			await close();
			await ClassicLevel.destroy(directory);
		},
		close,
	};
}
