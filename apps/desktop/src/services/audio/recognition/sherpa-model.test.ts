import { loadSherpaModel } from "./sherpa-model";

// Only the native addon is replaced, so the package's own JavaScript classes run.
jest.mock("sherpa-onnx-node/addon.js", () => ({
	createOnlineRecognizer: jest.fn(),
	createOnlineStream: jest.fn(),
	acceptWaveformOnline: jest.fn(),
	isOnlineStreamReady: jest.fn(),
	decodeOnlineStream: jest.fn(),
	getOnlineStreamResultAsJson: jest.fn(),
	isEndpoint: jest.fn(),
	reset: jest.fn(),
}));

const addon = jest.requireMock("sherpa-onnx-node/addon.js");

function decodeFrame(text) {
	addon.getOnlineStreamResultAsJson.mockReturnValue(JSON.stringify({ text }));
	const model = loadSherpaModel({
		encoder: "e.onnx",
		decoder: "d.onnx",
		joiner: "j.onnx",
		tokens: "tokens.txt",
	});
	return model.createDecoder()(new Float32Array(512));
}

afterEach(jest.resetAllMocks);

it("decodes until the stream has no complete chunk left", () => {
	addon.isOnlineStreamReady.mockReturnValueOnce(true).mockReturnValueOnce(true);

	decodeFrame("");

	expect(addon.decodeOnlineStream).toHaveBeenCalledTimes(2);
});

it("closes the segment at an endpoint", () => {
	addon.isEndpoint.mockReturnValue(true);

	expect(decodeFrame("Hello")).toEqual({ text: "Hello", isFinal: true });
	expect(addon.reset).toHaveBeenCalledTimes(1);
});

it.each([
	[" WHAT SHOULD I SEE IF I'M IN TOWN", "What should I see if I'm in town"],
	["Is NASA in Houston?", "Is NASA in Houston?"],
	["今天天气怎么样", "今天天气怎么样"],
])("reports %j as %j", (modelText, expectedText) => {
	expect(decodeFrame(modelText).text).toBe(expectedText);
});
