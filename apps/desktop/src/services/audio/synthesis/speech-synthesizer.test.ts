import { flushPromises } from "../../../../../../test/support/flush-promises";
import { createSpeechSynthesizer } from "./speech-synthesizer";

const OPTIONS = { voiceId: "", language: "en-US", rate: 1 };

function createFixture() {
	const renderSpeech = jest.fn().mockResolvedValue(new Uint8Array(44));
	const playWav = jest.fn(async (_wav, _signal, onProgress) => {
		onProgress({ amplitude: 0.2, playedRatio: 0 });
		onProgress({ amplitude: 0.9, playedRatio: 0.7 });
	});
	const synthesizer = createSpeechSynthesizer({ renderSpeech }, { playWav });
	const events = [];
	const speakText = (text) => synthesizer.speakText(text, OPTIONS, (event) => events.push(event));
	return { renderSpeech, playWav, synthesizer, events, speakText };
}

it("reports the measured amplitude and the estimated word between the start and the end", async () => {
	const { speakText, events } = createFixture();

	speakText("Hello there");
	await flushPromises();

	expect(events).toEqual([
		{ type: "started" },
		{ type: "amplitude", amplitude: 0.2 },
		{ type: "boundary", characterIndex: 0 },
		{ type: "amplitude", amplitude: 0.9 },
		{ type: "boundary", characterIndex: 6 },
		{ type: "ended" },
	]);
});

it("aborts the playback and emits nothing after a stop", async () => {
	const { speakText, playWav, events } = createFixture();

	const stopSpeech = speakText("Hello");
	stopSpeech();
	await flushPromises();

	expect(playWav.mock.lastCall[1].aborted).toBe(true);
	expect(events).toEqual([]);
});

it.each([
	["the same options", OPTIONS, 1],
	["another rate", { ...OPTIONS, rate: 2 }, 2],
])(
	"counts the renderings of a text that was prepared with %s",
	(_description, preparedOptions, expectedCount) => {
		const { synthesizer, speakText, renderSpeech } = createFixture();

		synthesizer.prepareText("Hello", preparedOptions);
		speakText("Hello");

		expect(renderSpeech).toHaveBeenCalledTimes(expectedCount);
	},
);

it("fails with voice_missing if no voice is installed", async () => {
	const { speakText, renderSpeech, events } = createFixture();
	renderSpeech.mockResolvedValue(undefined);

	speakText("Hello");
	await flushPromises();

	expect(events).toEqual([{ type: "failed", reason: "voice_missing" }]);
});

it("fails with synthesis_failed if there is no output device", async () => {
	const { speakText, playWav, events } = createFixture();
	playWav.mockRejectedValue(new Error("DeviceNotAvailable"));

	speakText("Hello");
	await flushPromises();

	expect(events).toEqual([{ type: "failed", reason: "synthesis_failed" }]);
});
