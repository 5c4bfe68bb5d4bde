import { createTestConversation, createTestMessage } from "../../../../test/support/test-rows";
import { shouldReplaceRow } from "./merge-rules";

const message = createTestMessage();
const conversation = createTestConversation();
const EARLIER = "2026-01-01T00:00:00.000Z";
const LATER = "2026-02-01T00:00:00.000Z";

it.each([
	["an error over a pending reply", message, { status: "error" }, { status: "pending" }],
	["a stopped reply over an error", message, { status: "stopped" }, { status: "error" }],
	["a finished reply over a stopped one", message, { status: "done" }, { status: "stopped" }],
	[
		"a tombstone over a finished reply",
		message,
		{ deleted: true, text: "", status: "pending" },
		{ status: "done" },
	],
	[
		"the longer of two stopped replies",
		message,
		{ status: "stopped", text: "A b" },
		{ status: "stopped", text: "A" },
	],
	[
		"the higher version over the later time",
		conversation,
		{ version: 3, updatedAt: EARLIER },
		{ version: 2, updatedAt: LATER },
	],
	[
		"the later of two equal versions",
		conversation,
		{ title: "A", updatedAt: LATER },
		{ title: "B", updatedAt: EARLIER },
	],
	["one of two simultaneous renames", conversation, { title: "B" }, { title: "A" }],
])("keeps %s, in either order of arrival", (_, row, winnerFields, loserFields) => {
	const winner = { ...row, ...winnerFields };
	const loser = { ...row, ...loserFields };

	expect([shouldReplaceRow(loser, winner), shouldReplaceRow(winner, loser)]).toEqual([true, false]);
});

it("ignores an equal row whose fields are in another order", () => {
	const reorderedMessage = Object.fromEntries(Object.entries(message).reverse());

	expect(shouldReplaceRow(message, reorderedMessage)).toBe(false);
});
