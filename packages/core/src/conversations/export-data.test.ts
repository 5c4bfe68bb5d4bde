import { readOutputFile } from "../../../../test/fakes/memory-files";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, readMessages, storeTestConversation } from "../../../../test/support/test-rows";
import {
	exportToFiles,
	exportToText,
	ignoreProgress,
	importContent,
	readAllMessageTexts,
} from "../../../../test/support/test-transfer";
import type { Database } from "../store/database";
import { deleteConversation, renameConversation } from "./actions";
import { exportData } from "./export-data";
import { describeExportResult } from "./transfer-descriptions";

let services: ReturnType<typeof createTestStorageServices>;
let database: Database;

beforeEach(async () => {
	services = { ...createTestStorageServices(), getNowMs: () => Date.parse("2026-03-20T12:00") };
	database = await openTestDatabase(services);
});

it("writes versioned JSON with each conversation and message", async () => {
	const conversationId = await storeTestConversation(database, ["Where to?", "Alfama"]);

	expect(JSON.parse(await exportToText(database))).toMatchObject({
		format: "amble-export",
		version: 1,
		voiceSettings: { voiceId: "", speechRate: 1, avatarEnabled: true },
		conversations: [{ id: conversationId, lastProviderId: "desktopHost", deleted: false, version: 1 }],
		messages: await readMessages(database, conversationId),
	});
});

it("omits a deleted conversation", async () => {
	await deleteConversation(database, await storeTestConversation(database, ["Hello"]));

	expect(JSON.parse(await exportToText(database))).toMatchObject({ conversations: [], messages: [] });
});

it("includes a conversation without messages", async () => {
	await renameConversation(database, database.createId(), "Later");
	await storeTestConversation(database, ["Hello"]);

	expect(JSON.parse(await exportToText(database)).conversations).toMatchObject([
		{ title: "Later" },
		{ title: "" },
	]);
});

it("is importable if a message has arrived without its conversation row", async () => {
	await database.history.mergeRows([createTestMessage({ text: "Early" })], "peer");
	const destination = await openTestDatabase();

	await importContent(destination, await exportToText(database));

	expect(await readAllMessageTexts(destination)).toEqual([["Early"]]);
});

describe("with more history than one file may hold", () => {
	const texts = Array.from({ length: 120 }, (_, index) => `Message ${index}`);

	beforeEach(() => storeTestConversation(database, texts));

	it("numbers the files", async () => {
		expect((await exportToFiles(database, 1_000)).files.map((file) => file.name)).toEqual([
			"amble-export-2026-03-20.json",
			"amble-export-2026-03-20-part-2.json",
			"amble-export-2026-03-20-part-3.json",
		]);
	});

	it("writes files that import in any order", async () => {
		const { files } = await exportToFiles(database, 1_000);
		const destination = await openTestDatabase();

		for (const file of files.reverse()) await importContent(destination, file.text);

		expect(await readAllMessageTexts(destination)).toEqual([texts]);
	});
});

it("warns about a conversation with a damaged page", async () => {
	const conversationId = await storeTestConversation(database, ["Lost"]);
	await storeTestConversation(database, ["Kept"]);
	services.keyValueStorage.items.set(`page/${conversationId}/0`, "damaged");

	const { result } = await exportToFiles(await openTestDatabase(services));

	expect(describeExportResult(result)).toMatchObject({
		tone: "warning",
		detail:
			"It holds 2 conversations and 1 message. Some messages in 1 conversation couldn’t be read and are missing.",
	});
});

it("reports progress within one long conversation", async () => {
	await storeTestConversation(database, Array(200).fill("Hello"));
	const onProgress = jest.fn();

	await exportData(database, (file) => readOutputFile(file).then(() => "saved"), onProgress);

	expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it("reports a cancelled save", async () => {
	expect(await exportData(database, async () => "cancelled", ignoreProgress)).toEqual({
		status: "cancelled",
	});
});

it("reports a failed save", async () => {
	const saveFile = () => Promise.reject(new Error("ENOSPC"));

	expect(await exportData(database, saveFile, ignoreProgress)).toEqual({ status: "failed" });
});
