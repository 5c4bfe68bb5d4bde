import { createReadStream } from "node:fs";
import { mkdtemp, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { exportData } from "@amble/core/conversations/export-data";
import { importData } from "@amble/core/conversations/import-data";
import { createLevelStorage } from "../../apps/desktop/src/services/level-storage";
import { closeAfterTest } from "../support/close-after-test";
import { createTestStorageServices, openTestDatabase } from "../support/test-database";
import { readMessages, storeTestConversation } from "../support/test-rows";
import { ignoreProgress } from "../support/test-transfer";

const TEST_TIMEOUT_MS = 600_000;

async function transferData(source, destination, filePath) {
	await exportData(source, ({ chunks }) => writeFile(filePath, chunks).then(() => "saved"), ignoreProgress);
	const file = { sizeBytes: (await stat(filePath)).size, readChunks: () => createReadStream(filePath) };
	return importData(destination, file, ignoreProgress);
}

/** Compares JSON, because a structural comparison of 100,000 messages takes much longer. */
async function listDifferingConversationIds(original, copy) {
	const differingIds = [];
	for (const id of original.store.getRowIds("conversations")) {
		const originalJson = JSON.stringify(await readMessages(original, id));
		if (JSON.stringify(await readMessages(copy, id)) !== originalJson) differingIds.push(id);
	}
	return differingIds;
}

it(
	"moves 100,000 messages from a phone's storage to the desktop's LevelDB and back to a new phone",
	async () => {
		const directory = await mkdtemp(path.join(tmpdir(), "amble-transfer-"));
		closeAfterTest({ close: () => rm(directory, { recursive: true }) });
		const keyValueStorage = closeAfterTest(createLevelStorage(path.join(directory, "data")));
		const desktop = await openTestDatabase({ ...createTestStorageServices(), keyValueStorage });
		const [phone, newPhone] = [await openTestDatabase(), await openTestDatabase()];
		const texts = Array.from({ length: 1_000 }, (_, index) => `Olá ${index}`);
		for (let index = 0; index < 100; index += 1) await storeTestConversation(phone, texts);

		await transferData(phone, desktop, path.join(directory, "phone.json"));
		const result = await transferData(desktop, newPhone, path.join(directory, "desktop.json"));

		expect(result).toMatchObject({ status: "imported", conversationCount: 100, messageCount: 100_000 });
		expect(await listDifferingConversationIds(phone, newPhone)).toEqual([]);
	},
	TEST_TIMEOUT_MS,
);
