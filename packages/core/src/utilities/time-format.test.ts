import { formatDayPhrase, formatListTime, formatTimeAgo, getGreeting } from "./time-format";

// A Friday. A date without an offset is in the local time zone.
const NOW_MS = Date.parse("2026-03-20T09:41");

function toTimestamp(localTime) {
	return new Date(localTime).toISOString();
}

it.each([
	["2026-03-20T09:38", "9:38"],
	["2026-03-19T23:59", "Yesterday"],
	["2026-03-14T08:00", "Sat"],
	["2026-03-13T23:00", "13 Mar"],
	["2025-12-28T12:00", "28 Dec 2025"],
	["2026-03-22T12:00", "22 Mar"],
])("formats the list time of %s as %j", (localTime, expectedText) => {
	expect(formatListTime(toTimestamp(localTime), NOW_MS)).toBe(expectedText);
});

it.each([
	["2026-03-20T00:00", "today"],
	["2026-03-19T12:00", "yesterday"],
	["2026-03-17T12:00", "on Tuesday"],
	["2026-01-05T12:00", "on 5 Jan"],
])("formats the day of %s as %j", (localTime, expectedText) => {
	expect(formatDayPhrase(toTimestamp(localTime), NOW_MS)).toBe(expectedText);
});

it.each([
	[-3_600_000, "just now"],
	[59_999, "just now"],
	[60_000, "1 minute ago"],
	[7_100_000, "1 hour ago"],
	[300_000_000, "3 days ago"],
])("formats an age of %i ms as %j", (ageMs, expectedText) => {
	expect(formatTimeAgo(toTimestamp(NOW_MS - ageMs), NOW_MS)).toBe(expectedText);
});

it.each([
	["04:59", "Good evening"],
	["05:00", "Good morning"],
	["12:00", "Good afternoon"],
	["18:00", "Good evening"],
])("greets at %s with %j", (time, expectedText) => {
	expect(getGreeting(Date.parse(`2026-03-20T${time}`))).toBe(expectedText);
});
