import { convertToPlainText } from "./plain-text";

it.each([
	["## Plan\n\nStart in **Alfama**.", "Plan\n\nStart in Alfama."],
	["Steps:\n\n1. Mix\n   - *Flour*\n2. Bake", "Steps:\n1. Mix\n    • Flour\n2. Bake"],
	["```sh\nls *.md\n```", "ls *.md"],
	["| A | B |\n|---|---|\n| 1 | 2 |", "A  |  B\n1  |  2"],
])("converts %p", (markdown, expectedText) => {
	expect(convertToPlainText(markdown)).toBe(expectedText);
});
