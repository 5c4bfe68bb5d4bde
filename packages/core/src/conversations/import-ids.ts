import type { Database } from "../store/database";
import type { ExportedConversation } from "./import-validation";

/** The last group of a UUID, which holds neither the version nor the variant. */
const ID_SUFFIX_LENGTH = 12;
const ID_SUFFIX_MODULUS = 16 ** ID_SUFFIX_LENGTH;
/** Any large odd number. Changing it would duplicate the conversations that earlier imports restored. */
const GENERATION_STRIDE = 0x9e3779b97f;
/** Purged tombstones leave gaps, so the search for a stored copy continues past an unused id. */
const MAX_GENERATION_GAP = 16;

/** The leading digits stay, so ids that break a tie in display order keep their order. */
function deriveId(id: string, generation: number): string {
	if (generation === 0) return id;
	const suffix = Number.parseInt(id.slice(-ID_SUFFIX_LENGTH), 16) + generation * GENERATION_STRIDE;
	const suffixDigits = (suffix % ID_SUFFIX_MODULUS).toString(16).padStart(ID_SUFFIX_LENGTH, "0");
	return id.slice(0, -ID_SUFFIX_LENGTH) + suffixDigits;
}

async function isGenerationDeleted(
	{ history }: Database,
	{ conversation, messages }: ExportedConversation,
	generation: number,
): Promise<boolean> {
	const snapshot = await history.loadConversation(deriveId(conversation.id, generation));
	if (!snapshot.conversation?.deleted) return false;
	// A deleted conversation is listed again if another device added messages to it meanwhile.
	const liveMessageIds = new Set(snapshot.messages.map((message) => message.id));
	return !messages.some((message) => liveMessageIds.has(deriveId(message.id, generation)));
}

/** Returns the generation of the live copy, or else the one after the last deleted copy. */
async function findTargetGeneration(database: Database, exported: ExportedConversation): Promise<number> {
	let nextGeneration = 0;
	for (let generation = 0; generation <= nextGeneration + MAX_GENERATION_GAP; generation += 1) {
		const conversationId = deriveId(exported.conversation.id, generation);
		if (!database.history.hasConversation(conversationId)) continue;
		if (await isGenerationDeleted(database, exported, generation)) nextGeneration = generation + 1;
		else if (database.store.hasRow("conversations", conversationId)) return generation;
	}
	return nextGeneration;
}

/**
 * Returns `exported` with the ids to store it under. A tombstone wins every merge, so a deleted conversation
 * returns under derived ids. Every device and every later import derives the same ones.
 */
export async function assignImportIds(
	database: Database,
	exported: ExportedConversation,
): Promise<ExportedConversation> {
	const generation = await findTargetGeneration(database, exported);
	if (generation === 0) return exported;
	const conversationId = deriveId(exported.conversation.id, generation);
	return {
		conversation: { ...exported.conversation, id: conversationId },
		messages: exported.messages.map((message) => ({
			...message,
			id: deriveId(message.id, generation),
			conversationId,
			...(message.replyToId && { replyToId: deriveId(message.replyToId, generation) }),
		})),
	};
}
