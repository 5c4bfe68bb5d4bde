import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Settings } from "@amble/core/store/schema";
import { type Desktop, test as desktopTest, expect } from "../fixtures";
import type { Environment } from "../support/processes";
import { startVirtualAudio, type VirtualAudio } from "./virtual-audio";

interface VoiceLaunchOptions {
	settings?: Partial<Settings>;
	environment?: Environment;
	/** Starts the production entry, in which sherpa-onnx rejects the empty files of `modelDirectory`. */
	usesSherpa?: boolean;
}

const MODEL_FILE_NAMES = ["encoder.onnx", "decoder.onnx", "joiner.onnx", "tokens.txt"];
const AUDIO_LIBRARY_LOG_LINE = /^$|ALSA|jack|server (socket|request channel)|Failed to open client/i;

async function createVoiceDriver(desktop: Desktop, audio: VirtualAudio) {
	const modelDirectory = path.join(desktop.workDirectory, "streaming-zipformer-en");
	await mkdir(modelDirectory);
	for (const fileName of MODEL_FILE_NAMES) await writeFile(path.join(modelDirectory, fileName), "");

	async function startCapture(controlLabel: string) {
		await desktop.clickControl(controlLabel);
		await expect.poll(audio.isMicrophoneOpen).toBe(true);
	}

	return {
		modelDirectory,
		async launch({ settings, environment, usesSherpa }: VoiceLaunchOptions = {}) {
			await desktop.withDatabase((database) =>
				database.saveSettings({ speechModelDirectory: modelDirectory, ...settings }),
			);
			await desktop.launch({
				entryPath: usesSherpa ? undefined : path.join(__dirname, "scripted-desktop-main.ts"),
				environment: { ...audio.environment, ...environment },
				ignoredErrorLine: usesSherpa ? /^/ : AUDIO_LIBRARY_LOG_LINE,
			});
		},
		startWalk: () => startCapture("Walk & Talk"),
		resumeWalk: () => startCapture("Resume"),
		startDictation: () => startCapture("Dictate"),
		async sayPhrase(text: string) {
			await writeFile(path.join(modelDirectory, "tokens.txt"), text);
			await audio.playSpeech(text);
		},
	};
}

export const test = desktopTest.extend<{
	audio: VirtualAudio;
	voice: Awaited<ReturnType<typeof createVoiceDriver>>;
}>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	async audio({}, use) {
		const audio = await startVirtualAudio();
		await use(audio);
		await audio.close();
	},
	voice: async ({ audio, desktop }, use) => use(await createVoiceDriver(desktop, audio)),
});

export { expect };
