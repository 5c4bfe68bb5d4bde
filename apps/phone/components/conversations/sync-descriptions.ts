import type { OutboxCounts } from "@amble/core/sync/outbox-counter";
import type { SyncStatus } from "@amble/core/sync/sync-status";
import { formatCount } from "@amble/core/utilities/count-format";
import type { Tone } from "../../theme/colors";

interface SyncDescription {
	tone: Tone;
	label: string;
}

/** Renames and deletions are changes without a message. */
function describeOutbox({ messageCount, changeCount }: OutboxCounts): string | undefined {
	if (messageCount > 0) return `${formatCount(messageCount, "message")} waiting`;
	return changeCount > 0 ? `${formatCount(changeCount, "change")} waiting` : undefined;
}

function appendOutbox(label: string, outboxCounts: OutboxCounts): string {
	const outbox = describeOutbox(outboxCounts);
	return outbox ? `${label} · ${outbox}` : label;
}

export function describeSyncStatus(syncStatus: SyncStatus, hostName: string): SyncDescription {
	switch (syncStatus.status) {
		case "notPaired":
			return { tone: "neutral", label: "Saved on this phone" };
		case "inSync":
			return { tone: "success", label: `In sync with ${hostName}` };
		case "syncing":
			return { tone: "neutral", label: `Syncing with ${hostName} · ${syncStatus.percent}%` };
		case "storageFailed":
			return { tone: "error", label: "Sync couldn’t save" };
		case "connecting":
			return { tone: "neutral", label: appendOutbox(`Connecting to ${hostName}`, syncStatus) };
		case "unreachable":
			return { tone: "warning", label: appendOutbox(`Can’t reach ${hostName}`, syncStatus) };
		case "paused": {
			const outbox = describeOutbox(syncStatus);
			return {
				tone: "neutral",
				label: outbox ? `${outbox} for ${hostName}` : `Sync with ${hostName} is paused`,
			};
		}
	}
}
