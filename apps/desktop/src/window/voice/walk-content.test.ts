import { getWalkContent } from "./walk-content";

function getContent(state) {
	const caption = { text: "Try the tile museum.", spokenLength: 7 };
	return getWalkContent(state, caption, (errorCode) => ({ title: errorCode, detail: "Start it." }));
}

it("shows a placeholder until the first word", () => {
	expect(getContent({ status: "listening", transcript: "" })).toMatchObject({
		text: "",
		pending_text: "What’s on your mind?",
	});
});

it("splits the caption at the spoken length", () => {
	expect(getContent({ status: "speaking", question: "Where to?" })).toMatchObject({
		text: "Try the",
		pending_text: " tile museum.",
	});
});

it("hides the previous reply's caption while thinking", () => {
	expect(getContent({ status: "thinking", question: "Where to?" })).toMatchObject({
		text: "Where to?",
		pending_text: "",
	});
});

it.each([
	["reply_failed", "retry"],
	["language_missing", "open-settings"],
	["voice_missing", "open-settings"],
	["inactivity", "none"],
])("after a pause for %s, offers the action %s", (reason, expectedAction) => {
	expect(getContent({ status: "paused", reason, errorCode: "runner_unavailable" }).action).toBe(
		expectedAction,
	);
});
