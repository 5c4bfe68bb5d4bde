import { applySuggestion } from "./suggestions";

it.each([
	["keeps the typed text", "hike"],
	["replaces an earlier suggestion", "Help me plan a day. I want to hike"],
])("%s", (_, text) => {
	expect(applySuggestion(text, "Prompt: ")).toBe("Prompt: hike");
});
