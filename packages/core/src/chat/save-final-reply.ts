import type { Database } from "../store/database";
import type { Message } from "../store/entities";
import { setDraft } from "./drafts";

/** Stores `reply` and removes its draft. After a failed write the draft stays, so that the text remains visible. */
export async function saveFinalReply(
	database: Database,
	reply: Message,
	source: "local" | "peer",
): Promise<void> {
	try {
		await database.history.mergeRows([reply], source);
		database.store.delRow("drafts", reply.id);
	} catch {
		setDraft(database.store, reply, "unsaved");
	}
}
