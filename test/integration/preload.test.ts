import { waitUntil } from "../support/wait-until";
import { enableFakeTimers } from "./support/fake-timers";
import { CONVERSATION_ID, completeTurn, startDesktopWithRunner, waitForFinalReply } from "./support/fixtures";

describe.each(["primary", "alternative"])("a model load on the %s runner", (runner) => {
	it("uses a context length that holds the largest context", async () => {
		const { app, fakeRunner } = await startDesktopWithRunner(runner);

		await completeTurn(app);
		await completeTurn(app);

		expect(fakeRunner.loadRequests).toEqual([{ model: "demo", contextTokenCount: 16_384, isAborted: false }]);
	});

	it("outlasts the 60 s timeout, so that Retry succeeds", async () => {
		enableFakeTimers();
		const { app, fakeRunner } = await startDesktopWithRunner(runner, { loadDurationMs: 90_000 });
		const { replyId } = await app.chat.sendMessage(CONVERSATION_ID, "Hello");
		await waitUntil(() => fakeRunner.loadRequests.length === 1);

		jest.advanceTimersByTime(60_000);
		const firstReply = await waitForFinalReply(app, replyId);
		const retry = await app.chat.retryMessage(CONVERSATION_ID, replyId);
		jest.advanceTimersByTime(30_000);

		expect(firstReply).toMatchObject({ status: "error", errorCode: "stream_timeout" });
		expect(await waitForFinalReply(app, retry.replyId)).toMatchObject({ status: "done" });
	});

	it("is not restarted by two interruptions", async () => {
		enableFakeTimers();
		const { app, fakeRunner } = await startDesktopWithRunner(runner, { loadDurationMs: 70_000 });
		for (const text of ["First", "Second"]) {
			await app.chat.sendMessage(CONVERSATION_ID, text);
			await waitUntil(() => fakeRunner.loadRequests.length > 0);
			jest.advanceTimersByTime(30_000);
			app.chat.stopReplies(CONVERSATION_ID);
		}

		const { replyId } = await app.chat.sendMessage(CONVERSATION_ID, "Third");
		jest.advanceTimersByTime(10_000);

		expect(await waitForFinalReply(app, replyId)).toMatchObject({ status: "done" });
		expect(fakeRunner.loadRequests).toMatchObject([{ isAborted: false }]);
	});
});
