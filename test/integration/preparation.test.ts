import { flushPromises } from "../support/flush-promises";
import { createTestMessages, readMessageTexts } from "../support/test-rows";
import { waitUntil } from "../support/wait-until";
import { enableFakeTimers } from "./support/fake-timers";
import {
	CONVERSATION_ID,
	completeTurn,
	getDraft,
	startDesktop,
	startPairedPhone,
	waitForAssertion,
	waitForFinalReply,
} from "./support/fixtures";

/** Resolves when the runner has received the phone's preparation. */
async function startPreparation(options, runnerSettings) {
	const desktop = await startDesktop(runnerSettings);
	const phone = await startPairedPhone(desktop);
	phone.chat.prepareReply(CONVERSATION_ID, options);
	await waitUntil(() => desktop.fakeRunner.chatRequests.length === 1);
	return { ...desktop, phone };
}

function waitForAbortStates({ chatRequests }, expectedStates) {
	return waitForAssertion(() =>
		expect(chatRequests.map(({ isAborted }) => isAborted)).toEqual(expectedStates),
	);
}

describe("prefill", () => {
	it("evaluates the prefix of the next request after the window has moved", async () => {
		const { app, fakeRunner } = await startDesktop();
		const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);
		await app.database.history.mergeRows(createTestMessages(CONVERSATION_ID, texts), "local");

		app.chat.prepareReply(CONVERSATION_ID);
		await waitUntil(() => fakeRunner.chatRequests.length === 1);
		await completeTurn(app, "Message 40");

		const [prefill, request] = fakeRunner.chatRequests;
		expect(prefill).toMatchObject({ maxTokenCount: 1, contextTokenCount: 16_384 });
		expect(prefill.context.messages.slice(0, -1)).toEqual(request.context.messages.slice(0, -1));
	});

	it.each([
		["the user leaves", (phone) => phone.chat.cancelPreparation()],
		["the socket closes", (phone) => phone.close()],
	])("is aborted when %s", async (_description, endPreparation) => {
		const { phone, fakeRunner } = await startPreparation({}, { pauseAfterTokenCount: 0 });

		await endPreparation(phone);

		await waitForAbortStates(fakeRunner, [true]);
	});

	it("is aborted by a real request from any device", async () => {
		const { app, fakeRunner } = await startPreparation({}, { pauseAfterTokenCount: 0 });

		await app.chat.sendMessage(CONVERSATION_ID, "Hello");

		await waitForAbortStates(fakeRunner, [true, false]);
	});

	it("does not start while a reply is running", async () => {
		const desktop = await startDesktop({ pauseAfterTokenCount: 1 });
		const phone = await startPairedPhone(desktop);
		const { replyId } = await phone.chat.sendMessage(CONVERSATION_ID, "Hello");

		phone.chat.prepareReply(CONVERSATION_ID);
		await waitUntil(() => getDraft(phone, replyId).text === "Hello");
		await phone.hostConnection.checkConnection();
		desktop.fakeRunner.configure({ pauseAfterTokenCount: undefined });
		await waitForFinalReply(phone, replyId);

		expect(desktop.fakeRunner.chatRequests).toHaveLength(1);
	});
});

describe("the prompt cache after a phone's reply", () => {
	it("is not evicted by the desktop's preparation", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		await completeTurn(phone);
		phone.chat.prepareReply(CONVERSATION_ID, { expectedText: "Go on" });
		await waitUntil(() => desktop.fakeRunner.chatRequests.length === 2);

		desktop.app.chat.prepareReply(CONVERSATION_ID);
		await completeTurn(phone, "Go on");

		expect(desktop.fakeRunner.chatRequests).toHaveLength(2);
	});

	it("is available to the desktop once the phone has left the chat", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		await completeTurn(phone);
		phone.chat.cancelPreparation();
		await flushPromises();
		await phone.hostConnection.checkConnection();

		desktop.app.chat.prepareReply(CONVERSATION_ID);

		await waitForAssertion(() =>
			expect(desktop.fakeRunner.chatRequests[1]).toMatchObject({ maxTokenCount: 1 }),
		);
	});
});

describe("early generation", () => {
	it("answers a request with an identical context", async () => {
		const { phone, fakeRunner } = await startPreparation({ expectedText: "Take the job" });

		expect(await completeTurn(phone, "Take the job")).toMatchObject({
			status: "done",
			text: "Hello from the runner.",
		});
		expect(fakeRunner.chatRequests).toHaveLength(1);
	});

	it.each([
		["text", "Take the job?", {}],
		["system prompt", "Take the job", { isSpoken: true }],
	])("is discarded when the request has another %s", async (_description, text, options) => {
		const { phone, fakeRunner } = await startPreparation({ expectedText: "Take the job" });
		fakeRunner.configure({ reply: "A new answer." });

		expect(await completeTurn(phone, text, options)).toMatchObject({ text: "A new answer." });
	});

	it("emits, stores and syncs nothing while it is unconfirmed", async () => {
		const { app, phone } = await startPreparation({ expectedText: "Take the job" });

		await app.runner.refreshStatus();
		await phone.hostConnection.checkConnection();

		for (const { database } of [app, phone]) {
			expect(database.store.getTable("drafts")).toEqual({});
			expect(await readMessageTexts(database, CONVERSATION_ID)).toEqual([]);
		}
	});

	it("is not cancelled by another device", async () => {
		const { app, phone, fakeRunner } = await startPreparation({ expectedText: "Take the job" });

		app.chat.cancelPreparation();
		await completeTurn(phone, "Take the job");

		expect(fakeRunner.chatRequests).toHaveLength(1);
	});

	it("is aborted by Stop once a request has adopted it", async () => {
		const { phone, fakeRunner } = await startPreparation(
			{ expectedText: "Take the job" },
			{ pauseAfterTokenCount: 1 },
		);
		const { replyId } = await phone.chat.sendMessage(CONVERSATION_ID, "Take the job");
		await waitUntil(() => getDraft(phone, replyId).text === "Hello");

		phone.chat.stopReplies(CONVERSATION_ID);

		await waitForAbortStates(fakeRunner, [true]);
	});

	it("is aborted after 30 s without a request", async () => {
		enableFakeTimers();
		const { app, fakeRunner } = await startDesktop({ pauseAfterTokenCount: 1 });
		app.chat.prepareReply(CONVERSATION_ID, { expectedText: "Take the job" });
		await waitUntil(() => fakeRunner.chatRequests.length === 1);

		jest.advanceTimersByTime(30_000);

		await waitForAbortStates(fakeRunner, [true]);
	});
});
