import { createTranscriptBuffer } from "./transcript-buffer";

it("joins the final results and the last interim result", () => {
	const transcript = createTranscriptBuffer();

	transcript.applyResult({ text: "I think.", isFinal: true });
	transcript.applyResult({ text: " We", isFinal: false });
	transcript.applyResult({ text: " We go", isFinal: false });

	expect(transcript.getText()).toBe("I think. We go");
});

it("joins Chinese segments without a space", () => {
	const transcript = createTranscriptBuffer();

	transcript.applyResult({ text: "你好。", isFinal: true });
	transcript.applyResult({ text: "天气", isFinal: false });

	expect(transcript.getText()).toBe("你好。天气");
});

it("keeps the interim result when the final result is empty", () => {
	const transcript = createTranscriptBuffer();

	transcript.applyResult({ text: "Hello", isFinal: false });
	transcript.applyResult({ text: "", isFinal: true });

	expect(transcript.getText()).toBe("Hello");
});

it.each([
	["a late final result", "how far is it", { text: "How far is it?", isFinal: true }, ""],
	[
		"an interim result that grows",
		"how far is it",
		{ text: "How far is it? And back", isFinal: false },
		"And back",
	],
	["a revision with more words", "I wanna go", { text: "I want to go", isFinal: true }, ""],
	["a revision with fewer words", "twenty five dollars", { text: "$25", isFinal: true }, ""],
	["a new segment with no final result", "how far is it", { text: "Thanks", isFinal: false }, "Thanks"],
	["an amount after the consumed words", "how much", { text: "how much $5", isFinal: false }, "$5"],
])("returns only the new words after %s", (_name, consumedText, result, expectedText) => {
	const transcript = createTranscriptBuffer();
	transcript.applyResult({ text: consumedText, isFinal: false });
	transcript.consumeAllWords();

	transcript.applyResult(result);

	expect(transcript.getText()).toBe(expectedText);
});
