import { getDisplayedMessage } from "./drafts";

it.each([
	["pending", "streaming", { status: "streaming", text: "Draft" }],
	["pending", "interrupted", { status: "interrupted", text: "Draft" }],
	["pending", "unsaved", { status: "error", errorCode: "storage_failed", text: "Draft" }],
	["error", "streaming", { status: "streaming", text: "Draft" }],
	["done", "streaming", { status: "done", text: "Stored" }],
])("displays a %s row with a %s draft as %o", (rowStatus, draftStatus, expectedMessage) => {
	const message = getDisplayedMessage(
		{ status: rowStatus, text: "Stored" },
		{ status: draftStatus, text: "Draft" },
	);

	expect(message).toEqual(expectedMessage);
});

it("displays a pending row with no draft as interrupted", () => {
	expect(getDisplayedMessage({ status: "pending", text: "" }, undefined).status).toBe("interrupted");
});
