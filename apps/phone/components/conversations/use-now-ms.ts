import { useEffect, useState } from "react";
import { useServices } from "../../hooks/use-services";

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time, refreshed each minute and on each return to the foreground. */
export function useNowMs(): number {
	const { getNowMs, foregroundMonitor } = useServices();
	const [nowMs, setNowMs] = useState(getNowMs);

	useEffect(() => {
		const refreshTime = (): void => setNowMs(getNowMs());
		const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
		const unsubscribe = foregroundMonitor.subscribe(refreshTime);
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [getNowMs, foregroundMonitor]);

	return nowMs;
}
