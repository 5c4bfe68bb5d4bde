import type { Desktop } from "./fixtures";
import { chooseFile, openSettings } from "./support/steps";
import { expect, test } from "./voice/fixtures";

const DIALOG_TITLE = "Choose the model folder";

async function chooseModelDirectory(desktop: Desktop, modelDirectory: string) {
	await desktop.clickControl("Choose folder");
	await desktop.activateWindow(DIALOG_TITLE);
	// GTK accepts no typed directory while it lists recent files.
	await desktop.pressKeys("alt+Home");
	await chooseFile(desktop, DIALOG_TITLE, modelDirectory);
}

test("choosing a model in the set-up panel starts the walk that opened it", async ({ desktop, voice }) => {
	await voice.launch({ settings: { speechModelDirectory: "" } });
	await desktop.clickControl("Walk & Talk");

	await chooseModelDirectory(desktop, voice.modelDirectory);

	await desktop.waitForLabel("Listening");
});

test("a directory without model files is refused with their names", async ({ desktop, voice }) => {
	await voice.launch({ settings: { speechModelDirectory: desktop.workDirectory } });

	await desktop.clickControl("Dictate");

	await desktop.waitForLabel(/It has no encoder.onnx, decoder.onnx, joiner.onnx or tokens.txt/);
});

test("model files that sherpa-onnx cannot load are refused", async ({ desktop, voice }) => {
	await voice.launch({ settings: { speechModelDirectory: "" }, usesSherpa: true });
	await desktop.clickControl("Walk & Talk");

	await chooseModelDirectory(desktop, voice.modelDirectory);

	await desktop.waitForLabel("That speech model didn’t load");
});

test("a walk with no audio system reports the microphone", async ({ desktop, voice, audio }) => {
	await audio.stopServer();
	await voice.launch();

	await desktop.clickControl("Walk & Talk");

	await desktop.waitForLabel("The microphone isn’t available");
});

test("a voice sample with no audio system reports the output", async ({ desktop, voice, audio }) => {
	await audio.stopServer();
	await voice.launch();
	await openSettings(desktop, "Voice");

	await desktop.clickControl("Hear a sample");

	await desktop.waitForLabel("Amble couldn’t speak");
});

test("Voice settings name the missing speech program", async ({ desktop, voice }) => {
	await voice.launch({ environment: { PATH: desktop.workDirectory } });

	await openSettings(desktop, "Voice");

	await desktop.waitForLabel(/Install espeak-ng/);
});

test("Voice settings are stored", async ({ desktop, voice }) => {
	await voice.launch();
	await openSettings(desktop, "Voice");

	await desktop.clickControl("Show the avatar");
	await desktop.clickControl("Language");
	await desktop.clickControl("Albanian");
	await desktop.focusControl("Speech rate");
	await desktop.pressKeys("Right");
	await desktop.waitForLabel("1.1×");
	await desktop.quit();

	const settings = await desktop.withDatabase(async ({ store }) => store.getValues());
	expect(settings).toMatchObject({ avatarEnabled: false, voiceLanguage: "sq", speechRate: 1.1 });
});
