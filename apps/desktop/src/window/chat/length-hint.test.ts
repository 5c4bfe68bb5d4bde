import { checkMessageLength } from "./length-hint";

it.each([
	[7_499, { isTooLong: false, hint: "" }],
	[7_500, { isTooLong: false, hint: "500 characters left" }],
	[8_000, { isTooLong: false, hint: "0 characters left" }],
	[8_001, { isTooLong: true, hint: "1 character too long. Shorten it, or send it in parts." }],
])("checks a message of %i emoji", (characterCount, expectedResult) => {
	expect(checkMessageLength("🙂".repeat(characterCount))).toEqual(expectedResult);
});
