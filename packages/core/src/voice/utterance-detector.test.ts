import { startTestWalk } from "../../../../test/support/test-walk";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The fake synthesizer speaks this for 2,700 ms. */
const REPLY = "The tile museum is perfect for a wet morning.";
const UNFINISHED_REPLY = [`${REPLY} It`, 30_000, " opens at ten."];

describe("the silence window", () => {
	it("restarts with each new word", async () => {
		const walk = await startTestWalk();

		walk.controls.sayPhrase("How far");
		await jest.advanceTimersByTimeAsync(1_100);
		walk.controls.sayPhrase("is it?");
		await jest.advanceTimersByTimeAsync(1_100);

		expect(walk.getState()).toEqual({ status: "listening", transcript: "How far is it?" });
	});

	it("restarts while the recognizer reports a voice", async () => {
		const walk = await startTestWalk();

		walk.controls.sayPhrase("How far");
		await jest.advanceTimersByTimeAsync(1_100);
		walk.speechRecognizer.emitEvent({ type: "voiceActivity" });
		await jest.advanceTimersByTimeAsync(1_100);

		expect(walk.requests).toEqual([]);
	});

	it.each([
		[2_499, 0],
		[2_500, 1],
	])("of 2,500 ms has, after %d ms, sent %d requests", async (elapsedMs, expectedRequestCount) => {
		const walk = await startTestWalk({ silenceTimeoutMs: 2_500 });

		walk.controls.sayPhrase("How far");
		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(walk.requests).toHaveLength(expectedRequestCount);
	});

	it("ends early when the speech nears the message limit", async () => {
		const walk = await startTestWalk();

		walk.controls.sayPhrase("word ".repeat(1_520));
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.requests).toHaveLength(1);
	});

	it("sends nothing for a hum", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("Hmm.");

		expect(walk.getState()).toEqual({ status: "listening", transcript: "" });
	});
});

describe("interrupting", () => {
	it("stops playback as soon as speech is recognized", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", UNFINISHED_REPLY);

		walk.controls.sayPhrase("What about Monday?");

		expect(walk.speechSynthesizer.isSpeaking.getValue()).toBe(false);
		expect(walk.getState()).toEqual({ status: "listening", transcript: "What about Monday?" });
	});

	it("stops the stream as soon as speech is recognized", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", UNFINISHED_REPLY);

		walk.controls.sayPhrase("What about Monday?");
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.requests[0].signal.aborted).toBe(true);
	});

	it("sends the interruption without the echo", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", UNFINISHED_REPLY);

		await walk.askQuestion("The tile museum what about Monday?");

		expect(await walk.listMessages()).toContain("user (done): what about Monday?");
	});

	it("works by tap", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", UNFINISHED_REPLY);

		walk.session.interruptReply();
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.speechSynthesizer.isSpeaking.getValue()).toBe(false);
		expect(walk.requests[0].signal.aborted).toBe(true);
	});

	it("stops a reply whose question is still being stored", async () => {
		const walk = await startTestWalk();
		walk.session.state.subscribe(() => void Promise.resolve().then(walk.session.interruptReply));

		await walk.askQuestion("What now?", [5_000, REPLY]);

		expect(await walk.listMessages()).toEqual(["user (done): What now?", "assistant (stopped): "]);
	});

	it("obeys a stop command after echo, and does not send it", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", UNFINISHED_REPLY);
		walk.controls.sayPhrase("the tile museum");

		await walk.askQuestion("Okay, stop.");

		expect(walk.getState()).toEqual({ status: "listening", transcript: "" });
		expect(walk.requests).toHaveLength(1);
	});

	it("ignores its own voice during playback", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", [REPLY]);

		walk.speechRecognizer.streamPhrase(REPLY);
		await jest.advanceTimersByTimeAsync(2_500);

		expect(walk.getState().status).toBe("speaking");
	});

	it("ignores its own voice 1.5 s after playback", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", [REPLY]);
		walk.controls.sayPhrase(REPLY);
		await jest.advanceTimersByTimeAsync(2_700 + 1_500);

		await walk.askQuestion(REPLY);

		expect(walk.requests).toHaveLength(1);
	});

	it.each([
		["thinking", [5_000, REPLY]],
		["speaking", [REPLY]],
	])("stays in %s after a cough", async (expectedStatus, reply) => {
		const walk = await startTestWalk();
		await walk.askQuestion("What now?", reply);

		walk.speechRecognizer.emitEvent({ type: "voiceActivity" });
		walk.controls.sayPhrase("");
		walk.controls.sayPhrase("Ahem");
		await jest.advanceTimersByTimeAsync(1_500);

		expect(walk.getState().status).toBe(expectedStatus);
	});

	it("discards speech during a reply while interrupting by voice is off", async () => {
		const walk = await startTestWalk({ isVoiceInterruptEnabled: false });
		await walk.askQuestion("What now?", [`${REPLY} `, 100, "Go."]);

		walk.controls.sayPhrase("What about Monday?");
		await jest.advanceTimersByTimeAsync(6_000);

		expect(walk.speechSynthesizer.spokenTexts).toEqual([REPLY, "Go."]);
	});
});
