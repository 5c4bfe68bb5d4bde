import { listPrefillSteps } from "./prefill-steps";

/** Alternating messages of 400 characters, from `startIndex` up to `endIndex`. */
function createContext(startIndex, endIndex, system = "System") {
	const messages = Array.from({ length: endIndex }, (_, index) => ({
		role: ["user", "assistant"][index % 2],
		text: String(index).padEnd(400, "."),
	}));
	return { system, messages: messages.slice(startIndex) };
}

describe("listPrefillSteps", () => {
	it.each([
		["nothing", undefined, [3, 7, 11]],
		["the previous turn", createContext(2, 11), [11]],
		["the first turns", createContext(2, 5), [7, 11]],
		["a window with another start", createContext(0, 11), [3, 7, 11]],
		["another system prompt", createContext(2, 11, "Spoken"), [3, 7, 11]],
	])(
		"splits only the uncached messages when the runner has cached %s",
		(_description, cachedContext, messageCounts) => {
			const steps = listPrefillSteps(createContext(2, 13), cachedContext);

			expect(steps.map(({ messages }) => messages.length)).toEqual(messageCounts);
		},
	);
});
