import { createAudioPlayer } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppRegistry } from "react-native";
import {
	nativeRecognizer,
	nativeWalkSession,
	resetNativeVoiceModules,
} from "../../../../test/fakes/native-voice-modules";
import { setPlatform } from "../../../../test/phone/set-platform";
import { createAudioSession } from "./audio-session";
import { createWalkAudio } from "./walk-audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({
	ExpoSpeechRecognitionModule: require("../../../../test/fakes/native-voice-modules").nativeRecognizer,
}));
jest.mock("./walk-session-module", () => ({
	walkSessionModule: require("../../../../test/fakes/native-voice-modules").nativeWalkSession,
}));
jest.useFakeTimers();

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

beforeEach(() => {
	jest.clearAllMocks();
	resetNativeVoiceModules();
});

async function acquireSession(platform) {
	setPlatform(platform);
	const walkAudio = createWalkAudio(createAudioSession());
	const interruptions = [];
	const releaseSession = walkAudio.acquireSession();
	walkAudio.subscribeToInterruptions((interruption) => interruptions.push(interruption));
	await jest.advanceTimersByTimeAsync(0);
	return { walkAudio, interruptions, releaseSession };
}

/** Starts the task as the service does. Android runs background timers only while it is pending. */
function startHeadlessTask() {
	const [, getTask] = registerHeadlessTask.mock.calls[0];
	const onTaskEnd = jest.fn();
	getTask()().then(onTaskEnd);
	return onTaskEnd;
}

it.each([
	["android", true, 1],
	["android", false, 0],
	["ios", true, 0],
])(
	"on %s with the microphone permission %s, starts %d services",
	async (platform, granted, expectedCount) => {
		nativeRecognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
		nativeRecognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });

		await acquireSession(platform);

		expect(nativeWalkSession.startService).toHaveBeenCalledTimes(expectedCount);
	},
);

it("keeps Android's timers running while the session is held", async () => {
	await acquireSession("android");
	const onTaskEnd = startHeadlessTask();

	await jest.advanceTimersByTimeAsync(600_000);

	expect(onTaskEnd).not.toHaveBeenCalled();
});

it("ends Android's service when the session is released", async () => {
	const { releaseSession } = await acquireSession("android");
	const onTaskEnd = startHeadlessTask();

	releaseSession();
	await jest.advanceTimersByTimeAsync(0);

	expect(onTaskEnd).toHaveBeenCalledTimes(1);
});

it("reports an interruption if Android refuses the service", async () => {
	nativeWalkSession.startService.mockImplementation(() => {
		throw new Error("BackgroundServiceStartNotAllowedException");
	});

	const { interruptions } = await acquireSession("android");

	expect(interruptions).toEqual(["audio_interrupted"]);
});

it.each(["audio_interrupted", "headphones_disconnected"])(
	"reports the native interruption %s",
	async (reason) => {
		const { interruptions } = await acquireSession("ios");

		nativeWalkSession.emitEvent("interruption", { reason });

		expect(interruptions).toEqual([reason]);
	},
);

it("keeps the screen awake until the session is released", async () => {
	const { releaseSession } = await acquireSession("ios");

	releaseSession();
	await jest.advanceTimersByTimeAsync(0);

	expect(activateKeepAwakeAsync.mock.calls).toEqual([["walk-1"]]);
	expect(deactivateKeepAwake.mock.calls).toEqual([["walk-1"]]);
});

it("plays a cue without ending the recognizer's audio session", async () => {
	const player = { seekTo: jest.fn(), play: jest.fn() };
	createAudioPlayer.mockReturnValue(player);
	const { walkAudio } = await acquireSession("ios");

	await Promise.all([walkAudio.playCue("listening"), jest.advanceTimersByTimeAsync(500)]);

	expect(createAudioPlayer.mock.calls[0][1]).toEqual({ keepAudioSessionActive: true });
	expect(player.play).toHaveBeenCalledTimes(1);
});
