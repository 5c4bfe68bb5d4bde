import { startTestWalk } from "../../../../test/support/test-walk";
import { ChatError } from "../chat/chat-error";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe("pausing", () => {
	it.each([
		["user_request", (walk) => walk.session.pauseWalk()],
		["audio_interrupted", (walk) => walk.controls.receiveCall()],
		["headphones_disconnected", (walk) => walk.controls.disconnectHeadphones()],
	])("for %s releases the microphone and stops the speech", async (reason, causePause) => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", ["This is private. So is this."]);

		causePause(walk);
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.getState()).toEqual({ status: "paused", reason });
		expect(walk.speechRecognizer.isListening.getValue()).toBe(false);
		expect(walk.speechSynthesizer.isSpeaking.getValue()).toBe(false);
		expect(walk.walkAudio.isSessionHeld()).toBe(false);
	});

	it.each([
		[59_999, { status: "listening", transcript: "" }],
		[60_000, { status: "paused", reason: "inactivity" }],
	])("after %d ms with no words, the state is %j", async (elapsedMs, expectedState) => {
		const walk = await startTestWalk();

		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(walk.getState()).toEqual(expectedState);
	});

	it("counts the silent turns again after each reply", async () => {
		const walk = await startTestWalk();
		await jest.advanceTimersByTimeAsync(59_000);

		await walk.askQuestion("Still there?");
		await jest.advanceTimersByTimeAsync(59_000);

		expect(walk.getState().status).toBe("listening");
	});

	it("marks listening, pausing and resuming with a cue", async () => {
		const walk = await startTestWalk();

		walk.session.pauseWalk();
		walk.session.resumeWalk();
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.walkAudio.playedCues).toEqual(["listening", "paused", "listening"]);
	});

	it("plays no listening cue before the microphone delivers audio", async () => {
		const walk = await startTestWalk();
		walk.session.pauseWalk();

		walk.session.resumeWalk();

		expect(walk.walkAudio.playedCues).toEqual(["listening", "paused"]);
	});

	it("lets the reply finish in the conversation without speaking it", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", [500, "Two miles."]);

		walk.session.pauseWalk();
		await jest.advanceTimersByTimeAsync(1_000);

		expect(await walk.listMessages()).toContain("assistant (done): Two miles.");
		expect(walk.speechSynthesizer.spokenTexts).toEqual([]);
	});

	it.each([
		["recognition_failed", ["Listening stopped. Speech recognition had a problem. Try again."]],
		["permission_denied", []],
	])("for %s announces %j", async (reason, expectedTexts) => {
		const walk = await startTestWalk();

		walk.speechRecognizer.emitEvent({ type: "failed", reason });
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.speechSynthesizer.spokenTexts).toEqual(expectedTexts);
	});

	it("occurs when no voice is installed", async () => {
		const walk = await startTestWalk();
		walk.speechSynthesizer.setHasVoices(false);

		await walk.askQuestion("How far?");

		expect(walk.getState()).toEqual({ status: "paused", reason: "voice_missing" });
	});
});

describe("ending", () => {
	it("releases the microphone and the audio session", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", ["It is two miles."]);

		walk.session.endWalk();

		expect(walk.speechRecognizer.isListening.getValue()).toBe(false);
		expect(walk.walkAudio.isSessionHeld()).toBe(false);
	});

	it("leaves no timer", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", ["It is two miles."]);

		walk.session.endWalk();

		expect(jest.getTimerCount()).toBe(0);
	});

	it("cannot be undone by resuming", async () => {
		const walk = await startTestWalk();
		walk.session.endWalk();

		walk.session.resumeWalk();

		expect(walk.getState().status).toBe("paused");
	});
});

describe("a failed reply", () => {
	it("is announced while the audio session is still held", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far?", [new ChatError("on_device_background")]);

		expect(walk.speechSynthesizer.spokenTexts).toEqual([
			"This phone’s model needs Amble on screen. Keep Amble open, or switch provider.",
		]);
		expect(walk.walkAudio.isSessionHeld()).toBe(true);
	});

	it("pauses with its code and its question", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far?", [new ChatError("runner_unavailable")]);

		expect(walk.getState()).toEqual({
			status: "paused",
			reason: "reply_failed",
			errorCode: "runner_unavailable",
			question: "How far?",
		});
	});

	it("is replaced by a retry", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", [new ChatError("runner_unavailable")]);

		walk.session.retryTurn();
		await jest.advanceTimersByTimeAsync(0);

		expect(await walk.listMessages()).toEqual(["user (done): How far?", "assistant (done): Sure."]);
	});

	it("keeps a refused question for a retry", async () => {
		const walk = await startTestWalk();
		walk.refuseNextRequest("offline_no_provider");
		await walk.askQuestion("How far?", ["Two miles."]);

		walk.session.retryTurn();
		await jest.advanceTimersByTimeAsync(0);

		expect(await walk.listMessages()).toEqual(["user (done): How far?", "assistant (done): Two miles."]);
	});
});

describe("the mouth", () => {
	it("follows the microphone level while the microphone hears the reply", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", ["It is about two miles from here."]);
		walk.controls.sayPhrase("it is about");

		walk.speechRecognizer.emitEvent({ type: "level", level: 0.42 });

		expect(walk.session.mouthAmplitude.getValue()).toBe(0.42);
	});

	it("ignores the microphone level while the microphone does not hear the reply", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("How far?", ["About two miles from here."]);

		walk.speechRecognizer.emitEvent({ type: "level", level: 0.42 });

		expect(walk.session.mouthAmplitude.getValue()).toBe(0.95);
	});
});
