import { createLipSync } from "./lip-sync";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startUtterance(text: string) {
	const lipSync = createLipSync();
	lipSync.startUtterance(text, 1);
	return lipSync;
}

it.each(["A warm morning.", "今天天气很好。", "1234567"])(
	"moves the mouth for %j with no boundary events",
	(text) => {
		const amplitudes = [];
		startUtterance(text).mouthAmplitude.subscribe((amplitude) => amplitudes.push(amplitude));

		jest.advanceTimersByTime(600);

		expect(Math.max(...amplitudes) - Math.min(...amplitudes)).toBeGreaterThan(0.5);
	},
);

it("closes the lips for an m", () => {
	const lipSync = startUtterance("A warm morning.");
	lipSync.alignToCharacter(0);

	lipSync.alignToCharacter(7);

	expect(lipSync.mouthAmplitude.getValue()).toBe(0);
});

it("highlights up to the end of the word at a boundary", () => {
	const lipSync = startUtterance("A warm morning.");

	lipSync.alignToCharacter(2);

	expect(lipSync.caption.getValue()).toEqual({ text: "A warm morning.", spokenLength: 6 });
});

it("prefers the synthesizer's level to the microphone's", () => {
	const lipSync = startUtterance("A warm morning.");

	lipSync.setOutputAmplitude(0.3);
	lipSync.setEchoAmplitude(0.8);
	jest.advanceTimersByTime(100);

	expect(lipSync.mouthAmplitude.getValue()).toBe(0.3);
});

it("keeps the mouth closed after the utterance", () => {
	const lipSync = startUtterance("A warm morning.");
	lipSync.alignToCharacter(0);

	lipSync.endUtterance();
	lipSync.setEchoAmplitude(0.8);
	jest.advanceTimersByTime(500);

	expect(lipSync.mouthAmplitude.getValue()).toBe(0);
});
