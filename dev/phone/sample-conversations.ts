import { createConversationRow } from "@amble/core/conversations/actions";
import type { ProviderId } from "@amble/core/providers/provider-ids";
import type { Database } from "@amble/core/store/database";
import type { Message } from "@amble/core/store/entities";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

interface SampleConversation {
	id: string;
	title: string;
	ageMs: number;
	providerId: ProviderId;
	model: string;
	turns: { question: string; reply: string }[];
}

export const SAMPLE_CONVERSATIONS = {
	lisbon: {
		id: "5a3b1e00-0000-4000-8000-000000000001",
		title: "Weekend in Lisbon",
		ageMs: 3 * MINUTE_MS,
		providerId: "desktopHost",
		model: "demo",
		turns: [
			{
				question: "I have two days in Lisbon and I like walking. Where should I stay?",
				reply:
					"Stay in **Baixa** or **Chiado**. Both are central, and most sights are within half an hour on foot.",
			},
			{
				question: "Plan Saturday for me.",
				reply: [
					"Start in Alfama before the crowds, then let the day run downhill.",
					"1. **Morning:** the view from Santa Luzia, then the castle\n2. **Lunch:** grilled sardines in Mouraria\n3. **Evening:** sunset by the river at Cais das Colunas",
					"That is about 7 km. Wear shoes with grip, because the cobbles are slippery.",
				].join("\n\n"),
			},
		],
	},
	sourdough: {
		id: "5a3b1e00-0000-4000-8000-000000000002",
		title: "Sourdough schedule",
		ageMs: DAY_MS,
		providerId: "onDevice",
		model: "",
		turns: [
			{
				question: "I want fresh sourdough on Sunday morning. When do I start?",
				reply:
					"Feed the starter at 8 on Saturday, mix at noon and shape at 6. Leave it in the fridge overnight, and bake it cold.",
			},
		],
	},
	coverLetter: {
		id: "5a3b1e00-0000-4000-8000-000000000003",
		title: "Cover letter draft",
		ageMs: 3 * DAY_MS,
		providerId: "anthropic",
		model: "demo",
		turns: [
			{
				question: "Make this less dull: “I am writing to apply for the position of product designer.”",
				reply:
					"Here is a tighter opening:\n\n> For six years I have made complicated tools feel simple, and I would like to do that for yours.",
			},
		],
	},
	photoScript: {
		id: "5a3b1e00-0000-4000-8000-000000000004",
		title: "Rename photos by date",
		ageMs: 5 * DAY_MS,
		providerId: "desktopHost",
		model: "demo",
		turns: [
			{
				question: "How do I put the date in front of every photo’s name?",
				reply: [
					"This uses each file’s modification time:",
					'```python\nfrom datetime import date\nfrom pathlib import Path\n\nfor photo in sorted(Path(".").glob("*.jpg")):\n    day = date.fromtimestamp(photo.stat().st_mtime)\n    photo.rename(f"{day}-{photo.name}")\n```',
					"Try it on a copy first, because `rename` has no undo.",
				].join("\n\n"),
			},
		],
	},
	halfMarathon: {
		id: "5a3b1e00-0000-4000-8000-000000000005",
		title: "Half marathon plan",
		ageMs: 12 * DAY_MS,
		providerId: "desktopHost",
		model: "demo",
		turns: [
			{
				question: "What do the next three weeks look like?",
				reply: [
					"Week 6 is a recovery week, so keep every run easy.",
					"| Week | Long run | Total |\n| --- | --- | --- |\n| 6 | 10 km | 24 km |\n| 7 | 15 km | 34 km |\n| 8 | 17 km | 38 km |",
				].join("\n\n"),
			},
		],
	},
} satisfies Record<string, SampleConversation>;

function createMessages(database: Database, sample: SampleConversation): Message[] {
	return sample.turns.flatMap(({ question, reply }, turnIndex) => {
		const ageMs = sample.ageMs + (sample.turns.length - 1 - turnIndex) * MINUTE_MS;
		const questionId = database.createId();
		const sharedFields = {
			conversationId: sample.id,
			providerId: sample.providerId,
			model: sample.model,
			status: "done",
			createdAt: new Date(database.getNowMs() - ageMs).toISOString(),
			originDeviceId: database.deviceId,
			deleted: false,
		} as const;
		return [
			{ ...sharedFields, id: questionId, role: "user", text: question },
			{ ...sharedFields, id: database.createId(), role: "assistant", text: reply, replyToId: questionId },
		];
	});
}

/** Skips each sample that has been stored before. */
export async function storeSampleConversations(database: Database): Promise<void> {
	for (const sample of Object.values(SAMPLE_CONVERSATIONS)) {
		if (database.history.hasConversation(sample.id)) continue;
		const conversation = { ...createConversationRow(database, sample.id), title: sample.title };
		await database.history.mergeRows([conversation, ...createMessages(database, sample)], "local");
	}
}
