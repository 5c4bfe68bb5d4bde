import { z } from "zod";
import type { StoredRow } from "../store/conversation-pages";
import { isMessage, type Row, rowSchema, timestampSchema } from "../store/entities";

const MAX_BATCH_EVENT_COUNT = 500;
const seqSchema = z.int().nonnegative();

const syncEventSchema = z.object({
	seq: seqSchema,
	type: z.enum(["upsertConversation", "upsertMessage", "delete"]),
	entity: rowSchema,
	deviceId: z.uuid(),
	at: timestampSchema,
});

export const syncPositionSchema = z.object({ epochId: z.uuid(), lastSeq: seqSchema });

export const syncBatchSchema = syncPositionSchema.extend({
	/** The sender's highest seq. The receiver is up to date when `lastSeq` equals it. */
	endSeq: seqSchema,
	events: z.array(syncEventSchema).max(MAX_BATCH_EVENT_COUNT),
});

export type SyncEvent = z.infer<typeof syncEventSchema>;
export type SyncBatch = z.infer<typeof syncBatchSchema>;

function getEventType(row: Row): SyncEvent["type"] {
	if (row.deleted) return "delete";
	return isMessage(row) ? "upsertMessage" : "upsertConversation";
}

export function createSyncEvent({ seq, storedAtMs, row }: StoredRow, deviceId: string): SyncEvent {
	return { seq, type: getEventType(row), entity: row, deviceId, at: new Date(storedAtMs).toISOString() };
}
