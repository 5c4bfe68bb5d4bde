import type { SyncStatus } from "@amble/core/sync/sync-status";
import { useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useIsSustained } from "../../hooks/use-is-sustained";
import { useObservable } from "../../hooks/use-observable";

const MIN_TRANSITION_DURATION_MS = 600;

/** Keeps returning the previous status through a brief `syncing` or `connecting`. */
export function useSettledSyncStatus(): SyncStatus {
	const syncStatus = useObservable(useClient().syncStatus);
	const isTransitional = syncStatus.status === "syncing" || syncStatus.status === "connecting";
	const isSustained = useIsSustained(isTransitional, MIN_TRANSITION_DURATION_MS);
	const [settledStatus, setSettledStatus] = useState(syncStatus);

	if (syncStatus !== settledStatus && (!isTransitional || isSustained)) setSettledStatus(syncStatus);

	return settledStatus;
}
