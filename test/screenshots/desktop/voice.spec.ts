import { mergeTests } from "@playwright/test";
import { openSettings, sendMessage } from "../../e2e/desktop/support/steps";
import { test as voiceTest } from "../../e2e/desktop/voice/fixtures";
import { test as screenshotTest } from "./fixtures";

const test = mergeTests(voiceTest, screenshotTest);
const QUESTION = "What should I see on Sunday if it rains";
const REPLY =
	"The tile museum is perfect for a wet morning because its old convent has a covered cloister and a quiet café that looks onto the winter garden. ".repeat(
		6,
	);

test("the states of a walk", async ({ desktop, voice, runner, capture }) => {
	runner.configure({ reply: REPLY, pauseAfterTokenCount: 0 });
	await voice.launch();
	await voice.startWalk();
	await capture("walk-listening");

	await voice.sayPhrase(QUESTION);
	await desktop.waitForLabel("Thinking");
	await capture("walk-thinking");

	runner.configure({ pauseAfterTokenCount: undefined });
	await desktop.waitForLabel("Speaking");
	await capture("walk-speaking");

	await desktop.clickControl("Pause");
	await capture("walk-paused");

	await runner.stop();
	await voice.resumeWalk();
	await voice.sayPhrase("How about Monday");
	await desktop.waitForLabel("Retry");
	await capture("walk-failed");
});

test("a walk with the level meter and a long transcript", async ({ desktop, voice, capture }) => {
	await voice.launch({ settings: { avatarEnabled: false } });
	await voice.startWalk();
	const speech = voice.sayPhrase(`${QUESTION} and `.repeat(6));
	await desktop.waitForLabel(new RegExp(QUESTION));
	await capture("walk-level-meter");
	await speech;
});

test("voice with no audio system and no speech program", async ({ desktop, voice, audio, capture }) => {
	await audio.stopServer();
	await voice.launch({ environment: { PATH: desktop.workDirectory } });
	await desktop.clickControl("Walk & Talk");
	await desktop.waitForLabel("Paused");
	await capture("walk-no-microphone");

	await desktop.clickControl("Voice settings");
	await capture("voice-settings-no-voice");
});

test("speech model set-up", async ({ desktop, voice, capture }) => {
	await voice.launch({ settings: { speechModelDirectory: desktop.workDirectory } });
	await desktop.clickControl("Walk & Talk");
	await capture("voice-setup-wrong-directory");

	await desktop.clickControl("Not now");
	await openSettings(desktop, "Voice");
	await desktop.clickControl("Speech model");
	await capture("voice-setup");
});

test("voice in the chat and in Settings", async ({ desktop, voice, runner, capture }) => {
	runner.configure({ reply: REPLY });
	await voice.launch();
	await sendMessage(desktop, QUESTION);
	await desktop.clickControl("Read aloud");
	await capture("voice-reading");

	await voice.startDictation();
	await voice.sayPhrase("How about Monday");
	await capture("voice-dictating");

	await openSettings(desktop, "Voice");
	await capture("voice-settings");
});
