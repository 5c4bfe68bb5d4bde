import { startTestWalk } from "../../../../test/support/test-walk";
import { ChatError } from "../chat/chat-error";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe("the unsent text of a walk", () => {
	it.each([
		["a call", (walk) => walk.controls.receiveCall()],
		["disconnected headphones", (walk) => walk.controls.disconnectHeadphones()],
		["Pause", (walk) => walk.session.pauseWalk()],
		["End", (walk) => walk.session.endWalk()],
	])("holds the words that %s cut off", async (_cause, stopListening) => {
		const walk = await startTestWalk();
		walk.controls.sayPhrase("Remind me to");

		stopListening(walk);

		expect(walk.session.unsentText.getValue()).toBe("Remind me to");
	});

	it("holds the words of each pause in order", async () => {
		const walk = await startTestWalk();
		walk.controls.sayPhrase("Remind me to");
		walk.controls.receiveCall();
		walk.session.resumeWalk();

		walk.controls.sayPhrase("buy milk");
		walk.session.endWalk();

		expect(walk.session.unsentText.getValue()).toBe("Remind me to buy milk");
	});

	it("holds only the new part of a turn that was being extended", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("I think I should", [2_000, "Should what?"]);
		walk.controls.sayPhrase("take the job");

		walk.controls.receiveCall();

		expect(walk.session.unsentText.getValue()).toBe("take the job");
	});

	it("omits the echo of a reply", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", ["It is about two miles from here."]);
		walk.controls.sayPhrase("it is about");

		walk.session.pauseWalk();

		expect(walk.session.unsentText.getValue()).toBe("");
	});

	it("holds a refused question after the next turn", async () => {
		const walk = await startTestWalk();
		walk.refuseNextRequest("offline_no_provider");
		await walk.askQuestion("How far?");

		walk.session.resumeWalk();
		await walk.askQuestion("Is it raining?");

		expect(walk.session.unsentText.getValue()).toBe("How far?");
	});

	it("holds a question that is refused after End", async () => {
		const walk = await startTestWalk();
		walk.refuseNextRequest("storage_failed");
		walk.controls.sayPhrase("How far?");
		jest.advanceTimersByTime(1_200);

		walk.session.endWalk();
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.session.unsentText.getValue()).toBe("How far?");
	});

	it("drops a refused question once a retry stores it", async () => {
		const walk = await startTestWalk();
		walk.refuseNextRequest("offline_no_provider");
		await walk.askQuestion("How far?");

		walk.session.retryTurn();
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.session.unsentText.getValue()).toBe("");
	});

	it("omits a stored question whose reply failed", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far?", [new ChatError("runner_unavailable")]);

		expect(walk.session.unsentText.getValue()).toBe("");
	});
});
