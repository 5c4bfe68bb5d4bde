import { startTestWalk } from "../../../../test/support/test-walk";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe("a turn", () => {
	it("is stored as ordinary messages", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far is it?", ["Two miles."]);

		expect(await walk.listMessages()).toEqual([
			"user (done): How far is it?",
			"assistant (done): Two miles.",
		]);
	});

	it("asks for a short spoken answer", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far is it?");

		expect(walk.requests[0].context.system).toContain("hears your answer read aloud");
	});

	it("passes through Thinking and Speaking, and back to Listening", async () => {
		const walk = await startTestWalk();
		const statuses = [];
		walk.session.state.subscribe(({ status }) => statuses.push(status));

		await walk.askQuestion("How far is it?");
		await jest.advanceTimersByTimeAsync(1_000);

		expect(statuses.filter((status, index) => status !== statuses[index - 1])).toEqual([
			"listening",
			"thinking",
			"speaking",
			"listening",
		]);
	});

	it("is spoken from the first clause while the reply streams", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far is it?", ["On foot, it", 5_000, " is two miles."]);

		expect(walk.speechSynthesizer.spokenTexts).toEqual(["On foot,"]);
	});

	it("stays in Speaking while the speech waits for the stream", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far is it?", ["On foot, it", 5_000, " is two miles."]);
		await jest.advanceTimersByTimeAsync(3_000);

		expect(walk.getState()).toEqual({ status: "speaking", question: "How far is it?" });
	});

	it("speaks a reply with trailing whitespace once", async () => {
		const walk = await startTestWalk();

		await walk.askQuestion("How far is it?", ["Two miles.\n\n"]);
		await jest.advanceTimersByTimeAsync(3_000);

		expect(walk.speechSynthesizer.spokenTexts).toEqual(["Two miles."]);
	});

	it.each([
		["inline tags", ["<thi", "nk>Hmm. Maybe.</th", "ink>Four."]],
		["a separate field", [{ type: "reasoning", text: "Hmm. Maybe. " }, "Four."]],
		["only a closing tag", ["Let me add them.", "</think>Four."]],
	])("does not speak reasoning that comes with %s", async (_name, reply) => {
		const walk = await startTestWalk();

		await walk.askQuestion("Two plus two?", reply);

		expect(walk.speechSynthesizer.spokenTexts).toEqual(["Four."]);
	});

	it("waits for the closing tag once the model has omitted an opening tag", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("Two plus two?", ["Let me add them.", "</think>Four."]);
		await jest.advanceTimersByTimeAsync(1_000);

		await walk.askQuestion("And one more?", ["Okay, add one. Easy. ", "</think>Five."]);

		expect(walk.speechSynthesizer.spokenTexts).toEqual(["Four.", "Five."]);
	});

	it("merges with speech that follows before the reply starts", async () => {
		const walk = await startTestWalk();
		await walk.askQuestion("I think I should", [2_000, "Should what?"]);
		await jest.advanceTimersByTimeAsync(290);

		await walk.askQuestion("take the job", ["Go for it."]);

		expect(await walk.listMessages()).toEqual([
			"user (done): I think I should take the job",
			"assistant (done): Go for it.",
		]);
		expect(walk.speechSynthesizer.spokenTexts).toEqual(["Go for it."]);
	});
});

describe("preparation", () => {
	it("prefills when listening starts", async () => {
		const walk = await startTestWalk();

		expect(walk.preparations.map(({ type }) => type)).toEqual(["prefill"]);
	});

	it("generates 300 ms into the silence window", async () => {
		const walk = await startTestWalk();

		walk.controls.sayPhrase("How far is it?");
		await jest.advanceTimersByTimeAsync(300);

		expect(walk.preparations.map(({ type }) => type)).toEqual(["prefill", "generate"]);
	});

	it("generates with the context that is sent, also after a late revision", async () => {
		const walk = await startTestWalk();

		walk.speechRecognizer.emitEvent({ type: "result", text: "how far is it", isFinal: false });
		await jest.advanceTimersByTimeAsync(1_000);
		walk.speechRecognizer.emitEvent({ type: "result", text: "How far is it?", isFinal: true });
		await jest.advanceTimersByTimeAsync(200);

		expect(walk.preparations.at(-1).context).toEqual(walk.requests[0].context);
	});

	it.each(["pauseWalk", "endWalk"])("is cancelled by %s", async (action) => {
		const walk = await startTestWalk();

		walk.session[action]();
		await jest.advanceTimersByTimeAsync(0);

		expect(walk.preparations.at(-1)).toEqual({ type: "cancel" });
	});
});
