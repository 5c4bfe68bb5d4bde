import fc from "fast-check";
import { createInputFile } from "../../../../test/fakes/memory-files";
import type { MemoryStorage } from "../../../../test/fakes/memory-storage";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { storeTestConversation } from "../../../../test/support/test-rows";
import {
	createExportText,
	exportToText,
	ignoreProgress,
	importContent,
	readAllMessageTexts,
} from "../../../../test/support/test-transfer";
import type { Database } from "../store/database";
import { importData } from "./import-data";
import { describeImportResult } from "./transfer-descriptions";

const TEXTS = ["Café?\nOr tea?", "今天 🥖"];

let storage: MemoryStorage;
let database: Database;
let exportText: string;

beforeEach(async () => {
	const services = createTestStorageServices();
	storage = services.keyValueStorage;
	database = await openTestDatabase(services);
	exportText = await createExportText(TEXTS);
});

function editDocument(changes) {
	return JSON.stringify({ ...JSON.parse(exportText), ...changes });
}

function editLastMessage(changes) {
	const [question, reply] = JSON.parse(exportText).messages;
	return editDocument({ messages: [question, { ...reply, ...changes }] });
}

it("reports what it added", async () => {
	expect(describeImportResult(await importContent(database, exportText)).detail).toBe(
		"Added 1 conversation and 2 messages.",
	);
});

it("writes nothing when the same file is imported again", async () => {
	await importContent(database, exportText);
	storage.failWritesAfter(0);

	expect(await importContent(database, exportText)).toEqual({
		status: "imported",
		conversationCount: 0,
		messageCount: 0,
		hasChangedSettings: false,
	});
});

it.each([
	["a byte order mark", () => `\ufeff${exportText}`],
	["CRLF line endings", () => exportText.replaceAll("\n", "\r\n")],
	["indentation", () => JSON.stringify(JSON.parse(exportText), null, "\t")],
	[
		"reversed keys",
		() => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(exportText)).reverse())),
	],
	["escaped characters", () => exportText.replace("é", "\\u00e9").replace("🥖", "\\ud83e\\udd56")],
])("reads a file that was saved again with %s", async (_, getContent) => {
	await importContent(database, getContent());

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

it.each(["2026-01-01T00:00:00Z", "2026-01-01 00:00:00.000Z", "2026-01-01T05:30:00.0000000+05:30"])(
	"reads the time %s as midnight UTC",
	async (time) => {
		await importContent(database, exportText.replaceAll("2026-01-01T00:00:00.000Z", time));

		expect(JSON.parse(await exportToText(database)).messages[0].createdAt).toBe("2026-01-01T00:00:00.000Z");
	},
);

// U+FEFF is not in the alphabet, because the decoder can remove it as a byte order mark.
it("restores a text exactly, wherever the chunks end", async () => {
	const unit = fc.constantFrom("a", '"', "\\", "\n", "\0", "é", "今", "🥖", "\ud83e", "\udd56", "\u2028");
	const property = fc.asyncProperty(
		fc.string({ unit }),
		fc.integer({ min: 1, max: 99 }),
		async (text, chunkBytes) => {
			const destination = await openTestDatabase();

			await importContent(destination, await createExportText([text]), chunkBytes);

			expect(await readAllMessageTexts(destination)).toEqual([[text]]);
		},
	);

	await fc.assert(property, { seed: 1, numRuns: 40 });
});

it("reports increasing progress that ends at 1", async () => {
	const onProgress = jest.fn();

	await importData(database, createInputFile(exportText), onProgress);

	expect(onProgress.mock.calls.flat()).toEqual([0.55, 1]);
});

it("applies only the settings that still have their default", async () => {
	await database.saveSettings({ appearance: "light" });

	await importContent(database, editDocument({ settings: { instructions: "Be brief", appearance: "dark" } }));

	expect(database.store.getValues()).toMatchObject({ instructions: "Be brief", appearance: "light" });
});

it("ignores a setting that an export does not contain", async () => {
	await importContent(database, editDocument({ settings: { isServerEnabled: true } }));

	expect(database.store.getValue("isServerEnabled")).toBe(false);
});

it("deletes nothing for a tombstone in the file", async () => {
	await importContent(database, exportText);

	await importContent(database, editLastMessage({ deleted: true }));

	expect(await readAllMessageTexts(database)).toEqual([TEXTS]);
});

describe.each([
	["an empty file", () => "\n", { errorCode: "file_empty" }],
	["a picture", () => new Uint8Array([0x89, 0x50, 0x4e, 0x47]), { errorCode: "not_an_export" }],
	["a JSON array", () => '[{"title":"Hello"}]', { errorCode: "not_an_export" }],
	["another JSON object", () => '{"version":1}', { errorCode: "not_an_export" }],
	["a truncated export", () => exportText.slice(0, -3), { errorCode: "file_truncated" }],
	["an export with a syntax error", () => exportText.replace("},\n", "}\n"), { errorCode: "invalid_json" }],
	["two concatenated exports", () => exportText + exportText, { errorCode: "invalid_json" }],
	["an export in Latin-1", () => Buffer.from(exportText, "latin1"), { errorCode: "invalid_json" }],
	["a newer version", () => editDocument({ version: 2, messages: {} }), { errorCode: "newer_version" }],
	["an invalid time", () => editLastMessage({ createdAt: "today" }), { valuePath: "messages[1].createdAt" }],
	[
		"an oversized text",
		() => editLastMessage({ text: "a".repeat(100_001) }),
		{ valuePath: "messages[1].text" },
	],
	[
		"an id from which no valid id can be derived",
		() => editLastMessage({ id: "00000000-0000-0000-0000-000000000000" }),
		{ valuePath: "messages[1].id" },
	],
	[
		"a version that cannot be incremented",
		() => exportText.replace('"version":1}', `"version":${Number.MAX_SAFE_INTEGER}}`),
		{ valuePath: "conversations[0].version" },
	],
	[
		"a repeated id",
		() => editLastMessage(JSON.parse(exportText).messages[0]),
		{ valuePath: "messages[1].id" },
	],
	[
		"a missing conversation",
		() => editDocument({ conversations: [] }),
		{ valuePath: "messages[0].conversationId" },
	],
])("given %s", (_, getContent, expectedFailure) => {
	it("names the cause", async () => {
		expect(await importContent(database, getContent())).toMatchObject(expectedFailure);
	});

	it("changes nothing", async () => {
		const itemsBefore = new Map(storage.items);

		await importContent(database, getContent());

		expect(storage.items).toEqual(itemsBefore);
	});
});

it.each([
	[200_000_001, "file_too_large"],
	[200_000_000, "file_unreadable"],
])("fails for an unreadable file of %i bytes with %s", async (sizeBytes, errorCode) => {
	function readChunks() {
		throw new Error("EIO");
	}

	expect(await importData(database, { sizeBytes, readChunks }, ignoreProgress)).toMatchObject({ errorCode });
});

it("reports a full disk", async () => {
	storage.failWritesAfter(0);

	expect(await importContent(database, exportText)).toEqual({
		status: "failed",
		errorCode: "storage_failed",
	});
});

it.each([1, 2, 3, 4])("completes an import that failed after %i writes", async (writeCount) => {
	const source = await openTestDatabase();
	await storeTestConversation(source, ["First"]);
	await storeTestConversation(source, ["Second"], { createdAt: "2026-02-01T00:00:00.000Z" });
	const content = await exportToText(source);
	storage.failWritesAfter(writeCount);
	await importContent(database, content);
	storage.failWritesAfter(Number.POSITIVE_INFINITY);

	await importContent(database, content);

	expect(await readAllMessageTexts(database)).toEqual([["Second"], ["First"]]);
});
