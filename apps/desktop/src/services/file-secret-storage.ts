import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import type { SecretStorage } from "@amble/core/services";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import { z } from "zod";

const secretsSchema = z.record(z.string(), z.string());

/** Replaces the file atomically, with one that only its owner can read. */
export async function writeOwnerOnlyFile(path: string, text: string): Promise<void> {
	const temporaryPath = `${path}.tmp`;
	await writeFile(temporaryPath, text, { mode: 0o600, flush: true });
	await rename(temporaryPath, path);
}

export function createFileSecretStorage(path: string): SecretStorage {
	const enqueueTask = createTaskQueue();

	/** A damaged file holds no secrets: the app then reports a missing key, and the user can still erase. */
	async function readSecrets(): Promise<Record<string, string>> {
		if (!existsSync(path)) return {};
		const text = await readFile(path, "utf8");
		try {
			return secretsSchema.parse(JSON.parse(text));
		} catch {
			return {};
		}
	}

	function saveSecret(name: string, value: string | undefined): Promise<void> {
		return enqueueTask(async () =>
			writeOwnerOnlyFile(path, JSON.stringify({ ...(await readSecrets()), [name]: value })),
		);
	}

	return {
		getSecret: (name) => enqueueTask(async () => (await readSecrets())[name] ?? null),
		setSecret: saveSecret,
		deleteSecret: (name) => saveSecret(name, undefined),
	};
}
