import { listPrefillSteps } from "./prefill-steps";

/** Alternating messages of 900 characters, from `startIndex` up to `endIndex`. */
function createContext(startIndex, endIndex, system = "System") {
	const messages = Array.from({ length: endIndex }, (_, index) => ({
		role: ["user", "assistant"][index % 2],
		text: String(index).padEnd(900, "x"),
	}));
	return { system, messages: messages.slice(startIndex) };
}

/** Leaves out the closing message of a partial step. */
function getStepLength({ messages }) {
	return messages.filter(({ text }) => text !== ".").reduce((length, { text }) => length + text.length, 0);
}

describe("listPrefillSteps", () => {
	it.each([
		["nothing", undefined, [2_000, 4_000, 4_500]],
		["the previous turn", createContext(2, 5), [4_500]],
		["the first message", createContext(2, 3), [2_900, 4_500]],
		["a window with another start", createContext(0, 5), [2_000, 4_000, 4_500]],
		["another system prompt", createContext(2, 5, "Spoken"), [2_000, 4_000, 4_500]],
	])(
		"splits only the uncached text when the runner has cached %s",
		(_description, cachedContext, stepLengths) => {
			expect(listPrefillSteps(createContext(2, 7), cachedContext).map(getStepLength)).toEqual(stepLengths);
		},
	);

	it("splits a single long message", () => {
		const context = { system: "", messages: [{ role: "user", text: "x".repeat(5_000) }] };

		expect(listPrefillSteps(context, undefined).map(getStepLength)).toEqual([2_000, 4_000, 5_000]);
	});
});
