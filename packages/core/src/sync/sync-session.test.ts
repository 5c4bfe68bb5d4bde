import { createSyncLink, syncDatabases } from "../../../../test/support/sync-link";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { readMessages, readMessageTexts, storeTestConversation } from "../../../../test/support/test-rows";
import { deleteConversation, renameConversation } from "../conversations/actions";

async function createDevices() {
	const phoneServices = createTestStorageServices();
	return { phoneServices, phone: await openTestDatabase(phoneServices), host: await openTestDatabase() };
}

function listEvents(frames, eventName) {
	return frames
		.filter((frame) => frame.eventName === eventName)
		.flatMap((frame) => JSON.parse(frame.json).events);
}

async function startLongSync() {
	const devices = await createDevices();
	const conversationId = await storeTestConversation(devices.host, Array(1_000).fill("a".repeat(400)));
	const link = createSyncLink(devices.phone, devices.host);
	for (let exchangeCount = 0; exchangeCount < 14; exchangeCount += 1) {
		await link.deliverFrame("host");
		await link.deliverFrame("phone");
	}
	return { ...devices, conversationId, link };
}

it("pushes queued rows in seq order", async () => {
	const { phone, host } = await createDevices();
	const conversationId = await storeTestConversation(phone, ["One", "Two"]);
	await renameConversation(phone, conversationId, "Trip");

	const events = listEvents(await syncDatabases(phone, host), "sync:push");

	expect(events.map(({ seq, type }) => [seq, type])).toEqual([
		[2, "upsertMessage"],
		[3, "upsertMessage"],
		[4, "upsertConversation"],
	]);
});

it("sends a change that is made while connected", async () => {
	const { phone, host } = await createDevices();
	const conversationId = await storeTestConversation(phone, ["Hello"]);
	const link = createSyncLink(phone, host);
	await link.deliverAllFrames();

	await renameConversation(host, conversationId, "Trip");
	await link.deliverAllFrames();

	expect(phone.store.getCell("conversations", conversationId, "title")).toBe("Trip");
});

it("sends a deletion as delete events without text", async () => {
	const { phone, host } = await createDevices();
	const conversationId = await storeTestConversation(phone, ["Secret"]);
	await renameConversation(phone, conversationId, "Secret title");
	await deleteConversation(phone, conversationId);

	const events = listEvents(await syncDatabases(phone, host), "sync:push");

	expect(events).toMatchObject([
		{ type: "delete", entity: { title: "" } },
		{ type: "delete", entity: { text: "" } },
	]);
});

it("does not send received rows back", async () => {
	const { phone, host } = await createDevices();
	await storeTestConversation(host, ["Hello"]);

	expect(listEvents(await syncDatabases(phone, host), "sync:push")).toEqual([]);
});

it("keeps each batch under the wire limit", async () => {
	const { phone, host } = await createDevices();
	await storeTestConversation(host, Array(5).fill("\u0001".repeat(100_000)));

	const frames = await syncDatabases(phone, host);

	expect(Math.max(...frames.map((frame) => Buffer.byteLength(frame.json)))).toBeLessThan(1_000_000);
});

it("reports the progress of a first sync", async () => {
	const { link } = await startLongSync();

	expect(link.progress.getValue().receivedFraction).toBeCloseTo(0.5, 1);
});

it("resumes an interrupted sync without sending everything again", async () => {
	const { phone, host, conversationId, link } = await startLongSync();
	link.close();

	const events = listEvents(await syncDatabases(phone, host), "sync:event");

	expect(events.length).toBeLessThan(600);
	expect(await readMessages(phone, conversationId)).toHaveLength(1_000);
});

describe("when the receiver cannot write", () => {
	async function failSync() {
		const devices = await createDevices();
		const link = createSyncLink(devices.phone, devices.host);
		await link.deliverAllFrames();
		devices.phoneServices.keyValueStorage.failWritesAfter(0);
		const conversationId = await storeTestConversation(devices.host, ["Hello"]);
		await link.deliverAllFrames();
		link.close();
		return { ...devices, conversationId, link };
	}

	it("reports the failure", async () => {
		const { link } = await failSync();

		expect(link.progress.getValue().hasStorageFailed).toBe(true);
	});

	it("receives the rows on the next connection", async () => {
		const { phoneServices, phone, host, conversationId } = await failSync();
		phoneServices.keyValueStorage.failWritesAfter(Number.POSITIVE_INFINITY);

		await syncDatabases(phone, host);

		expect(await readMessageTexts(phone, conversationId)).toEqual(["Hello"]);
	});
});

it.each(["sync:pull", "sync:ack"])("closes the channel on an unexpected %s", async (eventName) => {
	const { phone, host } = await createDevices();
	const link = createSyncLink(phone, host);
	await link.deliverAllFrames();

	link.phone.sendEvent(eventName, null);
	await link.deliverAllFrames();

	expect(link.host.isClosed()).toBe(true);
});
