export interface DemoTopic {
	pattern: RegExp;
	markdown: string;
	speech: string;
}

/** The first topic whose pattern matches the question supplies the reply. */
export const DEMO_TOPICS: DemoTopic[] = [
	{
		pattern: /\b(code|function|script|typescript|javascript|python|debounce|bug|regex)\b/i,
		markdown: `A small helper is enough here. This one waits until the calls have stopped:

\`\`\`ts
function debounce(callback: () => void, delayMs: number) {
  let timer: ReturnType<typeof setTimeout>;
  return () => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };
}
\`\`\`

Each call cancels the previous \`timer\`, so \`callback\` runs **once**, after the last call. For a search field, 200 ms feels about right.`,
		speech: "Start with the smallest example that shows the problem. Then change one thing at a time.",
	},
	{
		pattern: /\b(compare|versus|vs|table|pros|choose|decide|decision)\b/i,
		markdown: `It helps to put the options side by side.

| Option | Cost | Easy to undo |
| --- | --- | --- |
| Keep things as they are | None | Yes |
| Try it for a month | Low | Yes |
| Commit now | High | No |

I’d **try it for a month**. You learn the most that way, and you can still change your mind.`,
		speech: "I’d pick the option that is easiest to undo. Try it for a month, then decide.",
	},
	{
		pattern: /\b(trip|travel|weekend|holiday|vacation|visit|lisbon)\b/i,
		markdown: `Here’s a relaxed plan that leaves room to wander.

### Saturday

1. **Morning:** walk the old town before the crowds arrive.
2. **Lunch:** eat at the market hall, then find a shady square.
3. **Evening:** climb to a viewpoint for the sunset.

### Sunday

- Take a local train along the coast.
- Pick *one* museum, not three.

> Book Saturday’s dinner ahead, and leave everything else open.`,
		speech: "Start in the old town before the crowds arrive. Keep the evening free for a viewpoint.",
	},
	{
		pattern: /\b(cook|recipe|dinner|lunch|meal|bake|sourdough|eat)\b/i,
		markdown: `Try **lemon and chickpea pasta**. It takes about 20 minutes.

- 200 g short pasta
- 1 can of chickpeas, drained
- 1 lemon, 2 cloves of garlic and some olive oil

1. Boil the pasta and keep a cup of its water.
2. Fry the garlic and chickpeas until golden.
3. Toss everything with the lemon and a splash of the water.

A handful of spinach at the end makes it a full meal.`,
		speech: "Try pasta with lemon, garlic and chickpeas. It takes about twenty minutes.",
	},
	{
		pattern: /\b(write|draft|email|letter|rewrite|note)\b/i,
		markdown: `Here’s a short draft:

> Thank you for taking the time last week. I’ve thought it over, and I’d like to go ahead. Would Thursday suit you for the next step?

It opens with thanks, states the decision and ends with **one clear question**. Should it sound warmer or more formal?`,
		speech: "Open with thanks, say what you decided, and end with one clear question.",
	},
	{
		pattern: /\b(run|running|marathon|training|workout|exercise|habit|routine)\b/i,
		markdown: `Build up slowly, and keep most days easy.

| Week | Days | Longest session |
| --- | --- | --- |
| 1 | 3 | 30 min |
| 2 | 3 | 40 min |
| 3 | 4 | 50 min |
| 4 | 3 | 35 min |

Week 4 is lighter on purpose: **rest is when you improve**.`,
		speech: "Start with three easy days a week. Add ten minutes to the longest one each week.",
	},
	{
		pattern: /\b(explain|learn|understand|study|practice|teach)\b/i,
		markdown: `The quickest way in has three steps.

1. **Start with one example.** A concrete case beats a definition.
2. **Say it in your own words.** Where you stumble is what to read next.
3. **Come back tomorrow.** Recalling it is what makes it stick.

That last step is called [spaced repetition](https://en.wikipedia.org/wiki/Spaced_repetition). Which part shall we start with?`,
		speech: "Start with one concrete example, then say it back in your own words. Shall we try one?",
	},
];
