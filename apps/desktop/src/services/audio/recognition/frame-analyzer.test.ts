import { createFrameAnalyzer } from "./frame-analyzer";

function listEvents(eventType, frameAmplitudes, decodedSegments = []) {
	const analyzeFrame = createFrameAnalyzer(() => decodedSegments.shift() ?? { text: "", isFinal: false });
	return frameAmplitudes
		.flatMap((amplitude) => analyzeFrame(new Float32Array(512).fill(amplitude)))
		.filter(({ type }) => type === eventType);
}

it.each([
	[0, 0],
	[0.01, 0.375],
	[1, 1],
])("reports an amplitude of %d as the level %d", (amplitude, expectedLevel) => {
	expect(listEvents("level", [amplitude])[0].level).toBeCloseTo(expectedLevel);
});

it.each([
	["silence", [0, 0, 0, 0, 0], 0],
	["a voice in a quiet room", [0, 0.1, 0.1, 0.1, 0.1], 2],
	["a key press", [0, 0.5, 0.1, 0, 0], 0],
	["a loud fan", [0.05, 0.06, 0.05, 0.06, 0.05], 0],
	["a voice over a loud fan", [0.05, 0.3, 0.3, 0.3, 0.05], 1],
	["a distant murmur", [0, 0.003, 0.003, 0.003, 0.003], 0],
])("counts the frames with voice activity in %s", (_description, frameAmplitudes, expectedCount) => {
	expect(listEvents("voiceActivity", frameAmplitudes)).toHaveLength(expectedCount);
});

it("stops treating a new steady noise as a voice after 2 s", () => {
	expect(listEvents("voiceActivity", [0, ...Array(300).fill(0.05)])).toHaveLength(61);
});

it("reports an unchanged segment again only when it closes", () => {
	const segments = [false, false, true].map((isFinal) => ({ text: "Hello", isFinal }));

	expect(listEvents("result", [0, 0, 0], segments)).toEqual([
		{ type: "result", text: "Hello", isFinal: false },
		{ type: "result", text: "Hello", isFinal: true },
	]);
});

it("reports no result for an endpoint in silence", () => {
	expect(listEvents("result", [0], [{ text: "", isFinal: true }])).toEqual([]);
});
