import { readdir } from "node:fs/promises";
import type { KeyValueStorage } from "@amble/core/services";
import { type BatchOperation, ClassicLevel } from "classic-level";

const DATA_FILE_PATTERN = /\.(ldb|log)$/;
const VALUE_PREFIX = "value/";
/** Each key also has an empty entry in this range, so that listing the keys does not read every data file. */
const KEY_PREFIX = "key/";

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
	let hasLastWriteFailed = false;

	function getLevel(): Promise<ClassicLevel> {
		openingLevel ??= openLevel(directory).catch((error) => {
			openingLevel = undefined;
			throw error;
		});
		return openingLevel;
	}

	/**
	 * A failed write, as on a full disk, can leave a partial record in LevelDB's log. The next launch would drop the
	 * records that follow it, so LevelDB is reopened first, which starts a new log.
	 */
	async function writeBatch(operations: BatchOperation<ClassicLevel, string, string>[]): Promise<void> {
		if (hasLastWriteFailed) await close();
		try {
			await (await getLevel()).batch(operations, { sync: true });
			hasLastWriteFailed = false;
		} catch (error) {
			hasLastWriteFailed = true;
			throw error;
		}
	}

	async function close(): Promise<void> {
		const level = await openingLevel?.catch(() => undefined);
		await level?.close();
		openingLevel = undefined;
	}

	return {
		async getItems(keys) {
			const values = await (await getLevel()).getMany(keys.map((key) => VALUE_PREFIX + key));
			return values.map((value) => value ?? null);
		},
		setItem: (key, value) =>
			writeBatch([
				{ type: "put", key: VALUE_PREFIX + key, value },
				{ type: "put", key: KEY_PREFIX + key, value: "" },
			]),
		removeItem: (key) =>
			writeBatch([
				{ type: "del", key: VALUE_PREFIX + key },
				{ type: "del", key: KEY_PREFIX + key },
			]),
		async getKeys() {
			const prefixedKeys = await (await getLevel()).keys({ gte: KEY_PREFIX, lt: VALUE_PREFIX }).all();
			return prefixedKeys.map((key) => key.slice(KEY_PREFIX.length));
		},
		/** Removes the files, because LevelDB keeps deleted values in them. */
		async clear() {
			await close();
			await ClassicLevel.destroy(directory);
		},
		close,
	};
}
