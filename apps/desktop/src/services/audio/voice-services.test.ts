import { createVoiceServices } from "./voice-services";

function mockFailToLoad() {
	throw new Error("libasound.so.2: cannot open shared object file");
}

jest.mock("node-web-audio-api", () => mockFailToLoad());
jest.mock("sherpa-onnx-node", () => mockFailToLoad());
jest.mock("@picovoice/pvrecorder-node", () => mockFailToLoad());

it("loads no audio library when the services are created", () => {
	expect(() => createVoiceServices()).not.toThrow();
});

it("skips a cue if the audio library cannot be loaded", async () => {
	await expect(createVoiceServices().audio.playCue("listening")).resolves.toBeUndefined();
});
