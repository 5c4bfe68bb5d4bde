import { createEchoFilter } from "./echo-filter";
import { splitWords } from "./words";

jest.useFakeTimers();

const REPLY = "The tile museum is perfect for a wet morning.";

function startPlayback(text: string) {
	const filter = createEchoFilter();
	filter.addSpokenText(text);
	return { ...filter, classifyText: (heardText: string) => filter.classifyWords(splitWords(heardText)) };
}

describe("during playback", () => {
	it.each([
		[REPLY, "the tile museum is perf"],
		[REPLY, "the tile museum is her fact for a wet mourning"],
		[REPLY, "uh hmm"],
		[REPLY, "okay"],
		["Wait at the bus stop.", "wait at the bus stop"],
		["It is 2 or 3 miles.", "two three"],
		[
			"It costs $1,250.75 in total.",
			"it costs one thousand two hundred fifty dollars and seventy five cents",
		],
		["今天天气很好。", "今天天气"],
	])("while it says %j, %j is not the user", (spokenText, heardText) => {
		expect(startPlayback(spokenText).classifyText(heardText).isUserSpeech).toBe(false);
	});

	it.each([
		[REPLY, "stop"],
		[REPLY, "hold on"],
		[REPLY, "what about Monday"],
		[REPLY, "is the aquarium open"],
		["今天天气很好。", "等等"],
	])("while it says %j, %j is the user", (spokenText, heardText) => {
		expect(startPlayback(spokenText).classifyText(heardText)).toEqual({
			echoWordCount: 0,
			isUserSpeech: true,
		});
	});

	it("separates the user's words from the echo before them", () => {
		expect(startPlayback(REPLY).classifyText("the tile museum what about Monday")).toEqual({
			echoWordCount: 3,
			isUserSpeech: true,
		});
	});
});

describe("after playback", () => {
	it("treats the late end of an audible reply as echo", () => {
		const filter = startPlayback(REPLY);
		filter.classifyText("the tile museum is perfect for a wet");
		filter.endPlayback();

		expect(filter.classifyText("morning thanks").echoWordCount).toBe(1);
	});

	it.each(["museum", "the tile museum"])("keeps the answer %j, which quotes the reply", (answer) => {
		const filter = startPlayback("The aquarium or the tile museum?");
		filter.endPlayback();

		expect(filter.classifyText(answer).echoWordCount).toBe(0);
	});

	it("keeps an answer that repeats the last sentence of a reply that was not heard", () => {
		const filter = startPlayback(REPLY);
		filter.addSpokenText("Sound good?");
		filter.endPlayback();

		expect(filter.classifyText("sounds good").echoWordCount).toBe(0);
	});

	it("treats the whole of a short reply as late echo", () => {
		const filter = startPlayback("Two miles.");
		filter.endPlayback();

		expect(filter.classifyText("two miles").echoWordCount).toBe(2);
	});

	it("keeps a quotation that follows the complete echo", () => {
		const filter = startPlayback("The aquarium or the tile museum?");
		filter.classifyText("the aquarium or the tile museum");
		filter.endPlayback();

		expect(filter.classifyText("the tile museum").echoWordCount).toBe(0);
	});

	it("keeps a repetition of the reply after 3 s", () => {
		const filter = startPlayback(REPLY);
		filter.endPlayback();

		jest.advanceTimersByTime(3_001);

		expect(filter.classifyText(REPLY).echoWordCount).toBe(0);
	});
});
