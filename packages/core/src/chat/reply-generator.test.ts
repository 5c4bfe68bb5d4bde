import { flushPromises } from "../../../../test/support/flush-promises";
import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, readMessages } from "../../../../test/support/test-rows";
import { deleteMessage } from "../conversations/actions";
import { waitForTimeout } from "../utilities/promises";
import { ChatError } from "./chat-error";
import { createReplyGenerator } from "./reply-generator";
import { watchReplyProgress } from "./reply-progress";

const STALL_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A step is text, a delay in milliseconds, an error to throw, or a chunk. */
async function startReply(steps) {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	const reply = createTestMessage({ role: "assistant", text: "", status: "pending" });
	await database.history.mergeRows([reply], "local");
	const streamReply = jest.fn(async function* () {
		for (const step of steps) {
			if (step instanceof Error) throw step;
			if (typeof step === "number") await waitForTimeout(step);
			else yield typeof step === "string" ? { type: "text", text: step } : step;
		}
	});
	const onProgress = jest.fn();
	watchReplyProgress(database, reply.id, onProgress);
	const generator = createReplyGenerator(database);
	const start = () => generator.startReply(reply, { system: "", messages: [] }, { streamReply });
	start();
	await flushPromises();
	const readReply = async () => (await readMessages(database, reply.conversationId))[0];
	const isAborted = () => streamReply.mock.calls[0][0].signal.aborted;
	return { services, database, generator, reply, start, streamReply, onProgress, readReply, isAborted };
}

it("stores the whole text when the stream ends", async () => {
	const { readReply } = await startReply(["Hello", " there"]);

	expect(await readReply()).toMatchObject({ status: "done", text: "Hello there" });
});

it("holds streaming text in a draft and not in storage", async () => {
	const { database, reply, readReply } = await startReply(["Hello", STALL_MS]);

	expect([database.store.getCell("drafts", reply.id, "text"), (await readReply()).text]).toEqual([
		"Hello",
		"",
	]);
});

it("reports each change of the text, then the outcome", async () => {
	const { onProgress } = await startReply(["Hello", " there"]);

	expect(onProgress.mock.calls.flat()).toEqual([
		{ status: "streaming", text: "" },
		{ status: "streaming", text: "Hello" },
		{ status: "streaming", text: "Hello there" },
		{ status: "done", text: "Hello there" },
	]);
});

it("stores no reasoning", async () => {
	const { readReply } = await startReply([{ type: "reasoning", text: "Hmm." }, "Add.</think>", "Four."]);

	expect((await readReply()).text).toBe("Four.");
});

it("keeps the partial text of a stopped reply", async () => {
	const { generator, reply, readReply } = await startReply(["Hello", 10, " there"]);

	generator.stopReply(reply.id);
	await jest.advanceTimersByTimeAsync(10);

	expect(await readReply()).toMatchObject({ status: "stopped", text: "Hello" });
});

it("aborts the request when its reply is deleted", async () => {
	const { database, reply, isAborted } = await startReply([STALL_MS]);

	await deleteMessage(database, reply.conversationId, reply.id);

	expect(isAborted()).toBe(true);
});

it.each([
	[59_999, { status: "pending" }],
	[60_000, { status: "error", errorCode: "stream_timeout", text: "Hello" }],
])("after %i ms with no token, has stored %o", async (elapsedMs, expectedFields) => {
	const { readReply } = await startReply(["Hello", STALL_MS]);

	await jest.advanceTimersByTimeAsync(elapsedMs);

	expect(await readReply()).toMatchObject(expectedFields);
});

it("restarts the timeout on reasoning", async () => {
	const { readReply } = await startReply([50_000, { type: "reasoning", text: "Hmm." }, 50_000, "Four."]);

	await jest.advanceTimersByTimeAsync(100_000);

	expect((await readReply()).status).toBe("done");
});

it.each([
	["runner_auth", [new ChatError("runner_auth")]],
	["unknown_error", [new Error("Unexpected")]],
	["empty_reply", [" \n"]],
])("stores the error code %s", async (errorCode, steps) => {
	const { readReply } = await startReply(steps);

	expect(await readReply()).toMatchObject({ status: "error", errorCode });
});

it("ends a reply at 100,000 characters", async () => {
	const { readReply } = await startReply(["a".repeat(60_000), "a".repeat(60_000)]);

	expect(await readReply()).toMatchObject({ errorCode: "reply_too_long", text: "a".repeat(100_000) });
});

it("ignores a second request for a running reply", async () => {
	const { start, streamReply } = await startReply([STALL_MS]);

	start();

	expect(streamReply).toHaveBeenCalledTimes(1);
});

it("keeps the text as an unsaved draft if the final write fails", async () => {
	const { services, database, reply } = await startReply(["Hello", 10]);
	services.keyValueStorage.failWritesAfter(0);

	await jest.advanceTimersByTimeAsync(10);

	expect(database.store.getRow("drafts", reply.id)).toMatchObject({ status: "unsaved", text: "Hello" });
});

it("stores the partial text when it is closed", async () => {
	const { generator, readReply } = await startReply(["Hello", STALL_MS]);

	await generator.close();

	expect(await readReply()).toMatchObject({ status: "stopped", text: "Hello" });
});
