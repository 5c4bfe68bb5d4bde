import type { ChatContext } from "@amble/core/chat/context";
import { collapseWhitespace, truncateText } from "@amble/core/utilities/text";
import { DEMO_TOPICS } from "./demo-topics";

const MAX_QUOTE_LENGTH = 120;
const FIRST_MESSAGE_PATTERN = /\bwhat did i (say|ask|write) first\b/i;
const GREETING_PATTERN = /^(hi|hello|hey|good (morning|afternoon|evening))\b.{0,12}$/i;

function quoteText(text: string): string {
	return `“${truncateText(collapseWhitespace(text.replace(/[\\`*_~[\]<>|#]/g, "")), MAX_QUOTE_LENGTH)}”`;
}

function createGeneralMarkdown(quote: string, turnIndex: number): string {
	switch (turnIndex % 3) {
		case 0:
			return `You said ${quote}. Let’s take it in three steps.

1. **Name the goal.** What would a good result look like?
2. **Find the smallest start.** Ten minutes is plenty.
3. **Check in tomorrow.** Keep what worked.

Which step feels hardest?`;
		case 1:
			return `On ${quote}, two things stand out:

- **What you know** is probably enough to begin.
- **What you don’t know** gets clearer once you have begun.

Tell me a little more, and I’ll get specific.`;
		default:
			return `Here’s another way to look at ${quote}:

> If a friend asked you the same thing, what would you tell them?

Your first answer is usually *close to right*.`;
	}
}

/** Returns the same reply for the same context: Markdown, or plain speech under the spoken system prompt. */
export function createDemoReply({ system, messages }: ChatContext): string {
	const questions = messages.filter(({ role }) => role === "user").map(({ text }) => text);
	const question = questions.at(-1) ?? "";
	const isSpoken = system.includes("read aloud");
	if (FIRST_MESSAGE_PATTERN.test(question)) return `You first said: ${quoteText(questions[0] ?? "")}`;
	if (GREETING_PATTERN.test(question)) return "Hello! It’s good to hear from you. What’s on your mind today?";

	const topic = DEMO_TOPICS.find(({ pattern }) => pattern.test(question));
	const topicReply = isSpoken ? topic?.speech : topic?.markdown;
	if (topicReply && !messages.some(({ text }) => text === topicReply)) return topicReply;
	if (isSpoken) return `You said ${quoteText(question)}. I’d start with one small step. What comes to mind?`;
	return createGeneralMarkdown(quoteText(question), questions.length - 1);
}

/** Splits `text` into words with their leading whitespace, as a model would stream it. */
export function splitIntoTokens(text: string): string[] {
	return text.match(/\s*\S+/g) ?? [];
}
