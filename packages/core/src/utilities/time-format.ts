import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";

const JUST_NOW_DURATION_MS = 60_000;
/** A weekday name is ambiguous from the seventh day on. */
const MAX_WEEKDAY_AGE_DAYS = 6;

function formatDay(timestamp: string, nowMs: number, weekdayPattern: "EEE" | "EEEE"): string {
	const ageDays = differenceInCalendarDays(nowMs, timestamp);
	if (ageDays > 0 && ageDays <= MAX_WEEKDAY_AGE_DAYS) return format(timestamp, weekdayPattern);
	return format(timestamp, isSameYear(timestamp, nowMs) ? "d MMM" : "d MMM yyyy");
}

/** Returns "9:38", "Yesterday", "Tue", "28 Dec" or "28 Dec 2025". */
export function formatListTime(timestamp: string, nowMs: number): string {
	const ageDays = differenceInCalendarDays(nowMs, timestamp);
	if (ageDays === 0) return format(timestamp, "H:mm");
	return ageDays === 1 ? "Yesterday" : formatDay(timestamp, nowMs, "EEE");
}

/** Returns "today", "yesterday", "on Tuesday", "on 28 Dec" or "on 28 Dec 2025". */
export function formatDayPhrase(timestamp: string, nowMs: number): string {
	const ageDays = differenceInCalendarDays(nowMs, timestamp);
	if (ageDays === 0) return "today";
	return ageDays === 1 ? "yesterday" : `on ${formatDay(timestamp, nowMs, "EEEE")}`;
}

/** Returns "5 minutes ago" or "3 days ago", and "just now" for the last minute or a future `timestamp`. */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
	if (nowMs - Date.parse(timestamp) < JUST_NOW_DURATION_MS) return "just now";
	return formatDistanceStrict(timestamp, nowMs, { addSuffix: true, roundingMethod: "floor" });
}

export function getGreeting(nowMs: number): string {
	const hour = new Date(nowMs).getHours();
	if (hour >= 5 && hour < 12) return "Good morning";
	return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}
