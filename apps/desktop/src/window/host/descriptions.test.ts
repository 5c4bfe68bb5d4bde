import {
	describePairing,
	formatAddresses,
	formatCountdown,
	getDeviceStatus,
	getServerSummary,
} from "./descriptions";

it.each([
	[300_000, "5:00"],
	[61_001, "1:02"],
	[-500, "0:00"],
])("formats %i ms as %s", (remainingMs, expectedText) => {
	expect(formatCountdown(remainingMs)).toBe(expectedText);
});

it.each([
	["off", 0, "Off"],
	["failed", 0, "Can’t start"],
	["listening", 0, "On"],
	["listening", 2, "2 phones"],
])("summarizes a server that is %s with %i phones", (status, deviceCount, expectedText) => {
	expect(getServerSummary({ status }, deviceCount).text).toBe(expectedText);
});

it.each([
	[8765, "Home\u00A0192.168.1.24"],
	[9000, "Home\u00A0192.168.1.24 · Port\u00A09000"],
])("lists the addresses for port %i", (port, expectedText) => {
	expect(formatAddresses([{ label: "Home", address: "192.168.1.24" }], port)).toBe(expectedText);
});

it("says when a disconnected device was last seen", () => {
	const device = { lastSeenAt: "2026-03-01T12:00:00.000Z" };

	expect(getDeviceStatus(device, false, Date.parse("2026-03-04T12:00:00Z")).text).toBe(
		"Last seen 3 days ago",
	);
});

it("says how long pairing stays locked", () => {
	expect(describePairing({ status: "locked", unlocksAtMs: 60_000 }, 18_000).detail).toContain("0:42");
});
