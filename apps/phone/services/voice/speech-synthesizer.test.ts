import * as Speech from "expo-speech";
import { nativeWalkSession, resetNativeVoiceModules } from "../../../../test/fakes/native-voice-modules";
import { setPlatform } from "../../../../test/phone/set-platform";
import { createAudioSession } from "./audio-session";
import { createSpeechSynthesizer } from "./speech-synthesizer";

jest.mock("expo-speech", () => ({
	speak: jest.fn(),
	stop: jest.fn(async () => undefined),
	getAvailableVoicesAsync: jest.fn(),
}));
jest.mock("./walk-session-module", () => ({
	walkSessionModule: require("../../../../test/fakes/native-voice-modules").nativeWalkSession,
}));
jest.useFakeTimers();

const SYSTEM_VOICE_IDS = {
	ios: ["com.apple.speech.synthesis.voice.Bells", "com.apple.voice.compact.en-US.Samantha"],
	android: ["en-US-language", "en-us-x-iob-network", "en-us-x-tpf-local", "en-us-x-iob-local"],
};

function createTestSynthesizer(platform) {
	jest.clearAllMocks();
	resetNativeVoiceModules();
	setPlatform(platform);
	Speech.getAvailableVoicesAsync.mockResolvedValue(
		SYSTEM_VOICE_IDS[platform].map((identifier) => ({
			identifier,
			name: identifier.split(".").at(-1),
			language: "en-US",
		})),
	);
	nativeWalkSession.listLocalVoiceIds.mockResolvedValue([
		"en-US-language",
		"en-us-x-tpf-local",
		"en-us-x-iob-local",
	]);
	return createSpeechSynthesizer(createAudioSession(), "en-US");
}

async function speakText(platform, options = {}) {
	const events = [];
	const speechOptions = { voiceId: "", language: "", rate: 1, ...options };
	const stopSpeech = createTestSynthesizer(platform).speakText("Two miles.", speechOptions, (event) =>
		events.push(event),
	);
	await jest.advanceTimersByTimeAsync(0);
	return { events, stopSpeech, utterance: Speech.speak.mock.calls[0]?.[1] };
}

it.each([
	["ios", [{ id: "com.apple.voice.compact.en-US.Samantha", name: "Samantha" }]],
	[
		"android",
		[
			{ id: "en-us-x-iob-local", name: "Voice 1" },
			{ id: "en-us-x-tpf-local", name: "Voice 2" },
		],
	],
])("on %s, lists only local speaking voices", async (platform, expectedVoices) => {
	expect(await createTestSynthesizer(platform).listVoices()).toMatchObject(expectedVoices);
});

it.each([
	["android", "", "en-us-x-iob-local"],
	["android", "en-us-x-iob-network", "en-us-x-iob-local"],
	["android", "en-us-x-tpf-local", "en-us-x-tpf-local"],
	["ios", "com.apple.voice.deleted", undefined],
	["ios", "com.apple.voice.compact.en-US.Samantha", "com.apple.voice.compact.en-US.Samantha"],
])("on %s, the setting %j speaks with the voice %j", async (platform, voiceId, expectedVoiceId) => {
	const { utterance } = await speakText(platform, { voiceId });

	expect(utterance.voice).toBe(expectedVoiceId);
});

it.each([
	["ios", 0.5, 0.75],
	["ios", 2, 1.25],
	["android", 2, 2],
])("on %s, the rate %d becomes %d", async (platform, rate, expectedRate) => {
	const { utterance } = await speakText(platform, { rate });

	expect(utterance.rate).toBe(expectedRate);
});

describe.each(["ios", "android"])("on %s", (platform) => {
	it("reports the start, the boundaries and the end", async () => {
		const { events, utterance } = await speakText(platform);

		utterance.onStart();
		utterance.onBoundary({ charIndex: 4, charLength: 6 });
		utterance.onDone();

		expect(events).toEqual([{ type: "started" }, { type: "boundary", characterIndex: 4 }, { type: "ended" }]);
	});

	it("does not speak a language that has no local voice", async () => {
		const { events } = await speakText(platform, { language: "de-DE" });

		expect(events).toEqual([{ type: "failed", reason: "voice_missing" }]);
		expect(Speech.speak).not.toHaveBeenCalled();
	});

	it("stops the engine and reports nothing afterwards", async () => {
		const { events, utterance, stopSpeech } = await speakText(platform);

		stopSpeech();
		utterance.onStopped();

		expect(Speech.stop).toHaveBeenCalledTimes(1);
		expect(events).toEqual([]);
	});

	it("does not queue a text that is stopped before the engine is ready", async () => {
		const synthesizer = createTestSynthesizer(platform);

		const stopSpeech = synthesizer.speakText("Two miles.", { voiceId: "", language: "", rate: 1 }, jest.fn());
		stopSpeech();
		await jest.advanceTimersByTimeAsync(0);

		expect(Speech.speak).not.toHaveBeenCalled();
	});
});

it("on Android, reports an engine error", async () => {
	const { events, utterance } = await speakText("android");

	utterance.onError(new Error());

	expect(events).toEqual([{ type: "failed", reason: "synthesis_failed" }]);
});
