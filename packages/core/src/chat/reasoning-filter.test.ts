import fc from "fast-check";
import { applyTextUpdate, createReasoningFilter } from "./reasoning-filter";

/** Returns the visible text after each chunk, and after the flush. */
function listVisibleTexts(chunks: string[]) {
	const filter = createReasoningFilter();
	const visibleTexts = [];
	for (const update of [...chunks.map(filter.pushText), filter.flushText()]) {
		visibleTexts.push(applyTextUpdate(visibleTexts.at(-1) ?? "", update));
	}
	return visibleTexts;
}

it("never shows a reasoning block whose tags are split across chunks", () => {
	expect(listVisibleTexts(["<thi", "nk>Hmm. Maybe.</th", "ink>Four."])).toEqual(["", "", "Four.", "Four."]);
});

it("shows ordinary text without delay", () => {
	expect(listVisibleTexts(["1 <", " 2"])).toEqual(["1 ", "1 < 2", "1 < 2"]);
});

it.each([
	["removes the text before a lone closing tag", "Let me add them.</think>Four.", "Four."],
	["removes the blank lines around reasoning", "\n<think>Hmm.</think>\n\nFour.", "Four."],
	["removes reasoning that never closes", "<think>Hmm.", ""],
	["keeps a closing tag in inline code", "Write `</think>` there.", "Write `</think>` there."],
	[
		"keeps a pair of tags inside an answer",
		"Use <think> and </think> tags.",
		"Use <think> and </think> tags.",
	],
	["keeps a partial tag at the end", "a </th", "a </th"],
])("%s", (_, reply, expectedText) => {
	expect(listVisibleTexts([...reply]).at(-1)).toBe(expectedText);
});

it("gives the same text wherever the chunks are split", () => {
	const partsArbitrary = fc.array(fc.constantFrom("<think>", "</think>", "</", "<", "`", " ", "\n", "word"));

	fc.assert(
		fc.property(partsArbitrary, (parts) => {
			const reply = parts.join("");
			expect(listVisibleTexts([...reply]).at(-1)).toBe(listVisibleTexts([reply]).at(-1));
		}),
		{ seed: 1, numRuns: 1_000 },
	);
});
