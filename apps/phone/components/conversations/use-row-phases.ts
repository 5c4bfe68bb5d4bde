import { useMemo } from "react";
import { useDebounce } from "use-debounce";
import { MOTION } from "../../theme/tokens";

/** A first sync changes the list continuously, which would otherwise delay the debounce without limit. */
const MAX_PHASE_DURATION_MS = 1_000;

export type RowPhase = "entering" | "present" | "exiting";

interface PhasedRow {
	id: string;
	phase: RowPhase;
}

/** Each id that only `previousIds` holds keeps its index. */
function listPhasedRows(previousIds: string[], ids: string[]): PhasedRow[] {
	const previousIdSet = new Set(previousIds);
	const idSet = new Set(ids);
	const rows = ids.map((id): PhasedRow => ({ id, phase: previousIdSet.has(id) ? "present" : "entering" }));
	previousIds.forEach((id, index) => {
		if (!idSet.has(id)) rows.splice(index, 0, { id, phase: "exiting" });
	});
	return rows;
}

/**
 * Marks added ids, and retains removed ids, for the duration of their animation. Reanimated's `entering` and
 * `exiting` would also run whenever a virtualized list mounts or unmounts a row while it scrolls.
 */
export function useRowPhases(ids: string[]): PhasedRow[] {
	const [previousIds] = useDebounce(ids, MOTION.fade.duration, { maxWait: MAX_PHASE_DURATION_MS });
	return useMemo(() => listPhasedRows(previousIds, ids), [previousIds, ids]);
}
