import { createFakeSpeechSynthesizer } from "../../../../dev/voice/fake-speech-synthesizer";
import { createAppStore } from "../store/schema";
import { createReadAloud } from "./read-aloud";

jest.useFakeTimers();

function createTestReadAloud(overrides = {}) {
	const store = createAppStore();
	const synthesizer = { ...createFakeSpeechSynthesizer(), ...overrides };
	return { store, synthesizer, readAloud: createReadAloud(store, synthesizer) };
}

it("reads each sentence in order", () => {
	const { synthesizer, readAloud } = createTestReadAloud();

	readAloud.startReading("first", "**One.** Two.", jest.fn());
	jest.runAllTimers();

	expect(synthesizer.spokenTexts).toEqual(["One.", "Two."]);
});

it("becomes inactive after the last sentence", () => {
	const { readAloud } = createTestReadAloud();

	readAloud.startReading("first", "One.", jest.fn());
	jest.runAllTimers();

	expect(readAloud.activeId.getValue()).toBeUndefined();
});

it("replaces the current reading", () => {
	const { synthesizer, readAloud } = createTestReadAloud();
	readAloud.startReading("first", "One. Two.", jest.fn());

	readAloud.startReading("second", "Three.", jest.fn());
	jest.runAllTimers();

	expect(synthesizer.spokenTexts).toEqual(["One.", "Three."]);
});

it("speaks with the voice settings, limited to their range", () => {
	const { store, synthesizer, readAloud } = createTestReadAloud();
	store.setPartialValues({ voiceId: "de-DE-1", voiceLanguage: "de-DE", speechRate: 9 });

	readAloud.startReading("first", "Eins.", jest.fn());

	expect(synthesizer.getLastOptions()).toEqual({ voiceId: "de-DE-1", language: "de-DE", rate: 2 });
});

it("lets the synthesizer prepare the next sentence", () => {
	const prepareText = jest.fn();
	const { readAloud } = createTestReadAloud({ prepareText });

	readAloud.startReading("first", "One. Two. Three.", jest.fn());

	expect(prepareText.mock.calls).toEqual([["Two.", { voiceId: "", language: "", rate: 1 }]]);
});

it("fails when the synthesizer emits no event", () => {
	const { readAloud } = createTestReadAloud({ speakText: () => jest.fn() });
	const onFailure = jest.fn();

	readAloud.startReading("first", "One. Two.", onFailure);
	jest.runAllTimers();

	expect(onFailure.mock.calls).toEqual([["synthesis_failed"]]);
});
