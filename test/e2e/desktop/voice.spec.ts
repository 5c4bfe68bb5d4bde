import { sendMessage } from "./support/steps";
import { expect, test } from "./voice/fixtures";
import { measureMouthCoverage } from "./voice/measure-mouth";

const LONG_REPLY = "The tile museum is perfect for a wet morning. ".repeat(40);

test("an utterance is sent only after the silence that follows the voice", async ({
	desktop,
	voice,
	runner,
}) => {
	runner.configure({ pauseAfterTokenCount: 0 });
	const question =
		"What should I see on Sunday morning in Lisbon if it rains for the whole day and I am on foot";
	await voice.launch({ settings: { silenceTimeoutMs: 3_000 } });
	await voice.startWalk();

	await voice.sayPhrase(question);

	expect(await desktop.listLabels()).toContain("Listening");
	await desktop.waitForLabel("Thinking");
	expect(runner.chatRequests.at(-1)?.context.messages).toEqual([{ role: "user", text: question }]);
});

test("the reply plays on the speaker before the app listens again", async ({
	desktop,
	voice,
	audio,
	runner,
}) => {
	runner.configure({ reply: "The tile museum is perfect for a wet morning. It opens at ten." });
	await voice.launch();
	await voice.startWalk();

	await voice.sayPhrase("Where should I go");
	await desktop.waitForLabel("Speaking");
	await desktop.waitForLabel("Listening");

	expect(audio.getAudibleSeconds()).toBeGreaterThan(2);
});

test.describe("while a reply is spoken", () => {
	test.beforeEach(async ({ desktop, voice, runner }) => {
		runner.configure({ reply: LONG_REPLY });
		await voice.launch();
		await voice.startWalk();
		await voice.sayPhrase("Where should I go");
		await desktop.waitForLabel("Speaking");
	});

	test("the mouth follows the audio", async ({ desktop }) => {
		const pollMouthCoverage = () => expect.poll(() => measureMouthCoverage(desktop), { intervals: [50] });
		await pollMouthCoverage().toBeGreaterThan(12);

		await desktop.pressKeys("space");

		await desktop.waitForLabel("Listening");
		await pollMouthCoverage().toBeLessThan(4);
	});

	test("Space stops the playback", async ({ desktop, audio }) => {
		await desktop.pressKeys("space");

		await expect.poll(audio.getTrailingSilenceSeconds).toBeGreaterThan(2);
	});

	test("a click interrupts it", async ({ desktop }) => {
		await desktop.clickElement("Amble’s avatar");

		await desktop.waitForLabel("Listening");
	});

	test("speech interrupts it", async ({ desktop, voice }) => {
		await voice.sayPhrase("Actually somewhere outdoors");

		await desktop.waitForLabel("Actually somewhere outdoors");
	});

	test("the loss of the audio system affects only the walk", async ({ desktop, audio }) => {
		await audio.stopServer();

		await desktop.waitForLabel("The microphone isn’t available");
		await desktop.clickControl("End");
		await desktop.waitForLabel("Sidebar");
	});

	test("End returns to the chat, which holds the question", async ({ desktop }) => {
		await desktop.clickControl("End");

		await desktop.waitForLabel("Sidebar");
		await desktop.waitForLabel("Where should I go");
	});
});

for (const label of ["Pause", "End"]) {
	test(`${label} releases the microphone`, async ({ desktop, voice, audio }) => {
		await voice.launch();
		await voice.startWalk();

		await desktop.clickControl(label);

		await expect.poll(audio.isMicrophoneOpen).toBe(false);
	});
}

test("minimizing the window releases the microphone", async ({ desktop, voice, audio }) => {
	await voice.launch();
	await voice.startWalk();

	await desktop.minimizeWindow();

	await expect.poll(audio.isMicrophoneOpen).toBe(false);
});

test.describe("words that are not sent yet", () => {
	test.beforeEach(async ({ desktop, voice }) => {
		await voice.launch({ settings: { silenceTimeoutMs: 60_000 } });
		await desktop.fillField("Message", "Plan");
		await voice.startWalk();
		await voice.sayPhrase("a day in Lisbon");
		await desktop.waitForLabel("a day in Lisbon");
	});

	test("follow the typed text after End", async ({ desktop }) => {
		await desktop.clickControl("End");

		await expect.poll(() => desktop.readField("Message")).toBe("Plan a day in Lisbon");
	});

	test("follow the typed text after a restart", async ({ desktop }) => {
		await desktop.quit();
		await desktop.launch();

		await expect.poll(() => desktop.readField("Message")).toBe("Plan a day in Lisbon");
	});
});

test("dictation follows the typed text", async ({ desktop, voice }) => {
	await voice.launch();
	await desktop.fillField("Message", "Plan");
	await voice.startDictation();

	await voice.sayPhrase("a day in Lisbon");

	await expect.poll(() => desktop.readField("Message")).toBe("Plan a day in Lisbon");
});

test("a reply is read aloud with no speech model", async ({ desktop, voice, audio, runner }) => {
	runner.configure({ reply: "The tile museum is perfect for a wet morning." });
	await voice.launch({ settings: { speechModelDirectory: "" } });
	await sendMessage(desktop, "Where should I go?");

	await desktop.clickControl("Read aloud");

	await expect.poll(audio.getAudibleSeconds).toBeGreaterThan(1);
});
