import { alternateRoles, buildContext } from "./context";

function createMessages(texts: string[]) {
	return texts.map((text) => ({ role: "user", text, status: "done" }));
}

describe("buildContext", () => {
	it("keeps the last 30 messages", () => {
		const texts = Array.from({ length: 31 }, (_, index) => `Message ${index}`);

		const { messages } = buildContext(createMessages(texts), "System");

		expect([messages.length, messages[0].text, messages[29].text]).toEqual([30, "Message 1", "Message 30"]);
	});

	it.each([
		[40_000, 2],
		[40_001, 1],
	])(
		"with %i characters before a message of 8,000, keeps %i within 12,000 tokens",
		(length, expectedCount) => {
			const messages = createMessages(["a".repeat(length), "b".repeat(8_000)]);

			expect(buildContext(messages, "System").messages).toHaveLength(expectedCount);
		},
	);

	it("leaves no gap by skipping a long message for an earlier short one", () => {
		const messages = createMessages(["Short", "a".repeat(50_000), "Newest"]);

		expect(buildContext(messages, "System").messages).toEqual([{ role: "user", text: "Newest" }]);
	});

	it("trims further for a lower token limit", () => {
		const messages = createMessages(Array(10).fill("a".repeat(4_000)));

		expect(buildContext(messages, "System", 2_500).messages).toHaveLength(2);
	});

	it("leaves out failed and blank messages, and keeps the text of a stopped one", () => {
		const messages = [
			{ role: "assistant", text: "Failed", status: "error" },
			{ role: "assistant", text: "", status: "stopped" },
			{ role: "assistant", text: "Partial", status: "stopped" },
		];

		expect(buildContext(messages, "System")).toEqual({
			system: "System",
			messages: [{ role: "assistant", text: "Partial" }],
		});
	});
});

describe("alternateRoles", () => {
	it("drops a leading assistant message", () => {
		const messages = [
			{ role: "assistant", text: "A" },
			{ role: "user", text: "B" },
		];

		expect(alternateRoles(messages)).toEqual([{ role: "user", text: "B" }]);
	});

	it("joins adjacent messages of one role", () => {
		expect(alternateRoles(createMessages(["A", "B"]))).toEqual([{ role: "user", text: "A\n\nB" }]);
	});
});
