import { checkMessageLength } from "./message-text";

it.each([
	[7_199, { isTooLong: false, hint: "" }],
	[7_200, { isTooLong: false, hint: "800 characters left" }],
	[8_001, { isTooLong: true, hint: "1 character over the limit" }],
])("describes %i characters as %j", (characterCount, expectedResult) => {
	expect(checkMessageLength("a".repeat(characterCount))).toEqual(expectedResult);
});

it("counts a pasted CRLF as one character", () => {
	expect(checkMessageLength(`${"a".repeat(7_998)}\r\nb`).isTooLong).toBe(false);
});
