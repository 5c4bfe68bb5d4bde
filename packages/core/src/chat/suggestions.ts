export interface Suggestion {
	/** A Lucide icon name. */
	icon: "lightbulb" | "map" | "languages" | "pencil-line";
	title: string;
	detail: string;
	/** The start of a message, which the user completes in the composer. */
	prompt: string;
}

export const SUGGESTIONS: readonly Suggestion[] = [
	{
		icon: "lightbulb",
		title: "Think it through",
		detail: "Talk over a decision",
		prompt: "Help me think through a decision, one question at a time. I’m deciding whether to ",
	},
	{
		icon: "map",
		title: "Plan a day",
		detail: "Trips, meals, errands",
		prompt: "Help me plan a day. I want to ",
	},
	{
		icon: "languages",
		title: "Practice",
		detail: "Chat in another language",
		prompt: "Chat with me and gently correct my mistakes. I want to practice ",
	},
	{
		icon: "pencil-line",
		title: "Polish a draft",
		detail: "Clearer and shorter",
		prompt: "Make this clearer and shorter, and keep my voice: ",
	},
];

/** Inserts `prompt` before `text`, and removes an earlier suggestion. */
export function applySuggestion(text: string, prompt: string): string {
	const previousPrompt = SUGGESTIONS.find((suggestion) => text.startsWith(suggestion.prompt))?.prompt ?? "";
	return prompt + text.slice(previousPrompt.length);
}
