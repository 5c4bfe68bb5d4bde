import { deleteConversation, deleteMessage } from "@amble/core/conversations/actions";
import { openTestDatabase } from "../../../../../test/support/test-database";
import { storeTestConversation } from "../../../../../test/support/test-rows";
import { waitUntil } from "../../../../../test/support/wait-until";
import { createLiveSearch } from "./live-search";

async function completeSearch(query) {
	const database = await openTestDatabase();
	const conversationId = await storeTestConversation(database, ["Lisbon", "Alfama"]);
	const search = createLiveSearch(database);
	search.setQuery(query);
	await waitUntil(() => search.state.getValue().status === "complete");
	return { database, conversationId, search, getResults: () => search.state.getValue().results };
}

it("removes the result of a deleted message", async () => {
	const { database, conversationId, getResults } = await completeSearch("Alfama");

	await deleteMessage(database, conversationId, getResults()[0].messageId);

	expect(getResults()).toEqual([]);
});

it("removes every result of a deleted conversation", async () => {
	const { database, conversationId, getResults } = await completeSearch("Lisbon");

	await deleteConversation(database, conversationId);

	expect(getResults()).toEqual([]);
});

it("takes the first result from the latest query, while earlier results are still listed", async () => {
	const { search } = await completeSearch("Lisbon");
	search.setQuery("Alfama");

	const result = await new Promise(search.runWithFirstResult);

	expect(result.snippet).toEqual([{ text: "Alfama", isMatch: true }]);
});
