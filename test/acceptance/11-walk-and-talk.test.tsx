import { act, fireEvent, screen } from "@testing-library/react-native";
import { Avatar } from "../../apps/phone/components/avatar/avatar";
import { renderWalk } from "../phone/render-walk";
import { pressButton } from "../phone/user-steps";
import { CHAT_ID } from "../support/test-chat";

const QUESTION = "What should I see on Sunday?";
/** The fake synthesizer speaks this for 1,620 ms. */
const REPLY = "The tile museum is perfect.";

function advanceTime(durationMs: number) {
	return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function askQuestion() {
	const walk = await renderWalk();
	walk.device.onDeviceModel.queueReply({ text: REPLY });
	// The session restarts, so that all of its timers are fake.
	await pressButton("Pause");
	const resumeButton = await screen.findByRole("button", { name: "Resume" });
	jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
	await act(async () => fireEvent.press(resumeButton));
	await act(async () => walk.voice.controls.sayPhrase(QUESTION));
	return walk;
}

async function listMessageTexts({ client }) {
	const { messages } = await client.database.history.loadConversation(CHAT_ID);
	return messages.map((message) => message.text);
}

/** Returns the least and the greatest amplitude of the avatar's mouth over the next second. */
async function measureMouthRange() {
	const amplitudes = [];
	for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
		await advanceTime(50);
		amplitudes.push(screen.UNSAFE_getByType(Avatar).props.mouthAmplitude.get());
	}
	return [Math.min(...amplitudes), Math.max(...amplitudes)];
}

describe("Walk & Talk active. Speak and then stay silent for 1.2 s.", () => {
	afterEach(() => jest.useRealTimers());

	it("shows the transcript and sends nothing after 1,199 ms", async () => {
		const walk = await askQuestion();

		await advanceTime(1_199);

		expect(screen.getByText(QUESTION)).toBeOnTheScreen();
		expect(await listMessageTexts(walk)).toEqual([]);
	});

	it("sends the transcript after 1,200 ms", async () => {
		const walk = await askQuestion();

		await advanceTime(1_200);

		expect(await listMessageTexts(walk)).toEqual([QUESTION, REPLY]);
	});

	it("speaks the reply", async () => {
		const { voice } = await askQuestion();

		await advanceTime(1_300);

		expect(screen.getByText("Speaking")).toBeOnTheScreen();
		expect(voice.speechSynthesizer.spokenTexts).toEqual([REPLY]);
	});

	it("dims the words that are not spoken yet", async () => {
		await askQuestion();

		await advanceTime(1_200 + 600);

		expect(screen.getByText("is perfect.")).toHaveStyle({ color: "rgba(255, 255, 255, 0.62)" });
	});

	it.each([
		["keeps the avatar's mouth closed before the reply", 0, [0, 0]],
		["opens and closes the avatar's mouth during the reply", 1_200, [0, 0.7]],
		["keeps the avatar's mouth closed after the reply", 2_900, [0, 0]],
	])("%s", async (_title, elapsedMs, expectedRange) => {
		await askQuestion();

		await advanceTime(elapsedMs);

		expect(await measureMouthRange()).toEqual(expectedRange);
	});
});
