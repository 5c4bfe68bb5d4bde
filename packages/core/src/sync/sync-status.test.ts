import { getSyncStatus } from "./sync-status";

const progress = { sentFraction: 1, receivedFraction: 1, hasStorageFailed: false };
const inSyncInputs = {
	connectionStatus: "connected",
	isHostCurrent: true,
	progress,
	outboxCounts: { changeCount: 0, messageCount: 0 },
};
const outboxCounts = { changeCount: 3, messageCount: 2 };

it.each([
	["both directions are complete", {}, { status: "inSync" }],
	["the phone is not paired", { connectionStatus: "notPaired" }, { status: "notPaired" }],
	[
		"another provider is current",
		{ isHostCurrent: false, outboxCounts },
		{ status: "paused", ...outboxCounts },
	],
	[
		"the host does not answer",
		{ connectionStatus: "unreachable", outboxCounts },
		{ status: "unreachable", ...outboxCounts },
	],
	[
		"rows are still arriving",
		{ progress: { ...progress, receivedFraction: 0.25 } },
		{ status: "syncing", percent: 25 },
	],
	["a local change is unacknowledged", { outboxCounts }, { status: "syncing", percent: 99 }],
	["a write has failed", { progress: { ...progress, hasStorageFailed: true } }, { status: "storageFailed" }],
])("reports the status when %s", (_, inputs, expectedStatus) => {
	expect(getSyncStatus({ ...inSyncInputs, ...inputs })).toEqual(expectedStatus);
});
