import {
	nativeRecognizer,
	nativeWalkSession,
	resetNativeVoiceModules,
} from "../../../../test/fakes/native-voice-modules";
import { setPlatform } from "../../../../test/phone/set-platform";
import { createAudioSession } from "./audio-session";
import { createSpeechRecognizer } from "./speech-recognizer";

jest.mock("expo-speech-recognition", () => ({
	ExpoSpeechRecognitionModule: require("../../../../test/fakes/native-voice-modules").nativeRecognizer,
}));
jest.mock("./walk-session-module", () => ({
	walkSessionModule: require("../../../../test/fakes/native-voice-modules").nativeWalkSession,
}));
jest.useFakeTimers();
beforeEach(resetNativeVoiceModules);
afterEach(() => jest.clearAllTimers());

const createResult = (transcript, isFinal = false) => ["result", { isFinal, results: [{ transcript }] }];

async function emitNativeEvents(...events) {
	for (const [name, event] of events) nativeRecognizer.emitEvent(name, event);
	await jest.advanceTimersByTimeAsync(0);
}

async function startRecognition(language = "") {
	const recognizer = createSpeechRecognizer(createAudioSession(), "en-DE");
	const events = [];
	const stopRecognition = recognizer.startRecognition(language, (event) => events.push(event));
	await jest.advanceTimersByTimeAsync(0);
	return { recognizer, events, stopRecognition };
}

describe.each(["ios", "android"])("on %s", (platform) => {
	beforeEach(() => setPlatform(platform));

	it("requires on-device recognition in the locale nearest to the phone's", async () => {
		await startRecognition();

		expect(nativeRecognizer.start.mock.calls[0][0]).toMatchObject({
			lang: "en-US",
			requiresOnDeviceRecognition: true,
			continuous: true,
		});
	});

	it("reports the start, results and levels", async () => {
		const { events } = await startRecognition();

		await emitNativeEvents(["start"], ["audiostart"], ["volumechange", { value: 5 }], createResult("How"), [
			"result",
			{ isFinal: true, results: [] },
		]);

		expect(events).toEqual([
			{ type: "started" },
			{ type: "level", level: 0.5 },
			{ type: "result", text: "How", isFinal: false },
			{ type: "result", text: "", isFinal: true },
		]);
	});

	it("does not request a permission that is already granted", async () => {
		await startRecognition();

		expect(nativeRecognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
	});

	it("starts after the user grants the microphone permission", async () => {
		nativeRecognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

		await startRecognition();

		expect(nativeRecognizer.start).toHaveBeenCalledTimes(1);
	});

	it("does not start without the microphone permission", async () => {
		nativeRecognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
		nativeRecognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

		const { events } = await startRecognition();

		expect(events).toEqual([{ type: "failed", reason: "permission_denied" }]);
		expect(nativeRecognizer.start).not.toHaveBeenCalled();
	});

	it("closes the segment and restarts after a session with no speech", async () => {
		const { events } = await startRecognition();
		await emitNativeEvents(["start"]);
		await jest.advanceTimersByTimeAsync(10_000);

		await emitNativeEvents(["nomatch"], ["error", { error: "no-speech" }], ["audioend"], ["end"]);
		await emitNativeEvents(["start"]);

		expect(events).toEqual([{ type: "started" }, { type: "result", text: "", isFinal: true }]);
		expect(nativeRecognizer.start).toHaveBeenCalledTimes(2);
	});

	it("fails after 4 sessions that end at once", async () => {
		nativeRecognizer.start.mockImplementation(() => {
			nativeRecognizer.emitEvent("error", { error: "busy" });
			nativeRecognizer.emitEvent("end");
		});

		const { events } = await startRecognition();
		await jest.advanceTimersByTimeAsync(10_000);

		expect(events.at(-1)).toEqual({ type: "failed", reason: "recognition_failed" });
		expect(nativeRecognizer.start).toHaveBeenCalledTimes(4);
	});

	it("reports nothing after it is stopped", async () => {
		const { events, stopRecognition } = await startRecognition();
		await emitNativeEvents(["start"]);

		stopRecognition();
		await emitNativeEvents(createResult("Late"), ["error", { error: "aborted" }], ["end"]);

		expect(events).toEqual([{ type: "started" }]);
		expect(nativeWalkSession.deactivateAudio).toHaveBeenCalledTimes(1);
	});

	it("aborts a session that starts after it was stopped", async () => {
		const { stopRecognition } = await startRecognition();

		stopRecognition();
		await emitNativeEvents(["start"]);

		expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
	});

	it.each([
		[[["error", { error: "aborted" }]], 1],
		[[["error", { error: "aborted" }], ["end"]], 2],
	])("after %j from the previous session, has started %d sessions", async (nativeEvents, expectedCount) => {
		const { recognizer, stopRecognition } = await startRecognition();
		await emitNativeEvents(["start"]);

		stopRecognition();
		recognizer.startRecognition("", jest.fn());
		await emitNativeEvents(...nativeEvents);

		expect(nativeRecognizer.start).toHaveBeenCalledTimes(expectedCount);
	});
});

it.each([
	["ios", { error: "service-not-allowed" }, "language_missing"],
	["ios", { error: "language-not-supported" }, "language_unsupported"],
	["ios", { error: "audio-capture" }, "microphone_unavailable"],
	["android", { error: "service-not-allowed", code: 9 }, "permission_denied"],
	["android", { error: "language-not-supported", code: 12 }, "language_unsupported"],
	["android", { error: "language-not-supported", code: 13 }, "language_missing"],
])("on %s, the error %j fails with %s", async (platform, error, reason) => {
	setPlatform(platform);
	const { events } = await startRecognition();

	await emitNativeEvents(["error", error], ["end"]);

	expect(events).toEqual([{ type: "failed", reason }]);
});

it("on iOS, restarts after a route change while the screen is locked", async () => {
	setPlatform("ios");
	await startRecognition();
	await emitNativeEvents(["start"]);
	await jest.advanceTimersByTimeAsync(10_000);

	await emitNativeEvents(["error", { error: "interrupted" }], ["audioend"], ["end"]);

	expect(nativeRecognizer.start).toHaveBeenCalledTimes(2);
});

it("on iOS, fails after an error that no end event follows", async () => {
	setPlatform("ios");
	const { events } = await startRecognition();

	await emitNativeEvents(["error", { error: "not-allowed" }]);
	await jest.advanceTimersByTimeAsync(1_000);

	expect(events).toEqual([{ type: "failed", reason: "permission_denied" }]);
});

describe("on Android only", () => {
	beforeEach(() => setPlatform("android"));

	it.each([
		[32, "en-US", "recognition_unsupported"],
		[33, "de-DE", "language_missing"],
		[33, "fi-FI", "language_unsupported"],
	])("API level %d with %s fails with %s before any session", async (apiLevel, language, reason) => {
		setPlatform("android", apiLevel);

		const { events } = await startRecognition(language);

		expect(events).toEqual([{ type: "failed", reason }]);
		expect(nativeRecognizer.start).not.toHaveBeenCalled();
	});

	it.each([
		[1_900, 0],
		[2_100, 1],
	])(
		"with a headset that is ready after 2 s, after %d ms has started %d sessions",
		async (elapsedMs, expectedCount) => {
			nativeWalkSession.selectHeadset.mockReturnValue(true);
			setTimeout(() => nativeWalkSession.isHeadsetReady.mockReturnValue(true), 2_000);

			await startRecognition();
			await jest.advanceTimersByTimeAsync(elapsedMs);

			expect(nativeRecognizer.start).toHaveBeenCalledTimes(expectedCount);
		},
	);

	it.each([
		["download_success", "installed"],
		["download_scheduled", "scheduled"],
		["opened_dialog", "scheduled"],
	])("reports the download status %s as %s", async (status, expectedResult) => {
		nativeRecognizer.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

		const result = await createSpeechRecognizer(createAudioSession(), "de-DE").downloadLanguage("");

		expect(result).toBe(expectedResult);
	});
});
