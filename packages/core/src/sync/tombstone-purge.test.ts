import { syncDatabases } from "../../../../test/support/sync-link";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { readMessages, readMessageTexts, storeTestConversation } from "../../../../test/support/test-rows";
import { deleteConversation, deleteMessage } from "../conversations/actions";
import { purgeExpiredTombstones } from "./tombstone-purge";

const THIRTY_DAYS_MS = 2_592_000_000;

async function createTombstone({ ageMs }) {
	let nowMs = Date.parse("2026-06-01T00:00:00.000Z");
	const services = { ...createTestStorageServices(), getNowMs: () => nowMs };
	const host = await openTestDatabase(services);
	const conversationId = await storeTestConversation(host, ["Deleted", "Kept"]);
	const [{ id: messageId }] = await readMessages(host, conversationId);
	const deletedConversationId = await storeTestConversation(host, ["Deleted with its conversation"]);
	await deleteConversation(host, deletedConversationId);
	await deleteMessage(host, conversationId, messageId);
	nowMs += ageMs;
	const hasTombstone = async () => (await host.history.loadConversation(conversationId)).hasRow(messageId);
	return { services, host, conversationId, deletedConversationId, hasTombstone };
}

async function pairPhone(host, { revoked = false } = {}) {
	const phone = await openTestDatabase();
	await host.saveRow("pairedDevices", phone.deviceId, {
		tokenHash: "hash",
		pairedAt: host.getTimestamp(),
		revoked,
	});
	return phone;
}

it("keeps a tombstone that is younger than 30 days", async () => {
	const { host, hasTombstone } = await createTombstone({ ageMs: THIRTY_DAYS_MS - 1 });

	await purgeExpiredTombstones(host);

	expect(await hasTombstone()).toBe(true);
});

it("purges a tombstone after 30 days if every paired device has it", async () => {
	const { host, hasTombstone } = await createTombstone({ ageMs: THIRTY_DAYS_MS });
	await syncDatabases(await pairPhone(host), host);

	await purgeExpiredTombstones(host);

	expect(await hasTombstone()).toBe(false);
});

it("keeps an expired tombstone that a paired device has not received", async () => {
	const { host, hasTombstone } = await createTombstone({ ageMs: THIRTY_DAYS_MS });
	await syncDatabases(await pairPhone(host), host);
	await pairPhone(host);

	await purgeExpiredTombstones(host);

	expect(await hasTombstone()).toBe(true);
});

it("does not wait for a revoked device", async () => {
	const { host, hasTombstone } = await createTombstone({ ageMs: THIRTY_DAYS_MS });
	await pairPhone(host, { revoked: true });

	await purgeExpiredTombstones(host);

	expect(await hasTombstone()).toBe(false);
});

it("keeps the other messages of the page", async () => {
	const { services, host, conversationId } = await createTombstone({ ageMs: THIRTY_DAYS_MS });

	await purgeExpiredTombstones(host);

	expect(await readMessageTexts(await openTestDatabase(services), conversationId)).toEqual(["Kept"]);
});

it("removes a deleted conversation from the index", async () => {
	const { services, host, deletedConversationId } = await createTombstone({ ageMs: THIRTY_DAYS_MS });

	await purgeExpiredTombstones(host);

	expect((await openTestDatabase(services)).history.hasConversation(deletedConversationId)).toBe(false);
});
