import { flushPromises } from "../../../../test/support/flush-promises";
import { createChat } from "../../../../test/support/test-chat-service";
import { readMessages } from "../../../../test/support/test-rows";
import { deleteMessage } from "../conversations/actions";

describe("sendMessage", () => {
	it("stores the question and a pending reply", async () => {
		const { chat, database, conversationId } = await createChat([]);

		const { questionId } = await chat.sendMessage(conversationId, "Hello");

		expect(await readMessages(database, conversationId)).toMatchObject([
			{ role: "user", text: "Hello", status: "done" },
			{ role: "assistant", text: "", status: "pending", model: "demo", replyToId: questionId },
		]);
	});

	it("normalizes pasted line endings and surrounding whitespace", async () => {
		const { chat, conversationId, readTexts } = await createChat([]);

		await chat.sendMessage(conversationId, " One\r\nTwo\n");

		expect(await readTexts()).toEqual(["One\nTwo", ""]);
	});

	it("sorts the question last when this device's clock is behind", async () => {
		const { chat, conversationId, readTexts } = await createChat(["Q1", "A1"], {
			createdAt: "2099-01-01T00:00:00.000Z",
		});

		await chat.sendMessage(conversationId, "Q2");

		expect(await readTexts()).toEqual(["Q1", "A1", "Q2", ""]);
	});

	it("adds the user's instructions to the system prompt", async () => {
		const { chat, database, conversationId, getContext } = await createChat();
		await database.saveSettings({ instructions: "Use metric units." });

		await chat.sendMessage(conversationId, "Q3");

		expect(getContext().system).toMatch(/^You are Amble.*\n\nUse metric units\.$/);
	});

	it("accepts 8,000 characters, counting an emoji as one", async () => {
		const { chat, conversationId, readTexts } = await createChat([]);

		await chat.sendMessage(conversationId, "🥾".repeat(8_000));

		expect(await readTexts()).toEqual(["🥾".repeat(8_000), ""]);
	});

	it.each([
		["message_empty", " \n"],
		["message_too_long", "a".repeat(8_001)],
	])("rejects with %s and stores nothing", async (code, text) => {
		const { chat, conversationId, readTexts } = await createChat([]);

		await expect(chat.sendMessage(conversationId, text)).rejects.toMatchObject({ code });

		expect(await readTexts()).toEqual([]);
	});

	it("rejects with storage_failed on a full disk", async () => {
		const { chat, services, conversationId } = await createChat();
		services.keyValueStorage.failWritesAfter(0);

		await expect(chat.sendMessage(conversationId, "Q3")).rejects.toMatchObject({ code: "storage_failed" });
	});

	it("cancels the runner's early start on a full disk", async () => {
		const { chat, services, backend, conversationId } = await createChat();
		services.keyValueStorage.failWritesAfter(0);

		await chat.sendMessage(conversationId, "Q3").catch(() => undefined);

		expect(backend.prepareReply.mock.calls).toMatchObject([[{ type: "start" }], [{ type: "cancel" }]]);
	});

	it("leaves no draft on a full disk", async () => {
		const { chat, services, database, conversationId } = await createChat();
		services.keyValueStorage.failWritesAfter(0);

		await chat.sendMessage(conversationId, "Q3").catch(() => undefined);

		expect(database.store.getRowIds("drafts")).toEqual([]);
	});

	it("has a streaming draft as soon as the pending reply is stored", async () => {
		const { chat, database, conversationId } = await createChat();
		const drafts = [];
		database.history.subscribe(() => drafts.push(...Object.values(database.store.getTable("drafts"))));

		await chat.sendMessage(conversationId, "Q3");

		expect(drafts).toEqual([{ conversationId, text: "", status: "streaming" }]);
	});

	it("keeps a four-digit year after a message with the latest possible time", async () => {
		const createdAt = "9999-12-31T23:59:59.999Z";
		const { chat, conversationId, startReply } = await createChat(["Q1", "A1"], { createdAt });

		await chat.sendMessage(conversationId, "Q2");

		expect(startReply.mock.lastCall[0].reply.createdAt).toBe("9999-12-31T23:59:59.999Z");
	});
});

describe("retryMessage", () => {
	it.each([
		["question", 0],
		["reply", 1],
	])("replaces the reply at its position, given the id of the %s", async (_, messageIndex) => {
		const { chat, conversationId, messageIds, readTexts } = await createChat();

		await chat.retryMessage(conversationId, messageIds[messageIndex]);

		expect(await readTexts()).toEqual(["Q1", "", "Q2", "A2"]);
	});

	it("ends the context at the question", async () => {
		const { chat, conversationId, messageIds, getContext } = await createChat();

		await chat.retryMessage(conversationId, messageIds[1]);

		expect(getContext().messages).toEqual([{ role: "user", text: "Q1" }]);
	});

	it("sends an imported question that has the status error", async () => {
		const { chat, conversationId, messageIds, getContext } = await createChat(["Q1"], { status: "error" });

		await chat.retryMessage(conversationId, messageIds[0]);

		expect(getContext().messages).toEqual([{ role: "user", text: "Q1" }]);
	});

	it("rejects if the question was deleted", async () => {
		const { chat, database, conversationId, messageIds } = await createChat();
		await deleteMessage(database, conversationId, messageIds[0]);

		await expect(chat.retryMessage(conversationId, messageIds[1])).rejects.toMatchObject({
			code: "question_deleted",
		});
	});
});

describe("editMessage", () => {
	it("replaces the question and its reply", async () => {
		const { chat, conversationId, messageIds, readTexts } = await createChat();

		await chat.editMessage(conversationId, messageIds[2], "Edited");

		expect(await readTexts()).toEqual(["Q1", "A1", "Edited", ""]);
	});

	it("leaves the replaced turn out of the context", async () => {
		const { chat, conversationId, messageIds, getContext } = await createChat();

		await chat.editMessage(conversationId, messageIds[2], "Edited");

		expect(getContext().messages.map(({ text }) => text)).toEqual(["Q1", "A1", "Edited"]);
	});

	it("starts the reply if the disk becomes full after the new question is stored", async () => {
		const { chat, services, database, conversationId, messageIds, startReply } = await createChat();
		database.history.subscribe(() => services.keyValueStorage.failWritesAfter(0));

		await chat.editMessage(conversationId, messageIds[2], "Edited");

		expect(startReply).toHaveBeenCalledTimes(1);
	});
});

describe("stopReplies", () => {
	it("stops a reply that is still being stored, once it has started", async () => {
		const { chat, backend, database, conversationId, startReply } = await createChat();
		const callNames = [];
		startReply.mockImplementation(() => callNames.push("startReply"));
		backend.stopReply.mockImplementation(() => callNames.push("stopReply"));
		database.history.subscribe(() => chat.stopReplies(conversationId));

		await chat.sendMessage(conversationId, "Q3");
		await flushPromises();

		expect(callNames).toEqual(["startReply", "stopReply"]);
	});
});
