import { createFakeSpeechRecognizer } from "../../../../dev/voice/fake-speech-recognizer";
import { createAppStore } from "../store/schema";
import { createDictation } from "./dictation";

jest.useFakeTimers();

async function startTestDictation(initialText = "") {
	const recognizer = createFakeSpeechRecognizer();
	const dictation = createDictation(createAppStore(), recognizer);
	const request = { initialText, onText: jest.fn(), onFailure: jest.fn() };
	dictation.startDictation(request);
	await jest.advanceTimersByTimeAsync(0);
	return { recognizer, dictation, ...request };
}

it.each([
	["", "buy milk"],
	["Remind me to", "Remind me to buy milk"],
	["List:\n", "List:\nbuy milk"],
])("appends speech to %j", async (initialText, expectedText) => {
	const { recognizer, onText } = await startTestDictation(initialText);

	recognizer.streamPhrase("buy milk");
	jest.advanceTimersByTime(1_000);

	expect(onText).toHaveBeenLastCalledWith(expectedText);
});

it("releases the microphone after 20 s without words", async () => {
	const { recognizer } = await startTestDictation();

	jest.advanceTimersByTime(20_000);

	expect(recognizer.isListening.getValue()).toBe(false);
});

it("does not count an empty result as words", async () => {
	const { recognizer } = await startTestDictation();

	jest.advanceTimersByTime(10_000);
	recognizer.emitEvent({ type: "result", text: "", isFinal: true });
	jest.advanceTimersByTime(10_000);

	expect(recognizer.isListening.getValue()).toBe(false);
});

it("ends with the reason of a failure", async () => {
	const { recognizer, dictation, onFailure } = await startTestDictation();

	recognizer.emitEvent({ type: "failed", reason: "microphone_unavailable" });

	expect(onFailure).toHaveBeenCalledWith("microphone_unavailable");
	expect(dictation.isActive.getValue()).toBe(false);
});
