const BASE_PROMPT =
	"You are Amble, a thoughtful companion. Answer clearly and directly, in the language that the user uses.";
const SPOKEN_PROMPT =
	"The user is talking hands-free and hears your answer read aloud. Answer in one to three short sentences of " +
	"plain speech, with no Markdown, lists, links or emoji.";

/** The prompt holds no date or other changing text, which would invalidate a runner's prompt cache. */
export function buildSystemPrompt(instructions: string, isSpoken: boolean): string {
	return [BASE_PROMPT, instructions.trim(), isSpoken ? SPOKEN_PROMPT : ""].filter(Boolean).join("\n\n");
}
