import { rowSchema } from "@amble/core/store/entities";
import { openTestDatabase } from "../../test/support/test-database";
import { readMessages } from "../../test/support/test-rows";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "./sample-conversations";

it("stores rows that a desktop accepts in sync", async () => {
	const database = await openTestDatabase();
	const rows = [];
	database.history.subscribe(({ acceptedRows }) => rows.push(...acceptedRows.map(({ row }) => row)));

	await storeSampleConversations(database);

	expect(rowSchema.array().parse(rows)).toHaveLength(17);
});

it("duplicates no message when the samples are added twice", async () => {
	const database = await openTestDatabase();

	await storeSampleConversations(database);
	await storeSampleConversations(database);

	expect(await readMessages(database, SAMPLE_CONVERSATIONS.lisbon.id)).toHaveLength(4);
});
