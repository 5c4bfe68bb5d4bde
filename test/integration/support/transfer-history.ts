import { createReadStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { exportData } from "@amble/core/conversations/export-data";
import { importData } from "@amble/core/conversations/import-data";
import { createLevelStorage } from "../../../apps/desktop/src/services/level-storage";
import { createTestStorageServices, openTestDatabase } from "../../support/test-database";
import { readMessages, storeTestConversation } from "../../support/test-rows";
import { ignoreProgress } from "../../support/test-transfer";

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

/** Moves 100 conversations of 1,000 messages from a phone through a desktop to a new phone, and prints the result. */
async function transferHistory(directory) {
	const keyValueStorage = createLevelStorage(join(directory, "data"));
	const desktop = await openTestDatabase({ ...createTestStorageServices(), keyValueStorage });
	const [phone, newPhone] = [await openTestDatabase(), await openTestDatabase()];
	const texts = Array.from({ length: 1_000 }, (_, index) => `Olá ${index}`);
	for (let index = 0; index < 100; index += 1) await storeTestConversation(phone, texts);

	await transferData(phone, desktop, join(directory, "phone.json"));
	const result = await transferData(desktop, newPhone, join(directory, "desktop.json"));
	await keyValueStorage.close();

	const differingConversationIds = await listDifferingConversationIds(phone, newPhone);
	process.stdout.write(JSON.stringify({ ...result, differingConversationIds }));
}

void transferHistory(process.argv[2]);
