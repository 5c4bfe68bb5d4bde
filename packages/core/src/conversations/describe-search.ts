import { formatCount } from "../utilities/count-format";
import type { SearchUpdate } from "./search";

export function describeSearch({ status, results }: SearchUpdate): string {
	const resultCount = formatCount(results.length, "result");
	const descriptions = {
		searching: "Searching…",
		complete: resultCount,
		limitReached: `First ${resultCount}`,
		failed: "The search didn’t finish. Try again.",
	};
	return descriptions[status];
}
