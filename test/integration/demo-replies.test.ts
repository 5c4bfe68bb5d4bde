import { buildSystemPrompt } from "@amble/core/chat/system-prompt";
import { createDemoReply } from "../fakes/demo-replies";

function createReplyToTripQuestion(isSpoken) {
	return createDemoReply({
		system: buildSystemPrompt("", isSpoken),
		messages: [{ role: "user", text: "Plan a trip" }],
	});
}

describe("createDemoReply", () => {
	it("writes Markdown under the app's system prompt", () => {
		expect(createReplyToTripQuestion(false)).toContain("### Saturday");
	});

	it("writes plain speech under the app's spoken system prompt", () => {
		expect(createReplyToTripQuestion(true)).toBe(
			"Start in the old town before the crowds arrive. Keep the evening free for a viewpoint.",
		);
	});
});
