import { createHash } from "node:crypto";
import { deleteConversation, deleteMessage, renameConversation } from "@amble/core/conversations/actions";
import type { Message } from "@amble/core/store/entities";
import { flushPromises } from "../flush-promises";
import { createSyncLink, type SyncLink, syncDatabases } from "../sync-link";
import { readMessages } from "../test-rows";
import type { Operation } from "./operations";
import { Oracle } from "./oracle";
import { SimulatedDevice } from "./simulated-device";

const CONVERSATION_IDS = ["11111111-1111-4111-8111-111111111111", "22222222-2222-4222-8222-222222222222"];
const HOUR_MS = 3_600_000;
/** Three such questions fill a page, and six fill a batch. */
const LONG_TEXT = "x".repeat(7_990);
const REPLY_OUTCOMES: Partial<Message>[] = [
	{ status: "done", text: "Answer" },
	{ status: "stopped", text: "Reasoning that is longer than the answer" },
	{ status: "error", text: "", errorCode: "stream_timeout" },
];

function selectItem<Item>(items: readonly Item[], index: number): Item {
	return items[index % items.length] as Item;
}

/** Runs `operations` on a host and two phones, then lets every link recover, and returns each device's state. */
export async function runSimulation(operations: Operation[]) {
	const oracle = new Oracle();
	let nowMs = Date.parse("2026-06-01T00:00:00.000Z");
	let randomCounter = 0;
	const environment = {
		getNowMs: () => nowMs,
		getRandomBytes: (byteCount: number) =>
			new Uint8Array(createHash("sha256").update(String(randomCounter++)).digest().subarray(0, byteCount)),
		onLocalRowStored: oracle.recordWrite.bind(oracle),
	};
	const host = new SimulatedDevice(environment);
	const phones = [new SimulatedDevice(environment), new SimulatedDevice(environment)];
	const devices = [host, ...phones];
	const links = new Map<SimulatedDevice, SyncLink>();

	async function relaunchDevice(device: SimulatedDevice): Promise<void> {
		for (const phone of device === host ? phones : [device]) links.get(phone)?.close();
		await device.launch();
	}

	async function restoreDevice(device: SimulatedDevice): Promise<void> {
		const overwrittenRows = await device.readAllRows();
		device.restoreBackup();
		await relaunchDevice(device);
		oracle.recordRestore(
			overwrittenRows,
			(await Promise.all(devices.map((each) => each.readAllRows()))).flat(),
		);
	}

	async function runOperation({ type, deviceIndex, targetIndex, variant }: Operation): Promise<unknown> {
		const device = selectItem(devices, deviceIndex);
		const { database, chat } = device;
		const phone = selectItem(phones, targetIndex);
		const link = links.get(phone);
		const conversationId = selectItem(CONVERSATION_IDS, targetIndex);
		const messages = await readMessages(database, conversationId);
		const message = messages.at(variant % messages.length);
		const handlers: Record<Operation["type"], () => unknown> = {
			async send() {
				const { questionId } = await chat.sendMessage(conversationId, variant % 2 ? LONG_TEXT : "Question");
				oracle.recordQuestion(questionId, messages);
			},
			finishReply() {
				const requester = variant < 6 ? device : phone;
				const reply = requester.requestedReplies.at(-1 - targetIndex);
				const outcome = { ...selectItem(REPLY_OUTCOMES, variant), originDeviceId: database.deviceId };
				return reply && database.history.mergeRows([{ ...reply, ...outcome }], "local");
			},
			retry() {
				oracle.recordDeletionRequest(
					messages.filter(({ replyToId }) => replyToId === (message?.replyToId ?? message?.id)),
				);
				return message && chat.retryMessage(conversationId, message.id);
			},
			rename: () => renameConversation(database, conversationId, `Title ${variant}`),
			deleteMessage() {
				oracle.recordDeletionRequest(message ? [message] : []);
				return message && deleteMessage(database, conversationId, message.id);
			},
			deleteConversation() {
				oracle.recordDeletionRequest(messages);
				return deleteConversation(database, conversationId);
			},
			connect() {
				link?.close();
				links.set(phone, createSyncLink(phone.database, host.database));
			},
			async deliverFrames() {
				for (let index = deviceIndex; index <= variant; index += 1)
					await link?.deliverFrame(index % 2 ? "phone" : "host");
			},
			deliverAllFrames: () => link?.deliverAllFrames(),
			duplicateFrame() {
				const queue = link?.queues[variant % 2 ? "phone" : "host"];
				queue?.push(...queue.slice(0, 1));
			},
			disconnect: () => link?.close(),
			crash: () => device.crashAfterWrites(variant % 6),
			skewClock() {
				device.clockOffsetMs = (variant - 6) * HOUR_MS;
			},
			createBackup: () => device.createBackup(),
			restoreBackup: () => restoreDevice(device),
		};
		return handlers[type]();
	}

	for (const device of devices) await device.launch();
	for (const operation of operations) {
		// The clock often stands still, so that equal timestamps occur.
		nowMs += operation.variant === 0 ? 1_000 : 0;
		// A crash, or the retry of a deleted question, rejects the action.
		await runOperation(operation).catch((error) =>
			expect(String(error)).toMatch(/disk is full|storage_failed|question_deleted/),
		);
		await flushPromises();
		for (const device of devices.filter(({ hasCrashed }) => hasCrashed)) await relaunchDevice(device);
	}

	for (const device of devices) await relaunchDevice(device);
	for (const phone of [...phones, ...phones]) await syncDatabases(phone.database, host.database);
	const states = await Promise.all(
		devices.map(async (device) => ({
			rows: (await device.readAllRows()).sort((left, right) => left.id.localeCompare(right.id)),
			summaries: device.database.store.getTable("conversations"),
			conversations: await Promise.all(CONVERSATION_IDS.map((id) => readMessages(device.database, id))),
		})),
	);
	return { states, oracle };
}
