import { flushPromises } from "../../../../test/support/flush-promises";
import { syncDatabases } from "../../../../test/support/sync-link";
import { openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, storeTestConversation } from "../../../../test/support/test-rows";
import { renameConversation } from "../conversations/actions";
import { watchOutboxCounts } from "./outbox-counter";

async function watchPhoneWithTwoMessages() {
	const [phone, host] = [await openTestDatabase(), await openTestDatabase()];
	const conversationId = await storeTestConversation(phone, ["One", "Two"]);
	const listener = jest.fn();
	watchOutboxCounts(phone, host.deviceId, listener);
	await flushPromises();
	return { phone, host, conversationId, listener };
}

it("counts the messages that were stored before it started", async () => {
	const { listener } = await watchPhoneWithTwoMessages();

	expect(listener).toHaveBeenLastCalledWith({ changeCount: 3, messageCount: 2 });
});

it("does not count a received message", async () => {
	const { phone, listener } = await watchPhoneWithTwoMessages();

	await phone.history.mergeRows([createTestMessage()], "peer");

	expect(listener).toHaveBeenLastCalledWith({ changeCount: 3, messageCount: 2 });
});

it("counts nothing after the host has acknowledged", async () => {
	const { phone, host, listener } = await watchPhoneWithTwoMessages();

	await syncDatabases(phone, host);

	expect(listener).toHaveBeenLastCalledWith({ changeCount: 0, messageCount: 0 });
});

it("counts a rename as a change and not as a message", async () => {
	const { phone, host, conversationId, listener } = await watchPhoneWithTwoMessages();
	await syncDatabases(phone, host);

	await renameConversation(phone, conversationId, "Trip");

	expect(listener).toHaveBeenLastCalledWith({ changeCount: 1, messageCount: 0 });
});
